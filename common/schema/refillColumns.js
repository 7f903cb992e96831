import { sql } from 'kysely';

const ROWS_AT_ONCE = 200;

/** For a migration: works out columns again in every row. `compute` holds a function of the stored row for each. */
export const refillColumns = async (db, table, compute) => {
  const inOrder = db.selectFrom(table).selectAll().orderBy('id').limit(ROWS_AT_ONCE);
  let rows = await inOrder.execute();
  while (rows.length > 0) {
    const byId = (valueOf) =>
      sql.join(
        rows.map((row) => sql`when ${row.id} then ${valueOf(row)}`),
        sql` `,
      );
    const columns = Object.entries(compute).map(([column, valueOf]) => [column, sql`case id ${byId(valueOf)} end`]);
    const ids = rows.map(({ id }) => id);
    await db.updateTable(table).set(Object.fromEntries(columns)).where('id', 'in', ids).execute();
    rows = await inOrder.where('id', '>', ids.at(-1)).execute();
  }
};
