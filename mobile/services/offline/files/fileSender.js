import { Refusal } from '../../../../common/rules/refusal.js';
import { readCopyState } from '../copy/copyState.js';
import { stampOf } from '../link/httpClient.js';
import { sendInPieces } from '../link/uploader.js';
import { callFor } from '../queue/delivery.js';
import { carriesFile, factsOf } from '../queue/parts.js';
import { takeAnswers } from '../queue/send.js';
import { loadBytes } from '../storage/fileBytes.js';
import { ignore, oneAtATime } from '../tasks.js';

/** A file leaves only once every other write has, since its record may be among them. */
const nextFile = (queue) => {
  const pending = queue.list('pending');
  return pending.every(carriesFile) && pending[0];
};

/** Gives the server's answer as `deliver` does. */
const deliverFile = async (device, request, write) => {
  const { method, path: url, body, key, savedAt } = callFor(write);
  const finish = async (upload) => {
    const headers = { 'Idempotency-Key': key, 'Sanara-Epoch': (await readCopyState(device)).epoch };
    return request({ method, url, headers, data: { ...body, savedAt, upload } });
  };
  const file = { id: body.id, bytes: await loadBytes(device, body.id) };
  try {
    return { stamp: stampOf(await sendInPieces({ request, link: device.link }, file, { finish })) };
  } catch (refusal) {
    if (!refusal.status || refusal.code === 'upload_incomplete') throw refusal;
    return refusal.code === factsOf(write).doneCode ? { stamp: refusal.stamp } : { refusal };
  }
};

/**
 * Files can take hours, so they leave between syncs and nothing waits for them.
 * Gives a `sync` that runs `syncRecords` and then sets `sendFiles` going.
 */
export const createFileSender = (device, { syncRecords, requestSync }) => {
  let lastSync = Promise.resolve();
  let failure = null;

  const sendOne = async (write) => {
    const isWaiting = () => device.readQueue((queue) => queue.get(write.id)?.state === 'pending');
    const request = async (config) => {
      await lastSync.catch(ignore);
      if (!(await isWaiting())) throw new Refusal(0, 'cancelled');
      return device.request(config);
    };
    try {
      await takeAnswers(device, [write], [await deliverFile(device, request, write)]);
    } catch (error) {
      if (await isWaiting()) throw error;
    }
    await device.report();
  };

  const sendFiles = oneAtATime(async () => {
    let hasSent = false;
    for (let write; (write = await device.readQueue(nextFile)); hasSent = true) await sendOne(write);
    if (hasSent) requestSync();
  });

  const startSending = async () => {
    if (device.link.isUp && (await device.readQueue(nextFile))) sendFiles().catch((error) => (failure = error));
  };

  const sync = async () => {
    const earlier = failure;
    failure = null;
    await (lastSync = syncRecords()).finally(startSending);
    // Such as a full disk on the server, of which the user would otherwise not hear.
    if (earlier && !(earlier.status < 500)) throw earlier;
  };

  return { sync, sendFiles };
};
