import { combine, flatten } from '../../../../common/records/answers.js';
import { RECORDS } from '../../../../common/records/index.js';
import { SHARED_CAUSES } from '../../../../common/writes/checks.js';
import { isSame, pick } from '../../../../common/writes/edits.js';
import {
  carriesFile,
  factsOf,
  faultOf,
  fieldsOf,
  IDS,
  kindThat,
  oncePer,
  partsOf,
  withParts,
  withRows,
} from '../queue/parts.js';
import { asTyped } from '../queue/queue.js';
import { CONFLICT, LOST, SERVER_FAULT, UNDATED } from './hold.js';

const BY_REASON_ALONE = [LOST, 'forbidden'];

const deletedOwnerOf = ({ refusal }, { owners }) =>
  owners.find((owner) => refusal.missing?.includes(owner.split('/')[1]));

const hasWrongDate = (write) =>
  write.refusal.code === UNDATED || Boolean(write.refusal.fieldCodes?.[factsOf(write).date?.field]);

const holdsWholeRecord = (write) => {
  const kind = kindThat('create', write);
  return Boolean(kind) && isSame(fieldsOf({ kind }), fieldsOf(write));
};

/** Parts with the same key are settled by one decision. */
const keyOf = (write, part) => {
  const { code } = faultOf(write, part);
  if (BY_REASON_ALONE.includes(code)) return code;
  if (deletedOwnerOf(write, part)) return deletedOwnerOf(write, part);
  if (SHARED_CAUSES[code]) return `${code} ${part.owners.find((owner) => owner.startsWith(`${SHARED_CAUSES[code]}/`))}`;
  const { rows, remedies } = factsOf(write);
  if (remedies?.[code]) return JSON.stringify(remedies[code](part.whole));
  return `${code} ${rows ? JSON.stringify({ ...write.input, [rows]: write.kind }) : `${write.kind} ${part.record}`}`;
};

const keysOf = oncePer(
  (write) => write,
  (write) => partsOf(write).map((part) => keyOf(write, part)),
);

/** The key of the held new record that a part waits with, if any. `keyOfCreation` has those of the ones so far. */
const awaitedKeyOf = (write, part, keyOfCreation) => {
  const awaited = [part.record, ...part.needs].find((record) => keyOfCreation.has(record));
  return awaited && ![...BY_REASON_ALONE, UNDATED].includes(faultOf(write, part).code) && keyOfCreation.get(awaited);
};

/** The write with only these parts, and the refusal of the first. */
const cutDown = (write, parts) => {
  const faults = parts.map((part) => faultOf(write, part));
  const [{ code, current }] = faults;
  return {
    ...withParts(write, parts),
    refusal: { ...write.refusal, code, current, rows: write.refusal.rows && faults },
  };
};

/** A key under `review.why`, and the decisions of decisions.js that fit besides discarding. The main one comes last. */
const situationOf = (cause) => {
  const [{ does, rows, twinCode, remedies }, [part]] = [factsOf(cause), partsOf(cause)];
  const { code, fieldCodes, current } = cause.refusal;
  const edit = rows || Object.keys(part.values).length === 0 ? [] : ['edit'];
  const deleted = deletedOwnerOf(cause, part);

  if (deleted && cause.refusal.isOutOfSight) return ['out_of_sight'];
  if (code === 'id_taken' || (deleted === part.record && does === 'edit' && holdsWholeRecord(cause)))
    return ['edited_after_deletion', 'createAgain'];
  if (deleted) return [`${deleted.split('/')[0]}_deleted`];
  if (does === 'delete' && current) return [code === CONFLICT ? 'edited_before_deletion' : code, 'applyMine'];
  if (code === CONFLICT) return [code, ...edit, 'applyMine'];
  if (hasWrongDate(cause)) return [code, 'changeDate'];
  if (remedies?.[code]) return [code, 'remedy'];
  if (fieldCodes && edit.length > 0) return code === twinCode ? [code, 'edit', 'sameRecord'] : [code, 'edit'];
  return code === SERVER_FAULT ? [code, ...edit, 'sendAgain'] : [code, 'sendAgain'];
};

