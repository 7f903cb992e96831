import { object } from 'yup';
import { languageSchema } from '../../common/rules/accounts.js';
import { flag, validate } from '../../common/rules/fields.js';
import { importOptionsSchemas } from '../../common/rules/imports.js';
import { can } from '../../common/rules/permissions.js';
import { Refusal } from '../../common/rules/refusal.js';
import { runImport } from '../services/imports/importService.js';
import { writeFailedRows, writeTemplate } from '../services/imports/importSheets.js';
import { answerInTurn } from '../services/imports/parts/turns.js';
import { getImport, listImports } from '../services/imports/pastImports.js';
import { planImport } from '../services/imports/planImport.js';
import { previewUndo } from '../services/imports/undo/previewUndo.js';
import { undoImport } from '../services/imports/undo/undoImport.js';
import { readAtLength, readBriefly } from '../services/readers/pool.js';
import { hasLeft, reading, sendAnswer, writeOf } from './answers.js';
import { downloading } from './downloading.js';

const querySchema = languageSchema.shape({ preview: flag(false) });

const requestOf = (kind, { file, body, query, user }) => {
  const { lang, preview } = validate(querySchema, { ...query });
  const { options } = validate(object({ options: importOptionsSchemas[kind].json() }), { options: body.options || {} });
  // The lists are the administrator's, in an import too.
  if (options.matches?.some(({ create }) => create) && !can(user.role, 'administer'))
    throw new Refusal(403, 'forbidden');
  return { kind, file, options, isPreview: preview, language: lang };
};

export const run = (kind) => async (req, res) => {
  const request = requestOf(kind, req);
  if (request.isPreview) res.json(await planImport(req.site, 'forPreview', request));
  else sendAnswer(res, await runImport(req.site, writeOf(req, 201), request));
};

export const template = (kind) =>
  downloading('importTemplate', async ({ site }, { language, t }) => ({
    nameParts: [t(`imports.${kind}.templateName`)],
    extension: 'xlsx',
    body: await writeTemplate(site.reader, kind, language),
  }));

export const failedRows = (kind) =>
  downloading('failedRows', async (req, { t }) => ({
    nameParts: [t('imports.sheet.failedRows')],
    extension: 'xlsx',
    body: await writeFailedRows(req.site, requestOf(kind, req)),
  }));

export const list = (kind) => reading(listImports(kind));
export const show = async ({ site, params: { id } }, res) => res.json(await readBriefly(site, getImport, { id }));

export const showUndo = async (req, res) =>
  res.json(await readAtLength(req.site, previewUndo, { id: req.params.id, role: req.user.role }, hasLeft(req)));

export const undo = async (req, res) => {
  const asked = { id: req.params.id, shownPlan: req.query.plan };
  sendAnswer(res, await answerInTurn(req.site, writeOf(req, 200), (turn) => undoImport(turn, asked)));
};
