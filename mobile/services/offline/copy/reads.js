import { SHARED_READS } from '../../../../common/queries/index.js';
import { findRow } from '../../../../common/queries/rows.js';
import { typedPersonSchema } from '../../../../common/rules/duplicates.js';
import { validate } from '../../../../common/rules/fields.js';
import { validateFilters } from '../../../../common/rules/filters.js';

const READS_OF_MARKS = ['/courses/:id/sessions', '/courses/:id/attendance'];
// Every other read takes a list's filters.
const QUERY_SCHEMAS = { '/likely-matches': typedPersonSchema };

const splitParams = (route, params) => {
  const [named, query] = [{}, { ...params }];
  const url = route.replace(/:(\w+)/g, (_match, name) => {
    named[name] = String(params[name]);
    delete query[name];
    return encodeURIComponent(params[name]);
  });
  return { url, named, query };
};

export const readFromServer = async (request, route, params) => {
  const { url, query } = splitParams(route, params);
  return (await request({ url, params: query })).data;
};

export const readFromCopy = async (db, route, params, now) => {
  const { named, query } = splitParams(route, params);
  const asked = QUERY_SCHEMAS[route] ? validate(QUERY_SCHEMAS[route], query) : validateFilters(query);
  return SHARED_READS[route](db, { ...asked, ...named }, now);
};

/** A device has no marks for an archived course. */
export const isInCopy = async (db, route, { id }) =>
  route in SHARED_READS && !(READS_OF_MARKS.includes(route) && (await findRow(db, 'courses', { id }))?.archivedAt);
