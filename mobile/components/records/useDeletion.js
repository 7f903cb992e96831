import { confirm, notify, useAction, useLanguage } from '../ui';
import { goBack } from '../ui/screen/goBack';

/**
 * Gives the action that deletes the person on screen, once `describe(seen)` has been agreed to, and returns to their
 * list. `seen` is what `look()` gives, and `remove` gets it too.
 */
export const useDeletion = ({ name, list, look, describe, remove }) => {
  const { t } = useLanguage();
  const label = t('actions.delete');

  const [onPress, loading] = useAction(async () => {
    const title = t('students.remove.title', { name });
    const seen = await look?.();
    if (!(await confirm({ title, message: await describe(seen), confirmLabel: label, danger: true }))) return;
    await remove(seen);
    notify.success(t('students.remove.done'));
    goBack(list);
  });

  return { label, icon: 'trash-outline', danger: true, loading, onPress };
};
