import { sql } from 'kysely';
import { ignore, inTurns, oneAtATime } from '../tasks.js';

// Sending must record its verdicts, which takes room in two places: pages in the database, and a journal beside it.
const SLICE_BYTES = 256 * 1024;
const SLICES = 8;
const JOURNAL = { name: 'journal', bytes: 4 * 1024 * 1024 };
// With less than this to spare, a day's work may not fit.
const TRIAL = { name: 'trial', bytes: 1024 * 1024 };

const isOutOfRoom = (error) => error.code === 'device_storage';

/**
 * Holds room back, so that a full device can still send its work. `spareFiles` can `hold` and `release` a file of
 * `{ name, bytes }`. `onChange` hears whether the device `isFull`.
 */
export const createRoom = (db, spareFiles, onChange) => {
  const addSlice = (id) => sql`insert into spareRoom values (${id}, zeroblob(${sql.lit(SLICE_BYTES)}))`.execute(db);
  const keepSlices = (count) => db.deleteFrom('spareRoom').where('id', '>=', count).execute();

  const holdBack = async () => {
    const file = spareFiles.hold(JOURNAL);
    // The pages are worth holding even when the file doesn't fit.
    await file.catch(ignore);
    const held = await db.selectFrom('spareRoom').select('id').execute();
    for (let id = held.length; id <= SLICES; id++) await addSlice(id);
    // The last slice and the trial file only show that there is room beyond what is held.
    await keepSlices(SLICES);
    await file;
    await spareFiles.hold(TRIAL).finally(() => spareFiles.release(TRIAL));
  };

  const inTurn = inTurns();

  /** Takes what room it can. It never rejects. */
  const check = oneAtATime(() =>
    inTurn(holdBack).then(
      () => onChange({ isFull: false }),
      () => onChange({ isFull: true }),
    ),
  );

  const lendTo = async (write) => {
    await spareFiles.release(JOURNAL);
    await keepSlices(0);
    return write();
  };

  /** Gives a function that runs a write, and `recover(write, error)` if it finds no room. */
  const whenOutOfRoom = (recover) => (write) =>
    write().catch((error) => (isOutOfRoom(error) ? recover(write, error).finally(check) : Promise.reject(error)));

  return {
    check,
    watch: whenOutOfRoom((_write, error) => Promise.reject(error)),
    lend: whenOutOfRoom((write) => inTurn(() => lendTo(write))),
  };
};
