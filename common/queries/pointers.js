import { fieldsWhere } from '../records/columns.js';
import { POINTERS, RECORDS } from '../records/index.js';
import { contains, matching } from './conditions.js';
import { countOf, findRows } from './rows.js';

const pointersAt = (table, onDelete) =>
  POINTERS.filter((pointer) => pointer.pointsAt === table && pointer.onDelete === onDelete);

const matchFor = async (db, { table, field, foundThrough }, ids) => {
  if (!foundThrough) return { [field]: ids };
  const [indexed] = RECORDS[table].key;
  const links = await findRows(db, foundThrough, { [field]: ids });
  return { [indexed]: [...new Set(links.map((link) => link[indexed]))], [field]: ids };
};

/** What goes when these records go, as `{ table, field, match }` for `findRows`. `ids` is one id or a list. */
export const dependentsOf = async (db, table, ids) => {
  const dependents = [];
  for (const pointer of pointersAt(table, 'cascade'))
    dependents.push({ table: pointer.table, field: pointer.field, match: await matchFor(db, pointer, ids) });
  return dependents;
};

/** The fields whose JSON may hold the id of any record. */
export const MENTIONS = Object.entries(RECORDS).flatMap(([table, record]) =>
  fieldsWhere(record, ({ mentionsIds }) => mentionsIds).map((field) => ({ table, field, isList: true })),
);

/** The number of records that keep this one from being deleted. */
export const countUses = async (db, table, id) => {
  let uses = 0;
  for (const { table: user, field, isList } of [...pointersAt(table, undefined), ...MENTIONS])
    uses += await countOf(db.selectFrom(user).where(isList ? contains(field, id) : matching({ [field]: id })));
  return uses;
};
