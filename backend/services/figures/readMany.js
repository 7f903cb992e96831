import { sql } from 'kysely';

/** The plain `columns` of a query's rows. SQLite hands thousands over twice as fast as one JSON text. */
export const readMany = async (query, columns, engine) => {
  if (engine !== 'sqlite') return query.select(columns).execute();
  const pairs = columns.flatMap((column) => [sql.lit(column), sql.ref(column)]);
  const { json } = await query
    .select(sql`json_group_array(json_object(${sql.join(pairs)}))`.as('json'))
    .executeTakeFirst();
  return JSON.parse(json);
};
