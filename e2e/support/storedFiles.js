import { createDecipheriv } from 'node:crypto';
import { unseal } from '../../mobile/services/offline/keys/sealing.js';
import { PAGE_BYTES } from '../../mobile/services/offline/storage/database.js';

// Each of the pool's files starts with its name, in a header of this size.
export const HEADER_BYTES = 4096;

/** Every file of the browser's private file system, where SQLite keeps the register. */
export const storedFiles = async (page) => {
  const addresses = await page.evaluate(async () => {
    const asAddress = (file) =>
      new Promise((resolve) => {
        const reader = Object.assign(new FileReader(), { onloadend: () => resolve(reader.result) });
        reader.readAsDataURL(file);
      });
    // A file that is written to meanwhile must be read again.
    const read = async (handle) =>
      handle.kind === 'file'
        ? ((await asAddress(await handle.getFile())) ?? read(handle))
        : (await Array.fromAsync(handle.values(), read)).flat();
    return read(await navigator.storage.getDirectory());
  });
  return addresses.map((address) => Buffer.from(address.split(',')[1], 'base64'));
};

const chacha20 = (key, nonce, counter, bytes) =>
  createDecipheriv('chacha20', key, Buffer.concat([Buffer.from(Uint32Array.of(counter).buffer), nonce])).update(bytes);

/** By the cipher's own scheme and not through SQLite, so that what lies in free pages shows too. */
const decrypt = (file, key) =>
  Array.from({ length: (file.length - HEADER_BYTES) / PAGE_BYTES }, (_, index) => {
    const page = file.subarray(HEADER_BYTES + index * PAGE_BYTES).subarray(0, PAGE_BYTES);
    const [nonce, counter] = [page.subarray(-32, -20), page.readUInt32LE(PAGE_BYTES - 20) ^ (index + 1)];
    const pageKey = chacha20(Buffer.from(key, 'hex'), nonce, counter, Buffer.alloc(64)).subarray(32);
    return chacha20(pageKey, nonce, counter + 1, page);
  });

/** Those of `names` that someone with the clerk's key would find in the browser's databases. */
export const storedNames = async (page, backend, names) => {
  const stored = await page.evaluate(() => Object.entries(localStorage));
  const { byKey } = JSON.parse(stored.find(([name]) => name.startsWith('sanara.ring.'))[1]);
  const [[keyId, deviceKey]] = Object.entries(backend.sessions.clerk.deviceKeys);
  const key = unseal(deviceKey, byKey[keyId]);
  const bytes = Buffer.concat((await storedFiles(page)).flatMap((file) => decrypt(file, key)));
  return names.filter((name) => bytes.includes(name));
};

export const opensByPassword = async (page) =>
  /"salt"/.test(JSON.stringify(await page.context().storageState({ indexedDB: true })));
