import { translator } from '../../common/locales/index.js';
import { fieldsWhere, formFields } from '../../common/records/columns.js';
import { POINTERS, RECORDS } from '../../common/records/index.js';
import { students } from '../../common/records/students.js';
import { COPY_MIGRATIONS } from '../../common/schema/migrations.js';
import { bodyOf } from '../../dev/apiClient.js';
import { backendPerFile } from './support/backend.js';
import { bytesOf, sheetsOf } from './support/files.js';
import { tableText } from './support/tableText.js';

const api = backendPerFile();

it('describes every column of every copied table, and no other', async () => {
  const tables = await api.site.db.introspection.getTables();
  for (const [table, { fields, automatic = [], internal = [], searchKeys = {} }] of Object.entries(RECORDS)) {
    const stored = tables.find(({ name }) => name === table).columns.map(({ name }) => name);
    const described = [...Object.keys({ ...fields, ...searchKeys }), ...automatic, ...internal, 'stamp'];
    expect([table, described.sort()]).toEqual([table, stored.sort()]);
  }
});

it('lets nothing that names a student outlast them', () => {
  const naming = Object.keys(RECORDS).filter((table) => RECORDS[table].fields.studentId);
  const following = POINTERS.filter(({ pointsAt, onDelete }) => pointsAt === 'students' && onDelete === 'cascade');
  expect(following.map(({ table }) => table)).toEqual(naming);
});

describe('each field of a student’s description', () => {
  // Answers depend on a programme's questions, and have tests of their own.
  const FIELDS = formFields(students).filter((field) => field !== 'answers');
  let people;

  // A field that isn't named below gets the first two of these that its rule takes.
  const twoValuesFor = ({ rule }) =>
    [...rule.describe().oneOf, '22000001', '33000002', '2001-02-03', '2004-05-06', 1, 2, true, false].filter((value) =>
      rule.isValidSync(value, { strict: true }),
    );
  const register = (person) => bodyOf(api.clerk.post('/students', person));

  beforeAll(async () => {
    const idsOf = (path, items) =>
      Promise.all(items.map(async (item) => (await bodyOf(api.admin.post(path, item))).id));
    const villageId = [(await api.make.basics()).villageId, (await api.make.place(['A', 'B', 'C', 'D'])).village.id];
    const specialtyId = await idsOf('/specialties', [{ name: 'Smoking' }, { name: 'Salting' }]);
    const named = {
      fullName: ['Awa Ba', 'Oumar Sy'],
      birthDate: ['1994-03-25', '1980-07-01'],
      birthYearOnly: [false, true],
      villageId,
      cooperativeId: await idsOf('/cooperatives', [
        { name: 'Takku', villageId: villageId[0] },
        { name: 'Jokkere', villageId: villageId[1] },
      ]),
      specialtyId,
      extraSpecialtyId: specialtyId.toReversed(),
    };
    people = [0, 1].map((side) =>
      Object.fromEntries(FIELDS.map((field) => [field, (named[field] ?? twoValuesFor(students.fields[field]))[side]])),
    );
    expect(FIELDS.filter((field) => people[1][field] === undefined)).toEqual([]);
  });

  afterEach(async () => {
    for (const { id } of (await bodyOf(api.clerk.get('/students'))).items) await api.clerk.delete(`/students/${id}`);
  });

  it.each(['kept', 'other'])('is asked about in a merge, which can take the %s record’s', async (side) => {
    const pair = `/duplicates/${(await register(people[0])).id}/${(await register(people[1])).id}`;
    const { clashes, version } = await bodyOf(api.admin.get(pair));
    const choices = Object.fromEntries(clashes.map(({ key }) => [key, side]));
    expect(Object.keys(choices).sort()).toEqual(FIELDS.filter((field) => !students.fields[field].partOf).sort());
    expect(await bodyOf(api.admin.post(`${pair}/merge`, { version, choices }))).toMatchObject(
      people[side === 'kept' ? 0 : 1],
    );
  });

  it('goes out in the spreadsheet, and comes back from it', async () => {
    const registered = [await register(people[0]), await register(people[1])];
    const bytes = await bytesOf(api.clerk.get('/students/export.xlsx', { lang: 'ar' }));
    const [headings] = (await sheetsOf(bytes))[translator('ar')('tabs.students')];
    expect(headings.join()).not.toContain('[missing');
    for (const { id } of registered) await api.clerk.delete(`/students/${id}`).expect(204);

    await bodyOf(api.clerk.post('/imports/students').attach('file', bytes, 'students.xlsx'));
    expect((await bodyOf(api.clerk.get('/students'))).items).toMatchObject(people);
  });

  it('is told by history, until the student is deleted', async () => {
    const { id, updatedAt } = await register(people[0]);
    await bodyOf(api.clerk.put(`/students/${id}`, { ...people[1], updatedAt }).set('Idempotency-Key', id));
    const [{ oldValues, newValues }] = (await bodyOf(api.clerk.get(`/students/${id}/history`))).items;
    expect(FIELDS.filter((field) => oldValues[field] === newValues[field])).toEqual([]);

    await api.clerk.delete(`/students/${id}`).expect(204);
    const filed = await tableText(api, ['history', 'storedAnswers']);
    for (const field of fieldsWhere(students, ({ personal, about }) => personal && !about))
      expect(filed).not.toContain(people[1][field]);
  });

  it('is left as it is when an interrupted migration runs again', async () => {
    await register(people[0]);
    const before = await tableText(api, Object.keys(RECORDS));
    for (const step of Object.values(COPY_MIGRATIONS)) await step(api.site.db, api.site.engine);
    expect(await tableText(api, Object.keys(RECORDS))).toBe(before);
  });
});
