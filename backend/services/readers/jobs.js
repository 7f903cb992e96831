// The functions that pool.js may be asked to run. A worker finds each by its name.

export { readCertificatePages } from '../certificates/certificatePdf.js';
export { buildCoverage } from '../coverage/coverage.js';
export { tableAsCsv, tablesAsWorkbook } from '../dataOut/files.js';
export { findLikelyPairs } from '../duplicates/likelyPairs.js';
export { countOpenPairs, pageOfPairs } from '../duplicates/pairList.js';
export { listHistory, listHistoryOfRecord, listHistoryUsers } from '../history/listHistory.js';
export { getImport } from '../imports/pastImports.js';
export { planUndoInBatches, previewUndo } from '../imports/undo/previewUndo.js';
export { listDifferences, listDifferingRecords } from '../keptReports/differences.js';
export { countImpact } from '../keptReports/impact.js';
export { countForKeeping, getKeptReport } from '../keptReports/keptReports.js';
export { buildPeriodReport } from '../periodReport/periodReport.js';
export { buildProgress } from '../progress/progress.js';
export { namesWithCourses } from '../proof/evidenceArchive.js';
export { countFigureNames } from '../proof/namePages.js';
export { figureNamesFile } from '../proof/namesSpreadsheet.js';
export { readCourseReport } from '../reports/courseReport.js';
export { studentSpreadsheet } from '../reports/studentSpreadsheet.js';
export { changesAsJson } from '../sync/changeFeed.js';
export { answerSharedRead } from './sharedReads.js';
