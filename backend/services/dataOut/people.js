import { plainStudentFields, students } from '../../../common/records/students.js';
import { GENDERS } from '../../../common/rules/fields.js';
import { scopeOf } from '../../../common/scope/within.js';
import { perStatement } from '../../../common/writes/writer.js';
import { answerColumns } from './answers.js';
import { asOwnId, choiceColumn, placeColumns, STUDENT_ID } from './columns.js';
import { PAGE_ROWS } from './selection.js';

const CELL_TYPES = { number: 'number', boolean: 'number' };

export const FULL_NAME = { name: 'fullName', personal: true, width: 32, of: ({ person }) => person.fullName };

export const genderColumn = (selection) =>
  choiceColumn(selection, { name: 'gender', values: GENDERS, group: 'gender', of: ({ person }) => person.gender });

export const homeColumns = (selection) => placeColumns(selection, 'home', ({ person }) => person.villageId);

const enrolledIds = async ({ db, courses }) => {
  const ids = new Set();
  for (const courseIds of perStatement([...courses.keys()], PAGE_ROWS)) {
    const enrolled = db.selectFrom('enrollments').select('studentId').where('courseId', 'in', courseIds);
    for (const { studentId } of await enrolled.execute()) ids.add(studentId);
  }
  return [...ids];
};

// All at once, since each statement of a limited user works out anew whom they see.
const seenIds = async ({ db }) => (await db.selectFrom('students').select('id').execute()).map(({ id }) => id);

async function* pagesOfSome(selection) {
  const ids = await (selection.narrowsCourses ? enrolledIds : seenIds)(selection);
  for (const some of perStatement(ids.sort(), PAGE_ROWS)) yield selection.readPeople(some);
}

export const people = {
  async columns(selection) {
    const listed = (field) => ({
      name: field.replace(/Id$/, ''),
      width: 28,
      of: ({ person }) => selection.reference.nameOf(person[field]),
    });
    return [
      asOwnId(STUDENT_ID, selection),
      FULL_NAME,
      genderColumn(selection),
      { name: 'birthYear', type: 'number', of: ({ person }) => Number(person.birthDate.slice(0, 4)) },
      {
        name: 'birthDate',
        type: 'date',
        personal: true,
        of: ({ person }) => (person.birthYearOnly ? null : person.birthDate),
      },
      ...plainStudentFields.map((name) => ({
        name,
        type: CELL_TYPES[students.fields[name].rule.type],
        personal: students.fields[name].personal,
        meaning: selection.t('dataOut.meaning.asRegistered'),
        width: 18,
        of: ({ person }) => person[name],
      })),
      ...homeColumns(selection),
      ...['cooperativeId', 'specialtyId', 'extraSpecialtyId'].map(listed),
      ...(await answerColumns(selection, 'student', ({ person }) => person)),
    ];
  },

  async *pages(selection) {
    const isOfSome = selection.narrowsCourses || scopeOf(selection.db)?.places;
    for await (const page of isOfSome ? pagesOfSome(selection) : selection.pagesOfEveryone())
      yield page.map((person) => ({ person }));
  },
};
