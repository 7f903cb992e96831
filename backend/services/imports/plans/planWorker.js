import { Refusal } from '../../../../common/rules/refusal.js';
import { openFile } from '../files/openFile.js';
import { findTable } from '../tables/findTable.js';
import { listReaders } from '../values/listItems.js';
import { createFindings } from './findings.js';
import { missingPlaceColumns, planPlaces } from '../places/planPlaces.js';
import { missingStudentColumns, planStudents } from '../students/planStudents.js';

const KINDS = {
  students: { findMissing: missingStudentColumns, plan: planStudents },
  regions: { findMissing: missingPlaceColumns, plan: planPlaces },
};
const SHOWN_LENGTH = 80;

const describeColumns = ({ headings, fields, rows }) =>
  headings.map((heading, column) => ({
    heading: heading.slice(0, SHOWN_LENGTH),
    field: fields[column],
    example: rows.find(({ cells }) => cells[column])?.cells[column].slice(0, SHOWN_LENGTH) ?? '',
  }));

/** The failed rows with their merged and repeated cells written out, so that each can stand alone. */
const failedRowsOf = ({ rows, fields }, problems) => {
  const failed = new Set(problems.map(({ row }) => row));
  return rows
    .filter(({ number }) => failed.has(number))
    .map(({ number, cells, texts }) => ({
      row: number,
      cells: fields.map((field, column) => texts[field] || cells[column]),
    }));
};

const planFile = async ({ kind, bytes, options, reference, today, language, withFailedRows }) => {
  const file = await openFile(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length), options);
  const table = await findTable(file, kind, options);
  const { sheets, sheet = null, encoding, headerRow } = table;
  const missing = KINDS[kind].findMissing(table, options);
  const findings = createFindings();
  const lists = listReaders(reference, language);
  const { dateOrder = null, ...planned } =
    missing.length > 0 ? {} : KINDS[kind].plan(table, findings, { options, lists, today });
  return {
    ...planned,
    layout: { sheets, sheet, encoding, headerRow, dateOrder, columns: describeColumns(table), missing },
    problems: findings.problems,
    notices: findings.notices,
    failedRows: withFailedRows && failedRowsOf(table, findings.problems),
  };
};

// An error loses its class between threads, so a refusal crosses as plain data.
export default (task) =>
  planFile(task).catch((error) => {
    if (!(error instanceof Refusal)) throw error;
    return { refusal: { status: error.status, code: error.code, values: error.values } };
  });
