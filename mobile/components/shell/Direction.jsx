import { LocaleDirContext } from '@react-navigation/native';
import { router, usePathname } from 'expo-router';
import { useLayoutEffect } from 'react';
import { useStableCallback } from '../../hooks/useStableCallback';
import { applyDirection } from '../../services/languageDirection';
import { notify, useLanguage } from '../ui';
import Directed from '../ui/Directed';

// Turns the whole app, its navigation included, to the language's writing direction.
const Direction = ({ children }) => {
  const { language, isRtl } = useLanguage();
  const pathname = usePathname();

  const turn = useStableCallback(async () => {
    const pathBeforeReload = await applyDirection(language, pathname);
    if (pathBeforeReload) router.navigate(pathBeforeReload);
  });

  useLayoutEffect(() => {
    turn().catch(notify.failure);
  }, [language, turn]);

  return (
    <Directed>
      <LocaleDirContext.Provider value={isRtl ? 'rtl' : 'ltr'}>{children}</LocaleDirContext.Provider>
    </Directed>
  );
};

export default Direction;
