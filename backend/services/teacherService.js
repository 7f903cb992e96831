import { countRows, findRow } from '../../common/queries/rows.js';
import { getTeacher } from '../../common/queries/teachers.js';
import { validate } from '../../common/rules/fields.js';
import { found, requireUnused, requireVersion } from '../../common/rules/refusal.js';
import { teacherSchema } from '../../common/rules/teachers.js';
import { searchKey } from '../../common/rules/text.js';
import { requireExisting } from '../../common/writes/checks.js';
import { claimId } from './writes/tombstones.js';

const checkedColumns = async (db, input) => {
  const teacher = validate(teacherSchema, input);
  await requireExisting(db, 'specialties', 'specialtyIds', teacher.specialtyIds);
  return {
    ...teacher,
    nameKey: searchKey(teacher.name),
    specialtyIds: JSON.stringify(teacher.specialtyIds),
    qualifications: JSON.stringify(teacher.qualifications),
    qualificationsKey: teacher.qualifications.map(searchKey).join(' '),
    active: Number(teacher.active),
  };
};

export const createTeacher = async (tx, input) => {
  const id = await claimId(tx, 'teachers', input);
  await tx.insert('teachers', [{ id, ...(await checkedColumns(tx.db, input)), updatedAt: tx.now }]);
  return getTeacher(tx.db, { id }, tx.now);
};

export const updateTeacher = async (tx, id, input) => {
  const current = await getTeacher(tx.db, { id }, tx.now);
  requireVersion(current, input.updatedAt);
  await tx.update(
    'teachers',
    await findRow(tx.db, 'teachers', { id }),
    await checkedColumns(tx.db, { ...current, ...input }),
  );
  return getTeacher(tx.db, { id }, tx.now);
};

export const deleteTeacher = async (tx, id) => {
  found(await findRow(tx.db, 'teachers', { id }));
  requireUnused(await countRows(tx.db, 'courseStaff', { teacherId: id }));
  await tx.remove('teachers', { id });
};
