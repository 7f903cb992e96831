import { buffer } from 'node:stream/consumers';
import fc from 'fast-check';
import Papa from 'papaparse';
import { LANGUAGES } from '../../common/locales/index.js';
import { insertRows } from '../../common/writes/writer.js';
import { apiClient, bodyOf } from '../../dev/apiClient.js';
import { day } from '../../dev/records.js';
import { ROUTES } from '../routes/index.js';
import { DATA_TABLES } from '../services/dataOut/tables.js';
import { writeSpreadsheet } from '../services/reports/spreadsheet.js';
import { backendPerTest } from './support/backend.js';
import { eventually } from './support/eventually.js';
import { bytesOf, sheetsOf } from './support/files.js';
import { makeOneOfEverything } from './support/oneOfEverything.js';
import { backendOnDisk, backUp, contentsOf, restore } from './support/operator.js';
import { holdProgramme, makeLists, programmes, reportFilters, withIds } from './support/randomProgrammes.js';
import { makeTwoStates } from './support/twoStates.js';

const api = backendPerTest();

const post = (path, body) => bodyOf(api.admin.post(path, body));

const textOf = async (client, table, query) => (await client.get(`/data/${table}.csv`, query).expect(200)).text;
const rowsOf = async (...asked) => Papa.parse(await textOf(...asked), { header: true, skipEmptyLines: true }).data;

const keyHolder = async (fields, { admin, url } = api) => {
  const made = await bodyOf(admin.post('/data-keys', { name: 'Ministry', ...fields }));
  return { ...made, ...apiClient(url, made.key) };
};

it('gives a participation all that a pivot needs, in the workbook as in CSV', async () => {
  const { village } = await api.make.place(['Gorgol', 'Kaédi', 'Djéol', 'Guiraye']);
  const awa = await api.make.student({ fullName: 'Awa Ba', birthDate: '2000-03-05', villageId: village.id });
  const { id: projectId } = await post('/projects', { name: 'River', startDate: '2024-01-01' });
  const dates = { startDate: '2024-03-04', endDate: '2024-03-08' };
  const course = await api.make.course({ title: 'Nets', students: [awa], plannedSessions: 4, projectId, ...dates });
  for (const date of ['04', '05', '06']) await api.make.session(course, `2024-03-${date}`, [awa], ['present']);
  const records = [{ studentId: awa.id, scoreBefore: 0, scoreAfter: 62.25 }];
  await bodyOf(api.admin.put(`/courses/${course.id}/scores`, { records }));
  const [{ code }] = (await post(`/courses/${course.id}/certificates`)).items;

  const expected = {
    ...{ studentId: awa.id, courseId: course.id, fullName: 'Awa Ba', gender: 'female', ageAtStart: '23' },
    ...{ homeState: 'Gorgol', homeVillage: 'Guiraye', courseState: 'Trarza', courseVillage: 'Breun', project: 'River' },
    ...{ daysPresent: '3', sessions: '4', completed: '1', scoreBefore: '0', scoreAfter: '62.25', imported: '0' },
    ...{ certificate: '1', certificateCode: code, ...dates },
  };
  expect(await rowsOf(api.viewer, 'participations')).toMatchObject([expected]);
  expect(await rowsOf(api.viewer, 'marks', { from: '2024-03-06' })).toEqual([
    { studentId: awa.id, courseId: course.id, sessionDate: '2024-03-06', status: 'present' },
  ]);

  const sheets = await sheetsOf(await bytesOf(api.viewer.get('/exports/register.xlsx')));
  expect(Object.keys(sheets)).toEqual(['People', 'Courses', 'Participations', 'Marks', 'Columns']);
  const [headings, cells] = sheets.Participations;
  expect(Object.fromEntries(headings.map((heading, index) => [heading, cells[index]]))).toMatchObject({
    ...{ 'Person id': sheets.People[1][0], 'Course id': sheets.Courses[1][0], Gender: 'Female', Completed: 1 },
    ...{ 'Village (home)': 'Guiraye', 'End date': new Date(dates.endDate), 'Test before': 0, 'Test after': 62.25 },
  });
});

it('explains every column of the workbook, in each language', async () => {
  await makeOneOfEverything(api);
  for (const lang of LANGUAGES) {
    const sheets = Object.entries(await sheetsOf(await bytesOf(api.admin.get('/exports/register.xlsx', { lang }))));
    const [, guide] = sheets.pop();
    expect(guide.flat().join()).not.toContain('[missing');
    for (const [name, [headings]] of sheets) {
      expect(guide.filter(([sheet, column]) => sheet === name && column).map(([, column]) => column)).toEqual(headings);
      expect(new Set(headings).size).toBe(headings.length);
    }
  }
});

