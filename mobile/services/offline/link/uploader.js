import { Refusal } from '../../../../common/rules/refusal.js';
import { waitAtMost } from '../tasks.js';
import { pauseAfter } from './scheduler.js';

// With the pauses between them, about half a minute.
const MOST_FRUITLESS_TRIES = 5;

const isWorthRetrying = ({ code }) => ['no_connection', 'timeout', 'upload_incomplete'].includes(code);

/**
 * Sends a file in pieces, through cuts, and resolves as `finish(upload)` does, which hands it to a file route.
 * Called again with the same `id` and `bytes`, even after a restart, it goes on from what the server has.
 * With no connection at all it fails at once. `onProgress` hears the share sent, from 0 to 1.
 */
export const sendInPieces = async ({ request, link }, { id, name, bytes }, { finish, signal, onProgress }) => {
  const size = bytes.length;
  const cancelled = new Promise((resolve) => signal?.addEventListener('abort', resolve));
  let furthest = null;
  let failures = 0;
  let isWhole = false;

  const put = async (offset, length) => {
    const { data } = await request({
      method: 'put',
      url: `/uploads/${id}`,
      params: { offset },
      headers: { 'Content-Type': 'application/octet-stream' },
      data: new Uint8Array(bytes.subarray(offset, offset + length)).buffer,
      signal,
    });
    if (length > 0 && data.received <= offset) throw new Refusal(409, 'upload_incomplete');
    if (data.received > furthest) {
      failures = 0;
      link.progress++;
    }
    furthest = Math.max(furthest, data.received);
    onProgress?.(data.received / (size || 1));
    return data.received;
  };

  const sendTheRest = async () => {
    // An empty piece asks how much has arrived.
    let sent = await put(0, 0);
    while (sent < size) sent = await link.paces.fileBytes.run((length) => put(sent, length));
    link.paces.fileBytes.reset();
  };

  for (;;) {
    try {
      if (!isWhole) await sendTheRest();
      // If only the route's reply is lost, it has used the pieces up, and repeats its answer without them.
      isWhole = true;
      return await finish({ id, name, size });
    } catch (error) {
      if (error.code === 'upload_incomplete') isWhole = false;
      const isOffline = furthest === null && (failures > 0 || error.code === 'timeout');
      if (isOffline || !isWorthRetrying(error) || failures === MOST_FRUITLESS_TRIES) throw error;
      await waitAtMost(pauseAfter(failures++), cancelled);
      if (signal?.aborted) throw new Refusal(0, 'cancelled');
    }
  }
};
