import { findRow, pageOf, pageOfList } from '../../../common/queries/rows.js';
import { validate } from '../../../common/rules/fields.js';
import { keepingSchema } from '../../../common/rules/projects.js';
import { answerKeysIn } from '../../../common/rules/questions.js';
import { found } from '../../../common/rules/refusal.js';
import { liesWithin, readRegions } from '../../../common/scope/places.js';
import { readHiddenIds } from '../../../common/scope/sensitive.js';
import { everywhere, scopeOf } from '../../../common/scope/within.js';
import { insertRows } from '../../../common/writes/writer.js';
import { buildPeriodReport, reportForReader } from '../periodReport/periodReport.js';
import { readProgress } from '../progress/progress.js';
import { hideInProgress } from '../sensitive/hideInProgress.js';
import { currentRecords, linesOf, packRecords, recordsOf } from './keptRecords.js';

const present = ({ id, keptAt, keptBy, report }) => ({ id, keptAt, keptBy, ...JSON.parse(report) });

/** A period's report, with its project's `progress` table if that is asked for, and the records that it counts. */
export const countForKeeping = async (db, body, context) => {
  const { progress, ...params } = validate(keepingSchema, body);
  const { projectId, from, to } = params;
  const period = await buildPeriodReport(db, progress ? { projectId, from, to } : params, context);
  const table = progress && (await readProgress(db, { id: projectId, from, to }, context));
  const report = { ...period, ...(table && { progress: table.progress }), hasRecords: true };
  const lines = linesOf(report);
  const records = table ? recordsOf(lines, table) : await currentRecords(db, report, { lines }, context);
  return { report, records: packRecords(records) };
};

/** Freezes a report's figures. It holds no names of people, so deleting a student leaves it as it was sent. */
export const keepReport = async (tx, { report, records }) => {
  const row = { id: tx.newId(), keptAt: tx.now, keptBy: tx.user.name, report: JSON.stringify(report) };
  await tx.insert('keptReports', [row]);
  // Not through `tx`, which would copy them into the history.
  await insertRows(
    everywhere(tx.db),
    'keptRecords',
    records.map((record) => ({ ...record, reportId: row.id })),
  );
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

/** Whether these filters single out people by an answer that is hidden from the reader. */
export const singlesOut = (filters, hiddenIds) => answerKeysIn(filters.answer, hiddenIds).length > 0;

const mayRead = async (db, report, hiddenIds) => !singlesOut(report.filters, hiddenIds) && seesAllOf(db, report);

const forReader = async (db, report, context) => ({
  ...(await reportForReader(db, report, !report.progress && context)),
  ...(report.progress && { progress: await hideInProgress(db, report.progress, context) }),
});

/** A viewer gets its sensitive totals only where there is a `context` in which to check them. */
export const getKeptReport = async (db, { id }, context) => {
  const report = present(found(await findRow(db, 'keptReports', { id })));
  return forReader(db, found((await mayRead(db, report, await readHiddenIds(db))) && report), context);
};

const newestFirst = async (query) => (await query.selectAll().orderBy('stamp', 'desc').execute()).map(present);

/** Every kept report, whoever asks. */
export const readAllKept = (db) => newestFirst(db.selectFrom('keptReports'));

export const listKeptReports = async (db, params) => {
  const hiddenIds = await readHiddenIds(db);
  if (!scopeOf(db)?.places && hiddenIds.length === 0) return pageOf(db.selectFrom('keptReports'), params, newestFirst);
  const seen = [];
  for (const report of await readAllKept(db))
    if (await mayRead(db, report, hiddenIds)) seen.push(await forReader(db, report));
  return pageOfList(seen, params);
};

export const deleteKeptReport = async (tx, id) => {
  found((await tx.remove('keptReports', { id }))[0]);
  await tx.db.deleteFrom('keptRecords').where('reportId', '=', id).execute();
};
