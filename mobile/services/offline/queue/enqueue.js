import { matching } from '../../../../common/queries/conditions.js';
import { findRow } from '../../../../common/queries/rows.js';
import { todayOf } from '../../../../common/queries/settings.js';
import { QUEUED_WRITES } from '../../../../common/writes/index.js';
import { changeCopyState, readCopyState } from '../copy/copyState.js';
import { CONFLICT, holdWrite } from '../review/holding.js';
import { layWrite } from './overlay.js';
import { insertWrite } from './queue.js';
import { ensureLaid } from './replay.js';
import { localVersion, noteEdits, withCopyVersions, withLocalVersions } from './versions.js';
import { studentsOf, WRITE_KINDS } from './writeKinds.js';

const BIRTH = ['birthDate', 'birthYearOnly'];

/** Kept with the write, so that it can still be explained once its records are gone. */
const namesIn = async (db, write) => {
  const { courseId, teacherId } = write.input;
  const names = {};
  for (const [table, columns, id] of [
    ['students', ['fullName as name', 'gender'], studentsOf(write)],
    ['courses', ['title as name'], courseId],
    ['teachers', ['name'], teacherId],
  ]) {
    const rows = id ? await db.selectFrom(table).select('id').select(columns).where(matching({ id })).execute() : [];
    for (const { id: key, ...named } of rows) names[key] = named;
  }
  return names;
};

/** The fields that an edit leaves as it found them, if the copy still shows what it was made on. */
const untouchedBy = async (db, { fullName, id, updatedAt, ...fields }) => {
  const stored = fullName && updatedAt && (await findRow(db, 'students', { id, updatedAt }));
  if (!stored) return null;
  const edited = { fullName, ...fields, birthYearOnly: Number(fields.birthYearOnly) };
  const isKept = (field) => edited[field] === stored[field];
  return Object.keys(edited).filter((field) => (BIRTH.includes(field) ? BIRTH : [field]).every(isKept));
};

/** Gives the cleaned `values`, with the `refusal` if it is one that belongs under review. Any other is thrown. */
const checkOnCopy = async (tx, { kind, input }, canVouch) => {
  const clean = async (fields) => WRITE_KINDS[kind].clean(fields, await todayOf(tx.db, tx.now));
  const current = await withCopyVersions(tx, { kind, input }, canVouch);
  if (!canVouch) return { values: await clean(current) };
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
export const enqueue = async (tx, { kind, input, position, isCopyBehind }) => {
  const { isComplete, syncedAt, lastPosition } = await readCopyState(tx);
  if (isComplete) await ensureLaid(tx);
  const { values, refusal } = await checkOnCopy(tx, { kind, input }, isComplete && !isCopyBehind);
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
      untouched: await untouchedBy(tx.db, single),
      clock: input.dateFromClock ? { offset: tx.clockOffset, syncedAt } : null,
    });
    await noteEdits(tx, write);
    if (refusal) await holdWrite(tx, write, refusal);
    else if (isComplete) await layWrite(tx, write);
  }
  return position ?? next;
};
