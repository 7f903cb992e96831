import { schemaOf } from '../records/columns.js';
import { allNames, LEVELS, REFERENCE_LISTS } from '../records/reference.js';
import { uniqueKey } from './text.js';

export { allNames, LEVELS };
export const REFERENCE_TABLES = Object.keys(REFERENCE_LISTS);

export const NAME_FIELDS = { ar: 'nameAr', fr: 'nameFr', en: 'nameEn' };

export const referenceSchemas = Object.fromEntries(
  REFERENCE_TABLES.map((table) => [table, schemaOf(REFERENCE_LISTS[table])]),
);

export const proposalSchemas = {
  regions: referenceSchemas.regions
    .pick(['name'])
    .shape({ parentId: referenceSchemas.regions.fields.parentId.required() }),
  cooperatives: referenceSchemas.cooperatives.pick(['name', 'villageId']),
};

/** The one of `items` that goes by a name of `named`, in any language. */
export const findNamesake = (items, named) => {
  const keys = allNames(named).map(uniqueKey);
  return items.find((item) => allNames(item).some((name) => keys.includes(uniqueKey(name))));
};

/** The level of a region's children: a state under no parent, and nothing under a village. */
export const levelBelow = (level) => LEVELS[LEVELS.indexOf(level) + 1];

export const localName = (item, language) => item[NAME_FIELDS[language]] ?? item.name;

/** The ancestry columns of a record that lies in `region`. */
export const ancestryUnder = (region) => {
  const at = (level, ancestorId = null) => (region?.level === level ? region.id : ancestorId);
  return {
    stateId: at('state', region?.stateId),
    departmentId: at('department', region?.departmentId),
    municipalityId: at('municipality', region?.municipalityId),
  };
};

/** Turns the lists into look-ups by id, with names in one language. A merged item's id finds the one kept. */
export const indexReference = (lists, language) => {
  const items = new Map(REFERENCE_TABLES.flatMap((table) => lists[table].map((item) => [item.id, item])));
  for (const { id, intoId } of lists.merged ?? []) if (items.has(intoId)) items.set(id, items.get(intoId));
  const pathOf = (regionId) =>
    items.has(regionId) ? [...pathOf(items.get(regionId).parentId), items.get(regionId)] : [];
  return {
    ...lists,
    find: (id) => items.get(id),
    nameOf: (id) => (items.has(id) ? localName(items.get(id), language) : ''),
    /** From the state down to the region itself. */
    pathOf,
    pathNames: (regionId) => pathOf(regionId).map((region) => localName(region, language)),
  };
};
