import { contains, matching } from '../../common/queries/conditions.js';
import { getItemOf } from '../../common/queries/reference.js';
import { countOf, findRow, findRows } from '../../common/queries/rows.js';
import { validate } from '../../common/rules/fields.js';
import { allNames, ancestryUnder, levelBelow, referenceSchemas } from '../../common/rules/reference.js';
import { found, invalidField, requireUnused, requireVersion, conflictOnField } from '../../common/rules/refusal.js';
import { searchKey, uniqueKey } from '../../common/rules/text.js';
import { requireExisting, requireVillage } from '../../common/writes/checks.js';
import { claimId } from './writes/tombstones.js';

const rowsNaming = (table, column) => (db, id) => db.selectFrom(table).where(matching({ [column]: id }));
const rowsListing = (table, column) => (db, id) => db.selectFrom(table).where(contains(column, id));

/** For each list: the column that siblings share, the check of that parent, and what can use an item. */
const LISTS = {
  regions: {
    parent: 'parentId',
    async place(db, { level, parentId }, stored) {
      if (stored && (stored.level !== level || stored.parentId !== parentId))
        throw invalidField('parentId', 'region_fixed');
      await requireExisting(db, 'regions', 'parentId', parentId);
      const parent = await findRow(db, 'regions', { id: parentId });
      if (level !== levelBelow(parent?.level)) throw invalidField('level', 'wrong_level');
      return ancestryUnder(parent);
    },
    uses: [
      rowsNaming('regions', 'parentId'),
      ...['students', 'courses', 'cooperatives'].map((table) => rowsNaming(table, 'villageId')),
    ],
  },
  cooperatives: {
    parent: 'villageId',
    place: async (db, { villageId }) => ancestryUnder(await requireVillage(db, villageId)),
    uses: [rowsNaming('students', 'cooperativeId')],
  },
  specialties: {
    uses: [
      ...['students', 'courses', 'subjects'].map((table) => rowsNaming(table, 'specialtyId')),
      rowsNaming('students', 'extraSpecialtyId'),
      rowsListing('teachers', 'specialtyIds'),
    ],
  },
  subjects: {
    parent: 'specialtyId',
    place: (db, { specialtyId }) => requireExisting(db, 'specialties', 'specialtyId', specialtyId),
    uses: [rowsListing('courses', 'subjectIds')],
  },
};

/** The folded columns by which an item is told from its siblings and searched for. */
export const nameKeys = (item) => ({
  uniqueKey: uniqueKey(item.name),
  nameKey: allNames(item).map(searchKey).join(' '),
});

const checkedColumns = async (db, table, input, stored) => {
  const { parent, place } = LISTS[table];
  const values = validate(referenceSchemas[table], input);
  const columns = { ...values, ...nameKeys(values), ...(await place?.(db, values, stored)) };
  const namesakes = await findRows(db, table, {
    uniqueKey: columns.uniqueKey,
    ...(parent && { [parent]: values[parent] }),
  });
  if (namesakes.some((item) => item.id !== stored?.id)) throw conflictOnField('name', 'name_taken');
  return columns;
};

export const createItem = async (tx, table, input) => {
  const id = await claimId(tx, table, input);
  await tx.insert(table, [{ id, ...(await checkedColumns(tx.db, table, input)), updatedAt: tx.now }]);
  return getItemOf(table)(tx.db, { id });
};

export const updateItem = async (tx, table, id, input) => {
  const current = await getItemOf(table)(tx.db, { id });
  requireVersion(current, input.updatedAt);
  const stored = await findRow(tx.db, table, { id });
  await tx.update(table, stored, await checkedColumns(tx.db, table, { ...current, ...input }, stored));
  return getItemOf(table)(tx.db, { id });
};

export const deleteItem = async (tx, table, id) => {
  found(await findRow(tx.db, table, { id }));
  let uses = 0;
  for (const usesOf of LISTS[table].uses) uses += await countOf(usesOf(tx.db, id));
  requireUnused(uses);
  await tx.remove(table, { id });
};
