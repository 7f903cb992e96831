import { object } from 'yup';
import { choice, GENDERS, reference, text } from './fields.js';
import { nameParser, namesAlike } from './nameLikeness.js';
import { cleanNationalId, cleanPhone, latinDigits, searchKey } from './text.js';

// A birth year is often a guess.
const YEARS_APART = 2;
const MOST_MATCHES = 5;

/** A person as far as they have been typed. `studentId` is their own record, if they have one. */
export const typedPersonSchema = object({
  fullName: text().required().max(200),
  gender: choice(GENDERS),
  birthDate: text(latinDigits).max(40),
  villageId: reference(),
  phone: text(cleanPhone).max(40),
  nationalId: text(cleanNationalId).max(40),
  studentId: reference(),
});

const yearOf = (birthDate) => Number(birthDate?.match(/^\d{4}\b/)?.[0]);

/** The birth years that another record of this person may have. */
export const yearsNear = (birthDate) => {
  const earliest = yearOf(birthDate) - YEARS_APART;
  return Array.from({ length: 2 * YEARS_APART + 1 }, (_, later) => earliest + later);
};

const differ = (first, second) => Boolean(first && second) && first !== second;

const canBeOnePerson = (first, second) =>
  !(Math.abs(first.year - second.year) > YEARS_APART) &&
  !differ(first.person.gender, second.person.gender) &&
  !differ(first.person.nationalId, second.person.nationalId) &&
  namesAlike(first.name, second.name);

const describedPair = (people) => {
  const parseName = nameParser();
  return people.map((person) => ({ person, name: parseName(person.fullName), year: yearOf(person.birthDate) }));
};

/** Whether two people are likely to be one. */
export const likelySame = (first, second) => canBeOnePerson(...describedPair([first, second]));

/** Whether two people who give one national ID are plainly two people. */
export const plainlyDifferent = (...people) => {
  const [first, second] = describedPair(people);
  return !namesAlike(first.name, second.name);
};

// Namesakes are common, so two people are compared only if they share a village, a phone or the very day of their birth.
// Like names always share their first word, which keeps a town's thousands from each meeting all the others.
const cluesOf = ({ fullName, nameKey = searchKey(fullName), villageId, phone, birthDate, birthYearOnly }, words) =>
  [
    ...(villageId ? words.map(({ consonants }) => [villageId, consonants]) : []),
    phone && ['phone', phone],
    birthDate?.length === 10 && !birthYearOnly && [birthDate, nameKey],
  ].filter(Boolean);

/** Remembers people, and tells which of them someone is likely to be. */
export const createMatcher = () => {
  const parseName = nameParser();
  const describe = (person) => ({
    person,
    name: parseName(person.fullName),
    year: yearOf(person.birthDate),
  });
  const shelves = new Map();

  const sharing = ([shelf, place]) => {
    const places = shelves.get(shelf) ?? shelves.set(shelf, new Map()).get(shelf);
    return places.get(place) ?? places.set(place, []).get(place);
  };

  const remember = (described) => {
    for (const clue of cluesOf(described.person, described.name.words)) sharing(clue).push(described);
  };

  return {
    remember: (person) => remember(describe(person)),

    /** Gives the likely matches among those met so far, then remembers this person too. */
    meet(person) {
      const described = describe(person);
      const matches = new Set();
      for (const clue of cluesOf(person, described.name.words.slice(0, 1))) {
        for (const other of sharing(clue)) {
          if (matches.size === MOST_MATCHES) break;
          if (canBeOnePerson(described, other)) matches.add(other.person);
        }
      }
      remember(described);
      return [...matches];
    },
  };
};
