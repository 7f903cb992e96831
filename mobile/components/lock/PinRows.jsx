import { useState } from 'react';
import { pinChangeSchema } from '../../../common/rules/accounts.js';
import { changePin, setPin, useLock } from '../../stores/lockStore';
import { ActionRow, notify, Rows, Sheet, useAction, useLanguage } from '../ui';
import SecretForm from './SecretForm';

const PinRows = () => {
  const { t } = useLanguage();
  const { hasPin } = useLock();
  const [isChoosing, setChoosing] = useState(false);
  const [remove, isRemoving] = useAction(() => setPin().then(() => notify.success(t('lock.settings.pinGone'))));
  const title = t(hasPin ? 'lock.settings.changePin' : 'lock.settings.choosePin');

  const save = async (values) => {
    await changePin(values);
    setChoosing(false);
    notify.success(t('lock.pinSaved'));
  };

  return (
    <>
      <Rows>
        <ActionRow icon="keypad-outline" title={title} onPress={() => setChoosing(true)} />
        {hasPin && (
          <ActionRow
            danger
            icon="trash-outline"
            title={t('lock.settings.removePin')}
            loading={isRemoving}
            onPress={remove}
          />
        )}
      </Rows>
      <Sheet visible={isChoosing} title={title} onClose={() => setChoosing(false)}>
        <SecretForm
          schema={pinChangeSchema}
          password={{ autoFocus: true }}
          pin={{ label: t('lock.newPin'), hint: t('lock.pinHint') }}
          label={t('lock.savePin')}
          onSubmit={save}
        />
      </Sheet>
    </>
  );
};

export default PinRows;
