import { confirm, notify, useAction, useLanguage } from '../ui';
import { goBack } from '../ui/screen/goBack';

/** Gives the action that deletes the person on screen, once `describe()` has been agreed to, and returns to their list. */
export const useDeletion = ({ name, list, describe, remove }) => {
  const { t } = useLanguage();
  const label = t('actions.delete');

  const [onPress, loading] = useAction(async () => {
    const title = t('students.remove.title', { name });
    if (!(await confirm({ title, message: await describe(), confirmLabel: label, danger: true }))) return;
    await remove();
    notify.success(t('students.remove.done'));
    goBack(list);
  });

  return { label, icon: 'trash-outline', danger: true, loading, onPress };
};
