import { matching } from '../../../common/queries/conditions.js';
import { byKey, findRows } from '../../../common/queries/rows.js';
import { survivorsOf } from '../../../common/queries/students.js';
import { ANSWERS_AS_STORED, flatten, questionIdOf } from '../../../common/records/answers.js';
import { POINTERS, RECORDS } from '../../../common/records/index.js';
import { REFERENCE_TABLES } from '../../../common/rules/reference.js';
import { keyFromText } from '../../../common/schema/tables.js';
import { redactFor } from '../../../common/scope/sensitive.js';

const ITEM_POINTERS = POINTERS.filter(({ pointsAt }) => REFERENCE_TABLES.includes(pointsAt));

/** The last names of deleted list items, teachers and users, by id, from the entries of their deletion. */
export const readDeleted = async (db, match) => {
  // Asking for no student lets an index pass over most of the history.
  const deletions = await findRows(db, 'history', { studentId: null, action: 'delete', ...match });
  return new Map(
    deletions.map(({ rowKey, oldValues }) => {
      const { name, nameAr, nameFr, nameEn } = JSON.parse(oldValues);
      return [rowKey, { name, nameAr, nameFr, nameEn }];
    }),
  );
};

/** The record of `table` that an entry's row is, or is keyed by. */
const keyedBy = (table, { entity, rowKey }) => {
  if (!rowKey || entity === table) return rowKey;
  const pointer = POINTERS.find((candidate) => candidate.table === entity && candidate.pointsAt === table);
  return pointer && keyFromText(entity, rowKey)[pointer.field];
};

/** The items of a reference list that an entry is about, or that its values name. */
const itemsIn = (table, entry) => [
  entry.entity === table && entry.rowKey,
  ...ITEM_POINTERS.filter((pointer) => pointer.table === entry.entity && pointer.pointsAt === table).flatMap(
    ({ field, isList }) =>
      [entry.oldValues?.[field], entry.newValues?.[field]].flatMap((value) =>
        value && isList ? JSON.parse(value) : value,
      ),
  ),
];

const readLive = async (db, table, ids) => {
  const rows = db.selectFrom(table).select(['id', `${RECORDS[table]?.nameField ?? 'name'} as name`]);
  return byKey(await rows.where(matching({ id: [...new Set(ids)].filter(Boolean) })).execute(), 'id');
};

const readLiveAndDeleted = async (db, table, ids) => {
  const live = await readLive(db, table, ids);
  const missing = [...new Set(ids)].filter((id) => id && !live.has(id));
  return { live, deleted: missing.length > 0 ? await readDeleted(db, { entity: table, rowKey: missing }) : new Map() };
};

/** Each answer that changed becomes a field of its own, and the others go. */
const answerByAnswer = ({ oldValues, newValues }) => {
  const [before, after] = [oldValues, newValues].map(
    (values) => values && flatten({ ...values, answers: ANSWERS_AS_STORED.read(values.answers) }),
  );
  for (const field of before && after ? Object.keys({ ...before, ...after }).filter(questionIdOf) : []) {
    const isUnchanged = before[field] === after[field];
    for (const values of [before, after]) {
      if (isUnchanged) delete values[field];
      else values[field] ??= null;
    }
  }
  return { oldValues: before, newValues: after };
};

/** Stored entries as the API gives them. Names are looked up, not stored, so a deleted student's is gone from all. */
export const presentEntries = async (db, rows) => {
  const entries = rows.map(({ stamp, likeId, ...row }) => ({
    ...row,
    oldValues: JSON.parse(row.oldValues),
    newValues: JSON.parse(row.newValues),
  }));
  await redactFor(
    db,
    entries.flatMap(({ oldValues, newValues }) => [oldValues, newValues]),
  );
  const studentIds = entries.map(({ studentId }) => studentId).filter(Boolean);
  const survivorOf = await survivorsOf(db, studentIds);
  const students = await readLive(db, 'students', studentIds.map(survivorOf));
  const courseIds = entries.map(({ courseId }) => courseId);
  const courses = await readLive(db, 'courses', courseIds);

  const [people, deletedItems] = [[], []];
  for (const table of ['teachers', 'users']) {
    const ids = entries.map((entry) => keyedBy(table, entry));
    const { live, deleted } = await readLiveAndDeleted(db, table, ids);
    people.push(...live, ...deleted);
  }
  for (const table of REFERENCE_TABLES) {
    const ids = entries.flatMap((entry) => itemsIn(table, entry));
    deletedItems.push(...(await readLiveAndDeleted(db, table, ids)).deleted);
  }
  const peopleById = new Map(people);

  return entries.map((entry) => {
    const madeTo = entry.studentId && (keyedBy('students', entry) ?? entry.studentId);
    const itemIds = REFERENCE_TABLES.flatMap((table) => itemsIn(table, entry));
    return {
      ...entry,
      ...answerByAnswer(entry),
      studentName: students.get(survivorOf(entry.studentId))?.name ?? null,
      mergedFrom: madeTo === survivorOf(entry.studentId) ? null : madeTo,
      courseTitle: courses.get(entry.courseId)?.name ?? null,
      personName: peopleById.get(keyedBy('teachers', entry) ?? keyedBy('users', entry))?.name ?? null,
      deletedItems: Object.fromEntries(deletedItems.filter(([id]) => itemIds.includes(id))),
    };
  });
};
