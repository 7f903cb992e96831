import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { canKeepFiles, countPhotosThatFit, FEW_PHOTOS } from '../../stores/fileStore';
import { useSync } from '../../stores/syncStore';
import { Notice, useLanguage } from '../ui';

/** How many more photos this device can keep, or null. It counts again after each save, and on return to the app. */
export const usePhotosThatFit = (isSaving) => {
  const [count, setCount] = useState(null);
  const canKeep = useSync(canKeepFiles);

  useEffect(() => {
    if (!canKeep || isSaving) return;
    const recount = () => countPhotosThatFit().then(setCount, () => setCount(null));
    recount();
    const watch = AppState.addEventListener('change', (state) => state === 'active' && recount());
    return () => watch.remove();
  }, [canKeep, isSaving]);

  return count;
};

// Says that space is running short, before the camera opens.
const RoomNotice = ({ count }) => {
  const { t, format } = useLanguage();
  if (count === null || count >= FEW_PHOTOS) return null;
  return count === 0 ? (
    <Notice tone="danger" title={t('sync.field.full')} message={t('files.room.none')} />
  ) : (
    <Notice
      tone="warning"
      title={t('files.room.short')}
      message={t('files.room.left', { number: format.number(count) })}
    />
  );
};

export default RoomNotice;
