import { holdsWords, nameKeyOf, searchWords } from '../../common/rules/text.js';
import { bodyOf } from '../../dev/apiClient.js';
import { backendPerFile } from './support/backend.js';

const api = backendPerFile();
const PHONES = {
  'Awa Sy': '46001122',
  'Binta Wade': '22236554433',
  'Coumba N Diaye': '0550123456',
  'Sidi Ahmed Kane': '213650123456',
  'عبد الله سالم': null,
  'عبدالله بلال': null,
};

const found = async (route, query) =>
  (await bodyOf(api.viewer.get(route, query))).items.map((item) => item.fullName ?? item.name ?? item.title);

beforeAll(async () => {
  for (const [fullName, phone] of Object.entries(PHONES)) await api.make.student({ fullName, phone });
});

test.each([
  ['Awa', ['Awa Sy']],
  ['wade bint', ['Binta Wade']],
  ['N’Diaye', ['Coumba N Diaye']],
  ['sidiahmed', ['Sidi Ahmed Kane']],
  ['edka', []],
  ['عبدالله', ['عبد الله سالم', 'عبدالله بلال']],
  ['عبد الله', ['عبد الله سالم', 'عبدالله بلال']],
])(
  '"%s" is found within a word or from the start of one, in the register and in a list on screen',
  async (search, names) => {
    expect(await found('/students', { search })).toEqual(names);
    expect(Object.keys(PHONES).filter((name) => holdsWords(nameKeyOf(name), searchWords(search)))).toEqual(names);
  },
);

test('teachers, courses and places are searched in the same way', async () => {
  for (const name of ['Binta Wade', 'Awa Sy']) {
    await api.make.teacher({ name });
    await api.make.course({ title: name });
    await api.make.place([name, 'B', 'C', 'D']);
  }
  for (const route of ['/teachers', '/courses', '/regions']) {
    const names = await found(route, { search: 'awa' });
    expect(names).toContain('Awa Sy');
    expect(names).not.toContain('Binta Wade');
  }
});

test.each([
  ['46 00 11 22', ['Awa Sy']],
  ['+222 46 00 11 22', ['Awa Sy']],
  ['٤٦٠٠١١', ['Awa Sy']],
  ['36.55.44.33', ['Binta Wade']],
  ['00222 36554433', ['Binta Wade']],
  ['+213 550 12 34 56', ['Coumba N Diaye']],
  ['0650123456', ['Sidi Ahmed Kane']],
  ['46001123', []],
])('the phone %s is found with or without its country code', async (search, names) => {
  expect(await found('/students', { search })).toEqual(names);
});

test('a qualification is whole words on one line', async () => {
  await api.make.teacher({ name: 'Kane', qualifications: ['BTS Pêche', 'Master Aquaculture', 'Capitaine'] });
  await api.make.teacher({ name: 'Ly', qualifications: ['BTS', 'Aquaculture'] });
  await api.make.teacher({ name: 'Sow', qualifications: ['CAP', 'bts aquaculture'] });
  expect(await found('/teachers', { qualification: 'BTS Aquaculture' })).toEqual(['Sow']);
  expect(await found('/teachers', { qualification: 'CAP' })).toEqual(['Sow']);
});

test('students and courses sort by the name of their village that the language shows', async () => {
  const { municipality } = await api.make.place(['Brakna', 'Rosso', 'Rosso', 'Rosso']);
  for (const [name, nameAr] of [
    ['Garak', 'كرك'],
    ['Tékane', 'أنتيكان'],
    ['جدر', null],
  ]) {
    const village = { name, nameAr, level: 'village', parentId: municipality.id };
    const { id: villageId } = await bodyOf(api.admin.post('/regions', village));
    await api.make.student({ fullName: name, villageId });
    await api.make.course({ title: name, villageId });
  }
  for (const route of ['/students', '/courses']) {
    const inOrder = (lang) => found(route, { regionId: municipality.id, sort: 'village', lang });
    expect(await inOrder('ar')).toEqual(['Tékane', 'جدر', 'Garak']);
    expect(await inOrder('fr')).toEqual(['Garak', 'Tékane', 'جدر']);
  }
});
