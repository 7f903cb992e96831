import { readAtLength } from '../config/database.js';
import { deleteKeptReport, getKeptReport, keepReport, listKeptReports } from '../services/periodReport/keptReports.js';
import { buildPeriodReport } from '../services/periodReport/periodReport.js';
import { reportPdf, reportSpreadsheet } from '../services/periodReport/reportFiles.js';
import { listFigureNames } from '../services/proof/figureNames.js';
import { reading, writing } from './answers.js';
import { downloading } from './downloading.js';

const count = (site, query, params) =>
  readAtLength(site, (db) => query(db, { ...params }, { now: new Date().toISOString(), engine: site.engine }));

const currentReport = ({ site, query }) => count(site, buildPeriodReport, query);
const keptReport = ({ site, params }) => getKeptReport(site.reader, params);

const fileOf = (reportFor, makeFile) =>
  downloading('periodReport', async (req, wording) => makeFile(req.site.reader, await reportFor(req), wording));

export const show = async (req, res) => res.json(await currentReport(req));
export const names = async ({ site, query }, res) => res.json(await count(site, listFigureNames, query));
export const pdf = fileOf(currentReport, reportPdf);
export const spreadsheet = fileOf(currentReport, reportSpreadsheet);

export const keep = async (req, res) => {
  const report = await count(req.site, buildPeriodReport, req.body);
  await writing(201, (tx) => keepReport(tx, report))(req, res);
};
export const listKept = reading(listKeptReports);
export const showKept = reading(getKeptReport);
export const keptPdf = fileOf(keptReport, reportPdf);
export const keptSpreadsheet = fileOf(keptReport, reportSpreadsheet);
export const removeKept = writing(204, (tx, { params }) => deleteKeptReport(tx, params.id));
