import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { LANGUAGES } from '../../common/locales/index.js';

const KEY = 'sanara.language';

/** The user's choice, or else the first of the device's languages that Sanara speaks. */
export const loadLanguage = async () => {
  const wanted = [await AsyncStorage.getItem(KEY), ...getLocales().map((locale) => locale.languageCode)];
  return wanted.find((language) => LANGUAGES.includes(language)) ?? 'en';
};

export const saveLanguage = (language) => AsyncStorage.setItem(KEY, language);
