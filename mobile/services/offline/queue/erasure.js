import { sql } from 'kysely';
import { UUID } from '../../../../common/rules/fields.js';
import { clearCopy, missingStudents } from '../copy/copy.js';
import { dropDraft, keepDraft, listDrafts } from '../storage/drafts.js';
import { ACCEPTED, listWrites, narrowWrite, UNSENT } from './queue.js';
import { partsOf, studentOf, studentsOf } from './writeKinds.js';

const KEPT_FOR = 30 * 86_400_000;

/** Takes these students out of each write, and deletes a write that was about nobody else. */
export const eraseFromWrites = async (tx, writes, studentIds) => {
  for (const write of writes) {
    if (![...studentsOf(write), ...Object.keys(write.names)].some((id) => studentIds.has(id))) continue;
    const others = partsOf(write).filter((part) => !studentIds.has(studentOf(part)));
    await narrowWrite(tx, write, others, { names: without(write.names, studentIds) });
  }
};

const isObject = (value) => typeof value === 'object' && value !== null;

// A draft names a student as a key, or as the `studentId` of an item.
const studentsIn = (value) =>
  Object.entries(isObject(value) ? value : {}).flatMap(([key, inner]) => {
    if (key === 'studentId') return inner;
    return UUID.test(key) ? key : studentsIn(inner);
  });

const without = (value, studentIds) => {
  if (!isObject(value)) return value;
  const kept = Object.entries(value)
    .filter(([key, inner]) => !studentIds.has(key) && !studentIds.has(inner?.studentId))
    .map(([key, inner]) => [key, without(inner, studentIds)]);
  return Array.isArray(value) ? kept.map(([, inner]) => inner) : Object.fromEntries(kept);
};

const editedIn = ({ name }) => name.match(/^student:(.{36})$/)?.[1];

const namedIn = ({ names, input }) =>
  Object.keys(names).filter((id) => ![input.courseId, input.teacherId].includes(id));

/** Erases from kept writes and drafts whoever the server no longer has. The copy must be whole, with no overlay. */
export const eraseDeletedStudents = async (tx) => {
  const writes = await listWrites(tx);
  const isSettled = (write) => write.state === 'landed' && !write.doubted;
  const [kept, drafts] = [writes.filter(isSettled), await listDrafts(tx)];
  const deleted = await missingStudents(tx.db, [
    ...kept.flatMap((write) => [...studentsOf(write), ...namedIn(write)]),
    ...drafts.flatMap((draft) => editedIn(draft) ?? studentsIn(draft.value)),
  ]);
  for (const write of writes) if (write.kind === 'createStudent' && !isSettled(write)) deleted.delete(write.input.id);
  if (deleted.size === 0) return;

  // A deletion holds only an id, and must be offered again if a restore brings the student back.
  await eraseFromWrites(
    tx,
    kept.filter((write) => write.kind !== 'deleteStudent'),
    deleted,
  );
  for (const draft of drafts) {
    if (deleted.has(editedIn(draft))) await dropDraft(tx, draft.name);
    else await keepDraft(tx, draft.name, without(draft.value, deleted));
  }
};

/** Forgets what any user of this device sent more than 30 days ago. */
export const forgetOldWrites = async ({ db, now }) => {
  const limit = new Date(Date.parse(now) - KEPT_FOR).toISOString();
  const queue = db.selectFrom('queue');
  await db.deleteFrom('queue').where('state', 'in', ACCEPTED).where('sentAt', '<', limit).execute();
  await db
    .deleteFrom('versions')
    .where('local', '<', limit)
    .where('local', 'not in', queue.select('version'))
    .where('owner', 'not in', queue.select('owner').where('state', 'in', UNSENT))
    .execute();
};

/** Removes the register from the device, and from a lost one the sent writes too. Unsent work and drafts stay. */
export const clearDevice = async (db, { isLost }) => {
  await db.transaction().execute(async (trx) => {
    await clearCopy(trx);
    if (isLost) await trx.deleteFrom('queue').where('state', 'in', ACCEPTED).execute();
  });
  // Deleted rows stay readable in the file's free pages until it is rewritten.
  await sql`vacuum`.execute(db);
};
