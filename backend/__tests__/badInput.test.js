import { day } from '../../dev/records.js';
import { OPERATIONS } from './support/apiDescription.js';
import { backendPerFile } from './support/backend.js';
import { makeOneOfEverything } from './support/oneOfEverything.js';

const api = backendPerFile();
let records, addressOf;

const ODD_VALUES = [
  null,
  '',
  true,
  -1.5,
  1e308,
  "\u0000\ud800' %{x}",
  'ﷺ'.repeat(99),
  'x'.repeat(6000),
  [],
  [null],
  [[{}]],
  { toString: 1, valueOf: 1, length: 2 },
];
const ODD_QUERIES = ['', '%00%27', '%E0%A4%A', 'constructor', '1e309', 'x'.repeat(3000)];

const fieldsOf = ({ requestBody }) => Object.keys(requestBody?.content['application/json']?.schema.properties ?? {});

// With the other fields right, an odd one gets past the first checks. Mail settings are left out: a valid one is dialled.
const soundBody = async ({ method, path }) => {
  const row = { studentId: records.students.id };
  if (/^\/(auth|settings\/email)/.test(path)) return {};
  if (path.endsWith('/attendance')) return { sessionDate: day(-2), records: [{ ...row, status: 'present' }] };
  if (path.endsWith('/scores')) return { records: [{ ...row, scoreBefore: 1, seen: {} }] };
  if (method === 'put') return (await api.admin.get(addressOf(path.replace('/head-count', '')))).body;
  return { ...records[path.split('/')[1]], id: undefined };
};

const variantsOf = (body, field) => {
  const [row] = Array.isArray(body[field]) && field === 'records' ? body[field] : [{}];
  return ODD_VALUES.flatMap((odd) => [odd, ...Object.keys(row).map((column) => [{ ...row, [column]: odd }])]);
};

const expectHandled = async (request, sent) => {
  const { status, body } = await request;
  const isExplained =
    status < 400 || (status < 500 && Boolean(body.code) && !JSON.stringify(body).includes('[missing '));
  expect(isExplained || { sent: JSON.stringify(sent).slice(0, 200), status, body }).toBe(true);
};

beforeAll(async () => ({ records, addressOf } = await makeOneOfEverything(api)));

describe('bad input gets a 4xx with a code and a message, never a 500', () => {
  it.each(OPERATIONS.filter(({ method }) => method === 'get'))(
    'in the query of $name',
    async ({ path, query, queryNames }) => {
      for (const name of queryNames) {
        const { [name]: replaced, ...others } = query;
        for (const odd of [...ODD_QUERIES, `a&${name}=b`].filter((text) => text || !/\.\w+$/.test(path))) {
          await expectHandled(api.admin.get(`${addressOf(path)}?${name}=${odd}`, others), { [name]: odd });
        }
      }
      await expectHandled(api.admin.get(`${addressOf(path)}?__proto__=1&constructor=1`), 'no known parameter');
    },
  );

  it.each(OPERATIONS.filter(({ path }) => path.includes(':')))('in the path of $name', async ({ method, path }) => {
    for (const odd of ODD_QUERIES.slice(1)) await expectHandled(api.admin[method](path.replace(/:\w+/g, odd)), odd);
  });

  it.each(OPERATIONS.filter(({ requestBody }) => requestBody))('in the body of $name', async (operation) => {
    const send = (body) => api.admin[operation.method](addressOf(operation.path)).type('json').send(body);
    for (const text of ['{', '[]', '[1]', '"text"', '{"__proto__":1,"constructor":1}'])
      await expectHandled(send(text), text);
    for (const field of fieldsOf(operation)) {
      for (const odd of variantsOf(await soundBody(operation), field)) {
        await expectHandled(send({ ...(await soundBody(operation)), [field]: odd }), { [field]: odd });
      }
    }
  });
});
