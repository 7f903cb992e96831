import { createMatcher, typedPersonSchema } from '../rules/duplicates.js';
import { validate } from '../rules/fields.js';
import { searchKey } from '../rules/text.js';
import { givenFilters } from './conditions.js';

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

/** The students whom a person being typed is likely to be. The holder of their national ID always is one. */
export const listLikelyMatches = async (db, params) => {
  const { studentId, ...person } = validate(typedPersonSchema, params);
  const { fullName, birthDate, villageId, phone, nationalId } = person;
  const candidates = await db
    .selectFrom('students')
    .select(PERSON_COLUMNS)
    .where((eb) =>
      eb.or([
        ...givenFilters({ villageId, phone, nationalId }),
        eb.and({ nameKey: searchKey(fullName), birthDate: birthDate ?? '' }),
      ]),
    )
    .execute();
  const others = candidates.filter(({ id }) => id !== studentId);

  const matcher = createMatcher();
  others.forEach(matcher.remember);
  const holders = others.filter((other) => nationalId && other.nationalId === nationalId);
  const items = [...new Set([...holders, ...matcher.meet(person)])];
  return { items, total: items.length };
};
