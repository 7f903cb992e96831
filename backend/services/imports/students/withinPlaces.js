import { byKey } from '../../../../common/queries/rows.js';
import { ANCESTRY } from '../../../../common/records/columns.js';
import { liesWithin } from '../../../../common/scope/places.js';
import { everywhere, scopeOf } from '../../../../common/scope/within.js';
import { rowsAmong } from '../../storage/batches.js';

// Each fails the rows that a user who is limited to places may not import, and gives the others.

const failing = (rows, findings, fault, isAtFault) =>
  rows.filter((entry) => {
    if (isAtFault(entry)) findings.fail(entry.row, [fault]);
    return !isAtFault(entry);
  });

/** A file must be no way round the lookup, so it learns nothing of who holds a national ID elsewhere. */
export const withoutUnseenHolders = async (db, entries, findings) => {
  if (!scopeOf(db)) return entries;
  const nationalIds = entries.map(({ fields }) => fields.nationalId);
  const heldIn = async (handle) => byKey(await rowsAmong(handle, 'students', 'nationalId', nationalIds), 'nationalId');
  const [held, seen] = [await heldIn(everywhere(db)), await heldIn(db)];
  const fault = { field: 'nationalId', code: 'national_id_elsewhere' };
  return failing(entries, findings, fault, ({ fields }) => held.has(fields.nationalId) && !seen.has(fields.nationalId));
};

/** Unless they join a course here, newcomers from elsewhere would be out of sight, and the same file would add them again. */
export const withoutNewOutsiders = async (db, rows, findings) => {
  if (!scopeOf(db)) return rows;
  const villageIds = rows.map(({ fields }) => fields?.villageId);
  const villages = await rowsAmong(db, 'regions', 'id', villageIds, ['id', 'level', ...ANCESTRY]);
  const outside = byKey(
    villages.filter((village) => !liesWithin(scopeOf(db), village)),
    'id',
  );
  return failing(rows, findings, { field: 'village', code: 'outside_places' }, ({ fields }) =>
    outside.has(fields?.villageId),
  );
};
