import { sql } from 'kysely';
import { byKey } from '../../../../common/queries/rows.js';
import { presenterOf } from '../../../../common/records/columns.js';
import { students } from '../../../../common/records/students.js';
import { ageOn } from '../../../../common/rules/dates.js';
import { plainlyDifferent } from '../../../../common/rules/duplicates.js';
import { SAME_PERSON_ACTIONS } from '../../../../common/rules/imports.js';
import { samePhone } from '../../../../common/rules/phones.js';
import { searchKey } from '../../../../common/rules/text.js';
import { rowsAmong, rowsAmongPairs } from '../../storage/batches.js';

const COLUMNS = ['id', 'updatedAt', ...Object.keys(students.fields)];
const present = presenterOf({ fields: students.fields, automatic: ['id', 'updatedAt'] });

const recordsBy = async (db, column, values) =>
  byKey((await rowsAmong(db, 'students', column, values, COLUMNS)).map(present), column);

/** Gives the function from an id to its record, which after a merge is the one that was kept. */
export const recordFinder = async (db, ids) => {
  const merges = byKey(await rowsAmong(db, 'merges', 'id', ids, ['id', 'studentId']), 'id');
  const keptId = (id) => merges.get(id)?.studentId ?? id;
  const records = await recordsBy(db, 'id', ids.map(keptId));
  return (id) => records.get(keptId(id));
};

const hasName = (record, fields) => searchKey(record.fullName) === searchKey(fields.fullName);
const identityOf = ({ fullName, gender, villageId }, birth) => `${searchKey(fullName)} ${gender} ${villageId} ${birth}`;

/** The record that a row names by a number, or by the user's choice, or the `fault` that keeps it from doing so. */
const byNumber = ({ row, fields, recordId }, findRecord, holders, taken, { choiceFor }) => {
  const { action, id } = choiceFor(row);
  const holder = holders.get(fields.nationalId);
  const clash = (record, field, code) =>
    SAME_PERSON_ACTIONS.includes(choiceFor(row, [code]).action)
      ? { record, by: field, overruled: code }
      : { record, fault: { field, code, value: fields[field] } };
  if (id)
    return findRecord(id)
      ? { record: findRecord(id), by: 'choice' }
      : { fault: { field: null, code: 'missing_students' } };
  if (action === 'add') return holder ? clash(holder, 'nationalId', 'id_held') : {};

  const exported = findRecord(recordId);
  if (exported) {
    // A row of an export may have been typed over, or copied, to make another person.
    const sharesFact = holder?.id === exported.id || (!fields.birthYearOnly && fields.birthDate === exported.birthDate);
    const isAnother =
      taken.has(exported.id) || (!sharesFact && !hasName(exported, fields) && plainlyDifferent(fields, exported));
    if (!isAnother) return { record: exported, by: 'recordId' };
    if (choiceFor(row, ['record_of_another']).action !== 'add') return clash(exported, 'recordId', 'record_of_another');
  }
  if (!holder) return undefined;
  // Most rows of a list that comes again are their record to the letter, and are spared the weighing of names.
  const isHolder =
    (holder.birthDate === fields.birthDate && hasName(holder, fields)) || !plainlyDifferent(fields, holder);
  return isHolder ? { record: holder, by: 'nationalId' } : clash(holder, 'nationalId', 'id_held');
};

/** The records that may be one of these rows, by each identity that they go by. */
const namesakesOf = async (db, entries) => {
  const wanted = entries.map(({ fields }) => `${fields.villageId}/${searchKey(fields.fullName)}`);
  // Without its spaces, عبدالله is عبد الله.
  const records = await rowsAmongPairs(db, 'students', ['villageId', sql`replace(nameKey, ' ', '')`], wanted, COLUMNS);
  const bearers = new Map();
  for (const record of records.map(present)) {
    // The same list of ages gives other birth years a year later, so a record also goes by its age when it was saved.
    const ages = record.birthYearOnly ? [ageOn(record.updatedAt.slice(0, 10), record.birthDate)] : [];
    for (const identity of [record.birthDate, ...ages].map((birth) => identityOf(record, birth)))
      bearers.get(identity)?.push(record) ?? bearers.set(identity, [record]);
  }
  return bearers;
};

/**
 * Gives, by row, the `record` that a row is and what it was known `by`, or a `fault` with the record that it concerns.
 * Unless the user says so, no record answers for two rows. `holders` are the records that hold the rows' national IDs.
 * `savedIds` are those that an earlier try of the same import gave its rows.
 */
export const findKnownStudents = async (db, entries, findings, savedIds = new Map()) => {
  const nationalIds = entries.map(({ fields }) => fields.nationalId);
  const holders = await recordsBy(db, 'nationalId', nationalIds);
  const namedIds = entries.map(({ row, recordId }) => findings.choiceFor(row).id ?? recordId);
  const findRecord = await recordFinder(db, [...namedIds, ...savedIds.values()]);
  const [verdicts, taken] = [new Map(), new Set()];
  const settle = (row, verdict) => {
    verdicts.set(row, verdict);
    if (verdict.by) taken.add(verdict.record.id);
  };
  const unsettled = entries.filter((entry) => {
    const saved = findRecord(savedIds.get(entry.row));
    const verdict = saved ? { record: saved, by: 'earlierTry' } : byNumber(entry, findRecord, holders, taken, findings);
    if (verdict) settle(entry.row, verdict);
    return !verdict;
  });

  const bearers = await namesakesOf(db, unsettled);
  // A row that has a record's phone comes before one that has none. One with another phone is a namesake.
  for (const phonesAgree of bearers.size > 0 ? [samePhone, (own, stored) => !own || !stored] : []) {
    for (const { row, fields, age, otherBirths = [] } of unsettled.filter((entry) => !verdicts.has(entry.row))) {
      const record = [age, fields.birthDate, ...otherBirths]
        .flatMap((birth) => (birth && bearers.get(identityOf(fields, birth))) || [])
        .find(
          ({ id, nationalId, phone }) =>
            !taken.has(id) && !(nationalId && fields.nationalId) && phonesAgree(fields.phone, phone),
        );
      if (record) settle(row, { record, by: 'details' });
    }
  }

  const seen = new Set();
  for (const { row, fields } of entries) {
    const { record, by } = verdicts.get(row) ?? {};
    if (by === 'nationalId' && !hasName(record, fields)) findings.notice('other_name', row);
    if (fields.nationalId) continue;
    const identity = identityOf(fields, fields.birthDate);
    if (seen.has(identity) && !verdicts.has(row)) findings.notice('twin_rows', row);
    seen.add(identity);
  }
  return { verdicts, holders };
};
