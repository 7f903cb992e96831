import { randomUUID } from 'node:crypto';
import { RECORDS } from '../../common/records/index.js';
import { LIMITED_TABLES, ownersOf } from '../../common/scope/places.js';
import { bodyOf } from '../../dev/apiClient.js';
import { day } from '../../dev/records.js';
import { OPERATIONS } from './support/apiDescription.js';
import { backendPerFile } from './support/backend.js';
import { textIn } from './support/files.js';
import { makeOneOfEverything } from './support/oneOfEverything.js';
import { clientWith } from './support/twoStates.js';

// Every route is called on records that lie outside the caller's places, and on their own. Nothing of the outsider may
// come back. A new route is called too, and fails here until oneOfEverything.js has a record for its address.

const api = backendPerFile();
const SECRETS = { nationalId: '9081726354', phone: '46718293' };
const CALLERS = {
  'a clerk of another state': ({ state }) => ({ regionIds: [state.id] }),
  'a figures-only viewer': () => ({ role: 'viewer', figuresOnly: true }),
};
// A public route tells the same to everyone.
const WALKED = OPERATIONS.filter((operation) => operation['x-access'] !== 'anyone');
let records, addressOf, here, ours, resident, traces, before;

const readOutside = async () => {
  const rows = [];
  for (const table of LIMITED_TABLES) rows.push(...(await api.site.db.selectFrom(table).selectAll().execute()));
  const ids = [records.students.id, records.courses.id];
  return rows.filter((row) => Object.values(row).some((value) => ids.includes(value)));
};

beforeAll(async () => {
  const { admin, make } = api;
  ({ records, addressOf } = await makeOneOfEverything(api));
  const address = `/students/${records.students.id}`;
  records.students = await bodyOf(admin.put(address, { ...(await bodyOf(admin.get(address))), ...SECRETS }));
  const outsider = records.students;
  here = await make.place();
  resident = await make.student({ villageId: here.village.id });
  await bodyOf(admin.post(`/courses/${records.courses.id}/enrollments`, { studentIds: [resident.id] }));
  // The outsider was once on a course here, so its history has them.
  ours = await make.course({
    villageId: here.village.id,
    students: [resident, outsider],
    leadTeacherId: records.teachers.id,
  });
  await make.session(ours, day(-1), [outsider, resident], ['present', 'present']);
  await bodyOf(admin.delete(`/courses/${ours.id}/enrollments/${outsider.id}`));
  traces = [outsider.fullName, outsider.id, ...Object.values(SECRETS), addressOf(':code')];
  before = await readOutside();
});

/** A body or a query that names the outsider in every way that the route takes. */
const inputsFor = ({ method, query, queryNames }) => {
  const { students: outsider, courses: course } = records;
  const period = { from: day(-9), to: day(0) };
  const naming = { studentId: outsider.id, courseId: course.id, regionId: outsider.stateId, search: outsider.fullName };
  if (method !== 'get') {
    const sheet = { sessionDate: day(-1), records: [{ studentId: outsider.id, status: 'absent', scoreAfter: 1 }] };
    const common = { ...period, ...naming, ...sheet, studentIds: [outsider.id], score: 1, id: undefined };
    return [resident, course].map((record) => ({ ...record, ...common }));
  }
  const filters = Object.entries({ ...outsider, ...naming }).filter(([name]) => queryNames.includes(name));
  const asked = [[], filters, ...filters.map((filter) => [filter])];
  return asked.map((some) => ({ ...query, ...period, ...Object.fromEntries(some) }));
};

/** What the answers to a route give away, beyond what the caller sent. */
const tracesIn = async (operation, caller) => {
  const outside = addressOf(operation.path);
  const inside = outside
    .replace(records.courses.id, ours.id)
    .replace(`students/${records.students.id}`, `students/${resident.id}`);
  const found = new Set();
  // Deleting the caller's own records would leave the later routes nothing to answer about.
  for (const address of new Set(operation.method === 'delete' ? [outside] : [outside, inside])) {
    for (const input of inputsFor(operation)) {
      const sent = operation.method === 'delete' ? { sessionDate: input.sessionDate } : input;
      const { status, headers, body } = await caller[operation.method](address, sent).responseType('blob');
      expect([address, status]).toEqual([address, Math.min(status, 499)]);
      const text = decodeURIComponent(headers['sanara-file-name'] ?? '') + (body.length ? await textIn(body) : '');
      const isEcho = (trace) => status >= 400 && JSON.stringify(sent).includes(trace);
      for (const trace of traces) if (text.includes(trace) && !isEcho(trace)) found.add(trace);
    }
  }
  return [...found];
};

it('says of every record who sees it', () => {
  expect(Object.keys(RECORDS).filter((table) => !RECORDS[table].seen && ownersOf(table).length === 0)).toEqual([]);
});

it.each(['/changes', '/students/export.xlsx', '/courses/:id/report.pdf', '/courses/:id/documents.zip'])(
  'finds the outsider in what %s gives an administrator',
  async (path) => {
    const operation = OPERATIONS.find(({ name }) => name === `get ${path}`);
    expect(await tracesIn(operation, api.admin)).toContain(records.students.fullName);
  },
);

describe.each(Object.keys(CALLERS))('%s', (who) => {
  it.each(WALKED)('learns and changes nothing of the outsider through $name', async (operation) => {
    const caller = await clientWith(api, CALLERS[who](here));
    expect(await tracesIn(operation, caller)).toEqual([]);
    expect(await readOutside()).toEqual(before);
  });
});

it.each(WALKED.filter(({ path, 'x-access': least }) => /^\/(students|courses)\/:/.test(path) && least !== 'admin'))(
  '$name answers for a record elsewhere as for one that never was',
  async ({ method, path, query }) => {
    const caller = await clientWith(api, { regionIds: [here.state.id] });
    const ask = (address) => caller[method](address, query).then(({ status, body }) => ({ status, body }));
    const unknown = await ask(addressOf(path.replace(/:\w+/, randomUUID())));
    expect(unknown.status).toBeGreaterThanOrEqual(400);
    expect(await ask(addressOf(path))).toEqual(unknown);
  },
);
