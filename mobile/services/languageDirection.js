import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';
import { isRightToLeft } from '../../common/locales/index.js';

const KEY = 'sanara.pathBeforeReload';

/**
 * A phone reads its direction once at start, so a change of direction reloads the app.
 * The first call after that reload gives the path to return to and never reloads, which rules out a loop.
 */
export const applyDirection = async (language, currentPath) => {
  const pathBeforeReload = await AsyncStorage.getItem(KEY);
  if (pathBeforeReload) {
    await AsyncStorage.removeItem(KEY);
    return pathBeforeReload;
  }

  const isRtl = isRightToLeft(language);
  I18nManager.allowRTL(isRtl);
  I18nManager.forceRTL(isRtl);
  if (isRtl !== I18nManager.isRTL) {
    await AsyncStorage.setItem(KEY, currentPath);
    await reloadAppAsync('The writing direction changed');
  }
  return null;
};
