import { translator } from '../../../../common/locales/index.js';
import { allNames, indexReference, LEVELS } from '../../../../common/rules/reference.js';
import { searchKey, uniqueKey } from '../../../../common/rules/text.js';

// The strict key first: two villages may differ only by a hamza or a hyphen.
const FOLDS = [uniqueKey, (name) => searchKey(name) || name];
const MOST_CANDIDATES = 20;

/** Gives a function from a name, in any language, to the items that bear it. */
const finderOf = (items) => {
  const indexes = [];
  const indexBy = (fold) => {
    const index = new Map();
    for (const item of items) {
      for (const key of new Set(allNames(item).map(fold))) index.get(key)?.push(item) ?? index.set(key, [item]);
    }
    return index;
  };
  return (name, fits = () => true) => {
    for (const [strictness, fold] of FOLDS.entries()) {
      const bearers = (indexes[strictness] ??= indexBy(fold)).get(fold(name))?.filter(fits);
      if (bearers?.length > 0) return bearers;
    }
    return [];
  };
};

/** Reads the names of places, cooperatives and specialties as ids. A name with several bearers gives `candidates`. */
export const listReaders = (lists, language) => {
  const reference = indexReference(lists, language);
  const findPlaces = LEVELS.map((level) => finderOf(lists.regions.filter((region) => region.level === level)));
  const findCooperatives = finderOf(lists.cooperatives);
  const findSpecialties = finderOf(lists.specialties);
  const findProjects = finderOf(lists.projects);

  const doubt = (code, items) => {
    const candidates = items.slice(0, MOST_CANDIDATES);
    const places = candidates.map((item) => reference.nameOf(item.parentId ?? item.villageId));
    return { code, candidates: candidates.map(({ id }) => id), values: { places } };
  };
  const theOne = (what, items) =>
    items.length === 1 ? { value: items[0].id } : doubt(`${what}_${items.length > 0 ? 'ambiguous' : 'unknown'}`, items);

  return {
    find: reference.find,
    nameOf: reference.nameOf,
    pathNames: reference.pathNames,
    genderName: (gender) => translator(language)(`gender.${gender}`),
    /** `names` runs from the state down to the place wanted. Those above it may be empty. */
    place(names, what = 'village') {
      let [fitting, isInside] = [[], undefined];
      names.forEach((name, depth) => {
        if (!name) return;
        const parents = (fitting = findPlaces[depth](name, isInside));
        isInside = (region) => parents.includes(reference.pathOf(region.id)[depth]);
      });
      const elsewhere = fitting.length === 0 ? findPlaces[names.length - 1](names.at(-1)) : [];
      return elsewhere.length > 0 ? doubt(`${what}_elsewhere`, elsewhere) : theOne(what, fitting);
    },
    cooperative(name, villageId) {
      const local = findCooperatives(name, (cooperative) => cooperative.villageId === villageId);
      return theOne('cooperative', local.length > 0 ? local : findCooperatives(name));
    },
    specialty: (name) => theOne('specialty', findSpecialties(name)),
    project: (name) => theOne('project', findProjects(name)),
  };
};
