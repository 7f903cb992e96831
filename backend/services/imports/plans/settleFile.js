import { translator } from '../../../../common/locales/index.js';
import { importFieldLabel } from '../../../../common/rules/imports.js';
import { Refusal } from '../../../../common/rules/refusal.js';
import { readServerState } from '../../sync/serverState.js';
import { settleParticipations } from '../participations/settleParticipations.js';
import { asBatches, participationSteps, placeSteps, studentSteps } from '../parts/steps.js';
import { findImportOf } from '../pastImports.js';
import { settlePlaces } from '../places/settlePlaces.js';
import { listRows } from '../previewRows.js';
import { settleStudents } from '../students/settleStudents.js';
import { causeWriter, wordNotices, wordProblems } from '../wording.js';
import { planFile } from './planFile.js';

// The jobs of planWorker.js. Each reads a file and holds it against one state of the register. None writes.

/**
 * What each kind does with the plan that its reader made.
 * - `settle(db, plan, findings, request)` gives the `rows` that are `new` or `known`, the `summary` for the answer,
 *   what a `preview` adds to that, any `fileNotices`, and any `listedIds` of enrollments that it found there.
 *   It reports every other row to `findings`.
 * - `stepsOf(settled)` gives the steps that save it.
 */
const KINDS = {
  students: { settle: settleStudents, stepsOf: studentSteps },
  participations: { settle: settleParticipations, stepsOf: participationSteps },
  regions: { settle: settlePlaces, stepsOf: placeSteps },
};
const MOST_UNKNOWN_VALUES = 500;

/** The answer has names and values only if the plan has the `rows`. An import's own has not, since its answer is stored. */
const settle = async (db, plan, request) => {
  const t = translator(request.language);
  const { findings } = plan;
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
  return { settled, answer };
};

export const forPreview = async (db, request) => {
  const plan = await planFile(db, { ...request, withRows: true });
  const { layout, unknown, findings } = plan;
  for (const field of layout.missing) findings.problems.push({ row: layout.headerRow, field, code: 'column_missing' });
  const { settled, answer } = await settle(db, plan, request);
  const causeOf = causeWriter(translator(request.language));
  return {
    id: null,
    ...answer,
    ...settled.preview,
    ...listRows(plan, settled.rows, findings, request.options),
    earlierId: await findImportOf(db, request.kind, plan.digest),
    layout,
    unknown: unknown
      .sort((a, b) => b.count - a.count)
      .slice(0, MOST_UNKNOWN_VALUES)
      .map(({ values, ...entry }) => ({ ...entry, message: causeOf({ code: entry.code, values }) })),
  };
};

/** The file's `problems`, `layout` and course, with the failed `rows` by number. Each of them can stand alone. */
export const forFailedRows = async (db, request) => {
  const plan = await planFile(db, { ...request, withRows: true, standalone: true });
  const { problems, courseId, courseTitle } = (await settle(db, plan, request)).answer;
  const rows = new Map(problems.map(({ row }) => [row, plan.rows.get(row)]));
  return { problems, courseId, courseTitle, layout: plan.layout, rows };
};

/** The `answer` that holds once the `batches` of steps are taken, and the `basis` on which they were settled. */
export const forSaving = async (db, request) => {
  const plan = await planFile(db, request);
  if (plan.layout.missing.length > 0) {
    const t = translator(request.language);
    const columns = plan.layout.missing.map((field) => importFieldLabel(t, field)).join(t('imports.comma'));
    throw new Refusal(400, 'import_columns_missing', { values: { columns } });
  }
  const { settled, answer } = await settle(db, plan, request);
  return {
    answer,
    digest: plan.digest,
    listedIds: settled.listedIds ?? [],
    batches: asBatches(KINDS[request.kind].stepsOf(settled), request.batchSize),
    basis: { since: (await readServerState(db)).stamp, questions: plan.questions },
  };
};
