import { sql } from 'kysely';
import { findRows } from '../queries/rows.js';
import { ANSWERS_AS_STORED } from '../records/answers.js';
import { fieldsWhere } from '../records/columns.js';
import { RECORDS } from '../records/index.js';

const SENSITIVE_COLUMNS = Object.values(RECORDS).flatMap((record) => fieldsWhere(record, ({ sensitive }) => sensitive));

const readIds = async (db, sensitive) => (await findRows(db, 'questions', { sensitive })).map(({ id }) => id).sort();

export const readSensitiveIds = (db) => readIds(db, 1);

// It lets through what is known to be open, so a sensitive question that is added during a long download stays out.
const readRedaction = async (db) => {
  const openIds = await readIds(db, 0);
  const keepOpen = (answers) => Object.fromEntries(Object.entries(answers).filter(([id]) => openIds.includes(id)));
  const { read, store } = ANSWERS_AS_STORED;
  return (record) => {
    const { answers } = record;
    if (answers) record.answers = typeof answers === 'string' ? store(keepOpen(read(answers))) : keepOpen(answers);
    for (const column of SENSITIVE_COLUMNS) if (record[column]) record[column] = null;
  };
};

/**
 * Gives a Kysely plugin that takes what is sensitive out of every row read, by the names of its columns.
 * Every handle and transaction made from one that has it has it too.
 */
export const hidingSensitive = async (db) => {
  const redact = await readRedaction(db);
  return {
    transformQuery: ({ node }) => node,
    transformResult({ result }) {
      result.rows.forEach(redact);
      return result;
    },
  };
};

/** Asks the handle itself, so that no caller has to pass on who is reading. */
export const seesSensitive = async (db) => {
  const [column] = SENSITIVE_COLUMNS;
  return Boolean((await sql`select 1 as ${sql.id(column)}`.execute(db)).rows[0][column]);
};

/** The questions whose answers this reader gets only as totals. */
export const readHiddenIds = async (db) => ((await seesSensitive(db)) ? [] : readSensitiveIds(db));

/** Does as `db` would to `records` that were stored as JSON, as in the history. */
export const redactFor = async (db, records) => {
  if (!(await seesSensitive(db))) records.filter(Boolean).forEach(await readRedaction(db));
};
