import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { confirmDiscard } from '../stores/confirmDiscard';
import { useAddressGuard } from './useAddressGuard';

/** Asks before unsaved changes are left behind. After saving, go with `leave(() => router.back())`. */
export const useLeaveGuard = (isDirty) => {
  const navigation = useNavigation();
  const restoreAddress = useAddressGuard(isDirty);
  const isSaved = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    const mayLeave = isSaved.current || (await confirmDiscard());
    isSaved.current = false;
    if (mayLeave) navigation.dispatch(data.action);
    else restoreAddress();
  });

  return useCallback((navigate) => {
    isSaved.current = true;
    navigate();
  }, []);
};
