import { gcm } from '@noble/ciphers/aes.js';
import { bytesToHex, bytesToUtf8, hexToBytes, utf8ToBytes } from '@noble/ciphers/utils.js';
import { storeBytes, takeBytes } from '../storage/fileBytes.js';
import { carriesFile } from './parts.js';

// A device may keep no details of a record that has left its user's sight, yet what it sent about that record may be all
// that is left after a restore. So it seals such a `departed` write under a secret of the server's, which it forgets.
// The server gives that secret again only once it has lost the write.

const askForSecrets = async ({ request }, { key, salt }) =>
  (await request({ method: 'post', url: `/writes/${key}/seal`, data: { salt } })).data;

// Writes that are sealed together share a secret, so each text and each file has a nonce of its own.
const cipherFor = (secret, what, { number }) => gcm(hexToBytes(secret), utf8ToBytes(`${what} of write ${number}`));

/** A sealed file has another `id`, so that it is not shown in its record's place if that comes back into sight. */
const convertFile = async (tx, write, { id }, convert) => {
  const bytes = carriesFile(write) && (await takeBytes(tx, write.input.id));
  if (bytes) await storeBytes(tx, id, convert(bytes));
};

export const unsealedWrites = (queue) => queue.list('departed').filter(({ seal }) => !seal);

export const sealDeparted = async (device) => {
  const writes = await device.readQueue(unsealedWrites);
  if (writes.length === 0) return;
  // A backup that lacks any of them lacks the newest.
  const [{ key }] = writes.sort((first, second) => second.stamp - first.stamp);
  const { salt, secrets } = await askForSecrets(device, { key });

  await device.transactWithRoom(async (tx) => {
    for (const write of writes.filter(({ id }) => tx.queue.get(id))) {
      const [{ input, names }, seal] = [write, { key, salt, number: write.id }];
      const sealed = cipherFor(secrets[0], 'text', seal).encrypt(utf8ToBytes(JSON.stringify({ input, names })));
      const standIn = { id: tx.newId() };
      await convertFile(tx, write, standIn, cipherFor(secrets[0], 'file', seal).encrypt);
      tx.queue.change(write, { input: standIn, names: {}, seal: { ...seal, text: bytesToHex(sealed) } });
    }
  });
};

const readSealed = (secret, seal) => {
  try {
    return JSON.parse(bytesToUtf8(cipherFor(secret, 'text', seal).decrypt(hexToBytes(seal.text))));
  } catch {
    return null;
  }
};

const openWrite = async (tx, write, secrets) => {
  const secret = secrets.find((tried) => readSealed(tried, write.seal));
  if (!secret) return null;
  const { input, names } = readSealed(secret, write.seal);
  await convertFile(tx, write, input, cipherFor(secret, 'file', write.seal).decrypt);
  return tx.queue.change(write, { input, names, seal: undefined });
};

/** Asks for the secrets of the sealed among these `lost` writes. Gives `open(tx, writes)`, which gives those it can read. */
export const fetchOpener = async (device, lost) => {
  const secretsBySalt = new Map();
  const unlessWithheld = (refusal) => (refusal.code === 'not_found' ? { secrets: [] } : Promise.reject(refusal));
  for (const { seal } of lost)
    if (seal && !secretsBySalt.has(seal.salt))
      secretsBySalt.set(seal.salt, (await askForSecrets(device, seal).catch(unlessWithheld)).secrets);

  return async (tx, writes) => {
    const opened = [];
    for (const write of writes)
      opened.push(write.seal ? await openWrite(tx, write, secretsBySalt.get(write.seal.salt)) : write);
    return opened.filter(Boolean);
  };
};
