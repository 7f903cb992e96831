import { readShared } from '../../../common/queries/index.js';
import { isLarge, readBriefly } from './pool.js';

// These go through much of the register. The others are quicker on the main connection, whose cache is warm.
const WIDE_READS = ['/to-do', '/to-do/:line', '/due-visits', '/due-visits/villages', '/double-handovers'];

// These become wide once the register is large. Where indexes serve a list, that takes a far larger one.
const GROWING_READS = ['/students', '/likely-matches', '/dashboard', '/reference', '/regions'];
const MANY_FOR_A_LIST = 150_000;

const isWide = (site, { route, query: { answer, sort = 'name' } }) => {
  if (WIDE_READS.includes(route) || (route === '/students' && (answer || sort !== 'name'))) return true;
  const isIndexed = !['/dashboard', '/reference'].includes(route) && !site.scope?.places;
  return GROWING_READS.includes(route) && isLarge(site, isIndexed ? MANY_FOR_A_LIST : undefined);
};

// As text, which passes between threads in one piece.
export const answerSharedRead = async (db, { route, ...asked }, { now }) =>
  JSON.stringify(await readShared(db, route, asked, now));

/** The JSON that answers `{ route, params, query }`, which is one of the reads that a device can answer too. */
export const readSharedOn = async (site, asked) =>
  (await isWide(site, asked))
    ? readBriefly(site, answerSharedRead, asked)
    : answerSharedRead(site.reader, asked, { now: new Date().toISOString() });
