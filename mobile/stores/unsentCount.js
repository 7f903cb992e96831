import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';
import { watchOtherTabs } from '../services/deviceStorage';
import { activeRegister } from './activeRegister';
import { useSession } from './sessionStore';
import { useSync } from './syncStore';

// Only whoever has the local database open can count the queue. They leave the count for a browser's other tabs,
// a shared-computer sign-in and the sign-in screen.

const PREFIX = 'sanara.unsent.';

const countIn = ({ copy, unsent, held }) => (copy ? unsent.length + held.length : null);

useSync.subscribe((sync, before) => {
  const [count, key] = [countIn(sync), PREFIX + useSession.getState().user?.id];
  if (count === null || count === countIn(before)) return;
  (count > 0 ? AsyncStorage.setItem(key, String(count)) : AsyncStorage.removeItem(key)).catch(console.error);
});

/** The signed-in user's count, or with nobody signed in, everyone's. */
const readLeftCount = async () => {
  const start = PREFIX + (useSession.getState().user?.id ?? '');
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(start));
  const counts = await Promise.all(keys.map((key) => AsyncStorage.getItem(key)));
  return counts.reduce((total, count) => total + Number(count), 0);
};

/** How many of the user's changes wait on this device, whether or not its register is open here. */
export const countUnsent = async () => {
  await activeRegister().catch(() => {});
  return countIn(useSync.getState()) ?? readLeftCount();
};

/** How many changes wait on this device in a queue that is not open here. */
export const useUnsentElsewhere = () => {
  const [count, setCount] = useState(0);
  const isSignedIn = useSession(({ user }) => Boolean(user));
  const isElsewhere = useSync(({ storage }) => (storage ? storage !== 'local' : !isSignedIn));

  useEffect(() => {
    if (!isElsewhere) return;
    const recount = () => readLeftCount().then(setCount, console.error);
    recount();
    return watchOtherTabs(recount);
  }, [isElsewhere]);

  return isElsewhere ? count : 0;
};
