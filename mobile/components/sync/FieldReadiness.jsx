import { useEffect } from 'react';
import { Platform } from 'react-native';
import { checkRoom } from '../../stores/activeRegister';
import { isOutOfRoom, needsUpdate, useSync } from '../../stores/syncStore';
import { Notice, useLanguage } from '../ui';

/** A tone, then a title and a message as keys under `sync.field`. Nothing while a download runs. */
const verdictOn = (sync) => {
  const { storage, copy, unsent, held, isStored, expiresUnlessInstalled } = sync;
  if (storage && storage !== 'local') return ['warning', 'notReady', storage];
  if (!copy) return [];
  if (isOutOfRoom(sync)) return ['danger', 'full', 'freeSpace'];
  if (needsUpdate(sync)) return ['warning', 'outdated', Platform.OS === 'web' ? 'reopenToUpdate' : 'installUpdate'];
  if (expiresUnlessInstalled)
    return ['warning', 'notInstalled', unsent.length + held.length > 0 ? 'syncThenInstall' : 'addToHomeScreen'];
  if (!copy.isComplete || sync.receiving) return [];
  return isStored ? ['success', 'ready', 'readyMessage'] : ['info', 'almost', 'installing'];
};

// Whether this device can be taken where there is no signal, and if not, why.
const FieldReadiness = () => {
  const { t } = useLanguage();
  const [tone, title, message] = verdictOn(useSync());

  // Other apps may have filled the device since the last look.
  useEffect(() => {
    checkRoom();
  }, []);

  return tone ? <Notice tone={tone} title={t(`sync.field.${title}`)} message={t(`sync.field.${message}`)} /> : null;
};

export default FieldReadiness;
