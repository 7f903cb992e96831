import { usePathname } from 'expo-router';
import { useEffect } from 'react';

/**
 * Has the browser ask before a tab with unsaved changes is closed or reloaded.
 * Gives a function to call when the user stays: the browser's Back has already changed the address by then.
 */
export const useAddressGuard = (isDirty) => {
  const pathname = usePathname();

  useEffect(() => {
    if (!isDirty) return;
    const ask = (event) => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [isDirty]);

  return () => {
    if (window.location.pathname !== pathname) window.history.forward();
  };
};
