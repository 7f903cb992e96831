import AsyncStorage from '@react-native-async-storage/async-storage';

const SESSION = 'sanara.session';
const PRESENCE = 'sanara.presence';
const ADDRESS = 'sanara.serverAddress';

export const loadSession = async () => JSON.parse(await AsyncStorage.getItem(SESSION));

export const storeSession = (session) => AsyncStorage.setItem(SESSION, JSON.stringify(session));

/** Leaves only `remains`, which tell the next launch how the session ended. */
export const forgetSession = storeSession;

export const loadPresence = async () => JSON.parse(await AsyncStorage.getItem(PRESENCE));

/** Null locks the session. */
export const storePresence = (presence) => AsyncStorage.setItem(PRESENCE, JSON.stringify(presence));

export const loadServerAddress = () => AsyncStorage.getItem(ADDRESS);

export const storeServerAddress = (address) => AsyncStorage.setItem(ADDRESS, address);

/** Only a browser has other tabs. */
export const onSessionChangedElsewhere = () => {};
