import { choice } from './fields.js';
import { filterSchema } from './filters.js';

export const COVERAGE_GROUPS = ['place', 'cooperative'];
export const COVERAGE_COUNTS = ['registered', 'women', 'trained', 'womenTrained'];

export const coverageSchema = filterSchema.pick(['regionId', 'projectId']).shape({ by: choice(COVERAGE_GROUPS) });

/** What the rows of a `level` are called. */
export const coverageHeading = (level, t) => t(level === 'cooperative' ? 'field.cooperative' : `level.${level}`);