it('gives tables whose ids join, and whose rows add up to the report’s figures', async () => {
  const projects = ['River', 'Lake'].map((name) => ({ name, startDate: '2020-01-01' }));
  const lists = await makeLists(api, projects);
  const distinct = (rows, column) => new Set(rows.map((row) => row[column]));
  const property = fc.asyncProperty(programmes, reportFilters, async (programme, filters) => {
    const held = await holdProgramme(api, programme, lists);
    for (const narrowed of [{}, withIds(filters, lists)]) {
      const query = { from: '2020-01-01', to: day(9), ...narrowed };
      const [people, courses, all, marks] = await Promise.all(
        ['people', 'courses', 'participations', 'marks'].map((table) => rowsOf(api.viewer, table, query)),
      );
      expect(distinct(people, 'id')).toEqual(distinct(all, 'studentId'));
      expect([...distinct(courses, 'id')]).toEqual(expect.arrayContaining([...distinct(all, 'courseId')]));
      const attended = all.filter(({ daysPresent }) => daysPresent > 0);
      const importedDays = all.reduce((sum, row) => sum + row.imported * row.daysPresent, 0);
      expect((await bodyOf(api.admin.get('/reports/period', query))).totals).toMatchObject({
        people: distinct(attended, 'studentId').size,
        participations: attended.length,
        completions: all.filter(({ completed }) => completed === '1').length,
        personDays: marks.filter(({ status }) => status === 'present').length + importedDays,
      });
    }
    await held.clear();
  });
  await fc.assert(property, { seed: 3, numRuns: 6, endOnFailure: true });
}, 120_000);

it('gives each row once when they fill many pages', async () => {
  const { db } = api.site;
  await api.make.course({ students: await api.make.students(1) });
  const copy = async (table, length, changes) => {
    const row = await db.selectFrom(table).selectAll().executeTakeFirst();
    await insertRows(
      db,
      table,
      Array.from({ length }, (_, index) => ({ ...row, ...changes(index) })),
    );
  };
  await copy('students', 3999, (index) => ({ id: `s${index}` }));
  await copy('courses', 250, (index) => ({ id: `c${index}` }));
  await copy('enrollments', 500, (index) => ({ studentId: `s${index}`, courseId: `c${index % 250}` }));

  const sizesOf = async (table, column, query) => {
    const ids = (await rowsOf(api.viewer, table, query)).map((row) => row[column]);
    return [ids.length, new Set(ids).size];
  };
  expect(await sizesOf('people', 'id')).toEqual([4000, 4000]);
  expect(await sizesOf('people', 'id', { kind: 'training' })).toEqual([501, 501]);
  expect(await sizesOf('participations', 'studentId')).toEqual([501, 501]);
});

it('keeps users’ text as text', async () => {
  const titles = ['=1+1', '@SUM(A1)', '-2+3', 'Nets;=1+1;', 'شباك, "صيد"', '007'];
  for (const title of titles) await api.make.course({ title });
  expect((await rowsOf(api.viewer, 'courses')).map(({ title }) => title).sort()).toEqual(
    ["'=1+1", "'@SUM(A1)", "'-2+3", "Nets;'=1+1;", 'شباك, "صيد"', '007'].sort(),
  );
  const { Courses } = await sheetsOf(await bytesOf(api.viewer.get('/exports/register.xlsx')));
  expect(new Set(Courses.slice(1).map(([, title]) => title))).toEqual(new Set(titles));
});

it('goes on to another sheet when one is full', async () => {
  const sheet = (name, rows) => ({ name, columns: [{ title: 'n', type: 'number' }], rows });
  const file = writeSpreadsheet([sheet('Full', [[1], [2]]), sheet('Marks', [[1], [2], [3], [4], [5]])], 'en', 2);
  expect(await sheetsOf(await buffer(file))).toEqual({
    Full: [['n'], [1], [2]],
    Marks: [['n'], [1], [2]],
    'Marks 2': [['n'], [3], [4]],
    'Marks 3': [['n'], [5]],
  });
});

