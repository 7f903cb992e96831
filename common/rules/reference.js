import { object } from 'yup';
import { choice, reference, text } from './fields.js';

export const LEVELS = ['state', 'department', 'municipality', 'village'];
export const REFERENCE_TABLES = ['regions', 'cooperatives', 'specialties', 'subjects'];

const NAME_FIELDS = { ar: 'nameAr', fr: 'nameFr', en: 'nameEn' };

const name = () => text().max(150);
const named = object({ name: name().required(), nameAr: name(), nameFr: name(), nameEn: name() });

export const referenceSchemas = {
  regions: named.shape({ level: choice(LEVELS).required(), parentId: reference() }),
  cooperatives: named.shape({ villageId: reference().required() }),
  specialties: named,
  subjects: named.shape({ specialtyId: reference().required() }),
};

/** The level of a region's children: a state under no parent, and nothing under a village. */
export const levelBelow = (level) => LEVELS[LEVELS.indexOf(level) + 1];

export const localName = (item, language) => item[NAME_FIELDS[language]] ?? item.name;

export const allNames = (item) => [...new Set([item.name, item.nameAr, item.nameFr, item.nameEn].filter(Boolean))];

/** The ancestry columns of a record that lies in `region`. */
export const ancestryUnder = (region) => {
  const at = (level, ancestorId = null) => (region?.level === level ? region.id : ancestorId);
  return {
    stateId: at('state', region?.stateId),
    departmentId: at('department', region?.departmentId),
    municipalityId: at('municipality', region?.municipalityId),
  };
};

/** Turns the four lists into look-ups by id, with names in one language. */
export const indexReference = (lists, language) => {
  const items = new Map(REFERENCE_TABLES.flatMap((table) => lists[table].map((item) => [item.id, item])));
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
