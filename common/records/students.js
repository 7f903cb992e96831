import { ageOn, isCalendarDate } from '../rules/dates.js';
import { calendarDate, choice, flag, GENDERS, personName, phone, reference, text } from '../rules/fields.js';
import { cleanNationalId, nameKeyOf } from '../rules/text.js';
import { answersAbout } from './answers.js';
import { ANCESTRY, fieldsWhere, MARK_COUNTS } from './columns.js';

const [YOUNGEST, OLDEST] = [10, 100];

const hasAllowedAge = (birthDate, { options: { context } }) => {
  if (birthDate === context.storedBirthDate || !isCalendarDate(birthDate)) return true;
  const age = ageOn(context.today, birthDate);
  return age >= YOUNGEST && age <= OLDEST;
};

const isAnotherSpecialty = (id, { parent }) => !id || id !== parent.specialtyId;

/** The field of a row that belongs to a student, and goes with them in a deletion or a merge. */
export const OF_STUDENT = { pointsAt: 'students', onDelete: 'cascade' };

export const students = {
  key: ['id'],
  nameField: 'fullName',
  seen: 'byPlace',
  aliases: { table: 'merges', field: 'studentId' },
  fields: {
    fullName: { rule: personName(), personal: true },
    gender: { rule: choice(GENDERS).required() },
    birthDate: {
      rule: calendarDate().required().test('age', 'age_range', hasAllowedAge),
      personal: true,
      inFigures: true,
    },
    birthYearOnly: { rule: flag(false), partOf: 'birthDate' },
    nationalId: { rule: text(cleanNationalId).max(40), personal: true },
    phone: { rule: phone(), personal: true },
    villageId: { rule: reference().required(), pointsAt: 'regions' },
    cooperativeId: { rule: reference(), pointsAt: 'cooperatives' },
    specialtyId: { rule: reference().required(), pointsAt: 'specialties' },
    extraSpecialtyId: {
      rule: reference().test('differs', 'same_specialty', isAnotherSpecialty),
      pointsAt: 'specialties',
    },
    answers: answersAbout('student'),
  },
  automatic: ['id', ...ANCESTRY, ...MARK_COUNTS, 'createdBy', 'updatedAt'],
  searchKeys: { nameKey: ({ fullName }) => nameKeyOf(fullName) },
  internal: ['firstPresentEver', 'registeredBy'],
  serverOnly: ['registeredBy'],
};

/** The fields that a spreadsheet or a student's page gives just as they are typed. A new field is one of them. */
export const plainStudentFields = fieldsWhere(
  students,
  ({ rule, pointsAt, partOf, about }) => rule && !pointsAt && !partOf && !about,
).filter((name) => !['fullName', 'gender', 'birthDate'].includes(name));

export const merges = { key: ['id'], fields: { studentId: OF_STUDENT }, automatic: ['id'] };

export const documents = {
  key: ['studentId', 'kind'],
  fields: { studentId: OF_STUDENT, kind: {}, mimeType: {}, sizeBytes: {}, uploadedAt: {} },
  automatic: ['id'],
  internal: ['fileKey'],
  serverOnly: ['fileKey'],
};
