import { send } from '../../stores/register';
import { confirm, notify, useAction, useLanguage } from '../ui';
import { PATIENCE_MS } from './useImport';

/** Gives `[undo, busy]`. It asks first. */
export const useUndo = (kind, id) => {
  const { t, format } = useLanguage();

  return useAction(async () => {
    const agrees = await confirm({
      title: t('imports.undo.title'),
      message: t('imports.undo.message'),
      confirmLabel: t('imports.undo.confirm'),
      cancelLabel: t('imports.undo.keep'),
      danger: true,
    });
    if (!agrees) return;
    const { removed } = await send('delete', `/imports/${id}`, undefined, { timeout: PATIENCE_MS });
    notify.success(t(`imports.${kind}.undone`, { count: removed, number: format.number(removed) }));
  });
};
