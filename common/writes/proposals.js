import { object } from 'yup';
import { getItemOf } from '../queries/reference.js';
import { findRow, findRows } from '../queries/rows.js';
import { POINTERS, RECORDS } from '../records/index.js';
import { reference, validate } from '../rules/fields.js';
import { ancestryUnder, findNamesake, proposalSchemas } from '../rules/reference.js';
import { found, invalidField } from '../rules/refusal.js';
import { pick } from './edits.js';
import { addItem, checkParent } from './reference.js';

const mergeSchema = object({ intoId: reference().required() });

const findSibling = async (db, table, item) =>
  findNamesake(await findRows(db, table, pick(item, [RECORDS[table].parentField])), item);

/** The item into which one of that name was merged, if either of the two lay where `item` does. */
const findByFormerName = async (db, table, item) => {
  const { parentField } = RECORDS[table];
  for (const merge of (await findRows(db, 'listMerges', {})).filter((former) => findNamesake([former], item))) {
    const kept = await findRow(db, table, { id: merge.intoId });
    if (kept && [merge.parentId, kept[parentField]].includes(item[parentField])) return kept;
  }
};

const noteMerge = (tx, table, other, kept) =>
  tx.insert('listMerges', [
    { id: other.id, name: other.name, parentId: other[RECORDS[table].parentField], intoId: kept.id },
  ]);

/** Points all that named the row `other` at `kept`. Nobody edited those records, so their `updatedAt` stays. */
const mergeItem = async (tx, table, other, kept) => {
  const place = table === 'regions' ? ancestryUnder(kept) : {};
  for (const { table: user, field } of POINTERS.filter(({ pointsAt }) => pointsAt === table)) {
    for (const row of await findRows(tx.db, user, { [field]: other.id })) {
      const moved = { [field]: kept.id, ...pick(place, Object.keys(row)), ...pick(row, ['updatedAt']) };
      const namesake = RECORDS[user].parentField === field && (await findSibling(tx.db, user, { ...row, ...moved }));
      await (namesake ? mergeItem(tx, user, row, namesake) : tx.update(user, row, moved));
    }
  }
  if (kept.proposed && !other.proposed) await tx.update(table, kept, { proposed: 0 });
  await tx.remove(table, { id: other.id });
  for (const field of ['intoId', 'parentId'])
    await tx.derive('listMerges', { [field]: other.id }, { [field]: kept.id });
  await noteMerge(tx, table, other, kept);
};

/** `fixed` holds what all the items that can be proposed or merged have in common. */
const writesOf = (table, path, fixed = {}) => {
  const answer = ({ db }, { id }) => getItemOf(table)(db, { id });
  const deciding = { method: 'post', status: 200, access: 'administer', answer };
  return {
    propose: {
      method: 'post',
      path,
      status: 201,
      access: 'edit',
      queued: { does: 'create', table, fields: Object.keys(proposalSchemas[table].fields), joinsNamesake: true },
      creates: table,
      schema: proposalSchemas[table],
      async check({ db }, input) {
        const item = validate(proposalSchemas[table], input);
        await checkParent(db, table, { ...item, ...fixed });
        return { ...item, id: input.id };
      },
      async apply(tx, { id, ...item }) {
        if ((await findRow(tx.db, table, { id })) || (await findRow(tx.db, 'listMerges', { id }))) return;
        const namesake = (await findSibling(tx.db, table, item)) ?? (await findByFormerName(tx.db, table, item));
        if (namesake) await noteMerge(tx, table, { ...item, id }, namesake);
        else await addItem(tx, table, { ...item, ...fixed, id, proposed: true });
      },
      answer,
    },

    confirm: {
      ...deciding,
      path: `/${table}/:id/confirm`,
      check: answer,
      apply: (tx, { id }) => tx.updateIfThere(table, { id, proposed: 1 }, { proposed: 0 }),
    },

    merge: {
      ...deciding,
      path: `/${table}/:id/merge`,
      schema: mergeSchema,
      async check({ db }, { id, ...input }) {
        const other = found(await findRow(db, table, { id }));
        const kept = await findRow(db, table, { id: validate(mergeSchema, input).intoId });
        if (!kept) throw invalidField('intoId', `missing_${table}`);
        if (kept.id === id) throw invalidField('intoId', 'merge_into_itself');
        if ([other, kept].some(({ level }) => level !== fixed.level)) throw invalidField('intoId', 'not_a_village');
        return { id: kept.id, other, kept };
      },
      apply: (tx, { other, kept }) => mergeItem(tx, table, other, kept),
    },
  };
};

export const {
  propose: proposeVillage,
  confirm: confirmVillage,
  merge: mergeVillages,
} = writesOf('regions', '/village-proposals', { level: 'village' });

export const {
  propose: proposeCooperative,
  confirm: confirmCooperative,
  merge: mergeCooperatives,
} = writesOf('cooperatives', '/cooperative-proposals');
