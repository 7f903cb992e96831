import { definitionsOf, groupName, periodName } from '../../../common/locales/reportWording.js';
import { getReference } from '../../../common/queries/reference.js';
import { SCORED_FIGURES } from '../../../common/rules/periodReport.js';
import { indexReference } from '../../../common/rules/reference.js';
import { SCORE_FIELDS } from '../../../common/rules/results.js';
import { DOCUMENT_KINDS } from '../../../common/rules/students.js';
import { wordingOf } from '../downloads/wording.js';
import { definitionsSheet, scopeOfReport } from '../periodReport/reportFiles.js';
import { writeSpreadsheet } from '../reports/spreadsheet.js';
import { readFigureList } from './figureNames.js';

const columnsFor = (figure, { t }, nameOf) => {
  const yesOrNo = (value) => t(value ? 'shell.yes' : 'shell.no');
  const column = (key, type, of, width) => ({ title: t(key), type, of, width });
  const ofPerson = (...facts) => ({ ...column(...facts), isOfPerson: true });
  const scores = SCORED_FIGURES.includes(figure) ? SCORE_FIELDS : [];
  return [
    column('proof.number', 'number', (row) => row.number, 6),
    ofPerson('field.fullName', 'text', (row) => row.fullName, 32),
    ofPerson('field.gender', 'text', (row) => t(`gender.${row.gender}`)),
    ofPerson('field.birthYear', 'number', (row) => row.birthYear),
    ofPerson('reports.figure.youth', 'text', (row) => yesOrNo(row.youth)),
    column('field.village', 'text', (row) => nameOf(row.villageId), 20),
    column('field.course', 'text', (row) => row.courseTitle, 40),
    column('field.startDate', 'date', (row) => row.startDate),
    column('field.endDate', 'date', (row) => row.endDate),
    ofPerson('proof.daysPresent', 'number', (row) => row.daysPresent),
    column('proof.sessions', 'number', (row) => row.sessions),
    ...scores.map((name) => ofPerson(`history.field.${name}`, 'decimal', (row) => row[name])),
    column('proof.counted', 'number', (row) => row.counted),
    ...DOCUMENT_KINDS.map((kind) =>
      ofPerson(`documentKind.${kind}`, 'text', (row) => yesOrNo(row.documents.includes(kind))),
    ),
    ofPerson('proof.certificate', 'text', (row) => yesOrNo(row.certificate)),
    column('proof.signedSheets', 'number', (row) => row.signedSheets),
    column('proof.imported', 'text', (row) => yesOrNo(row.imported)),
  ];
};

// Someone with several courses has a row for each, under one number. Only the first counts, so the column adds up.
function* rowsOf(items, columns) {
  for (const [index, item] of items.entries()) {
    for (const [nth, course] of item.courses.entries()) {
      const row = { ...item, ...course, number: index + 1, counted: nth === 0 ? item.counted : null };
      yield columns.map(({ of }) => of(row));
    }
  }
}

/** The file of what `readFigureList` gave. */
export const namesSpreadsheet = async (db, list, wording) => {
  const { t, format, language } = wording;
  const { figure, breakdown, key, items } = list;
  const { nameOf } = indexReference(await getReference(db), language);
  const columns = columnsFor(figure, wording, nameOf).filter(({ isOfPerson }) => !isOfPerson || items[0]?.studentId);
  const kicker = t(`reports.figure.${figure}`);
  const group = breakdown && items.length > 0 ? groupName(list, breakdown, key, wording) : '';
  const title = periodName(list, wording);
  const about = definitionsSheet({
    kicker: format.parts(kicker, group),
    title,
    scope: [{ label: t('projects.total'), value: format.number(list.value) }, ...scopeOfReport(list, wording)],
    definitions: {
      title: t('reports.definitions'),
      items: definitionsOf([...new Set([figure, 'youth'])], list, wording),
    },
  });
  const body = writeSpreadsheet([{ name: kicker, columns, rows: rowsOf(items, columns) }, about], language);
  return { nameParts: [kicker, group, title], extension: 'xlsx', body };
};

export const figureNamesFile = async (db, { language, ...query }, context) =>
  namesSpreadsheet(db, await readFigureList(db, query, context), wordingOf(language));
