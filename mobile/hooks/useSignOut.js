import { activeRegister } from '../stores/activeRegister';
import { confirm } from '../stores/dialogStore';
import { useLanguage } from '../stores/languageStore';
import { signOut } from '../stores/sessionStore';
import { useSync } from '../stores/syncStore';
import { useAction } from './useAction';

/** Gives `[signOut, busy]`. It asks first when work is unsent, or when signing in again would not be possible. */
export const useSignOut = () => {
  const { t } = useLanguage();

  return useAction(async () => {
    // The counts are known only once the register is open.
    await activeRegister().catch(() => {});
    const { unsent, held, isOnline, copy } = useSync.getState();
    const count = unsent.length + held.length;
    const warnings = [count > 0 && t('sync.signOut.unsent', { count }), copy && !isOnline && t('sync.signOut.offline')];
    const message = warnings.filter(Boolean).join(' ');
    const question = { title: t('sync.signOut.title'), message, confirmLabel: t('sync.signOut.confirm'), danger: true };
    if (!message || (await confirm(question))) await signOut();
  });
};
