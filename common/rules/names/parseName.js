import { searchKey } from '../text.js';
import { openingsNear, openingsOf } from './soundDistance.js';
import { isArabic, readingsOf } from './sounds.js';

const LINEAGE = new Set('ould oul wuld weld mint ment mt bint bent ben bin ibn ولد منت بنت بن ابن'.split(' '));
// In Mauritania all that comes before these is the given name, as in Mohamed Lemine Ould Sidi.
const AFTER_GIVEN_NAME = new Set(['ould', 'mint', 'ولد', 'منت', 'بنت']);
// Written with the next word, apart from it, or not at all.
const PARTICLES = new Set(['el', 'al', 'ul', 'ben', 'ال', 'بن']);
const OPENS_A_WORD = /^(abd|abd[aeou]+l|عبد|oum(oul|el)?|ام|n|m)$/;
const CLOSES_A_WORD = /^([aeu]d?d(in|ine|een)|الدين)$/;
// Abbreviations, and forms of one name that no rule of sound connects.
const FULL_FORMS = new Map([
  ...['med', 'mhd', 'mohd', 'mhamed', 'محمد'].map((form) => [form, 'mohamed']),
  ...['fatma', 'فاطمه', 'فاطمتو'].map((form) => [form, 'fatima']),
  ...['oumoulkhairy', 'oumoulkhairi', 'oumkhair', 'oumkheir', 'امالخيري'].map((form) => [form, 'oumelkhair']),
  ['اعل', 'ely'],
]);
// Hassaniya and West African endings of a woman's name: Khadijetou is Khadija, and Aminata is Amina.
const FEMININE_ENDING = /(?<=.{4})[ae]t(ou|u|a)$|(?<=.{3})تو$/;
// West African endings of a man's name: Harouna is Haroun. After any other name, an a makes it a woman's.
const MASCULINE_ENDING = /(?<=^(i?brahim|haroun|idriss?|ya[ck]oub|daoud|ismail|youssou(f|ph)))a$/;

const remembering = (compute) => {
  const known = new Map();
  return (text) => known.get(text) ?? known.set(text, compute(text)).get(text);
};

// A search folds more than a sound can spare.
const fold = (typed) => {
  const key = searchKey(typed.replace(/ç/gi, 's'));
  return typed.endsWith('ى') ? `${key.slice(0, -1)}ى` : key;
};

const wordOf = (letters, readings) => {
  const openings = openingsOf(readings);
  return {
    letters,
    isArabic: isArabic(letters),
    readings: [...new Set(readings)],
    openings,
    isShort: openings.some(({ length }) => length < 2),
    nearOpenings: openingsNear(openings),
    distances: new Map(),
    compounds: new Map(),
  };
};

/** `text` is a folded word, after its pparticle and a space if it has one. */
const hear = (text) => {
  const bare = text.split(' ').at(-1);
  const letters = FULL_FORMS.get(bare) ?? bare;
  const spellings = new Set([
    letters,
    letters.replace(FEMININE_ENDING, isArabic(letters) ? 'ه' : 'a'),
    letters.replace(MASCULINE_ENDING, ''),
  ]);
  if (bare !== text) spellings.add(text.replace(' ', ''));
  return wordOf(letters, [...spellings].flatMap(readingsOf));
};

/** Two neighbouring words said as one, as Sidi Ahmed is in Sid'Ahmed. */
export const compoundOf = (first, second) => {
  if (!first.compounds.has(second)) {
    const readings = first.readings.flatMap((start) =>
      second.readings.map((end) => start + (start.endsWith(end[0]) ? end.slice(1) : end)),
    );
    first.compounds.set(second, wordOf(first.letters + second.letters, readings));
  }
  return first.compounds.get(second);
};

const isInCapitals = (word) => word.length > 1 && word === word.toUpperCase() && word !== word.toLowerCase();

// Lists in French put the family name first, in capitals.
const givenNameFirst = (words) => {
  const given = words.findIndex((word) => !isInCapitals(word));
  return given > 0 ? [...words.slice(given), ...words.slice(0, given)] : words;
};

/** Gives `parseName(fullName)`. A register's names are made of few words, so it works each out once. */
export const nameParser = () => {
  const [foldOnce, hearOnce] = [remembering(fold), remembering(hear)];
  return (fullName) => {
    // "O/" and "M/" stand for Ould and Mint.
    const typed = fullName.replace(/(^|\s)(o|mt?)\s?\//gi, ' ould ').match(/[^\s.,،-]+/g) ?? [];
    const texts = [];
    let [particle, hasLineage, givenWords] = ['', false, 0];
    for (const part of givenNameFirst(typed).map(foldOnce)) {
      if (LINEAGE.has(part)) hasLineage ||= texts.length > 0;
      if (AFTER_GIVEN_NAME.has(part)) givenWords ||= texts.length;
      if (PARTICLES.has(part)) particle = `${part} `;
      else if (part && !LINEAGE.has(part)) {
        const goesOn = texts.length > 0 && (OPENS_A_WORD.test(texts.at(-1)) || CLOSES_A_WORD.test(part));
        texts.push(goesOn ? texts.pop() + part : particle + part);
        particle = '';
      }
    }
    return { words: texts.map(hearOnce), hasLineage, givenWords };
  };
};
