import { validate } from '../../../../common/rules/fields.js';
import { findDamage } from '../values/damage.js';

const NO_CHOICE = {};

/**
 * What becomes of the rows that are not simply saved: `problems` keep a row out until it is mended, `leftOut` rows
 * have a reason, and `notices` lists under each code the rows for which something was assumed.
 */
export const createFindings = ({ choices }) => {
  const [problems, leftOut, notices] = [[], [], {}];
  const chosen = new Map(choices.map((choice) => [choice.row ?? choice.reason, choice]));
  const leaveOut = (row, reason) => void leftOut.push({ row, reason });

  /** What the user chose for this row, or else for all those with one of its `reasons`. */
  const choiceFor = (row, reasons = []) => {
    const own = chosen.get(row);
    const alike = reasons.map((reason) => chosen.get(reason)).find(Boolean);
    // A row that was only brought back still goes as those like it do, short of being skipped again.
    return own?.action === 'read' && alike && alike.action !== 'skip' ? alike : (own ?? alike ?? NO_CHOICE);
  };

  /** Leaves the row out if that is what the user chose, and says whether it did. */
  const skips = (row, reasons) => {
    const isSkipped = choiceFor(row, reasons).action === 'skip';
    if (isSkipped) leaveOut(row, 'skipped');
    return isSkipped;
  };

  return {
    problems,
    leftOut,
    notices,
    leaveOut,
    choiceFor,
    skips,
    /** Each fault is `{ field, code, values }`. */
    fail(row, faults) {
      if (!skips(row, [faults[0].code])) problems.push(...faults.map((fault) => ({ row, ...fault })));
    },
    notice(code, row) {
      const rows = (notices[code] ??= []);
      if (rows.at(-1) !== row) rows.push(row);
    },
  };
};

/** Gives the cleaned `values`, or the `fieldCodes` that a form would show. */
export const tryRules = (schema, input, context) => {
  try {
    return { values: validate(schema, input, context) };
  } catch (error) {
    if (!error.fieldCodes) throw error;
    return { fieldCodes: error.fieldCodes };
  }
};

/**
 * Runs `read` on each undamaged record. It gives `{ faults }`, or else the `entry` to save.
 * Gives the entries, each with its `row`, and reports all else to `findings`.
 */
export const checkRecords = (table, records, findings, read) => {
  const entries = [];
  for (const record of records) {
    const { number: row, texts, notices } = record;
    const damage = findDamage(record, table);
    const { faults = [], entry } = damage.length > 0 ? { faults: damage } : read(record);
    if (findings.skips(row, notices)) continue;
    for (const code of notices) findings.notice(code, row);
    if (faults.length === 0) entries.push(Object.assign(entry, { row }));
    else
      findings.fail(
        row,
        faults.map((fault) => ({ ...fault, value: texts[fault.field]?.slice(0, 300) })),
      );
  }
  return entries;
};
