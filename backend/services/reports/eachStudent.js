import { sql } from 'kysely';
import { whereAll } from '../../../common/queries/conditions.js';
import { inListOrder } from '../../../common/queries/studentList.js';
import { studentConditions } from '../../../common/queries/students.js';

const PAGE_ROWS = 1000;

const laterByName = ({ nameKey, id }) => sql`nameKey >= ${nameKey} and (nameKey > ${nameKey} or id > ${id})`;

/** Yields `present(student)` for each student who matches the filters, by name. It reads in pages, so give it a transaction. */
export async function* eachStudent(db, filters, { columns, present, pageRows = PAGE_ROWS }) {
  const matches = whereAll(db.selectFrom('students'), await studentConditions(db, filters));
  const query = inListOrder(matches.select(['id', 'nameKey', ...columns]), {}).limit(pageRows);
  let page = [];
  do {
    page = await whereAll(query, page.slice(-1).map(laterByName)).execute();
    yield* page.map(present);
  } while (page.length === pageRows);
}