describe('a data key', () => {
  it('tells who anyone is only if it was made to, and opens nothing else', async () => {
    const { records, addressOf } = await makeOneOfEverything(api);
    const address = `/students/${records.students.id}`;
    const numbers = { nationalId: '9081726354', phone: '46718293' };
    const student = await bodyOf(api.admin.put(address, { ...(await bodyOf(api.admin.get(address))), ...numbers }));
    const secrets = [
      student.fullName,
      student.birthDate,
      ...Object.values(numbers),
      addressOf(':code'),
      records.teachers.name,
    ];
    const toldTo = async (holder) => {
      const texts = await Promise.all(Object.keys(DATA_TABLES).map((table) => textOf(holder, table)));
      return secrets.filter((secret) => texts.join().includes(secret));
    };
    const named = await keyHolder({ withNames: true });
    expect(await toldTo(await keyHolder())).toEqual([]);
    expect(await toldTo(named)).toEqual(secrets);

    for (const { method, path } of ROUTES.filter(({ access }) => !['public', 'data'].includes(access)))
      expect([path, (await named[method](path)).status]).toEqual([path, 401]);
  });

  it('keeps to its project or its places, whatever it is asked', async () => {
    const { here, away } = await makeTwoStates(api);
    const [river, lake] = await Promise.all(
      ['River', 'Lake'].map((name) => post('/projects', { name, startDate: day() })),
    );
    const [resident, visitor, stranger] = await Promise.all([here, away, away].map(({ at }) => api.make.student(at)));
    const hold = async ({ at }, { id: projectId }, students) => {
      const course = await api.make.course({ ...at, projectId, students });
      await api.make.session(course, day(-1), students, ['present', 'present']);
      return course;
    };
    const ours = await hold(here, river, [visitor]);
    await hold(away, lake, [resident, stranger]);

    const ofProject = await keyHolder({ projectId: river.id });
    const ofPlace = await keyHolder({ regionIds: [here.state.id] });
    const idsOf = (rows) => rows.map(({ id }) => id).sort();
    expect(idsOf(await rowsOf(ofProject, 'people', { projectId: lake.id }))).toEqual([visitor.id]);
    expect(idsOf(await rowsOf(ofPlace, 'people'))).toEqual(idsOf([resident, visitor]));
    for (const holder of [ofProject, ofPlace]) {
      expect(await rowsOf(holder, 'courses')).toMatchObject([{ id: ours.id }]);
      expect(await rowsOf(holder, 'participations')).toMatchObject([{ studentId: visitor.id, completed: '' }]);
      expect(await rowsOf(holder, 'marks')).toMatchObject([{ studentId: visitor.id }]);
    }
  });

  it('serves as a Basic password, is stored nowhere, has its uses logged, and stops when revoked', async () => {
    const create = () => bodyOf(api.admin.post('/data-keys', { name: 'Ministry' }).set('Idempotency-Key', 'once'));
    const { id, key } = await create();
    expect(await create()).not.toHaveProperty('key');
    const fetchWith = (password) => api.nobody.get('/data/marks.csv').auth('anyone', password);

    await api.nobody
      .get('/data/marks.csv')
      .expect(401)
      .expect('WWW-Authenticate', /^Basic/);
    await fetchWith(`${key}0`).expect(401);
    await fetchWith(key).expect(200).expect('Content-Type', 'text/csv; charset=utf-8');
    await eventually(async () =>
      expect((await bodyOf(api.admin.get('/history', { userId: id }))).items).toMatchObject([
        { action: 'download', userName: 'Ministry', newValues: { dataFile: 'marks.csv' } },
      ]),
    );
    expect((await bodyOf(api.admin.get('/data-keys'))).items).toMatchObject([{ id, lastUsedAt: expect.any(String) }]);
    expect(JSON.stringify(await contentsOf(api.site))).not.toContain(key);

    await api.admin.delete(`/data-keys/${id}`).expect(204);
    await fetchWith(key).expect(401);
    expect(await bodyOf(api.admin.get('/data-keys'))).toMatchObject({ total: 0 });
  });

  it('stays revoked when an older backup is restored, and goes with a backup to another machine', async () => {
    const [source, target] = [await backendOnDisk(), await backendOnDisk()];
    const [kept, revoked] = [await keyHolder({}, source), await keyHolder({}, source)];
    const archive = await backUp(source.site);
    await source.admin.delete(`/data-keys/${revoked.id}`).expect(204);
    for (const { site } of [source, target]) await restore(site, archive);

    await revoked.get('/data/people.csv').expect(401);
    await apiClient(target.url, kept.key).get('/data/people.csv').expect(200);
  });
});
