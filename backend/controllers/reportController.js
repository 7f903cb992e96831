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
import { listFigureNames } from '../services/proof/namePages.js';
import { figureNamesFile } from '../services/proof/namesSpreadsheet.js';
import { readToCount, readBriefly } from '../services/readers/pool.js';
import { hasLeft, reading, writing } from './answers.js';
import { downloading, exporting } from './downloading.js';

const askedBy = (req) => ({ ...req.query, ...req.params });

const countFor = (req, query, asked = askedBy(req)) => readToCount(req.site, query, asked, hasLeft(req));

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

export const names = async (req, res) => res.json(await listFigureNames(req.site, askedBy(req), hasLeft(req)));
export const namesFile = exporting('figureNames', figureNamesFile, askedBy, readToCount);
export const evidence = downloading('evidence', (req, wording) =>
  evidenceArchive(req.site, askedBy(req), wording, hasLeft(req)),
);

export const progress = counting(buildProgress);
export const progressPdf = fileOf('progress', buildProgress, progressFiles.progressPdf);
export const progressSpreadsheet = fileOf('progress', buildProgress, progressFiles.progressSpreadsheet);

export const coverage = counting(buildCoverage);
export const coverageFile = fileOf('coverage', buildCoverage, coverageSpreadsheet);

export const keep = async (req, res) => {
  const counted = await countFor(req, kept.countForKeeping, { ...req.body });
  await writing(201, (tx) => kept.keepReport(tx, counted))(req, res);
};
export const listKept = reading(kept.listKeptReports);
export const showKept = counting(kept.getKeptReport);
export const keptPdf = keptFileOf(reportPdf, progressFiles.progressPdf);
export const keptSpreadsheet = keptFileOf(reportSpreadsheet, progressFiles.progressSpreadsheet);
export const differences = counting(listDifferences);
export const differingRecords = counting(listDifferingRecords);
export const impact = async (req, res) => res.json(await readBriefly(req.site, countImpact, askedBy(req)));
export const removeKept = writing(204, (tx, { params }) => kept.deleteKeptReport(tx, params.id));
