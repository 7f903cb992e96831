import { readShared } from '../../../../common/queries/index.js';
import { requestFor } from '../../../../common/writes/index.js';

const requestOf = (route, params) => requestFor({ method: 'get', path: route }, params);

export const readFromServer = async (request, route, params) => (await request(requestOf(route, params))).data;

export const readFromCopy = (db, route, given = {}, now) => {
  const { params: query } = requestOf(route, given);
  const inPath = Object.keys(given).filter((name) => !(name in query));
  return readShared(
    db,
    route,
    { query, params: Object.fromEntries(inPath.map((name) => [name, String(given[name])])) },
    now,
  );
};

/** The reference lists are large, and the first download starts with them, so a slow link shouldn't carry them twice. */
export const isLeftToDownload = (route, link) => route === '/reference' && !link.isQuick;
