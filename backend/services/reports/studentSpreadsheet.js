import { getReference } from '../../../common/queries/reference.js';
import { findRow } from '../../../common/queries/rows.js';
import { todayOf } from '../../../common/queries/settings.js';
import { fieldsWhere, formFields } from '../../../common/records/columns.js';
import { plainStudentFields, students } from '../../../common/records/students.js';
import { indexReference, LEVELS } from '../../../common/rules/reference.js';
import { eachStudent } from './eachStudent.js';
import { writeSpreadsheet } from './spreadsheet.js';

const NAMING_ITEMS = fieldsWhere(students, ({ pointsAt }) => pointsAt);

// The importer knows these headings, so an export can be read back.
const columnsFor = ({ regions, nameOf, pathNames }, t) => {
  const genders = t('gender');
  const paths = new Map(regions.map(({ id }) => [id, pathNames(id)]));
  return [
    { title: t('field.fullName'), width: 32, cellOf: (student) => student.fullName },
    { title: t('field.gender'), cellOf: (student) => genders[student.gender] },
    {
      title: t('field.birthDate'),
      type: 'date',
      cellOf: ({ birthDate, birthYearOnly }) => (birthYearOnly ? birthDate.slice(0, 4) : birthDate),
    },
    ...plainStudentFields.map((field) => ({
      title: t(`field.${field}`),
      width: 20,
      cellOf: (student) => student[field],
    })),
    ...LEVELS.map((level, depth) => ({
      title: t(`level.${level}`),
      width: 20,
      cellOf: (student) => paths.get(student.villageId)?.[depth],
    })),
    { title: t('field.cooperative'), width: 30, cellOf: (student) => nameOf(student.cooperativeId) },
    { title: t('field.mainSpecialty'), width: 30, cellOf: (student) => nameOf(student.specialtyId) },
    { title: t('field.extraSpecialty'), width: 30, cellOf: (student) => nameOf(student.extraSpecialtyId) },
  ];
};

const readLayout = async (db, { language, t }) => {
  const reference = indexReference(await getReference(db), language);
  const canName = (student) => NAMING_ITEMS.every((field) => !student[field] || reference.find(student[field]));
  return { columns: columnsFor(reference, t), canName };
};

export const studentSpreadsheet = async ({ reader }, filters, wording) => {
  let layout = await readLayout(reader, wording);
  const present = async (student) => {
    // Their village or cooperative may have been added since the export began.
    if (!layout.canName(student)) layout = await readLayout(reader, wording);
    return layout.columns.map(({ cellOf }) => cellOf(student));
  };
  const title = wording.t('tabs.students');
  const course = filters.courseId && (await findRow(reader, 'courses', { id: filters.courseId }));
  const rows = eachStudent(reader, filters, { columns: formFields(students), present });
  return {
    nameParts: [title, course?.title ?? (await todayOf(reader, Date.now()))],
    extension: 'xlsx',
    body: writeSpreadsheet([{ name: title, columns: layout.columns, rows }], wording.language),
    about: { courseId: course?.id },
  };
};
