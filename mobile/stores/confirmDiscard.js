import { confirm } from './dialogStore';
import { useLanguage } from './languageStore';

/** Asks whether what was typed and not saved may be thrown away. */
export const confirmDiscard = () => {
  const { t } = useLanguage.getState();
  return confirm({
    title: t('shell.leave.title'),
    message: t('shell.leave.message'),
    confirmLabel: t('actions.discard'),
    cancelLabel: t('shell.leave.stay'),
    danger: true,
  });
};
