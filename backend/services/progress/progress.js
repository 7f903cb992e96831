import { listIndicators } from '../../../common/queries/indicators.js';
import { getItemOf } from '../../../common/queries/reference.js';
import { countOf } from '../../../common/queries/rows.js';
import { validate } from '../../../common/rules/fields.js';
import { periodSchema } from '../../../common/rules/periodReport.js';
import {
  MOST_INDICATORS,
  percentOf,
  projectYearOf,
  SPANS,
  spansOf,
  SUBGROUPS,
} from '../../../common/rules/projects.js';
import { followMerges } from '../figures/filters.js';
import { readLines } from '../figures/lines.js';
import { readTerms } from '../figures/selection.js';
import { noteSources } from '../periodReport/periodReport.js';
import { hideInProgress } from '../sensitive/hideInProgress.js';

const datesSchema = periodSchema.pick(['from', 'to']);

/** What an indicator counts over each span. Every one is counted from the records, since periods never add up. */
export const linesOfItem = ({ indicatorId, figure, filters }, { project, spans }) =>
  SPANS.map((span) => ({
    indicatorId,
    span,
    figure,
    filters: { ...filters, projectId: project.id },
    from: spans[span].from,
  }));

const readItems = async (db, projectId, year) => {
  const items = [];
  for (const indicator of (await listIndicators(db, { projectId, pageSize: MOST_INDICATORS })).items) {
    const { id, name, nameAr, nameFr, nameEn, figure, yearTargets, finalTarget } = indicator;
    const filters = await followMerges(db, indicator.filters);
    const yearTarget = yearTargets[year] ?? null;
    items.push({ indicatorId: id, name, nameAr, nameFr, nameEn, figure, filters, yearTarget, finalTarget });
  }
  return items;
};

const countItem = (lines, valuesOf) => {
  const counted = lines.map(valuesOf);
  const hasSubgroups = counted[0].length > 1;
  const bySpan = (column) => Object.fromEntries(lines.map(({ span }, index) => [span, counted[index][column]]));
  const subgroups = Object.keys(SUBGROUPS).map((name, index) => [name, hasSubgroups ? bySpan(index + 1) : null]);
  return { ...bySpan(0), ...Object.fromEntries(subgroups) };
};

/** The `progress` table, with the `pickedBy` that gives the facts behind each of its lines. */
export const readProgress = async (db, { id, ...query }, context) => {
  const project = await getItemOf('projects')(db, { id });
  const { from, to } = validate(datesSchema, query);
  const table = { project, year: projectYearOf(project, to), spans: spansOf(project, { from, to }) };
  const terms = await readTerms(db, id, context.now);
  const items = await readItems(db, id, table.year);
  const lines = items.map((item) => linesOfItem(item, table));
  const { facts, pickedBy, valuesOf } = await readLines(db, lines.flat(), { to, terms }, context);

  const progress = {
    from,
    to,
    ...table,
    terms,
    items: items.map((item, index) => {
      const counts = countItem(lines[index], valuesOf);
      const yearPercent = percentOf(counts.yearToDate, item.yearTarget);
      return { ...item, ...counts, yearPercent, finalPercent: percentOf(counts.sinceStart, item.finalTarget) };
    }),
    earlierCourses: await countOf(
      db.selectFrom('courses').where('projectId', '=', id).where('startDate', '<', project.startDate),
    ),
    ...(await noteSources(
      db,
      facts,
      items.flatMap(({ filters }) => Object.values(filters)),
    )),
  };
  return { progress: await hideInProgress(db, progress, context), pickedBy };
};

/** A project's indicators over a period, over its year so far and since its start, against their targets. */
export const buildProgress = async (db, query, context) => (await readProgress(db, query, context)).progress;
