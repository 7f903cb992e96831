import { LocaleDirContext } from '@react-navigation/native';
import { router, usePathname } from 'expo-router';
import { useLayoutEffect } from 'react';
import { useStableCallback } from '../../hooks/useStableCallback';
import { applyDirection } from '../../services/languageDirection';
import { notify, useLanguage } from '../ui';
import Directed from '../ui/layout/Directed';

// Apart, since it renders at every change of address.
const PlatformDirection = () => {
  const { language } = useLanguage();
  const pathname = usePathname();

  const turn = useStableCallback(async () => {
    const pathBeforeReload = await applyDirection(language, pathname);
    if (pathBeforeReload) router.navigate(pathBeforeReload);
  });

  useLayoutEffect(() => {
    turn().catch(notify.failure);
  }, [language, turn]);

  return null;
};

// Turns the whole app, its navigation included, to the language's writing direction.
const Direction = ({ children }) => (
  <Directed>
    <LocaleDirContext.Provider value={useLanguage().isRtl ? 'rtl' : 'ltr'}>{children}</LocaleDirContext.Provider>
    <PlatformDirection />
  </Directed>
);

export default Direction;
