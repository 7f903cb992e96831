import { bodyOf } from '../../dev/apiClient.js';
import { day } from '../../dev/records.js';
import { backendPerFile } from './support/backend.js';
import { bytesOf, sheetsOf } from './support/files.js';
import { clientWith } from './support/twoStates.js';

const api = backendPerFile();
const NOBODY = [0, 0, 0, 0, null];
let gorgol, hamlet, project;

const coverage = async (query, client = api.viewer) => {
  const { level, items } = await bodyOf(client.get('/reports/coverage', query));
  const cellsOf = (row) => [row.registered, row.women, row.trained, row.womenTrained, row.lastSession];
  return { level, ...Object.fromEntries(items.map((row) => [row.name, cellsOf(row)])) };
};

beforeAll(async () => {
  const { make } = api;
  const post = (path, body) => bodyOf(api.admin.post(path, body));
  await make.place(['Assaba', 'Kiffa', 'Kouroudjel', 'Sani']);
  gorgol = await make.place(['Gorgol', 'Kaédi', 'Djéol', 'Guiraye']);
  hamlet = await post('/regions', { name: 'Hamlet', level: 'village', parentId: gorgol.municipality.id });
  project = await post('/projects', { name: 'River', startDate: day(-99) });
  const villageId = gorgol.village.id;
  const { id: cooperativeId } = await post('/cooperatives', { name: 'Takku', villageId });
  await post('/cooperatives', { name: 'Idle', villageId: (await make.basics()).villageId });

  const awa = await make.student({ villageId, cooperativeId });
  const oumar = await make.student({ villageId, gender: 'male' });
  const absentee = await make.student({ villageId });
  const outsider = await make.student({ cooperativeId });
  const hold = async (on, present, fields) => {
    const students = [...present, absentee];
    const course = await make.course({ students, startDate: day(on), endDate: day(on), ...fields });
    await make.session(course, day(on), students, [...present.map(() => 'present'), 'absent']);
  };
  await hold(-9, [awa, outsider], { villageId, projectId: project.id });
  await hold(-8, [awa]);
  await hold(-7, [oumar], { kind: 'awareness' });
  await hold(-6, [oumar], { endDate: day(0) });
});

it('counts people once, where they live, in every place, down to the villages', async () => {
  const ofGorgol = [3, 2, 1, 1, day(-6)];
  expect(await coverage()).toEqual({ level: 'state', Assaba: NOBODY, Gorgol: ofGorgol, Trarza: [1, 1, 1, 1, day(-9)] });
  expect(await coverage({ regionId: gorgol.state.id })).toEqual({
    level: 'village',
    Guiraye: ofGorgol,
    Hamlet: NOBODY,
  });
  expect(await coverage({ regionId: hamlet.id })).toEqual({ level: 'village', Hamlet: NOBODY });
  expect(await coverage({ projectId: project.id })).toMatchObject({ Gorgol: [3, 2, 1, 1, day(-9)] });
});

it('counts a cooperative’s members wherever they live, and downloads the same table', async () => {
  const Takku = [2, 2, 2, 2, day(-8)];
  expect(await coverage({ by: 'cooperative', regionId: gorgol.state.id })).toEqual({ level: 'cooperative', Takku });
  const file = await bytesOf(api.viewer.get('/reports/coverage.xlsx', { by: 'cooperative', lang: 'fr' }));
  expect((await sheetsOf(file)).Couverture.slice(1)).toEqual([
    ['Idle', 'Breun', ...NOBODY],
    ['Takku', 'Guiraye', 2, 2, 2, 2, new Date(day(-8))],
  ]);
});

it('keeps to the places and courses of a limited viewer who sees no names', async () => {
  const limitedTo = ({ id }) => clientWith(api, { role: 'viewer', figuresOnly: true, regionIds: [id] });
  const [ofState, ofVillage] = [await limitedTo(gorgol.state), await limitedTo(gorgol.village)];
  const Guiraye = [3, 2, 1, 1, day(-9)];
  expect(await coverage({}, ofState)).toEqual({ level: 'village', Guiraye, Hamlet: NOBODY });
  expect(await coverage({}, ofVillage)).toEqual({ level: 'village', Guiraye });
  expect(await coverage({ regionId: hamlet.id }, ofVillage)).toEqual({ level: 'village' });
  expect(await coverage({ by: 'cooperative' }, ofState)).toEqual({
    level: 'cooperative',
    Takku: [2, 2, 2, 2, day(-9)],
  });
});

it('gives the last session of a place where nobody has been trained, however long ago', async () => {
  const { state, village } = await api.make.place(['Tagant', 'Tidjikja', 'Rachid', 'Iriji']);
  const students = [await api.make.student({ villageId: village.id })];
  const course = await api.make.course({ students, kind: 'awareness', startDate: day(-50), endDate: day(-50) });
  await api.make.session(course, day(-50), students, ['present']);
  expect((await coverage())[state.name]).toEqual([1, 1, 0, 0, day(-50)]);
});
