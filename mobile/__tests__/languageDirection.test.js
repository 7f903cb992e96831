import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';
import { applyDirection } from '../services/languageDirection';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));

beforeEach(async () => {
  await AsyncStorage.clear();
  jest.clearAllMocks();
});

test('a language with the same direction needs no reload', async () => {
  expect(await applyDirection('fr', '/settings/language')).toBeNull();
  expect(reloadAppAsync).not.toHaveBeenCalled();
});

test('a new direction reloads once and returns to the same screen, even if the phone ignores it', async () => {
  const forceRTL = jest.spyOn(I18nManager, 'forceRTL');

  await applyDirection('ar', '/settings/language');
  expect(forceRTL).toHaveBeenCalledWith(true);

  expect(await applyDirection('ar', '/')).toBe('/settings/language');
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
