import { mixed } from 'yup';
import { choice, reference, wholeNumber } from '../rules/fields.js';
import { FIGURES, reportFilterSchema } from '../rules/periodReport.js';
import { NAMED } from './reference.js';

const MOST_YEARS = 50;

export const target = () => wholeNumber(0, 1_000_000_000, 'target_range');

// A year that is left blank has no target.
const cleanTargets = (targets) =>
  Object.fromEntries(
    Object.entries(targets)
      .map(([year, typed]) => [year, target().cast(typed, { assert: false })])
      .filter(([, value]) => value !== null),
  );

const isTable = (value) => typeof value === 'object' && !Array.isArray(value);

const areTargets = (targets) =>
  Object.keys(targets).length <= MOST_YEARS &&
  Object.entries(targets).every(([year, value]) => /^[12]\d{3}$/.test(year) && target().isValidSync(value));

const yearTargets = mixed()
  .transform((targets) => (isTable(targets) ? cleanTargets(targets ?? {}) : targets))
  .test('targets', 'target_range', (targets) => isTable(targets) && areTargets(targets))
  .default(() => ({}));

export const indicators = {
  key: ['id'],
  nameField: 'name',
  seen: 'byAll',
  fields: {
    projectId: { rule: reference().required(), pointsAt: 'projects', onDelete: 'cascade' },
    ...NAMED,
    figure: { rule: choice(FIGURES).required() },
    filters: { rule: reportFilterSchema.omit(['projectId']).transform((filters) => filters ?? {}), mentionsIds: true },
    yearTargets: { rule: yearTargets, type: 'object' },
    finalTarget: { rule: target() },
  },
  automatic: ['id', 'updatedAt'],
  internal: ['position'],
};
