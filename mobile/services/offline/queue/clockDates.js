import { hold, UNDATED } from '../review/hold.js';
import { factsOf } from './parts.js';

// Until it is checked, a write that took its date from the device's clock keeps that reading as its `clock`:
// the time that it was read `at`, the `offset` from the server's that was then known, and the copy's `syncedAt`.

const HOUR = 3_600_000;

/** Now that the server has told the time: when the clock was really read, or null if it was right. */
const likelierTime = ({ now, clockOffset }, clock) => {
  const drift = clockOffset - clock.offset;
  const corrected = Date.parse(clock.at) + drift;
  // A clock that was put right before the server saw it shows no drift, only a reading of an impossible time.
  if (corrected > Date.parse(now) + HOUR || corrected < Date.parse(clock.syncedAt) - HOUR) return now;
  return Math.abs(drift) < HOUR ? null : corrected;
};

/** The `clock` for a new write, if there is doubt. `dateFromClock` is its form's reading, or true for one made just now. */
export const clockToCheck = (tx, { dateFromClock }, { syncedAt }) => {
  if (!dateFromClock) return undefined;
  const clock = dateFromClock.at ? dateFromClock : { at: tx.now, offset: tx.clockOffset, syncedAt };
  return tx.isClockFresh && !likelierTime(tx, clock) ? undefined : clock;
};

const likelierDate = async (tx, write) => {
  // Release 0.2.1 kept no `at`.
  const time = likelierTime(tx, { at: write.savedAt, ...write.clock });
  if (!time) return null;
  const { field, usual } = factsOf(write).date;
  const date = await usual(tx.db, write.input, time);
  return date === write.input[field] ? null : date;
};

/** Each is checked once, before its first try: after that the server may have it under its present date. */
export const checkDates = async (device) => {
  if (!device.link.isClockFresh()) await device.request({ url: '/health' });
  await device.transactWithRoom(async (tx) => {
    for (const write of tx.queue.list('pending').filter(({ clock }) => clock)) {
      const date = await likelierDate(tx, write);
      const checked = tx.queue.change(write, { clock: null });
      if (date) hold(tx, checked, { code: UNDATED, values: { date } });
    }
  });
};
