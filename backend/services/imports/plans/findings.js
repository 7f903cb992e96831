import { validate } from '../../../../common/rules/fields.js';
import { findDamage } from '../values/damage.js';

/** What reading a file finds: `problems`, which keep a row out, and `notices`, the rows under each code. */
export const createFindings = ({ problems = [], notices = {} } = {}) => ({
  problems,
  notices,
  notice(code, row) {
    const rows = (notices[code] ??= []);
    if (rows.at(-1) !== row) rows.push(row);
  },
});

/** Gives the cleaned `values`, or the `fieldCodes` that a form would show. */
export const tryRules = (schema, input, context) => {
  try {
    return { values: validate(schema, input, context) };
  } catch (error) {
    if (!error.fieldCodes) throw error;
    return { fieldCodes: error.fieldCodes };
  }
};

/** Runs `read` on each undamaged record, and reports the faults that it gives under the name that `nameIn` finds. */
export const checkRecords = (table, records, { problems }, read, nameIn) => {
  for (const record of records) {
    const { number: row, texts } = record;
    const damage = findDamage(record, table);
    for (const fault of damage.length > 0 ? damage : read(record))
      problems.push({ row, ...fault, name: nameIn(texts), value: texts[fault.field] });
  }
};
