import { LocaleDirContext } from '@react-navigation/native';
import { router, usePathname } from 'expo-router';
import { useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStableCallback } from '../../hooks/useStableCallback';
import { applyDirection } from '../../services/languageDirection';
import { notify, useLanguage } from '../ui';

// Lays out everything inside it in the language's writing direction.
const Direction = ({ children }) => {
  const { language, isRtl } = useLanguage();
  const pathname = usePathname();
  const direction = isRtl ? 'rtl' : 'ltr';

  const turn = useStableCallback(async () => {
    const pathBeforeReload = await applyDirection(language, pathname);
    if (pathBeforeReload) router.navigate(pathBeforeReload);
  });

  useLayoutEffect(() => {
    turn().catch(notify.failure);
  }, [language, turn]);

  return (
    <View dir={direction} style={styles.fill}>
      <LocaleDirContext.Provider value={direction}>{children}</LocaleDirContext.Provider>
    </View>
  );
};

const styles = StyleSheet.create({ fill: { flex: 1 } });

export default Direction;
