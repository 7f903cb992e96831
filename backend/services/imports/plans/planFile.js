import { hash } from 'node:crypto';
import { getReference } from '../../../../common/queries/reference.js';
import { todayOf } from '../../../../common/queries/settings.js';
import { answerField } from '../../../../common/records/answers.js';
import { questionsAbout } from '../../../../common/rules/questions.js';
import { localName } from '../../../../common/rules/reference.js';
import { openFile } from '../files/openFile.js';
import { participationReader } from '../participations/planParticipations.js';
import { placeReader } from '../places/planPlaces.js';
import { studentReader } from '../students/planStudents.js';
import { readColumns } from '../tables/columns.js';
import { findTable } from '../tables/findTable.js';
import { listReaders } from '../values/listItems.js';
import { createFindings } from './findings.js';

/**
 * How each kind of file is read. None of this sees the database.
 * - `readHeadings(columns, rows)`, then `readContents(columns, rows, context)`, set each column's `field`
 * - `scoreOf(fields)` says how good a header is, and `findMissing(fields, options)` what it lacks
 * - `plan(table, findings, context)` gives the `entries` to save, and whatever else the kind's `settle` needs
 * - `nameIn(texts)` is what a row is listed under
 */
const READERS = { students: studentReader, participations: participationReader, regions: placeReader };
const SHOWN_LENGTH = 80;

const describeColumn = ({ heading, field, example, reason, isHidden }) => ({
  heading: heading.slice(0, SHOWN_LENGTH),
  field,
  example: example.slice(0, SHOWN_LENGTH),
  reason,
  hidden: Boolean(isHidden),
});

/** Each row's `name`, `cells` and `texts`, by its number. */
const describeRows = (rows, reader) =>
  new Map(
    rows.map(({ number, cells, texts = {}, standalone }) => {
      const name = reader.nameIn(texts) || cells.filter(Boolean).join(' ');
      return [number, { name: name.slice(0, 2 * SHOWN_LENGTH), cells, texts, standalone }];
    }),
  );

/** Reads a file's rows and checks each by itself, with the register's lists. */
export const planFile = async (db, { kind, bytes, options, now, language, withRows, standalone }) => {
  const [reference, today] = [await getReference(db), await todayOf(db, now)];
  const reader = READERS[kind];
  const questions = questionsAbout(reference.questions, 'student');
  const context = { options, today, standalone, questions, lists: listReaders(reference, language) };
  const table = findTable(
    await openFile(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length), options),
    reader,
    options,
  );
  table.columns = readColumns(table, reader, context);
  const { sheets, sheet = null, encoding, headerRow, headerRows, hidesSomething, columns } = table;
  const fields = columns.map(({ field }) => field);
  const missing = reader.findMissing(fields, options);
  const findings = createFindings(options);
  const { dateOrder = null, ...planned } = missing.length > 0 ? {} : reader.plan(table, findings, context);

  const rows = withRows ? describeRows([...table.above, ...table.rows], reader) : undefined;
  const layout = {
    sheets,
    sheet,
    encoding,
    headerRow,
    headerRows,
    dateOrder,
    columns: columns.map(describeColumn),
    missing,
    questionNames: Object.fromEntries(questions.map((question) => [question.id, localName(question, language)])),
  };
  return {
    entries: [],
    unknown: [],
    newItems: [],
    ...planned,
    layout,
    hidesSomething,
    today,
    digest: hash('sha1', bytes),
    questions: questions.filter(({ id }) => fields.includes(answerField(id))),
    findings,
    rows,
  };
};
