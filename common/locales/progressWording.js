import { FIGURES } from '../rules/periodReport.js';
import { SPANS } from '../rules/projects.js';
import { localName } from '../rules/reference.js';
import { definitionsOf, filterNames, hiddenDefinition, yearName } from './reportWording.js';

// How a project's progress table reads on screen and in its files.

/** An indicator's `name`, and what it `counts`. The first argument holds the `names` of what its filters point at. */
export const describeItem = ({ names }, item, wording) => {
  const figure = wording.t(`reports.figure.${item.figure}`);
  const filters = filterNames({ names, filters: item.filters }, wording).filter(Boolean);
  // Alone it takes no direction marks, and so can be told to be the same as the name.
  const counts = filters.length > 0 ? wording.format.parts(figure, ...filters) : figure;
  return { name: localName(item, wording.language), counts };
};

/** Why a year can hold more than the time since the start, if that may be so. */
export const earlierCoursesNote = ({ earlierCourses, project }, { t, format }) =>
  earlierCourses > 0 ? t('projects.earlierCourses', { date: format.date(project.startDate) }) : null;

/** The `title` and `dates` of each span. A project that had not yet started has no dates since its start. */
export const spanTitles = ({ spans, year, project }, { t, format }) =>
  Object.fromEntries(
    Object.entries(spans).map(([span, { from, to }]) => [
      span,
      {
        title: t(`projects.span.${span}`, { year: yearName(year, project.yearStartMonth) }),
        dates: from <= to ? format.dateRange(from, to) : '–',
      },
    ]),
  );

export const progressDefinitions = (progress, wording) => {
  const { t } = wording;
  const titles = spanTitles(progress, wording);
  const used = ['youth', ...progress.items.map(({ figure }) => figure)];
  const dates = Object.fromEntries(SPANS.map((span) => [span, titles[span].dates]));
  return [
    { label: t('projects.spans'), value: t('projects.spansDefinition', dates) },
    ...definitionsOf(
      FIGURES.filter((figure) => used.includes(figure)),
      progress,
      wording,
    ),
    ...(progress.items.some(({ sensitive }) => sensitive) ? [hiddenDefinition(wording)] : []),
  ];
};
