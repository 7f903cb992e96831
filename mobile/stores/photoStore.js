import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { dropPhotoCopies } from '../services/files/deviceFiles';
import { pendingPhoto, pickPhoto } from '../services/files/pickPhoto';
import { useSession } from './sessionStore';

const ERRAND_KEY = 'sanara.photoErrand';

/** A photo that was taken while Android had closed the app to free memory: its `file`, and the `slot` that it is for. */
export const useRecoveredPhoto = create(() => ({ slot: null, file: null }));

export const forgetRecoveredPhoto = () => useRecoveredPhoto.setState({ slot: null, file: null });

/** Gives a photo for a `slot` on the screen at `path`, from the `camera` or `library`, or the `recovered` one. */
export const photoFor = async (source, { slot, path }) => {
  if (source === 'recovered') return useRecoveredPhoto.getState().file;
  if (Platform.OS !== 'android') return pickPhoto(source);
  await AsyncStorage.setItem(
    ERRAND_KEY,
    JSON.stringify({ source, slot, path, userId: useSession.getState().user?.id }),
  );
  return pickPhoto(source).finally(() => AsyncStorage.removeItem(ERRAND_KEY));
};

/** Takes up the photo that the user was out taking when the app was closed, if any, and gives its screen's path. */
export const recoverPhoto = async () => {
  const errand = JSON.parse(await AsyncStorage.getItem(ERRAND_KEY));
  if (!errand) return null;
  await AsyncStorage.removeItem(ERRAND_KEY);
  const file = errand.userId === useSession.getState().user?.id && (await pendingPhoto(errand.source));
  dropPhotoCopies([]);
  if (!file) return null;
  useRecoveredPhoto.setState({ slot: errand.slot, file });
  return errand.path;
};
