import { array, object } from 'yup';
import { calendarDate, choice, flag, reference, text, wholeNumber, youthAges } from '../rules/fields.js';
import { nameKeyOf, nameKeyOfAll, uniqueKey } from '../rules/text.js';
import { ANCESTRY, schemaOf, toColumns } from './columns.js';

export const LEVELS = ['state', 'department', 'municipality', 'village'];

export const QUESTION_SUBJECTS = ['student', 'followUp'];
export const QUESTION_TYPES = ['choice', 'yesNo', 'number', 'text'];
/** In filters and reports, the group of those with no answer. */
export const NOT_ASKED = 'notAsked';
export const MOST_CHOICES = 50;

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

const questionChoice = object({
  id: text()
    .matches(/^[\w-]{1,40}$/)
    .notOneOf([NOT_ASKED], 'invalid'),
  ...schemaOf({ fields: NAMED }).fields,
  retired: flag(false),
});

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

/** A village or cooperative that turned out to be another, with the name and the place that it had. */
export const listMerges = {
  key: ['id'],
  seen: 'byAll',
  fields: { name: {}, parentId: {}, intoId: {} },
  automatic: ['id'],
};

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
  questions: listOf({
    order: 'position',
    fields: {
      about: { rule: choice(QUESTION_SUBJECTS).required() },
      type: { rule: choice(QUESTION_TYPES).required() },
      choices: {
        rule: array(questionChoice.required())
          .transform((given) => given ?? [])
          .max(MOST_CHOICES)
          .default([]),
      },
      sensitive: { rule: flag(false) },
      retired: { rule: flag(false) },
      position: { rule: wholeNumber(1, 1_000_000) },
    },
  }),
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
