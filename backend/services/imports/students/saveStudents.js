import { byKey, findRows } from '../../../../common/queries/rows.js';
import { LIST_OF_FIELD } from '../../../../common/rules/imports.js';
import { Refusal } from '../../../../common/rules/refusal.js';
import { requireOpenCourse } from '../../../../common/writes/checks.js';
import { studentColumns } from '../../../../common/writes/students.js';
import { enrollStudents } from '../../../../common/writes/enrollments.js';
import { performWrite } from '../../writes/runWrite.js';
import { inBatches, rowsAmong } from '../../storage/batches.js';
import { findKnownStudents } from './knownStudents.js';

const SAMPLE_SIZE = 5;
const VILLAGE_COLUMNS = ['id', 'level', 'stateId', 'departmentId', 'municipalityId'];

/** Keeps the students whose village, cooperative and specialties are still in the register. */
const withLiveReferences = async (db, students, findings) => {
  const idsIn = (column) => students.map(({ fields }) => fields[column]);
  const regions = await rowsAmong(db, 'regions', 'id', idsIn('villageId'), VILLAGE_COLUMNS);
  const villages = byKey(
    regions.filter(({ level }) => level === 'village'),
    'id',
  );
  const lists = [{ field: 'village', column: 'villageId', table: 'regions', live: villages }];
  for (const [field, table] of Object.entries(LIST_OF_FIELD)) {
    const column = `${field}Id`;
    lists.push({ field, column, table, live: byKey(await rowsAmong(db, table, 'id', idsIn(column)), 'id') });
  }

  const sound = students.filter(({ row, fields }) => {
    const gone = lists.find(({ column, live }) => fields[column] && !live.has(fields[column]));
    if (gone) findings.problems.push({ row, field: gone.field, code: `missing_${gone.table}`, name: fields.fullName });
    return !gone;
  });
  return { villages, sound };
};

const seatsFor = async (db, courseId, newcomers, skipped) => {
  const { capacity } = await requireOpenCourse(db, courseId);
  const enrolled = byKey(await findRows(db, 'enrollments', { courseId }), 'studentId');
  const knownIds = skipped.map(({ id }) => id).filter((id) => !enrolled.has(id));
  return { courseId, knownIds, needed: newcomers.length + knownIds.length, free: capacity - enrolled.size };
};

/** Holds a plan against the register as it is now. A preview shows the outcome, and an import saves it. */
export const settleStudents = async (db, { students = [] }, findings, { courseId }) => {
  const { villages, sound } = await withLiveReferences(db, students, findings);
  const idOfRow = await findKnownStudents(db, sound, findings);
  const newcomers = sound.filter(({ row }) => !idOfRow.has(row));
  const skipped = sound
    .filter(({ row }) => idOfRow.has(row))
    .map(({ row, fields }) => ({ row, id: idOfRow.get(row), name: fields.fullName }));
  const seats = courseId && (await seatsFor(db, courseId, newcomers, skipped));
  return {
    newcomers,
    villages,
    seats,
    skipped,
    counts: { created: newcomers.length, enrolled: seats?.needed ?? 0 },
    preview: {
      freeSeats: seats?.free ?? null,
      sample: newcomers.slice(0, SAMPLE_SIZE).map(({ row, fields }) => ({ row, ...fields })),
    },
  };
};

/** Gives the ids of the new records. */
export const saveStudents = async (tx, { newcomers, villages, seats }) => {
  if (seats?.needed > seats?.free) throw new Refusal(409, 'course_full');
  const rowOf = ({ fields }) =>
    Object.assign(studentColumns(fields, villages.get(fields.villageId)), {
      id: tx.newId(),
      createdBy: tx.userId,
      updatedAt: tx.now,
    });
  // By name, rows pass through the largest indexes once, instead of hopping about them.
  const byName = newcomers.toSorted((first, second) => (first.fields.fullName < second.fields.fullName ? -1 : 1));
  const ids = await inBatches(byName, async (batch) => {
    const rows = batch.map(rowOf);
    await tx.insert('students', rows);
    return rows.map(({ id }) => id);
  });
  if (seats?.needed > 0)
    await performWrite(tx, enrollStudents, { courseId: seats.courseId, studentIds: [...ids, ...seats.knownIds] });
  return ids;
};
