import { object } from 'yup';
import { schemaOf } from '../records/columns.js';
import { indicators } from '../records/indicators.js';
import { choice, flag, reference, references } from './fields.js';
import { figureSchema, periodAround, periodSchema } from './periodReport.js';

export const MOST_INDICATORS = 50;
export const MOST_ASSIGNED = 500;
export const SPANS = ['period', 'yearToDate', 'sinceStart'];

/** The groups of a report that the progress table gives under each figure. */
export const SUBGROUPS = {
  women: { breakdown: 'byGender', key: 'female' },
  youth: { breakdown: 'byAge', key: 'youth' },
};

/** The spans that have a target, with the fields of a progress table that hold it and the share reached. */
export const TARGETS = {
  yearToDate: { target: 'yearTarget', percent: 'yearPercent' },
  sinceStart: { target: 'finalTarget', percent: 'finalPercent' },
};

export const keepingSchema = periodSchema.shape({
  progress: flag(false),
  projectId: reference().when('progress', ([progress], id) => (progress ? id.required() : id)),
});

/** Names one total of a kept report. In a progress table, that takes an indicator, a span and perhaps a group. */
export const keptLineSchema = figureSchema
  .pick(['figure', 'page', 'pageSize'])
  .shape({ indicatorId: reference(), span: choice(SPANS), group: choice(Object.keys(SUBGROUPS)) });

export const indicatorSchema = schemaOf(indicators);

export const assignmentSchema = object({ projectId: reference(), courseIds: references(MOST_ASSIGNED).min(1) });

/** The settings that figures depend on. A project, if there is one, has its own year and may have its own ages. */
export const termsOf = ({ completionPercent, youthMinAge, youthMaxAge }, project) => ({
  completionPercent,
  youthMinAge: project?.youthMinAge ?? youthMinAge,
  youthMaxAge: project?.youthMaxAge ?? youthMaxAge,
  ...(project && { yearStartMonth: project.yearStartMonth }),
});

/** A project's year is named by the calendar year in which it starts. */
export const projectYearOf = ({ yearStartMonth }, date) =>
  periodAround('year', date, 0, yearStartMonth).from.slice(0, 4);

/** The dates of each of `SPANS`. The year is the one in which the period ends. */
export const spansOf = ({ startDate, yearStartMonth }, { from, to }) => ({
  period: { from, to },
  yearToDate: { from: periodAround('year', to, 0, yearStartMonth).from, to },
  sinceStart: { from: startDate, to },
});

/** To one decimal, and 100 only once the target is met. Null without a target. */
export const percentOf = (value, target) =>
  target ? Math.min(Math.round((value * 1000) / target) / 10, value < target ? 99.9 : Infinity) : null;
