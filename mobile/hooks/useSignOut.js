import { confirm } from '../stores/dialogStore';
import { useLanguage } from '../stores/languageStore';
import { countUnsent } from '../stores/register';
import { signOut } from '../stores/sessionStore';
import { useSync } from '../stores/syncStore';
import { useAction } from './useAction';

/** Gives `[signOut, busy]`. It asks first when work is unsent, or when signing in again would not be possible. */
export const useSignOut = () => {
  const { t } = useLanguage();

  return useAction(async () => {
    const count = await countUnsent();
    const { storage, isOnline } = useSync.getState();
    const losesCopy = ['local', 'otherTab'].includes(storage) && !isOnline;
    const warnings = [count > 0 && t('sync.signOut.unsent', { count }), losesCopy && t('sync.signOut.offline')];
    const message = warnings.filter(Boolean).join(' ');
    const question = { title: t('sync.signOut.title'), message, confirmLabel: t('sync.signOut.confirm'), danger: true };
    if (!message || (await confirm(question))) await signOut();
  });
};
