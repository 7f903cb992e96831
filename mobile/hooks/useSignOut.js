import { confirm } from '../stores/dialogStore';
import { useLanguage } from '../stores/languageStore';
import { signOut } from '../stores/sessionStore';
import { useSync } from '../stores/syncStore';
import { useAction } from './useAction';

/** Gives `[signOut, busy]`. It asks first when work is unsent. */
export const useSignOut = () => {
  const { t } = useLanguage();

  return useAction(async () => {
    const count = useSync.getState().unsent.length;
    const question = {
      title: t('sync.signOut.title'),
      message: t('sync.signOut.unsent'),
      confirmLabel: t('sync.signOut.confirm'),
      danger: true,
    };
    if (count === 0 || (await confirm(question))) await signOut();
  });
};
