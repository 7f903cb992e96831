import { calendarDate, choice, reference, text, wholeNumber, youthAges } from '../rules/fields.js';
import { nameKeyOf, nameKeyOfAll, uniqueKey } from '../rules/text.js';
import { ANCESTRY, toColumns } from './columns.js';

export const LEVELS = ['state', 'department', 'municipality', 'village'];

export const allNames = (item) => [...new Set([item.name, item.nameAr, item.nameFr, item.nameEn].filter(Boolean))];

const NAME_KEYS = {
  uniqueKey: (item) => uniqueKey(item.name),
  nameKey: (item) => nameKeyOfAll(allNames(item)),
  sortKeyAr: ({ nameAr }) => sortKeyOf(nameAr),
  sortKeyFr: ({ nameFr }) => sortKeyOf(nameFr),
  sortKeyEn: ({ nameEn }) => sortKeyOf(nameEn),
};

/** The folded columns by which an item is told from its siblings and searched for. */
export const nameKeys = (item) => toColumns({ searchKeys: NAME_KEYS }, item);

/** The column that holds the key of each language's translation, or null. */
export const SORT_KEYS = new Map(Object.entries({ ar: 'sortKeyAr', fr: 'sortKeyFr', en: 'sortKeyEn' }));

const sortKeyOf = (translation) => (translation ? nameKeyOf(translation) : null);

const name = text().max(150);

export const NAMED = {
  name: { rule: name.required() },
  nameAr: { rule: name },
  nameFr: { rule: name },
  nameEn: { rule: name },
};

/** An administrator's list. Names are unique among the items that share their `parentField`. */
const listOf = ({ fields, ...facts }) => ({
  key: ['id'],
  nameField: 'name',
  seen: 'byAll',
  fields: { ...NAMED, ...fields },
  automatic: ['id', 'updatedAt'],
  searchKeys: NAME_KEYS,
  ...facts,
});

/** A village or cooperative that turned out to be another, under the name that it had. */
export const listMerges = { key: ['id'], seen: 'byAll', fields: { name: {}, intoId: {} }, automatic: ['id'] };

/** A list to which a clerk may propose items, which can therefore need merging. */
const openListOf = ({ fields, ...facts }) =>
  listOf({
    ...facts,
    fields: { ...fields, proposed: { type: 'boolean' } },
    aliases: { table: 'listMerges', field: 'intoId' },
    internal: ANCESTRY,
  });

export const REFERENCE_LISTS = {
  regions: openListOf({
    parentField: 'parentId',
    fields: { level: { rule: choice(LEVELS).required() }, parentId: { rule: reference(), pointsAt: 'regions' } },
  }),
  cooperatives: openListOf({
    parentField: 'villageId',
    fields: { villageId: { rule: reference().required(), pointsAt: 'regions' } },
  }),
  specialties: listOf({}),
  subjects: listOf({
    parentField: 'specialtyId',
    fields: { specialtyId: { rule: reference().required(), pointsAt: 'specialties' } },
  }),
  items: listOf({}),
  projects: listOf({
    fields: {
      funder: { rule: name },
      startDate: { rule: calendarDate().required() },
      yearStartMonth: { rule: wholeNumber(1, 12).required().default(1) },
      youthMinAge: { rule: youthAges.youthMinAge },
      youthMaxAge: { rule: youthAges.youthMaxAge },
    },
  }),
};
