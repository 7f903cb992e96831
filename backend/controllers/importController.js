import { object } from 'yup';
import { languageSchema } from '../../common/rules/accounts.js';
import { flag, validate } from '../../common/rules/fields.js';
import { importOptionsSchemas } from '../../common/rules/imports.js';
import { can } from '../../common/rules/permissions.js';
import { Refusal } from '../../common/rules/refusal.js';
import { previewImport, runImport } from '../services/imports/importService.js';
import { writeFailedRows, writeTemplate } from '../services/imports/importSheets.js';
import { getImport, listImports } from '../services/imports/pastImports.js';
import { previewUndo, undoImport } from '../services/imports/undo/undoImport.js';
import { reading, sendAnswer, writeFor, writing } from './answers.js';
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
  if (request.isPreview) res.json(await previewImport(req.site, request));
  else sendAnswer(res, await runImport(req.site, request, (work) => writeFor(req, 201, work)));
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
export const show = reading(getImport);
export const showUndo = async ({ site, user, params }, res) =>
  res.json(await previewUndo(site.reader, user, params.id));
export const undo = writing(200, (tx, { params, query }) => undoImport(tx, params.id, query.plan));
