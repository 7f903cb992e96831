import { aeskwp } from '@noble/ciphers/aes.js';
import { bytesToHex, bytesToUtf8, hexToBytes, utf8ToBytes } from '@noble/ciphers/utils.js';

// AES key wrap (RFC 5649), which is made for short secrets and needs no nonce. Keys and what is sealed are hex.

export const seal = (key, secret) => bytesToHex(aeskwp(hexToBytes(key)).encrypt(utf8ToBytes(secret)));

/** Null if there is nothing sealed, or this is not its key. */
export const unseal = (key, sealed) => {
  try {
    return bytesToUtf8(aeskwp(hexToBytes(key)).decrypt(hexToBytes(sealed)));
  } catch {
    return null;
  }
};
