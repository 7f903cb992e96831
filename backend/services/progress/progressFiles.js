import {
  describeItem,
  earlierCoursesNote,
  progressDefinitions,
  spanTitles,
} from '../../../common/locales/progressWording.js';
import { filterNames, periodName } from '../../../common/locales/reportWording.js';
import { SPANS, SUBGROUPS, TARGETS } from '../../../common/rules/projects.js';
import { localName } from '../../../common/rules/reference.js';
import { countedOn, definitionsSheet } from '../periodReport/reportFiles.js';
import { renderOnLetterhead } from '../reports/letterhead.js';
import { writeSpreadsheet } from '../reports/spreadsheet.js';

const columnsOf = (span, { t }) => [
  { title: t('projects.total'), type: 'number', isTotal: true, of: (item) => item[span] },
  ...Object.keys(SUBGROUPS).map((group) => ({
    title: t(`reports.figure.${group}`),
    type: 'number',
    of: (item) => item[group]?.[span],
  })),
  ...(TARGETS[span]
    ? [
        { title: t('projects.target'), type: 'number', of: (item) => item[TARGETS[span].target] },
        { title: t('projects.achieved'), type: 'percent', of: (item) => item[TARGETS[span].percent] },
      ]
    : []),
];

/** What both files say, apart from the figures. */
const contentsOf = (progress, wording) => {
  const { t, format, language } = wording;
  const { project } = progress;
  const titles = spanTitles(progress, wording);
  const [name, period] = [localName(project, language), periodName(progress, wording)];
  const caution = { label: t('field.project'), value: earlierCoursesNote(progress, wording) };
  const definitions = [caution, ...progressDefinitions(progress, wording)].filter(({ value }) => value);
  return {
    kicker: t('projects.progress'),
    title: format.parts(name, period),
    nameParts: [t('projects.progress'), name, period],
    scope: [
      { label: t('field.funder'), value: project.funder },
      { label: t('field.place'), value: format.parts(...filterNames({ ...progress, filters: {} }, wording)) },
      countedOn(progress, wording),
    ].filter(({ value }) => value),
    spans: SPANS.map((span) => ({ ...titles[span], columns: columnsOf(span, wording) })),
    definitions: { title: t('reports.definitions'), items: definitions },
  };
};

export const progressPdf = async (db, progress, wording) => {
  const { t, format } = wording;
  const { nameParts, ...contents } = contentsOf(progress, wording);
  const columns = contents.spans.flatMap((span) => span.columns);
  const rows = progress.items.map((item) => ({
    ...describeItem(progress, item, wording),
    cells: columns.map(({ type, of, isTotal = false }) => ({
      value: format[type](of(item)),
      isTotal,
      bar: type === 'percent' ? of(item) : null,
    })),
  }));
  const data = { ...contents, rows, firstHeading: t('projects.indicator') };
  return { nameParts, extension: 'pdf', body: await renderOnLetterhead(db, 'progress', wording, data) };
};

export const progressSpreadsheet = async (_db, progress, wording) => {
  const { t, format, language } = wording;
  const contents = contentsOf(progress, wording);
  const columns = contents.spans.flatMap((span) =>
    span.columns.map((column) => ({ ...column, title: format.parts(span.title, !column.isTotal && column.title) })),
  );
  const table = {
    name: contents.kicker,
    columns: [{ title: t('projects.indicator'), width: 45 }, { title: t('field.figure'), width: 30 }, ...columns],
    rows: progress.items.map((item) => {
      const { name, counts } = describeItem(progress, item, wording);
      return [name, counts, ...columns.map(({ of }) => of(item))];
    }),
  };
  const body = writeSpreadsheet([table, definitionsSheet(contents)], language);
  return { nameParts: contents.nameParts, extension: 'xlsx', body };
};
