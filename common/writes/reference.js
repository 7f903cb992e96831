import { getItemOf } from '../queries/reference.js';
import { findRow, findRows } from '../queries/rows.js';
import { getSettings } from '../queries/settings.js';
import { toColumns } from '../records/columns.js';
import { allNames, REFERENCE_LISTS } from '../records/reference.js';
import { validate } from '../rules/fields.js';
import { termsOf } from '../rules/projects.js';
import { ancestryUnder, levelBelow, NAME_FIELDS, referenceSchemas } from '../rules/reference.js';
import { invalidField, Refusal, requireVersion } from '../rules/refusal.js';
import { uniqueKey } from '../rules/text.js';
import { pointerRules, requireAll, requireUnused, requireVillage } from './checks.js';
import { removeWithDependents } from './writer.js';

const TRAINING_FIELDS = [
  ['Inland fishing techniques', 'Techniques de pêche continentale', 'تقنيات الصيد القاري'],
  ['Fish farming', 'Pisciculture', 'الاستزراع السمكي'],
  ['Fish processing', 'Transformation du poisson', 'تحويل الأسماك'],
  [
    'Cooperative management and administration',
    'Gestion et administration des coopératives',
    'تسيير التعاونيات وإدارتها',
  ],
  ['Responsible fishing', 'Pêche responsable', 'الصيد المسؤول'],
];

const requireParent = (db, table, item) => requireAll(db, ...pointerRules(table, item));

/** For the lists that ask more of an item's parent than that it is there. */
const PARENT_CHECKS = {
  async regions(db, table, { level, parentId }, current) {
    if (current && (current.level !== level || current.parentId !== parentId))
      throw invalidField('parentId', 'region_fixed');
    await requireParent(db, table, { parentId });
    const parent = await findRow(db, table, { id: parentId });
    if (level !== levelBelow(parent?.level)) throw invalidField('level', 'wrong_level');
  },
  cooperatives: (db, _table, { villageId }) => requireVillage(db, villageId),
};

/** No name of an item, in any language, may be a sibling's. One that it already has among them is left alone. */
export const requireFreeNames = (item, siblings, id) => {
  const others = siblings.filter((sibling) => sibling.id !== id);
  const taken = new Set(others.flatMap(allNames).map(uniqueKey));
  const stored = siblings.find((sibling) => sibling.id === id);
  const isTaken = (field) => item[field] && item[field] !== stored?.[field] && taken.has(uniqueKey(item[field]));
  const fields = [...Object.values(NAME_FIELDS), 'name'].filter(isTaken);
  if (fields.length > 0)
    throw new Refusal(409, 'name_taken', {
      fieldCodes: Object.fromEntries(fields.map((field) => [field, 'name_taken'])),
    });
};

export const checkParent = (db, table, item, current) =>
  (PARENT_CHECKS[table] ?? requireParent)(db, table, item, current);

// An age that a project leaves blank is the organisation's, and the two must still make a range.
const requireYouthRange = async (db, project) => {
  const { youthMinAge, youthMaxAge } = termsOf(await getSettings(db), project);
  if (youthMinAge > youthMaxAge) throw invalidField('youthMaxAge', 'youth_range');
};

const checkItem = async (db, table, input, current) => {
  const { parentField } = REFERENCE_LISTS[table];
  const item = validate(referenceSchemas[table], input);
  await checkParent(db, table, item, current);
  if (table === 'projects') await requireYouthRange(db, item);
  const siblings = await findRows(db, table, parentField ? { [parentField]: item[parentField] } : {});
  requireFreeNames(item, siblings, input.id);
  return { ...item, id: input.id };
};

const columnsFor = async (db, table, item) => {
  const list = REFERENCE_LISTS[table];
  if (list.fields[list.parentField]?.pointsAt !== 'regions') return toColumns(list, item);
  return { ...toColumns(list, item), ...ancestryUnder(await findRow(db, 'regions', { id: item[list.parentField] })) };
};

export const addItem = async (tx, table, { id, ...item }) => {
  if (await findRow(tx.db, table, { id })) return;
  await tx.insert(table, [{ id, ...(await columnsFor(tx.db, table, item)), updatedAt: tx.now }]);
};

const writesOf = (table) => {
  const savedItem = ({ db }, { id }) => getItemOf(table)(db, { id });
  const saving = { access: 'administer', schema: referenceSchemas[table], answer: savedItem };
  return {
    create: {
      ...saving,
      method: 'post',
      path: `/${table}`,
      status: 201,
      creates: table,
      check: ({ db }, input) => checkItem(db, table, input),
      apply: (tx, item) => addItem(tx, table, item),
    },

    update: {
      ...saving,
      method: 'put',
      path: `/${table}/:id`,
      status: 200,
      async check(tx, input) {
        const current = await savedItem(tx, input);
        requireVersion(current, input.updatedAt);
        return {
          ...(await checkItem(tx.db, table, { ...current, ...input, id: current.id }, current)),
          updatedAt: input.updatedAt,
        };
      },
      apply: async (tx, { id, ...item }) => tx.updateIfThere(table, { id }, await columnsFor(tx.db, table, item)),
    },

    remove: {
      method: 'delete',
      path: `/${table}/:id`,
      status: 204,
      access: 'administer',
      check: ({ db }, { id }) => requireUnused(db, table, id),
      apply: (tx, { id }) => removeWithDependents(tx, table, id),
    },
  };
};

export const { create: createRegion, update: updateRegion, remove: deleteRegion } = writesOf('regions');
export const {
  create: createCooperative,
  update: updateCooperative,
  remove: deleteCooperative,
} = writesOf('cooperatives');
export const { create: createSpecialty, update: updateSpecialty, remove: deleteSpecialty } = writesOf('specialties');
export const { create: createSubject, update: updateSubject, remove: deleteSubject } = writesOf('subjects');
export const { create: createProject, update: updateProject, remove: deleteProject } = writesOf('projects');
export const { create: createItem, update: updateItem, remove: deleteItem } = writesOf('items');

/** Adds those of the programme's five fields that the list lacks under any of their names. */
export const addTrainingFields = {
  method: 'post',
  path: '/specialties/training-fields',
  status: 201,
  access: 'administer',

  async check({ db, newId }) {
    const known = new Set((await findRows(db, 'specialties', {})).flatMap(allNames).map(uniqueKey));
    const lacking = TRAINING_FIELDS.filter((names) => !names.some((name) => known.has(uniqueKey(name))));
    return {
      items: lacking.map(([nameEn, nameFr, nameAr]) => ({ id: newId(), name: nameEn, nameEn, nameFr, nameAr })),
    };
  },

  async apply(tx, { items }) {
    for (const item of items) await addItem(tx, 'specialties', item);
  },

  answer: async ({ db }, { items }) => ({
    items: await Promise.all(items.map((item) => getItemOf('specialties')(db, item))),
  }),
};
