import { Refusal } from '../../../../common/rules/refusal.js';
import { QUEUED_WRITES } from '../../../../common/writes/index.js';
import { changeCopyState, readCopyState } from '../copy/copyState.js';
import { changeWrite, insertWrite, listWrites, narrowWrite } from '../queue/queue.js';
import { isDueAgain, keepWatching, SERVER_FAULT } from '../queue/serverFaults.js';
import { readEdits, runUpTo, withCopyVersions } from '../queue/versions.js';
import { mapParts, partsOf, WRITE_KINDS } from '../queue/writeKinds.js';

export const CONFLICT = 'updated_elsewhere';

// The copy cannot tell when these are put right.
const LEFT_TO_THE_USER = ['date_unconfirmed', 'not_in_backup', 'id_taken'];

const reasonOf = ({ status = 409, code, values, fieldCodes, current, rows, stamp }) => ({
  stamp,
  status,
  code,
  values,
  fieldCodes,
  rows,
  current: rows ? rows[0].current : current,
});

/** Puts a write under review. Of a sheet with `rows` at fault it holds only those, each by itself. */
export const holdWrite = async (tx, write, refusal) => {
  await changeCopyState(tx, { isLaid: false });
  if (!refusal.rows) {
    await changeWrite(tx, write, { state: 'held', refusal: reasonOf(refusal), doubted: 0 });
    return;
  }
  const others = [];
  for (const record of write.input.records) {
    const fault = refusal.rows.find((row) => row.studentId === record.studentId);
    if (!fault) {
      others.push(record);
      continue;
    }
    const { courseId } = write.input;
    await insertWrite(tx, {
      ...write,
      state: 'held',
      input: { ...write.input, records: [record] },
      names: { [courseId]: write.names[courseId], [record.studentId]: write.names[record.studentId] },
      refusal: reasonOf({ code: fault.code, rows: [fault] }),
    });
  }
  await narrowWrite(tx, write, others, { writeKey: tx.newId() });
};

/** The server stored its refusal under the old key. */
export const releaseWrite = (tx, write) =>
  changeWrite(tx, write, { state: 'pending', refusal: null, writeKey: tx.newId() });

const refusalByCopy = async (tx, write) => {
  try {
    await QUEUED_WRITES[write.kind].check(tx, await withCopyVersions(tx, write));
    return null;
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
};

/** Until a pull reaches a refusal, the copy cannot see its cause. */
export const isAheadOfCopy = async (tx, { refusal }) => refusal.stamp > (await readCopyState(tx)).stamp;

/** Releases a held write once the copy shows that its cause is gone. A conflict only learns the server's latest. */
export const reconsiderWrite = async (tx, write) => {
  const { code } = write.refusal;
  if (LEFT_TO_THE_USER.includes(code) || (await isAheadOfCopy(tx, write))) return write;
  if (code === SERVER_FAULT && !isDueAgain(tx, write)) return keepWatching(tx).then(() => write);
  const refusal = await refusalByCopy(tx, write);
  if (refusal && refusal.code === WRITE_KINDS[write.kind].doneCode) return releaseWrite(tx, write);
  if (code === CONFLICT) return refusal ? changeWrite(tx, write, { refusal: reasonOf(refusal) }) : write;
  return refusal?.code === code ? write : releaseWrite(tx, write);
};

/** Moves the parts that were typed on top of a held write into it, so that the user decides once. Gives what is left. */
export const foldIntoHeld = async (tx, write) => {
  if (write.kind === 'deleteStudent' || !partsOf(write).some((part) => part.updatedAt)) return write;
  const { editsOf, subjectOf } = await readEdits(tx, write);
  const earlierVersions = (part) =>
    runUpTo(editsOf(part), part.updatedAt)
      .filter((edit) => !edit.server)
      .map((edit) => edit.local);
  const left = new Set(partsOf(write));

  for (const held of await listWrites(tx, {
    state: 'held',
    version: [...new Set([...left].flatMap(earlierVersions))],
  })) {
    const followers = [...left].filter((part) => earlierVersions(part).includes(held.version));
    const input = mapParts(held, (earlier) => {
      const later = followers.find((part) => subjectOf(part) === subjectOf(earlier));
      return left.delete(later) ? { ...later, updatedAt: earlier.updatedAt } : earlier;
    });
    const untouched = held.untouched?.filter((field) => write.untouched?.includes(field));
    await changeWrite(tx, held, { input, untouched });
  }
  if (left.size === partsOf(write).length) return write;
  await changeCopyState(tx, { isLaid: false, isReviewed: false });
  return narrowWrite(tx, write, [...left]);
};
