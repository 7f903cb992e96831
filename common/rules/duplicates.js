import { object } from 'yup';
import { choice, GENDERS, reference, text } from './fields.js';
import { givenNamesNear, namesAlike, namesNear } from './names/likeness.js';
import { NameIndex } from './names/nameIndex.js';
import { nameParser } from './names/parseName.js';
import { phoneTail, samePhone } from './phones.js';
import { cleanNationalId, cleanPhone, latinDigits } from './text.js';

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

/** The same years as a range of dates, once a year has been typed. */
export const birthsNear = (birthDate) => {
  const years = yearsNear(birthDate);
  return Number.isNaN(years[0]) ? null : { from: `${years[0]}-01-01`, to: `${years.at(-1)}-12-31` };
};

/** The day of a person's birth, if it is known. */
export const dayOf = ({ birthDate, birthYearOnly }) => (birthDate?.length === 10 && !birthYearOnly ? birthDate : null);

const describer = () => {
  const parseName = nameParser();
  return (person) => ({
    person,
    name: parseName(person.fullName),
    year: yearOf(person.birthDate),
    day: dayOf(person),
    gender: person.gender,
    nationalId: person.nationalId,
    village: person.villageId,
    phone: person.phone && phoneTail(person.phone),
  });
};

const differ = (first, second) => Boolean(first && second) && first !== second;
const yearsApart = (first, second) => Math.abs(first - second) > YEARS_APART;
const shareDay = (first, second) => first.day !== null && first.day === second.day;
const sharePhone = (first, second) => samePhone(first.person.phone, second.person.phone);
const looselyNamed = ({ name: first }, { name: second }) => namesNear(first, second) || givenNamesNear(first, second);

const nothingTellsApart = (first, second) =>
  !differ(first.gender, second.gender) && !differ(first.nationalId, second.nationalId);

// Namesakes are common, so two people are compared only if they share a phone, the very day of their birth or a village.
const CLUES = ['phone', 'day', 'village'];

const entryOf = (map, key, create) => map.get(key) ?? map.set(key, create()).get(key);

/** Remembers people, and tells which of them someone is likely to be, among those who share one of the `clues`. */
export const createMatcher = (clues = CLUES) => {
  const cluesOf = (described) => clues.map((clue) => described[clue]).filter(Boolean);
  const describe = describer();
  // Those of one birth year and gender.
  const cohorts = [];
  const byPhoneAndDay = new Map();

  const remember = (described) => {
    const { year, gender, phone, day } = described;
    const isOwn = (cohort) => Object.is(cohort.year, year) && cohort.gender === gender;
    if (!cohorts.some(isOwn)) cohorts.push({ year, gender, byClue: new Map() });
    const { byClue } = cohorts.find(isOwn);
    for (const clue of cluesOf(described)) entryOf(byClue, clue, () => new NameIndex()).add(described);
    if (phone && day) entryOf(byPhoneAndDay, phone + day, () => []).push(described);
  };

  const matchesOf = (described) => {
    const { name, year, gender, phone, day } = described;
    const matches = new Set();
    const take = (others, isMatch) => {
      for (const other of others ?? []) {
        if (matches.size === MOST_MATCHES) return;
        if (nothingTellsApart(described, other) && isMatch(other)) matches.add(other.person);
      }
    };

    // A family shares its village and its phone, so only the phone and the day of birth together excuse a looser name.
    if (phone && day)
      take(byPhoneAndDay.get(phone + day), (other) => sharePhone(described, other) && looselyNamed(described, other));
    const peers = cohorts.filter((cohort) => !yearsApart(cohort.year, year) && !differ(cohort.gender, gender));
    const isAlike = (other) => namesAlike(name, other.name);
    for (const clue of cluesOf(described)) {
      for (const { byClue } of peers) take(byClue.get(clue)?.near(name), isAlike);
    }
    return matches;
  };

  return {
    remember: (person) => remember(describe(person)),

    forget() {
      cohorts.length = 0;
      byPhoneAndDay.clear();
    },

    /** Gives the likely matches among those met so far, the same phone or day first, then remembers this person too. */
    meet(person) {
      const described = describe(person);
      const matches = matchesOf(described);
      remember(described);
      return [...matches];
    },
  };
};

/** Whether two people are likely to be one. */
export const likelySame = (first, second) => {
  const matcher = createMatcher();
  matcher.remember(first);
  return matcher.meet(second).length > 0;
};

/** Whether two people who give one national ID are plainly two people. */
export const plainlyDifferent = (...people) => {
  if (people[0].fullName === people[1].fullName) return false;
  const [first, second] = people.map(describer());
  if (namesAlike(first.name, second.name)) return false;
  if (differ(first.gender, second.gender) || yearsApart(first.year, second.year)) return true;
  if (shareDay(first, second)) return !looselyNamed(first, second);
  return differ(first.day, second.day) || !namesNear(first.name, second.name);
};
