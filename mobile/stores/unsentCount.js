import AsyncStorage from '@react-native-async-storage/async-storage';
import { activeRegister } from './activeRegister';
import { useSession } from './sessionStore';
import { useSync } from './syncStore';

// Only whoever has the local database open can count the queue, so they leave the count for a browser's other tabs.

const storageKey = () => `sanara.unsent.${useSession.getState().user?.id}`;

const countIn = ({ copy, unsent, held }) => (copy ? unsent.length + held.length : null);

useSync.subscribe((sync, before) => {
  const count = countIn(sync);
  if (count === null || count === countIn(before)) return;
  const storing = count > 0 ? AsyncStorage.setItem(storageKey(), String(count)) : AsyncStorage.removeItem(storageKey());
  storing.catch(console.error);
});

/** How many of the user's changes wait on this device, whether or not its register is open here. */
export const countUnsent = async () => {
  await activeRegister().catch(() => {});
  return countIn(useSync.getState()) ?? Number(await AsyncStorage.getItem(storageKey()));
};
