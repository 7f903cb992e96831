import { levelBelow, LEVELS, referenceSchemas } from '../../../../common/rules/reference.js';
import { searchKey } from '../../../../common/rules/text.js';
import { newId } from '../../writes/newId.js';

const isName = (name) => referenceSchemas.specialties.isValidSync({ name });

/**
 * Plans the items that a file names and the register lacks. `describe…` gives `{ list, parentId, names }`: what would be
 * created, each name under the one before. It gives undefined while the item's place is not known. `make` gives the id.
 */
export const itemMaker = (lists) => {
  const made = new Map();
  const describe = (list, parentId, names) => (names.every(isName) ? { list, parentId, names } : undefined);
  const levelOf = (id) => (lists.find(id) ?? [...made.values()].find((item) => item.id === id))?.level;

  const makeOne = (list, parentId, name) => {
    const key = `${list} ${parentId} ${searchKey(name) || name}`;
    const placing = {
      regions: () => ({ parentId, level: levelBelow(levelOf(parentId)) }),
      cooperatives: () => ({ villageId: parentId }),
    };
    if (!made.has(key)) made.set(key, { list, id: newId(), name, ...placing[list]?.() });
    return made.get(key).id;
  };

  return {
    /** It hangs from the lowest of the row's places that is in the register, if the row names all those between. */
    describeVillage(path, municipalityId) {
      if (municipalityId)
        return levelOf(municipalityId) === 'municipality'
          ? describe('regions', municipalityId, path.slice(-1))
          : undefined;
      for (let depth = LEVELS.length - 1; depth > 0; depth -= 1) {
        if (!path[depth - 1]) return undefined;
        const { value, code } = lists.place(path.slice(0, depth), 'place');
        if (value) return describe('regions', value, path.slice(depth));
        if (code !== 'place_unknown') return undefined;
      }
      return describe('regions', null, path);
    },
    describeItem(list, name, villageId) {
      if (list !== 'cooperatives') return describe(list, null, [name]);
      return levelOf(villageId) === 'village' ? describe(list, villageId, [name]) : undefined;
    },
    make: ({ list, parentId, names }) => names.reduce((above, name) => makeOne(list, above, name), parentId),
    /** Each comes after the one that it lies in. */
    items: () => [...made.values()],
  };
};
