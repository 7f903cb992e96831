import { findRow, pageOf, pageOfList } from '../../../common/queries/rows.js';
import { found } from '../../../common/rules/refusal.js';
import { liesWithin, readRegions } from '../../../common/scope/places.js';
import { everywhere, scopeOf } from '../../../common/scope/within.js';

const present = ({ id, keptAt, keptBy, report }) => ({ id, keptAt, keptBy, ...JSON.parse(report) });

/** Freezes a report's figures. It holds no names of people, so deleting a student leaves it as it was sent. */
export const keepReport = async (tx, report) => {
  const row = { id: tx.newId(), keptAt: tx.now, keptBy: tx.user.name, report: JSON.stringify(report) };
  await tx.insert('keptReports', [row]);
  return present(row);
};

/** Whether the user sees all that a report counts: its keeper's places, or the one place whose courses it is about. */
const seesAllOf = async (db, { regionIds = [], filters }) => {
  if (!scopeOf(db)?.places) return true;
  const areWithin = async (ids) => {
    const regions = ids.length > 0 ? await readRegions(everywhere(db), ids) : [];
    return regions.length > 0 && regions.every((region) => liesWithin(scopeOf(db), region));
  };
  return (await areWithin(regionIds)) || (filters.placeBy !== 'home' && areWithin([filters.regionId ?? []].flat()));
};

export const getKeptReport = async (db, { id }) => {
  const report = present(found(await findRow(db, 'keptReports', { id })));
  return found((await seesAllOf(db, report)) && report);
};

export const listKeptReports = async (db, params) => {
  const newestFirst = async (query) => (await query.selectAll().orderBy('stamp', 'desc').execute()).map(present);
  if (!scopeOf(db)?.places) return pageOf(db.selectFrom('keptReports'), params, newestFirst);
  const seen = [];
  for (const report of await newestFirst(db.selectFrom('keptReports')))
    if (await seesAllOf(db, report)) seen.push(report);
  return pageOfList(seen, params);
};

export const deleteKeptReport = async (tx, id) => {
  found((await tx.remove('keptReports', { id }))[0]);
};
