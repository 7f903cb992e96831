import { sql } from 'kysely';
import { whereAll } from '../../../common/queries/conditions.js';
import { inListOrder, studentConditions } from '../../../common/queries/students.js';
import { giveWayToWrites } from '../../config/givingWay.js';
import { readServerState } from '../sync/serverState.js';

const PAGE_ROWS = 1000;

const laterByName = ({ nameKey, id }) => sql`nameKey >= ${nameKey} and (nameKey > ${nameKey} or id > ${id})`;
const laterById = ({ id }) => sql`id > ${id}`;

async function* pagesOf(query, later, pageRows) {
  let page = [];
  do {
    await giveWayToWrites();
    page = await whereAll(query, page.slice(-1).map(later)).limit(pageRows).execute();
    yield page;
  } while (page.length === pageRows);
}

/**
 * Yields `present(student)` once for each student who matches the filters, by name. It reads in pages, since a
 * transaction would stay open for as long as a slow download. Whoever is renamed past it meanwhile comes last.
 */
export async function* eachStudent(db, filters, { columns, present, pageRows = PAGE_ROWS }) {
  const { stamp } = await readServerState(db);
  const matches = whereAll(db.selectFrom('students'), await studentConditions(db, filters)).select([
    'id',
    'nameKey',
    ...columns,
  ]);
  const passes = [
    pagesOf(inListOrder(matches, {}), laterByName, pageRows),
    pagesOf(
      matches.where(sql`id in (select id from students where stamp > ${stamp})`).orderBy('id'),
      laterById,
      pageRows,
    ),
  ];
  const seen = new Set();
  for (const pages of passes) {
    for await (const page of pages) {
      for (const student of page.filter(({ id }) => !seen.has(id))) {
        seen.add(student.id);
        yield present(student);
      }
    }
  }
}
