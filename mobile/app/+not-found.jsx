import { router } from 'expo-router';
import { EmptyState, Screen, useLanguage } from '../components/ui';

// An address that matches no route.
const NotFoundScreen = () => {
  const { t } = useLanguage();
  return (
    <Screen title={t('shell.notFound.title')} back="/">
      <EmptyState
        icon="compass-outline"
        title={t('shell.notFound.heading')}
        message={t('shell.notFound.message')}
        action={{ label: t('shell.notFound.action'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
};

export default NotFoundScreen;
