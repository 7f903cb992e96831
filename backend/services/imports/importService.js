import { hash } from 'node:crypto';
import { translator } from '../../../common/locales/index.js';
import { importFieldLabel } from '../../../common/rules/imports.js';
import { Refusal } from '../../../common/rules/refusal.js';
import { refreshStatistics } from '../../config/database.js';
import { describeForLog } from '../../config/logger.js';
import { saveParticipations } from './participations/saveParticipations.js';
import { settleParticipations } from './participations/settleParticipations.js';
import { findImportOf, recordImport } from './pastImports.js';
import { savePlaces, settlePlaces } from './places/savePlaces.js';
import { planImport } from './planImport.js';
import { createFindings } from './plans/findings.js';
import { listRows } from './previewRows.js';
import { saveStudents } from './students/saveStudents.js';
import { settleStudents } from './students/settleStudents.js';
import { causeWriter, wordNotices, wordProblems } from './wording.js';

/**
 * What each kind does with the plan that its reader made.
 * - `settle(db, plan, findings, request)` writes nothing. It gives the `rows` that are `new` or `known`, the `summary`
 *   for the answer, what a `preview` adds to that, and any `fileNotices`. It reports every other row to `findings`.
 * - `save(tx, settled)` gives the `recordIds` that it added, and any `updatedIds`, `itemIds` by table, `courseIds`
 *   that it enrolled people in, and `listedIds` of enrollments that it found there.
 */
const KINDS = {
  students: { settle: settleStudents, save: saveStudents },
  participations: { settle: settleParticipations, save: saveParticipations },
  regions: { settle: settlePlaces, save: savePlaces },
};
const MOST_UNKNOWN_VALUES = 500;

const digestOf = ({ buffer }) => hash('sha1', buffer);

/** The answer has names and values only if the plan has the `rows`. An import's own has not, since its answer is stored. */
const settle = async (db, plan, request) => {
  const t = translator(request.language);
  const { problems, leftOut, notices } = plan;
  const findings = createFindings(request.options, structuredClone({ problems, leftOut, notices }));
  const settled = await KINDS[request.kind].settle(db, plan, findings, request);
  const named = (entry) => (plan.rows ? { ...entry, name: plan.rows.get(entry.row)?.name } : entry);
  const skipped = settled.rows.filter(({ outcome }) => outcome === 'known').map(({ row, id }) => named({ row, id }));
  const answer = {
    ...settled.summary,
    existing: skipped.length,
    failed: new Set(findings.problems.map(({ row }) => row)).size,
    problems: wordProblems(findings.problems, plan.layout, t, Boolean(plan.rows)).map(named),
    notices: wordNotices(findings, plan, settled.fileNotices ?? [], t),
    skipped,
    leftOut: findings.leftOut.sort((a, b) => a.row - b.row).map(named),
  };
  return { settled, findings, answer };
};

export const previewImport = async (site, request) => {
  const plan = await planImport(site, { ...request, withRows: true });
  const { layout, unknown } = plan;
  for (const field of layout.missing) plan.problems.push({ row: layout.headerRow, field, code: 'column_missing' });
  const { settled, findings, answer } = await settle(site.reader, plan, request);
  const causeOf = causeWriter(translator(request.language));
  return {
    id: null,
    ...answer,
    ...settled.preview,
    ...listRows(plan, settled.rows, findings, request.options),
    earlierId: await findImportOf(site.reader, request.kind, digestOf(request.file)),
    layout,
    unknown: unknown
      .sort((a, b) => b.count - a.count)
      .slice(0, MOST_UNKNOWN_VALUES)
      .map(({ values, ...entry }) => ({ ...entry, message: causeOf({ code: entry.code, values }) })),
  };
};

/** The file's `problems` and course, with a `plan` whose rows can each stand alone. */
export const findProblems = async (site, request) => {
  const plan = await planImport(site, { ...request, withRows: true, standalone: true });
  return { plan, ...(await settle(site.reader, plan, request)).answer };
};

/** Reads the file, and gives the work that is left for the write: to check what may have changed since, and insert. */
export const prepareImport = async (site, request) => {
  const { kind, file, language } = request;
  const plan = await planImport(site, request);
  if (plan.layout.missing.length > 0) {
    const t = translator(language);
    const columns = plan.layout.missing.map((field) => importFieldLabel(t, field)).join(t('imports.comma'));
    throw new Refusal(400, 'import_columns_missing', { values: { columns } });
  }
  const about = { kind, fileName: file.originalname, digest: digestOf(file) };
  return async (tx) => {
    const { settled, answer } = await settle(tx.db, plan, request);
    return { id: await recordImport(tx, about, answer, await KINDS[kind].save(tx, settled)), ...answer };
  };
};

/** Imports a file through `write(work)`, and gives its answer. */
export const runImport = async (site, request, write) => {
  const answer = await write(await prepareImport(site, request));
  // Or SQLite would go on planning for the near-empty tables of a new register.
  await refreshStatistics(site).catch((error) => site.log.error('statistics not refreshed', describeForLog(error)));
  return answer;
};
