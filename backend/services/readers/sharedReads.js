import { sql } from 'kysely';
import { readShared } from '../../../common/queries/index.js';
import { everywhere } from '../../../common/scope/within.js';
import { readBriefly } from './pool.js';

// These go through much of the register. The others are quicker on the main connection, whose cache is warm.
const WIDE_READS = ['/to-do', '/to-do/:line', '/due-visits', '/due-visits/villages', '/double-handovers'];

// These become wide as the register grows: beyond so many students, each would hold others up for over 20 ms.
const MOST_STUDENTS = { '/students': 150_000, '/likely-matches': 150_000, '/dashboard': 50_000, '/reference': 20_000 };
const MOST_STUDENTS_FOR_A_LIMITED_USER = 20_000;

const roughStudentCount = async ({ reader }) =>
  (await sql`select max(rowid) as count from students`.execute(everywhere(reader))).rows[0].count;

const isWide = async (site, { route, query: { answer, sort = 'name' } }) => {
  if (WIDE_READS.includes(route) || (route === '/students' && (answer || sort !== 'name'))) return true;
  // MySQL does its work in a process of its own.
  if (site.engine !== 'sqlite' || !MOST_STUDENTS[route]) return false;
  return (
    (await roughStudentCount(site)) > (site.scope?.places ? MOST_STUDENTS_FOR_A_LIMITED_USER : MOST_STUDENTS[route])
  );
};

// As text, which passes between threads in one piece.
export const answerSharedRead = async (db, { route, ...asked }, { now }) =>
  JSON.stringify(await readShared(db, route, asked, now));

/** The JSON that answers `{ route, params, query }`, which is one of the reads that a device can answer too. */
export const readSharedOn = async (site, asked) =>
  (await isWide(site, asked))
    ? readBriefly(site, answerSharedRead, asked)
    : answerSharedRead(site.reader, asked, { now: new Date().toISOString() });
