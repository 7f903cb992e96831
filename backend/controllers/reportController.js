import { readAtLength } from '../config/database.js';
import { buildCoverage } from '../services/coverage/coverage.js';
import { coverageSpreadsheet } from '../services/coverage/coverageSpreadsheet.js';
import { listDifferences, listDifferingRecords } from '../services/keptReports/differences.js';
import { countImpact } from '../services/keptReports/impact.js';
import * as kept from '../services/keptReports/keptReports.js';
import { buildPeriodReport } from '../services/periodReport/periodReport.js';
import { reportPdf, reportSpreadsheet } from '../services/periodReport/reportFiles.js';
import { buildProgress } from '../services/progress/progress.js';
import * as progressFiles from '../services/progress/progressFiles.js';
import { evidenceArchive } from '../services/proof/evidenceArchive.js';
import { listFigureNames, readFigureList } from '../services/proof/figureNames.js';
import { namesSpreadsheet } from '../services/proof/namesSpreadsheet.js';
import { reading, writing } from './answers.js';
import { downloading } from './downloading.js';

const count = (site, query, params) =>
  readAtLength(site, (db) => query(db, { ...params }, { now: new Date().toISOString(), engine: site.engine }));

const countFor = (req, query) => count(req.site, query, { ...req.query, ...req.params });

const counting = (query) => async (req, res) => res.json(await countFor(req, query));

const fileOf = (entity, query, makeFile) =>
  downloading(entity, async (req, wording) => makeFile(req.site.reader, await countFor(req, query), wording));

const keptFileOf = (makeReport, makeProgress) =>
  downloading('periodReport', async (req, wording) => {
    const { reader } = req.site;
    const report = await countFor(req, kept.getKeptReport);
    return report.progress
      ? makeProgress(reader, { ...report.progress, keptAt: report.keptAt }, wording)
      : makeReport(reader, report, wording);
  });

export const show = counting(buildPeriodReport);
export const pdf = fileOf('periodReport', buildPeriodReport, reportPdf);
export const spreadsheet = fileOf('periodReport', buildPeriodReport, reportSpreadsheet);

export const names = counting(listFigureNames);
export const namesFile = fileOf('figureNames', readFigureList, namesSpreadsheet);
export const evidence = downloading('evidence', async (req, wording) =>
  evidenceArchive(req.site, await countFor(req, readFigureList), wording),
);

export const progress = counting(buildProgress);
export const progressPdf = fileOf('progress', buildProgress, progressFiles.progressPdf);
export const progressSpreadsheet = fileOf('progress', buildProgress, progressFiles.progressSpreadsheet);

export const coverage = counting(buildCoverage);
export const coverageFile = fileOf('coverage', buildCoverage, coverageSpreadsheet);

export const keep = async (req, res) => {
  const counted = await count(req.site, kept.countForKeeping, req.body);
  await writing(201, (tx) => kept.keepReport(tx, counted))(req, res);
};
export const listKept = reading(kept.listKeptReports);
export const showKept = counting(kept.getKeptReport);
export const keptPdf = keptFileOf(reportPdf, progressFiles.progressPdf);
export const keptSpreadsheet = keptFileOf(reportSpreadsheet, progressFiles.progressSpreadsheet);
export const differences = counting(listDifferences);
export const differingRecords = counting(listDifferingRecords);
export const impact = counting(countImpact);
export const removeKept = writing(204, (tx, { params }) => kept.deleteKeptReport(tx, params.id));
