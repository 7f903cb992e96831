// The parts of docs/openapi.yaml that follow from common/writes and common/records.
import { isMap, visit } from 'yaml';
import { schemaOf } from '../common/records/columns.js';
import { RECORDS } from '../common/records/index.js';
import { UUID } from '../common/rules/fields.js';
import { settingsSchema } from '../common/rules/settings.js';
import { WRITES } from '../common/writes/index.js';

export const API_FILE = new URL('../docs/openapi.yaml', import.meta.url);

const LONGEST_ON_ONE_LINE = 90;
const LEAST_ROLES = { edit: 'clerk', administer: 'admin' };
const BOUNDS = { string: ['minLength', 'maxLength'], number: ['minimum', 'maximum'], array: ['minItems', 'maxItems'] };

const isRequired = (rule) => !rule.optional && rule.default == null;

const typeOf = ({ type, nullable, tests }) => {
  if (['mixed', 'lazy'].includes(type)) return undefined;
  const name = tests.some((test) => test.name === 'integer') ? 'integer' : type;
  return nullable ? [name, 'null'] : name;
};

const formatOf = ({ tests = [] }) => {
  if (tests.some(({ params }) => params?.regex === UUID)) return 'uuid';
  return tests.some(({ name }) => name === 'date') ? 'date' : undefined;
};

const propertiesOf = ({ fields }, written = {}) => ({
  ...written,
  ...Object.fromEntries(Object.entries(fields).map(([name, rule]) => [name, toJsonSchema(rule, written[name])])),
});

/** A described yup rule as JSON Schema. What is `written` stays, wherever the rule doesn't say otherwise. */
const toJsonSchema = (rule, written) => {
  if (rule.meta?.apiSchema) return { $ref: `#/components/schemas/${rule.meta.apiSchema}` };
  const required = Object.keys(rule.fields ?? {}).filter((name) => isRequired(rule.fields[name]));
  const derived = {
    type: typeOf(rule),
    // A rule may take more than its format, as a birth date takes a year.
    format: written ? undefined : formatOf(rule),
    enum: rule.oneOf?.length > 0 ? [...rule.oneOf, ...(rule.nullable ? [null] : [])] : undefined,
    required: required.length > 0 ? required : undefined,
    items: rule.innerType && toJsonSchema(rule.innerType, written?.items),
    properties: rule.fields && propertiesOf(rule, written?.properties),
  };
  BOUNDS[rule.type]?.forEach((keyword, index) => {
    const bound = ['min', 'max'][index];
    derived[keyword] = rule.tests.find(({ name }) => name === bound)?.params[bound];
  });
  return { ...written, ...JSON.parse(JSON.stringify(derived)) };
};

const bodyOf = ({ schema }, written) => {
  const body = toJsonSchema(schema.describe(), written);
  // An edit may leave out any field, which then stays as it is.
  return written?.required?.includes('updatedAt') ? { ...body, required: written.required } : body;
};

const draftOperation = (kind, { path, status, access }) => ({
  summary: kind.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`).replace(/^./, (first) => first.toUpperCase()),
  'x-access': LEAST_ROLES[access],
  parameters: [
    ...[...path.matchAll(/:(\w+)/g)].map(([, name]) => ({
      name,
      in: 'path',
      required: true,
      schema: { type: 'string' },
    })),
    { $ref: '#/components/parameters/writeKey' },
  ],
  responses: { [status]: { description: 'Done' }, default: { $ref: '#/components/responses/Refusal' } },
});

/** Changes only what differs, so that the rest of the file keeps its layout. Notes each place in `changed`. */
const put = (document, place, value, changed) => {
  const node = document.getIn(place);
  if (JSON.stringify(node) === JSON.stringify(value)) return;
  if (isMap(node)) {
    for (const key of Object.keys(value)) put(document, [...place, key], value[key], changed);
    return;
  }
  const created = document.createNode(value);
  visit(created, { Collection: (_key, part) => void (part.flow = JSON.stringify(part).length < LONGEST_ON_ONE_LINE) });
  document.setIn(place, created);
  changed.push(place.join(' '));
};

/** Brings a parsed description up to date, and gives the places that were not. */
export const refreshDescription = (document) => {
  const changed = [];
  const read = (place) => document.getIn(place)?.toJSON();
  const templates = Object.keys(read(['paths']));

  for (const [kind, write] of Object.entries(WRITES)) {
    const isItsPath = (template) => template.replace(/\{\w+\}/g, ':') === write.path.replace(/:\w+/g, ':');
    const operation = ['paths', templates.find(isItsPath) ?? write.path.replace(/:(\w+)/g, '{$1}'), write.method];
    if (!read(operation)) put(document, operation, draftOperation(kind, write), changed);
    if (!write.schema || write.takesFile || write.method === 'delete') continue;
    const body = [...operation, 'requestBody', 'content', 'application/json', 'schema'];
    put(document, body, bodyOf(write, read(body)), changed);
  }

  // An answer gains the fields that it lacks. It states no limits, since stored values may be older than a rule.
  for (const [name, { 'x-record': table, properties }] of Object.entries(read(['components', 'schemas']))) {
    if (!table) continue;
    const { fields } = (table === 'settings' ? settingsSchema : schemaOf(RECORDS[table])).describe();
    for (const field of Object.keys(fields).filter((described) => !properties[described])) {
      const { type, format, items, $ref } = toJsonSchema(fields[field]);
      put(document, ['components', 'schemas', name, 'properties', field], { type, format, items, $ref }, changed);
    }
  }
  return changed;
};
