import { sql } from 'kysely';
import { birthsNear, createMatcher, dayOf, typedPersonSchema } from '../rules/duplicates.js';
import { validate } from '../rules/fields.js';
import { phoneTail } from '../rules/phones.js';
import { givenFilters, phoneWhere, storedPhoneTail, whereAll } from './conditions.js';
import { MANY_BIRTH_DATES } from './plannerHints.js';

export const PERSON_COLUMNS = [
  'id',
  'fullName',
  'gender',
  'birthDate',
  'birthYearOnly',
  'villageId',
  'phone',
  'nationalId',
];

export const phoneEndsIn = (tails) => phoneWhere(sql`${storedPhoneTail} in (${sql.join(tails)})`);

/** The students whom a person being typed is likely to be. The holder of their national ID always is one. */
export const listLikelyMatches = async (db, params) => {
  const { studentId, ...person } = validate(typedPersonSchema, params);
  const { gender, birthDate, villageId, phone, nationalId } = person;
  const clues = [
    ...givenFilters({ villageId, birthDate: dayOf(person) }),
    ...(phone ? [phoneEndsIn([phoneTail(phone)])] : []),
  ];
  const births = birthsNear(birthDate);
  const students = db
    .selectFrom('students')
    .select(PERSON_COLUMNS)
    .where('id', '<>', studentId ?? '');
  const sharingAClue = whereAll(students, [
    (eb) => eb.or(clues),
    ...givenFilters({ gender }),
    births && sql`${MANY_BIRTH_DATES} between ${births.from} and ${births.to}`,
  ]);
  const candidates = await sharingAClue.union(students.where('nationalId', '=', nationalId ?? '')).execute();

  const matcher = createMatcher();
  candidates.forEach(matcher.remember);
  const holders = candidates.filter((other) => nationalId && other.nationalId === nationalId);
  const items = [...new Set([...holders, ...matcher.meet(person)])];
  return { items, total: items.length };
};
