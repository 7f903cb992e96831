import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { useSession } from './sessionStore';

const STORAGE_KEY = 'sanara.recentVillages';
const KEPT = 5;

/** The villages last picked on this device, latest first. */
export const useRecentVillages = create(() => ({ ids: [] }));

export const restoreRecentVillages = async () => {
  const stored = await AsyncStorage.getItem(STORAGE_KEY);
  if (stored) useRecentVillages.setState({ ids: stored.split(',') });
};

export const rememberVillage = (id) => {
  const ids = [...new Set([id, ...useRecentVillages.getState().ids])].slice(0, KEPT);
  useRecentVillages.setState({ ids });
  // Only a shortcut: full storage must not get in the way of picking a village.
  if (!useSession.getState().sharedComputer) AsyncStorage.setItem(STORAGE_KEY, ids.join(',')).catch(() => {});
};
