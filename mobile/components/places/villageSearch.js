import { allNames } from '../../../common/rules/reference.js';
import { holdsWords, joinKeys, nameKeyOf, searchWords } from '../../../common/rules/text.js';
import { referenceOptions } from './referenceOptions';

// Folding thousands of names is the slow part, so it is done once for each list and language.
const indexes = new WeakMap();

const isVillage = ({ level }) => level === 'village';

export const hasVillages = (reference) => reference.regions.some(isVillage);

export const hasMunicipalities = (reference) => reference.regions.some(({ level }) => level === 'municipality');

const indexVillages = (reference) => {
  const keys = new Map(reference.regions.map((region) => [region.id, allNames(region).map(nameKeyOf)]));
  return referenceOptions(reference, reference.regions.filter(isVillage)).map(({ value: id }) => ({
    id,
    names: keys.get(id),
    path: joinKeys(reference.pathOf(id).flatMap((region) => keys.get(region.id))),
  }));
};

const rankOf = ({ names }, words, whole) => {
  if (names.includes(whole)) return 0;
  if (names.some((name) => name.startsWith(words[0]))) return 1;
  return names.some((name) => words.some((word) => holdsWords(name, [word]))) ? 2 : 3;
};

/** The ids of the villages that match by any of their names or by the places above them, likeliest first. */
export const searchVillages = (reference, search) => {
  const words = searchWords(search);
  if (!indexes.has(reference.nameOf)) indexes.set(reference.nameOf, indexVillages(reference));
  const whole = words.join(' ');
  return indexes
    .get(reference.nameOf)
    .filter(({ path }) => holdsWords(path, words))
    .map((village) => ({ id: village.id, rank: rankOf(village, words, whole) }))
    .sort((first, second) => first.rank - second.rank)
    .map(({ id }) => id);
};

/** The names of the places above a village, nearest first, which tell namesakes apart. */
export const placesAbove = (reference, villageId) => reference.pathNames(villageId).slice(0, -1).reverse();
