import { Decrypter, Encrypter, identityToRecipient } from 'age-encryption';

// Backups are encrypted in the age format, so that the standard tool opens them without Sanara.

export const ENCRYPTED_ENDING = '.age';
export const ENCRYPTED_START = 'age-encryption.org/';

const encrypt = async (chunks, key) => {
  const encrypter = new Encrypter();
  encrypter.addRecipient(await identityToRecipient(key));
  return encrypter.encrypt(ReadableStream.from(chunks));
};

/** With no `key`, the chunks pass as they are. */
export async function* encrypted(chunks, key) {
  yield* key ? await encrypt(chunks, key) : chunks;
}

/** Gives the function from a file's size to that of what `encrypted` makes of it. */
export const sizesUnder = async (key) => (key ? (await encrypt([], key)).size : (size) => size);

/** Takes and gives bytes, or a web stream. A wrong key rejects at once, but a stream fails only where it was changed. */
export const decrypt = (source, key) => {
  const decrypter = new Decrypter();
  decrypter.addIdentity(key);
  return decrypter.decrypt(source);
};
