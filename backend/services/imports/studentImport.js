import { findRows } from '../../../common/queries/rows.js';
import { LIST_OF_FIELD } from '../../../common/rules/imports.js';
import { Refusal } from '../../../common/rules/refusal.js';
import { searchKey } from '../../../common/rules/text.js';
import { requireOpenCourse } from '../../../common/writes/checks.js';
import { studentColumns } from '../../../common/writes/students.js';
import { enroll } from '../enrollmentService.js';
import { byKey, inBatches, rowsAmong } from '../batches.js';

const SAMPLE_SIZE = 5;
const VILLAGE_COLUMNS = ['id', 'level', 'stateId', 'departmentId', 'municipalityId'];
const IDENTITY_COLUMNS = ['id', 'nationalId', 'nameKey', 'gender', 'birthDate', 'villageId'];

const identityOf = (nameKey, { gender, birthDate, villageId }) => `${nameKey} ${gender} ${birthDate} ${villageId}`;

/** Keeps the students whose village, cooperative and specialties are still in the register. */
const withLiveReferences = async (db, students, findings) => {
  const idsIn = (field) => students.map(({ fields }) => fields[`${field}Id`]);
  const regions = await rowsAmong(db, 'regions', 'id', idsIn('village'), VILLAGE_COLUMNS);
  const villages = byKey(
    regions.filter(({ level }) => level === 'village'),
    'id',
  );
  const lists = [{ field: 'village', table: 'regions', live: villages }];
  for (const [field, table] of Object.entries(LIST_OF_FIELD))
    lists.push({ field, table, live: byKey(await rowsAmong(db, table, 'id', idsIn(field)), 'id') });

  const sound = students.filter(({ row, fields }) => {
    const gone = lists.find(({ field, live }) => fields[`${field}Id`] && !live.has(fields[`${field}Id`]));
    if (gone) findings.problems.push({ row, field: gone.field, code: `missing_${gone.table}`, name: fields.fullName });
    return !gone;
  });
  return { villages, sound };
};

/** Gives the id of the record that each row already is, by row. No record answers for two rows. */
const findExisting = async (db, students, findings) => {
  const idOfRow = new Map();
  const nationalIds = students.map(({ fields }) => fields.nationalId);
  const holders = byKey(await rowsAmong(db, 'students', 'nationalId', nationalIds, IDENTITY_COLUMNS), 'nationalId');
  const unnumbered = [];
  await inBatches(students, (batch) => {
    for (const { row, fields } of batch) {
      const holder = holders.get(fields.nationalId);
      if (holder) idOfRow.set(row, holder.id);
      if (holder && holder.nameKey !== searchKey(fields.fullName)) findings.notice('other_name', row);
      if (!fields.nationalId) unnumbered.push({ row, fields, nameKey: searchKey(fields.fullName) });
    }
  });

  const unclaimed = new Map();
  const nameKeys = unnumbered.map(({ nameKey }) => nameKey);
  for (const record of await rowsAmong(db, 'students', 'nameKey', nameKeys, IDENTITY_COLUMNS)) {
    const identity = identityOf(record.nameKey, record);
    if (!holders.has(record.nationalId))
      unclaimed.get(identity)?.push(record.id) ?? unclaimed.set(identity, [record.id]);
  }
  const seen = new Set();
  for (const { row, fields, nameKey } of unnumbered) {
    const identity = identityOf(nameKey, fields);
    const id = unclaimed.get(identity)?.pop();
    if (id) idOfRow.set(row, id);
    else if (seen.has(identity)) findings.notice('twin_rows', row);
    seen.add(identity);
  }
  return idOfRow;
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
  const idOfRow = await findExisting(db, sound, findings);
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
  // In the order of their ids, rows fill the indexes page after page.
  const ids = newcomers.map(() => tx.newId()).sort();
  const rowOf = ({ fields }, id) =>
    Object.assign(studentColumns(fields, villages.get(fields.villageId)), {
      id,
      createdBy: tx.userId,
      updatedAt: tx.now,
    });
  await inBatches(newcomers, (batch, start) =>
    tx.insert(
      'students',
      batch.map((newcomer, index) => rowOf(newcomer, ids[start + index])),
    ),
  );
  if (seats?.needed > 0) await enroll(tx, seats.courseId, { studentIds: [...ids, ...seats.knownIds] });
  return ids;
};
