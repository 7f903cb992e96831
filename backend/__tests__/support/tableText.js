/** Everything in the tables, as one text to search for what must not be there. */
export const tableText = async ({ site }, tables) =>
  JSON.stringify(await Promise.all(tables.map((table) => site.db.selectFrom(table).selectAll().execute())));
