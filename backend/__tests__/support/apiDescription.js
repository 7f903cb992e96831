import { fileURLToPath } from 'node:url';
import { Validator } from '@seriousme/openapi-schema-validator';

const validator = new Validator();

export const verdict = await validator.validate(fileURLToPath(new URL('../../../docs/openapi.yaml', import.meta.url)));

/** Each operation of docs/openapi.yaml, with its `path` as Express writes it and an example of each required `query` value. */
export const OPERATIONS = Object.entries(validator.resolveRefs().paths).flatMap(([template, methods]) =>
  Object.entries(methods).map(([method, { parameters = [], ...operation }]) => {
    const path = template.replace(/\{(\w+)\}/g, ':$1');
    const inQuery = parameters.filter((parameter) => parameter.in === 'query');
    return {
      ...operation,
      method,
      path,
      name: `${method} ${path}`,
      queryNames: inQuery.map(({ name }) => name),
      query: Object.fromEntries(inQuery.filter(({ required }) => required).map(({ name, example }) => [name, example])),
    };
  }),
);

/** A route or an operation, whatever its parameters are called. */
export const signatureOf = ({ method, path }) => `${method} ${path.replace(/:\w+/g, ':')}`;
