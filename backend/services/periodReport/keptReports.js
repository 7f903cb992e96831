import { findRow, pageOf } from '../../../common/queries/rows.js';
import { found } from '../../../common/rules/refusal.js';

const present = ({ id, keptAt, keptBy, report }) => ({ id, keptAt, keptBy, ...JSON.parse(report) });

/** Freezes a report's figures. It holds no names of people, so deleting a student leaves it as it was sent. */
export const keepReport = async (tx, report) => {
  const row = { id: tx.newId(), keptAt: tx.now, keptBy: tx.user.name, report: JSON.stringify(report) };
  await tx.insert('keptReports', [row]);
  return present(row);
};

export const getKeptReport = async (db, { id }) => present(found(await findRow(db, 'keptReports', { id })));

export const listKeptReports = (db, params) =>
  pageOf(db.selectFrom('keptReports'), params, async (page) =>
    (await page.selectAll().orderBy('stamp', 'desc').execute()).map(present),
  );

export const deleteKeptReport = async (tx, id) => {
  found((await tx.remove('keptReports', { id }))[0]);
};
