import { bodyOf } from '../../dev/apiClient.js';
import { backendPerFile } from './support/backend.js';

const api = backendPerFile();

beforeAll(async () => {
  const villageNamed = async (state, name) => (await api.make.place([state, 'Rosso', 'Rosso', name])).village.id;
  const [zire, breun, otherBreun] = [
    await villageNamed('Brakna', 'Ziré'),
    await villageNamed('Gorgol', 'Breun'),
    await villageNamed('Tagant', 'breun'),
  ];
  const { id: drying } = await api.make.specialty('Drying');
  const [awa, , , demba] = await Promise.all([
    api.make.student({ fullName: 'Awa', villageId: zire, birthDate: '1990-01-01' }),
    api.make.student({ fullName: 'Binta', villageId: breun, birthDate: '1970-01-01' }),
    api.make.student({ fullName: 'Cheikh', villageId: otherBreun, birthDate: '1980-01-01', gender: 'male' }),
    api.make.student({ fullName: 'Demba', villageId: breun, birthDate: '1970-01-01', gender: 'male' }),
    api.make.student({ fullName: 'Fatou', villageId: zire, birthDate: '1960-01-01', specialtyId: drying }),
  ]);
  await api.make.course({ students: [awa, demba] });
  await api.make.course({ students: [demba] });
});

test.each([
  ['village', 'asc', 'Binta Cheikh Demba Awa Fatou'],
  ['village', 'desc', 'Awa Fatou Binta Cheikh Demba'],
  ['gender', 'desc', 'Cheikh Demba Awa Binta Fatou'],
  ['birthDate', 'asc', 'Fatou Binta Demba Cheikh Awa'],
  ['specialty', 'asc', 'Fatou Awa Binta Cheikh Demba'],
  ['courseCount', 'desc', 'Demba Awa Binta Cheikh Fatou'],
])('students sort by %s, %s, and then by name, from page to page', async (sort, order, names) => {
  const pages = await Promise.all(
    [1, 2, 3, 4].map((page) => bodyOf(api.viewer.get('/students', { sort, order, page, pageSize: 2 }))),
  );
  expect(pages.flatMap(({ items }) => items.map(({ fullName }) => fullName)).join(' ')).toBe(names);
  expect(pages.map(({ total }) => total)).toEqual([5, 5, 5, 5]);
});

test('a sort by village keeps the filters', async () => {
  const { items } = await bodyOf(api.viewer.get('/students', { sort: 'village', gender: 'female' }));
  expect(items.map(({ fullName }) => fullName)).toEqual(['Binta', 'Awa', 'Fatou']);
});
