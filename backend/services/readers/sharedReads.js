import { readShared } from '../../../common/queries/index.js';
import { readBriefly } from './pool.js';

// These go through much of the register. The others are quicker on the main connection, whose cache is warm.
const WIDE_READS = ['/to-do', '/to-do/:line', '/due-visits', '/due-visits/villages', '/double-handovers'];

const isWide = ({ route, query: { answer, sort = 'name' } }) =>
  WIDE_READS.includes(route) || (route === '/students' && (answer || sort !== 'name'));

export const answerSharedRead = (db, { route, ...asked }, { now }) => readShared(db, route, asked, now);

/** Answers `{ route, params, query }`, which is one of the reads that a device can answer too. */
export const readSharedOn = (site, asked) =>
  isWide(asked)
    ? readBriefly(site, answerSharedRead, asked)
    : answerSharedRead(site.reader, asked, { now: new Date().toISOString() });
