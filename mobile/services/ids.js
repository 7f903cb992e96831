import { bytesToHex } from '@noble/ciphers/utils.js';
import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

// A browser offers no randomUUID at a plain-http address.
export const newId = () => v4({ random: getRandomValues(new Uint8Array(16)) });

export const newKey = () => bytesToHex(getRandomValues(new Uint8Array(32)));
