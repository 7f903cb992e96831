import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../config/theme';
import { EmptyState, useLanguage } from '../ui';

// Shown in place of the app when drawing a screen throws.
const CrashScreen = ({ retry }) => {
  const { t } = useLanguage();

  useEffect(() => {
    SplashScreen.hide();
  }, []);

  return (
    <View role="alert" style={styles.page}>
      <EmptyState
        icon="warning-outline"
        title={t('shell.crash.title')}
        message={t('shell.crash.message')}
        action={{ label: t('actions.retry'), onPress: retry }}
      />
    </View>
  );
};

const styles = StyleSheet.create({ page: { flex: 1, justifyContent: 'center', backgroundColor: colors.page } });

export default CrashScreen;
