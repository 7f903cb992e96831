import { readFileSync } from 'node:fs';
import Ajv from 'ajv';
import { parseDocument } from 'yaml';
import { API_FILE, refreshDescription } from '../../scripts/apiSchemas.js';
import { ROUTES } from '../routes/index.js';
import { OPERATIONS, signatureOf, verdict } from './support/apiDescription.js';
import { backendPerFile } from './support/backend.js';
import { makeOneOfEverything } from './support/oneOfEverything.js';

const api = backendPerFile();
const ajv = new Ajv({ strict: false, validateFormats: false });
let addressOf;

beforeAll(async () => ({ addressOf } = await makeOneOfEverything(api)));

it('is valid OpenAPI, and describes exactly the routes that exist', () => {
  expect(verdict).toEqual({ valid: true });
  expect(OPERATIONS.map(signatureOf).sort()).toEqual(ROUTES.map(signatureOf).sort());
});

it('is up to date with the writes and the records: `npm run docs:api` makes it so', () => {
  const document = parseDocument(readFileSync(API_FILE, 'utf8'));
  expect(refreshDescription(document)).toEqual([]);

  document.deleteIn(['components', 'schemas', 'Student', 'properties', 'phone']);
  document.deleteIn(['paths', '/teachers/{id}', 'delete']);
  expect(refreshDescription(document)).toEqual([
    'paths /teachers/{id} delete',
    'components schemas Student properties phone',
  ]);
});

it.each(OPERATIONS.filter(({ method }) => method === 'get'))(
  '$name answers as described',
  async ({ path, query, responses }) => {
    const { type, body } = await api.admin.get(addressOf(path), query).expect(200);
    expect(Object.keys(responses[200].content)).toContain(type);
    ajv.validate(responses[200].content[type].schema ?? {}, body);
    expect(ajv.errors).toBeNull();
  },
);
