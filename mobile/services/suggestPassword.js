import { getRandomValues } from 'expo-crypto';

// No digits, which an Arabic line would reorder. With 16 letters, a byte favours none.
const LETTERS = 'acefhkmoprstuwxz';

const group = () => Array.from(getRandomValues(new Uint8Array(4)), (byte) => LETTERS[byte % LETTERS.length]).join('');

/** A temporary password that can be read out over the phone. */
export const suggestPassword = () => [group(), group(), group()].join('-');
