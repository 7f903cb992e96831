import { fieldsWhere } from '../../../common/records/columns.js';
import { RECORDS } from '../../../common/records/index.js';
import { labelOf } from '../records/fieldWords';

const FIELDS = fieldsWhere(RECORDS.students, ({ partOf, about }) => !partOf && !about);

const wordField = (field, student, { t, format, find, nameOf }) => {
  const value = student?.[field];
  if (!value) return null;
  if (field === 'gender') return t(`gender.${value}`);
  if (field === 'birthDate') return format.birth(student);
  const item = find(value);
  // Two villages, or two cooperatives, can share a name.
  return item ? format.parts(nameOf(value), nameOf(item.parentId ?? item.villageId)) : value;
};

/** Each field of a student as `{ key, label }`, with its value in words under each name in `students`. */
export const compareStudents = (students, wording) =>
  FIELDS.map((key) => ({
    key,
    label: labelOf(key, wording.t),
    ...Object.fromEntries(Object.entries(students).map(([side, student]) => [side, wordField(key, student, wording)])),
  }));