const rowsOf = (write) => {
  const { rows, table } = factsOf(write);
  const wholeOf = (field) => RECORDS[table].fields[field]?.partOf ?? field;
  return partsOf(write).flatMap((part) => {
    const { record, values, row } = part;
    const { code, current } = faultOf(write, part);
    const differs = (field) => !isSame(values[field], flatten(code === CONFLICT ? current : row.seen)[field]);
    const about = rows ? (write.names[JSON.stringify(row).match(IDS)] ?? {}) : null;
    return [...new Set(Object.keys(values).filter(differs).map(wholeOf))].map((field) => ({
      id: `${write.id} ${record} ${field}`,
      record,
      field,
      about,
      mine: values,
      // A refusal may leave the server's values for the next pull to bring.
      ...(code === CONFLICT && current !== undefined && { theirs: current ?? {} }),
    }));
  });
};

const caseOf = (id, group) => {
  const isOwnRecordDeleted = (write) => partsOf(write).some((part) => deletedOwnerOf(write, part) === part.record);
  const cause =
    ((factsOf(group[0]).does !== 'create' || !group[0].input.id) && group.find(isOwnRecordDeleted)) || group[0];
  const [situation, ...decisions] = situationOf(cause);
  const [{ table, rows, date }, { input, refusal }] = [factsOf(cause), cause];
  const shared = (write) => ({ ...write.input, [rows]: write.kind });
  // Rows that were split off one list read better as that list.
  const alike = group.filter((write) => write === cause || (rows && isSame(shared(write), shared(cause))));
  const names = Object.assign({}, ...alike.map((write) => write.names));
  return {
    id,
    situation,
    table,
    cause,
    writes: [cause, ...group.filter((write) => write !== cause)],
    subject: withRows(
      { ...cause, names },
      alike.flatMap(partsOf).map(({ row }) => row),
    ),
    followers: group.filter((write) => !alike.includes(write)),
    rows: BY_REASON_ALONE.includes(situation) || carriesFile(cause) ? [] : alike.flatMap(rowsOf),
    values: combine(input.seen, pick(refusal.current, fieldsOf(cause)), input, { seen: undefined }),
    date: date && { field: date.field, saved: input[date.field], likelier: refusal.values?.date },
    decisions: ['discard', ...decisions],
  };
};

const caseByFirstPart = new WeakMap();

/** A decision changes one case, so the others are given as they were. `group` maps each write to its parts in the case. */
const keptCaseOf = (id, group) => {
  const members = [...group].flat(2);
  const [, firstPart] = members;
  const known = caseByFirstPart.get(firstPart);
  const isUnchanged = known?.members.length === members.length && members.every((one, at) => one === known.members[at]);
  if (isUnchanged && known.reviewCase.id === id) return known.reviewCase;
  const writes = [...group].map((entry) => cutDown(...entry));
  return caseByFirstPart.set(firstPart, { members, reviewCase: caseOf(id, writes) }).get(firstPart).reviewCase;
};

/**
 * Gathers the held writes that one decision settles. A case has:
 * - its `situation`, the `decisions` on offer, and its `writes`, of which the first is the `cause` and writes to `table`
 * - its `subject`, the cause with all its rows, and the `followers` that wait with that
 * - `rows` of what was typed: a `field` of a `record`, among `mine` and `theirs`. `about` names the row of a list.
 * - `values` for an Edit form, and for a dated write its `date`, as `saved` and perhaps `likelier`
 */
export const casesOf = (held) => {
  const [groups, keyOfCreation] = [new Map(), new Map()];
  for (const write of asTyped(held)) {
    for (const [index, part] of partsOf(write).entries()) {
      const key = awaitedKeyOf(write, part, keyOfCreation) || keysOf(write)[index];
      if (part.does === 'create') keyOfCreation.set(part.record, key);
      if (!groups.has(key)) groups.set(key, new Map());
      if (!groups.get(key).has(write)) groups.get(key).set(write, []);
      groups.get(key).get(write).push(part);
    }
  }
  return [...groups].map((entry) => keptCaseOf(...entry));
};
