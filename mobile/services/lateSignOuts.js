import AsyncStorage from '@react-native-async-storage/async-storage';
import { api } from './api/client';

// Sign-outs that the server has yet to hear of. Each keeps its token's stub, which opens nothing, and its server.

const PREFIX = 'sanara.signOut.';

export const signOutLater = (stub) => AsyncStorage.setItem(PREFIX + stub, api.defaults.baseURL);

export const sendLateSignOuts = async () => {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));
  await Promise.allSettled(
    keys.map(async (key) => {
      // The phone may have moved to another server, whose token this one must not see.
      const options = { baseURL: await AsyncStorage.getItem(key), headers: { Authorization: false } };
      await api.post('/auth/logout/late', { stub: key.slice(PREFIX.length) }, options);
      await AsyncStorage.removeItem(key);
    }),
  );
};
