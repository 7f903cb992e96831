import { randomUUID } from 'node:crypto';
import { bodyOf } from '../../dev/apiClient.js';
import { day } from '../../dev/records.js';
import { backendPerFile } from './support/backend.js';

const api = backendPerFile();

const get = (url, params) => bodyOf(api.admin.get(url, params));
const propose = (fields) => bodyOf(api.clerk.post('/village-proposals', fields).expect(201));
const proposeCooperative = (fields) => bodyOf(api.clerk.post('/cooperative-proposals', fields).expect(201));
const merge = (table, { id }, into) => api.admin.post(`/${table}/${id}/merge`, { intoId: into.id });
const codeOf = async (request) => (await request).body.code;

const newMunicipality = async () => {
  let parentId = null;
  for (const level of ['state', 'department', 'municipality'])
    ({ id: parentId } = await bodyOf(api.admin.post('/regions', { name: randomUUID(), level, parentId })));
  return parentId;
};

it('lets a clerk use a proposed village at once, and an administrator rename and confirm it', async () => {
  const village = await propose({ name: ' Keur  Massene', parentId: await newMunicipality(), proposed: false });
  expect(village).toMatchObject({ name: 'Keur Massene', level: 'village', proposed: true });
  await api.make.student({ villageId: village.id });

  const url = `/regions/${village.id}`;
  expect(await bodyOf(api.admin.put(url, { ...village, name: 'Keur Macène' }))).toMatchObject({ proposed: true });
  expect(await bodyOf(api.admin.post(`${url}/confirm`))).toMatchObject({ name: 'Keur Macène', proposed: false });
});

it('takes a village only under a municipality, and a cooperative only in a village', async () => {
  const parentId = await newMunicipality();
  const village = await propose({ name: 'Dara', parentId });
  expect(await codeOf(api.clerk.post('/village-proposals', { name: 'X', parentId: village.id }))).toBe('wrong_level');
  expect(await codeOf(api.clerk.post('/village-proposals', { name: 'X' }))).toBe('invalid_input');
  expect(await codeOf(api.clerk.post('/cooperative-proposals', { name: 'X', villageId: parentId }))).toBe(
    'not_a_village',
  );
  expect(await codeOf(merge('regions', village, { id: parentId }))).toBe('not_a_village');
  expect(await codeOf(merge('regions', { id: parentId }, village))).toBe('not_a_village');
  expect(await codeOf(merge('regions', village, village))).toBe('merge_into_itself');
});

it('makes one of the same name under the same parent, in any language, and keeps the id sent as its alias', async () => {
  const parentId = await newMunicipality();
  const listed = await bodyOf(
    api.admin.post('/regions', { name: 'Tékane', nameAr: 'انتيكان', level: 'village', parentId }),
  );
  const [id, cooperativeId] = [randomUUID(), randomUUID()];
  expect(await propose({ id, name: 'TEKANE', parentId })).toEqual(listed);
  expect(await propose({ name: 'انتيكان', parentId })).toEqual(listed);
  expect(await propose({ name: 'Tékane', parentId: await newMunicipality() })).toMatchObject({ proposed: true });

  const cooperative = await proposeCooperative({ name: 'Takku', villageId: listed.id });
  expect(await proposeCooperative({ id: cooperativeId, name: 'takku', villageId: id })).toEqual(cooperative);
  const student = await api.make.student({ villageId: id, cooperativeId });
  expect(student).toMatchObject({ villageId: listed.id, cooperativeId: cooperative.id });
  expect(await get(`/regions/${id}`)).toEqual(listed);
  expect(await get('/students', { regionId: id })).toMatchObject({ total: 1 });
  expect(await codeOf(api.admin.post('/regions', { id, name: 'Other', level: 'village', parentId }))).toBe('id_taken');
});

it('leads a spelling that was merged away to the item kept, from where either lay and nowhere else', async () => {
  const [here, there] = [await newMunicipality(), await newMunicipality()];
  const [misspelt, kept] = [
    await propose({ name: 'Breune', parentId: here }),
    await propose({ name: 'Breun', parentId: there }),
  ];
  const [former, cooperative] = [
    await proposeCooperative({ name: 'Bok Diom', villageId: misspelt.id }),
    await proposeCooperative({ name: 'Bokk Jom', villageId: (await api.make.basics()).villageId }),
  ];
  await api.make.student({ cooperativeId: former.id });
  await bodyOf(merge('cooperatives', former, cooperative));
  await bodyOf(merge('regions', misspelt, kept));

  for (const parentId of [here, there]) expect((await propose({ name: 'BREUNE', parentId })).id).toBe(kept.id);
  expect(await propose({ name: 'Breune', parentId: await newMunicipality() })).toMatchObject({ name: 'Breune' });
  expect((await proposeCooperative({ name: 'Bok Diom', villageId: kept.id })).id).toBe(cooperative.id);
  expect(await get('/students', { cooperativeId: former.id })).toMatchObject({ total: 1 });
  expect(await get('/dashboard', { cooperativeId: former.id })).toMatchObject({ students: 1 });
});

it('moves everything in a merge, leaves each `updatedAt`, and leads late writes through any number of merges', async () => {
  const [here, there] = [await newMunicipality(), await newMunicipality()];
  const [first, second] = [
    await propose({ name: 'Ndiago', parentId: here }),
    await propose({ name: 'Diago', parentId: here }),
  ];
  const kept = await propose({ name: 'N’Diago', parentId: there });
  await bodyOf(api.admin.post(`/regions/${first.id}/confirm`));
  const [twin, keptTwin, alone] = [
    await proposeCooperative({ name: 'Bokk Jom', villageId: first.id }),
    await proposeCooperative({ name: 'bokk jom', villageId: kept.id }),
    await proposeCooperative({ name: 'Njaboot', villageId: first.id }),
  ];
  const student = await api.make.student({ villageId: first.id, cooperativeId: twin.id });
  const { id } = await api.make.course({ villageId: first.id, endDate: day(-1) });
  const course = await bodyOf(api.clerk.post(`/courses/${id}/archive`));

  await bodyOf(merge('regions', first, second));
  expect(await bodyOf(merge('regions', second, kept))).toMatchObject({ id: kept.id, proposed: false });

  const moved = ({ updatedAt }) => ({ villageId: kept.id, municipalityId: there, updatedAt });
  expect(await get(`/students/${student.id}`)).toMatchObject({ ...moved(student), cooperativeId: keptTwin.id });
  expect(await get(`/courses/${id}`)).toMatchObject(moved(course));
  expect((await get('/cooperatives', { regionId: there })).items).toMatchObject([
    { id: keptTwin.id },
    { id: alone.id },
  ]);
  expect(await get('/regions', { parentId: here })).toMatchObject({ total: 0 });

  const late = await bodyOf(api.clerk.put(`/students/${student.id}`, { ...student, phone: '22334455' }));
  expect(late).toMatchObject({ villageId: kept.id, cooperativeId: keptTwin.id, phone: '22334455' });
  expect(await api.make.course({ villageId: first.id })).toMatchObject({ villageId: kept.id });

  await bodyOf(merge('cooperatives', keptTwin, alone));
  expect(await get(`/students/${student.id}`)).toMatchObject({ cooperativeId: alone.id, updatedAt: late.updatedAt });
  expect(await codeOf(merge('regions', kept, first))).toBe('merge_into_itself');
});
