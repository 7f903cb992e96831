import { allNames } from '../../../common/rules/reference.js';
import { searchKey, searchWords } from '../../../common/rules/text.js';

// Folding thousands of names is the slow part, so it is done once for each version of the list.
const indexes = new WeakMap();

const isVillage = ({ level }) => level === 'village';

export const hasVillages = (reference) => reference.regions.some(isVillage);

const indexVillages = ({ regions, pathOf }) => {
  const keys = new Map(regions.map((region) => [region.id, allNames(region).map(searchKey)]));
  return regions.filter(isVillage).map(({ id }) => ({
    id,
    names: keys.get(id),
    path: pathOf(id)
      .flatMap((region) => keys.get(region.id))
      .join(' '),
  }));
};

const rankOf = ({ names }, words, whole) => {
  if (names.includes(whole)) return 0;
  if (names.some((name) => name.startsWith(words[0]))) return 1;
  return names.some((name) => words.some((word) => name.includes(word))) ? 2 : 3;
};

/** The ids of the villages that match by any of their names or by the places above them, likeliest first. */
export const searchVillages = (reference, search) => {
  const words = searchWords(search);
  if (words.length === 0) return reference.regions.filter(isVillage).map(({ id }) => id);

  if (!indexes.has(reference.regions)) indexes.set(reference.regions, indexVillages(reference));
  const whole = words.join('');
  return indexes
    .get(reference.regions)
    .filter(({ path }) => words.every((word) => path.includes(word)))
    .map((village) => ({ id: village.id, rank: rankOf(village, words, whole) }))
    .sort((first, second) => first.rank - second.rank)
    .map(({ id }) => id);
};

/** The names of the places above a village, nearest first, which tell namesakes apart. */
export const placesAbove = (reference, villageId) => reference.pathNames(villageId).slice(0, -1).reverse();
