import { courseReport } from '../services/reports/courseReport.js';
import { documentArchive } from '../services/reports/documentArchive.js';
import { studentSpreadsheet } from '../services/reports/studentSpreadsheet.js';
import { paramsOf } from './answers.js';
import { downloading } from './downloading.js';

const exporting = (entity, makeFile) =>
  downloading(entity, (req, wording) => makeFile(req.site, paramsOf(req), wording));

export const students = exporting('studentSpreadsheet', studentSpreadsheet);
export const report = exporting('courseReport', courseReport);
export const documents = exporting('documentArchive', documentArchive);
