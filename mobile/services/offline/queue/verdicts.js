import { QUEUED_WRITES, requestFor } from '../../../../common/writes/index.js';

const PAUSING_CODES = ['password_change_required', 'other_epoch', 'unreadable_request'];

/** Anything else says nothing about the write, which is sent again later under the same key. */
export const isVerdict = ({ status, code }) =>
  status >= 400 && status < 500 && ![401, 408, 429].includes(status) && !PAUSING_CODES.includes(code);

export const callUnderKey = (device, request, { writeKey }, epoch) =>
  device.request({ ...request, headers: { 'Idempotency-Key': writeKey, 'Sanara-Epoch': epoch } });

// The server finds an answer by its key alone, so asking needs nothing of a write that it may fail on.
const EMPTY_WRITE = requestFor(QUEUED_WRITES.createStudent, {});

/** Under an epoch that is not its own, the server repeats an answer that it has and applies nothing. */
export const isOnServer = (device, write) =>
  callUnderKey(device, EMPTY_WRITE, write, 'none').then(
    () => true,
    (refusal) => {
      if (refusal.code !== 'other_epoch' && !isVerdict(refusal)) throw refusal;
      return Boolean(refusal.stamp);
    },
  );
