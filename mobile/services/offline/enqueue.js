import { matching } from '../../../common/queries/conditions.js';
import { todayOf } from '../../../common/queries/settings.js';
import { QUEUED_WRITES } from '../../../common/writes/index.js';
import { changeCopyState, readCopyState } from './copyState.js';
import { CONFLICT, holdWrite } from './holding.js';
import { layWrite } from './overlay.js';
import { insertWrite } from './queue.js';
import { ensureLaid } from './replay.js';
import { localVersion, noteEdits, withCopyVersions, withLocalVersions } from './versions.js';
import { studentsOf, WRITE_KINDS } from './writeKinds.js';

/** Kept with the write, so that it can still be explained once its records are gone. */
const namesIn = async (db, write) => {
  const { courseId, teacherId } = write.input;
  const names = {};
  for (const [table, column, id] of [
    ['students', 'fullName', studentsOf(write)],
    ['courses', 'title', courseId],
    ['teachers', 'name', teacherId],
  ]) {
    const rows = id ? await db.selectFrom(table).select(['id', column]).where(matching({ id })).execute() : [];
    for (const row of rows) names[row.id] = row[column];
  }
  return names;
};

/** Gives the cleaned `values`, with the `refusal` if it is one that belongs under review. Any other is thrown. */
const checkOnCopy = async (tx, { kind, input }, isComplete) => {
  const clean = async (fields) => WRITE_KINDS[kind].clean(fields, await todayOf(tx.db, tx.now));
  const current = await withCopyVersions(tx, { kind, input }, isComplete);
  if (!isComplete) return { values: await clean(current) };
  try {
    return { values: await QUEUED_WRITES[kind].check(tx, current) };
  } catch (refusal) {
    if (refusal.code !== CONFLICT && !refusal.rows) throw refusal;
    return { values: await clean({ ...refusal.current, ...current }), refusal };
  }
};

// A full course then holds back one student, not all who were enrolled with them.
const oneByOne = (values) => values.studentIds?.map((id) => ({ ...values, studentIds: [id] })) ?? [values];

/** Checks a write, queues it last or at its given `position`, and shows it in the copy. Gives that position. */
export const enqueue = async (tx, { kind, input, position }) => {
  const { isComplete, syncedAt, lastPosition } = await readCopyState(tx);
  if (isComplete) await ensureLaid(tx);
  const { values, refusal } = await checkOnCopy(tx, { kind, input }, isComplete);
  const next = lastPosition + 1;
  await changeCopyState(tx, { lastPosition: next, isLaid: isComplete });

  for (const single of oneByOne(values)) {
    const write = await insertWrite(tx, {
      kind,
      state: 'pending',
      position: position ?? next,
      input: await withLocalVersions(tx, { kind, input: single }),
      names: await namesIn(tx.db, { input: single }),
      version: localVersion(tx.now, next),
      savedAt: tx.now,
      clock: input.dateFromClock ? { offset: tx.clockOffset, syncedAt } : null,
    });
    await noteEdits(tx, write);
    if (refusal) await holdWrite(tx, write, refusal);
    else if (isComplete) await layWrite(tx, write);
  }
  return position ?? next;
};
