import { translator } from '../../../common/locales/index.js';
import { importFieldLabel } from '../../../common/rules/imports.js';
import { Refusal } from '../../../common/rules/refusal.js';
import { refreshStatistics } from '../../config/database.js';
import { describeForLog } from '../../config/logger.js';
import { likelyAmongRows } from './likelyRows.js';
import { recordImport } from './pastImports.js';
import { savePlaces, settlePlaces } from './places/savePlaces.js';
import { planImport } from './planImport.js';
import { createFindings } from './plans/findings.js';
import { saveStudents, settleStudents } from './students/saveStudents.js';
import { causeWriter, wordNotices, wordProblems } from './wording.js';

const KINDS = {
  students: { settle: settleStudents, save: saveStudents },
  regions: { settle: settlePlaces, save: savePlaces },
};
const MOST_UNKNOWN_VALUES = 500;

/** `withDetails` adds names and values from the file. Only a preview has them, since it is never stored. */
const settle = async (db, plan, { kind, options, language }, withDetails) => {
  const t = translator(language);
  const findings = createFindings(structuredClone({ problems: plan.problems, notices: plan.notices }));
  const outcome = await KINDS[kind].settle(db, plan, findings, options);
  const answer = {
    ...outcome.counts,
    existing: outcome.skipped.length,
    failed: new Set(findings.problems.map(({ row }) => row)).size,
    problems: wordProblems(findings.problems, plan.layout, t, withDetails),
    notices: wordNotices(findings.notices, plan.layout, t),
    skipped: withDetails ? outcome.skipped : outcome.skipped.map(({ row, id }) => ({ row, id })),
  };
  return { outcome, answer };
};

export const previewImport = async (site, request) => {
  const plan = await planImport(site, request);
  const { layout, unknown = [] } = plan;
  for (const field of layout.missing) plan.problems.push({ row: layout.headerRow, field, code: 'column_missing' });
  const { outcome, answer } = await settle(site.reader, plan, request, true);
  const causeOf = causeWriter(translator(request.language));
  return {
    id: null,
    ...answer,
    ...outcome.preview,
    likely: await likelyAmongRows(site.reader, request.kind === 'students' ? outcome.newcomers : []),
    layout,
    unknown: unknown
      .sort((a, b) => b.count - a.count)
      .slice(0, MOST_UNKNOWN_VALUES)
      .map(({ values, ...entry }) => ({ ...entry, message: causeOf({ code: entry.code, values }) })),
  };
};

/** Reads the file, and gives the work that is left for the write: to check what may have changed since, and insert. */
export const prepareImport = async (site, request) => {
  const { kind, file, options, language } = request;
  const plan = await planImport(site, request);
  if (plan.layout.missing.length > 0) {
    const t = translator(language);
    const columns = plan.layout.missing.map((field) => importFieldLabel(t, field)).join(t('imports.comma'));
    throw new Refusal(400, 'import_columns_missing', { values: { columns } });
  }
  return async (tx) => {
    const { outcome, answer } = await settle(tx.db, plan, request, false);
    const recordIds = await KINDS[kind].save(tx, outcome);
    const id = await recordImport(tx, {
      ...answer,
      kind,
      fileName: file.originalname,
      courseId: options.courseId,
      recordIds,
    });
    return { id, ...answer };
  };
};

/** Imports a file through `write(work)`, and gives its answer. */
export const runImport = async (site, request, write) => {
  const answer = await write(await prepareImport(site, request));
  // Or SQLite would go on planning for the near-empty tables of a new register.
  await refreshStatistics(site).catch((error) => site.log.error('statistics not refreshed', describeForLog(error)));
  return answer;
};
