import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { fonts } from '../../config/theme';
import { keepCheckingIn } from '../../stores/accountStore';
import { followSession } from '../../stores/activeRegister';
import { restoreLanguage } from '../../stores/languageStore';
import { lockWhenAway } from '../../stores/lockStore';
import { restoreSession } from '../../stores/sessionStore';

const FONT_FILES = {
  [fonts.regular]: IBMPlexSansArabic_400Regular,
  [fonts.bold]: IBMPlexSansArabic_600SemiBold,
  ...Ionicons.font,
};

SplashScreen.preventAutoHideAsync();

/** Holds the splash until the first screen can be drawn right. A step that fails doesn't keep the app shut. */
export const useLaunch = () => {
  const [isLaunched, setLaunched] = useState(false);

  useEffect(() => {
    Promise.allSettled([loadAsync(FONT_FILES), restoreLanguage(), restoreSession().then(followSession)]).then(() => {
      setLaunched(true);
      SplashScreen.hide();
    });
  }, []);

  useEffect(() => (isLaunched ? keepCheckingIn() : undefined), [isLaunched]);
  useEffect(() => (isLaunched ? lockWhenAway() : undefined), [isLaunched]);

  return isLaunched;
};
