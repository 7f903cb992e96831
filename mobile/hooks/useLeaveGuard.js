import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { confirm } from '../stores/dialogStore';
import { useLanguage } from '../stores/languageStore';
import { useAddressGuard } from './useAddressGuard';

/** Asks before unsaved changes are left behind. After saving, go with `leave(() => router.back())`. */
export const useLeaveGuard = (isDirty) => {
  const { t } = useLanguage();
  const navigation = useNavigation();
  const restoreAddress = useAddressGuard(isDirty);
  const isSaved = useRef(false);

  const ask = () =>
    confirm({
      title: t('shell.leave.title'),
      message: t('shell.leave.message'),
      confirmLabel: t('actions.discard'),
      cancelLabel: t('shell.leave.stay'),
      danger: true,
    });

  usePreventRemove(isDirty, async ({ data }) => {
    const mayLeave = isSaved.current || (await ask());
    isSaved.current = false;
    if (mayLeave) navigation.dispatch(data.action);
    else restoreAddress();
  });

  return useCallback((navigate) => {
    isSaved.current = true;
    navigate();
  }, []);
};
