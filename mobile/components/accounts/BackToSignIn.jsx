import { router } from 'expo-router';
import { Button, useLanguage } from '../ui';

// The way out of the screens around Sign-in.
const BackToSignIn = () => {
  const { t } = useLanguage();
  return <Button variant="text" label={t('signIn.back')} onPress={() => router.dismissTo('/sign-in')} />;
};

export default BackToSignIn;
