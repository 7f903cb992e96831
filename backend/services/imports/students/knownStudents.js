import { sql } from 'kysely';
import { byKey } from '../../../../common/queries/rows.js';
import { ageOn } from '../../../../common/rules/dates.js';
import { nameKeyOf } from '../../../../common/rules/text.js';
import { inBatches, rowsAmong, rowsAmongPairs } from '../../storage/batches.js';

const HOLDER_COLUMNS = ['id', 'nationalId', 'nameKey'];
const IDENTITY_COLUMNS = [...HOLDER_COLUMNS, 'gender', 'birthDate', 'birthYearOnly', 'villageId', 'updatedAt'];

const identityOf = (nameKey, { gender, villageId }, birth) => `${nameKey} ${gender} ${villageId} ${birth}`;

/** Gives `claim(identity)`, which hands out each record once. */
const claimsOn = (records) => {
  const [bearers, claimed] = [new Map(), new Set()];
  const file = (record, birth) => {
    const identity = identityOf(record.nameKey, record, birth);
    bearers.get(identity)?.push(record.id) ?? bearers.set(identity, [record.id]);
  };
  for (const record of records) {
    file(record, record.birthDate);
    // The same list of ages gives other birth years a year later, so a record also goes by its age when it was saved.
    if (record.birthYearOnly) file(record, ageOn(record.updatedAt.slice(0, 10), record.birthDate));
  }
  return (identity) => {
    const ids = bearers.get(identity) ?? [];
    while (claimed.has(ids.at(-1))) ids.pop();
    if (ids.length > 0) claimed.add(ids.at(-1));
    return ids.pop();
  };
};

/** Gives the id of the record that each row already is, by row. No record answers for two rows. */
export const findKnownStudents = async (db, students, findings) => {
  const idOfRow = new Map();
  const nationalIds = students.map(({ fields }) => fields.nationalId);
  const holders = byKey(await rowsAmong(db, 'students', 'nationalId', nationalIds, HOLDER_COLUMNS), 'nationalId');
  const unnumbered = [];
  await inBatches(students, (batch) => {
    for (const { row, fields, age } of batch) {
      const holder = holders.get(fields.nationalId);
      if (holder) idOfRow.set(row, holder.id);
      if (holder && holder.nameKey !== nameKeyOf(fields.fullName)) findings.notice('other_name', row);
      if (!fields.nationalId) unnumbered.push({ row, fields, age, nameKey: nameKeyOf(fields.fullName) });
    }
  });

  const wanted = unnumbered.map(({ nameKey, fields }) => `${nameKey}/${fields.villageId}`);
  const neighbours = await rowsAmongPairs(db, 'students', ['nameKey', sql.ref('villageId')], wanted, IDENTITY_COLUMNS);
  const claim = claimsOn(neighbours.filter(({ nationalId }) => !holders.has(nationalId)));
  const seen = new Set();
  for (const { row, fields, age, nameKey } of unnumbered) {
    const identity = identityOf(nameKey, fields, fields.birthDate);
    const id = (age && claim(identityOf(nameKey, fields, age))) || claim(identity);
    if (id) idOfRow.set(row, id);
    else if (seen.has(identity)) findings.notice('twin_rows', row);
    seen.add(identity);
  }
  return idOfRow;
};
