import { bodyOf } from '../../dev/apiClient.js';
import { backendPerFile } from './support/backend.js';

const api = backendPerFile();

describe('the region tree', () => {
  it('takes a region only one level below its parent', async () => {
    const { state, village } = await api.make.place();
    for (const region of [
      { level: 'village', parentId: state.id },
      { level: 'department' },
      { level: 'state', parentId: village.id },
    ]) {
      expect((await api.admin.post('/regions', { name: 'Misplaced', ...region })).body.code).toBe('wrong_level');
    }
  });

  it('renames a region but never moves it', async () => {
    const [here, there] = [await api.make.place(), await api.make.place()];
    const path = `/regions/${here.department.id}`;
    expect((await api.admin.put(path, { ...here.department, parentId: there.state.id })).body.code).toBe(
      'region_fixed',
    );
    expect((await api.admin.put(path, { ...here.department, name: 'Rosso' })).body.name).toBe('Rosso');
  });

  it('deletes a region only once nothing is under it', async () => {
    const { department, municipality, village } = await api.make.place();
    expect((await api.admin.delete(`/regions/${department.id}`).expect(409)).body.message).toBe('In use by 1 record');
    for (const { id } of [village, municipality, department]) await api.admin.delete(`/regions/${id}`).expect(204);
  });

  it('lists the regions under a parent, or anywhere within a place', async () => {
    const { state, department, village } = await api.make.place();
    expect((await bodyOf(api.viewer.get('/regions', { parentId: state.id }))).items).toEqual([department]);
    expect((await bodyOf(api.viewer.get('/regions', { regionId: state.id, level: 'village' }))).items).toEqual([
      village,
    ]);
  });
});

describe('names among siblings', () => {
  it('are the same whatever their case, accents and spacing, but differ by a hamza', async () => {
    const { municipality } = await api.make.place();
    const add = (name, parentId = municipality.id) => api.admin.post('/regions', { name, level: 'village', parentId });
    await add('Dar El Béïda').expect(201);
    await add('DAREL  beida').expect(409);
    await add('Dar El Béïda', (await api.make.place()).municipality.id).expect(201);
    await add('أمل').expect(201);
    await add('امل').expect(201);
  });
});

describe('"In use"', () => {
  it('counts every record that points at the item', async () => {
    const { id } = await api.make.specialty();
    const subject = await bodyOf(api.admin.post('/subjects', { name: 'Ponds', specialtyId: id }));
    await api.make.student({ specialtyId: id });
    await api.make.student({ extraSpecialtyId: id });
    await api.make.teacher({ specialtyIds: [id] });
    await api.make.course({ specialtyId: id, subjectIds: [subject.id] });
    expect((await api.admin.delete(`/specialties/${id}`)).body).toMatchObject({
      code: 'in_use',
      message: 'In use by 5 records',
    });
    expect((await api.admin.delete(`/subjects/${subject.id}`)).body.values).toEqual({ count: 1 });
  });
});

it('adds the five training fields once, skipping one that exists under any of its names', async () => {
  await api.make.specialty('pisciculture');
  expect((await bodyOf(api.admin.post('/specialties/training-fields'))).items).toHaveLength(4);
  expect((await bodyOf(api.admin.post('/specialties/training-fields'))).items).toEqual([]);
});
