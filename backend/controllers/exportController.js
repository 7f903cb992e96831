import { courseReport } from '../services/reports/courseReport.js';
import { documentArchive } from '../services/reports/documentArchive.js';
import { studentSpreadsheet } from '../services/reports/studentSpreadsheet.js';
import { paramsOf } from './answers.js';
import { downloading, exporting } from './downloading.js';

const ofCourse = (entity, makeFile) =>
  downloading(entity, (req, wording) => makeFile(req.site, paramsOf(req), wording));

export const students = exporting('studentSpreadsheet', studentSpreadsheet, paramsOf);
export const report = ofCourse('courseReport', courseReport);
export const documents = ofCourse('documentArchive', documentArchive);
