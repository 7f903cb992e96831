import { flatten } from '../../../../common/records/answers.js';
import { formFields } from '../../../../common/records/columns.js';
import { POINTERS, RECORDS } from '../../../../common/records/index.js';
import { validate } from '../../../../common/rules/fields.js';
import { rowKeyOf } from '../../../../common/schema/tables.js';
import { cleanEdit, pick } from '../../../../common/writes/edits.js';
import { QUEUED_WRITES } from '../../../../common/writes/index.js';

// All that the engine knows of a write comes from its description in common/writes, by way of this file.

export const IDS = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

export const factsOf = ({ kind }) => QUEUED_WRITES[kind].queued;

export const carriesFile = ({ kind }) => Boolean(QUEUED_WRITES[kind].takesFile);

export const fieldsOf = (write) => factsOf(write).fields ?? formFields(RECORDS[factsOf(write).table]);

/** The kind of write that does something else with the same fields. */
export const kindThat = (does, write) =>
  Object.keys(QUEUED_WRITES).find((kind) => {
    const facts = factsOf({ kind });
    const hasFields = String(fieldsOf({ kind })) === String(fieldsOf(write));
    return facts.does === does && facts.table === factsOf(write).table && hasFields;
  });

/** A record's name in the queue: its table and key, as one text. */
export const recordOf = (table, row) => `${table}/${rowKeyOf(table, row)}`;

/** Gives `compute`, run once for each object that `basisOf` gives. Writes are replaced and never changed in place. */
export const oncePer = (basisOf, compute) => {
  const known = new WeakMap();
  return (write) => known.get(basisOf(write)) ?? known.set(basisOf(write), compute(write)).get(basisOf(write));
};

const inputOf = ({ input }) => input;
const refusalOf = ({ refusal }) => refusal;

/**
 * A write has one part for each record that it writes:
 * - `row`: its share of the input, `whole`: that with what all parts share, and `values`: the fields that it sets, flattened
 * - `record`, the records that it `needs`, and its `owners`: those whose deletion leaves nothing to write
 * - `goesWith`: all the records whose deletion deletes it, its own included
 * - `isBlank`: a form filled it in, and nobody typed it
 */
export const partsOf = oncePer(inputOf, (write) => {
  const { does, table, rows, needs, goesWith, asRow = (row) => row, isBlank } = factsOf(write);
  const [fields, pointers] = [fieldsOf(write), POINTERS.filter((pointer) => pointer.table === table)];
  const cascading = pointers.filter(({ onDelete }) => onDelete === 'cascade');

  return (rows ? write.input[rows] : [write.input]).map((row) => {
    const whole = asRow({ ...write.input, ...row });
    const record = recordOf(table, whole);
    const targets = ({ field, pointsAt }) => [whole[field] ?? []].flat().map((id) => `${pointsAt}/${id}`);
    const [needed, parents] = [needs, goesWith].map((list) => list?.(whole).map((other) => recordOf(...other)) ?? []);
    return {
      does,
      row,
      whole,
      record,
      values: isBlank?.(row) ? {} : flatten(pick(row, fields)),
      isBlank: Boolean(isBlank?.(row)),
      needs: [...pointers.flatMap(targets), ...needed, ...parents],
      goesWith: [record, ...cascading.flatMap(targets), ...parents],
      owners: [...(whole.id && does !== 'create' ? [record] : []), ...cascading.flatMap(targets)],
    };
  });
});

/** The write with these rows in place of its own, or null if there are none. */
export const withRows = (write, rows) => {
  if (rows.length === 0) return null;
  const list = factsOf(write).rows;
  const input = list ? { ...write.input, [list]: rows } : rows[0];
  return { ...write, input, names: pick(write.names, JSON.stringify(input).match(IDS) ?? []) };
};

export const withParts = (write, parts) =>
  parts.length === partsOf(write).length
    ? write
    : withRows(
        write,
        parts.map(({ row }) => row),
      );

/** Gives each part the row that `change(part)` returns, or drops it for null. An unchanged write is given as it is. */
export const mapParts = (write, change) => {
  const rows = partsOf(write).map(change);
  return partsOf(write).every(({ row }, index) => row === rows[index]) ? write : withRows(write, rows.filter(Boolean));
};

const rowsAtFault = oncePer(refusalOf, (write) => {
  const recordIn = (row) => recordOf(factsOf(write).table, { ...write.input, ...row });
  return new Map(write.refusal.rows.map((row) => [recordIn(row), row]));
});

/** Why a part was refused, as `{ code, current }`, or undefined if only other rows were. */
export const faultOf = (write, part) => (write.refusal?.rows ? rowsAtFault(write).get(part.record) : write.refusal);

const cleanBySchema = (write, today) => {
  const { path, schema, creates, queued } = QUEUED_WRITES[write.kind];
  const named = pick(write.input, [
    ...(creates ? ['id'] : []),
    ...[...path.matchAll(/:(\w+)/g)].map(([, name]) => name),
  ]);
  const context = { today, ...queued.context?.(write.input) };
  if (queued.does !== 'edit' || queued.rows) return { ...(schema && validate(schema, write.input, context)), ...named };
  const fields = fieldsOf(write);
  const edit = cleanEdit({ schema, record: RECORDS[queued.table], fields }, write.input, context);
  return fields.some((field) => field in edit) ? { ...edit, ...named } : [];
};

/** The writes to send for what a form gave: none for an edit that changes nothing. `db` is the copy, if there is one. */
export const cleanWrite = async (write, { db, today }) => {
  const cleaned = await (factsOf(write).clean?.({ db, today }, write.input) ?? cleanBySchema(write, today));
  return [cleaned].flat().map((input) => ({ ...write, input }));
};

export const withNewIds = (pairs, newId) =>
  pairs.map(([kind, input]) => ({
    kind,
    input: QUEUED_WRITES[kind].creates ? { ...input, id: input.id ?? newId() } : input,
  }));
