import Papa from 'papaparse';
import { findRow } from '../../common/queries/rows.js';
import { holdsWords, nameKeyOf, searchWords } from '../../common/rules/text.js';
import { studentColumns } from '../../common/writes/students.js';
import { insertRows } from '../../common/writes/writer.js';
import { bodyOf } from '../../dev/apiClient.js';
import { inventPerson, seededChance } from '../../dev/inventedPeople.js';
import { backendPerFile } from './support/backend.js';
import { bytesOf } from './support/files.js';
import { clientWith } from './support/twoStates.js';

// Large enough for the short cuts that lists take, and for reads to move to a worker.
const SIZE = 20_200;

const api = backendPerFile({ sqliteFile: undefined });
let students, question, guiraye;

const inOrderOf = (keyOf) => (first, second) => (keyOf(first) > keyOf(second)) - (keyOf(first) < keyOf(second));

beforeAll(async () => {
  const chance = seededChance('long lists');
  const { specialtyId } = await api.make.basics();
  const villageAt = async (...path) => findRow(api.site.db, 'regions', { id: (await api.make.place(path)).village.id });
  guiraye = await villageAt('Gorgol', 'Kaédi', 'Djéol', 'Guiraye');
  const sani = await villageAt('Assaba', 'Kiffa', 'Kouroudjel', 'Sani');
  question = await bodyOf(api.admin.post('/questions', { name: 'Owns a boat', about: 'student', type: 'yesNo' }));
  students = Array.from({ length: SIZE }, (_, index) => {
    const [person, village] = [inventPerson(chance, index), index % 50 ? sani : guiraye];
    const answers = { [question.id]: index % 1000 ? person.birthDate > '1970' : null };
    const columns = studentColumns({ ...person, villageId: village.id, specialtyId, answers }, village);
    return { ...columns, id: chance.id(), birthYearOnly: 0, updatedAt: new Date().toISOString(), stamp: 1 };
  }).sort(inOrderOf(({ nameKey, id }) => `${nameKey}\t${id}`));
  await api.site.db.transaction().execute((db) => insertRows(db, 'students', students));
});

const expectPage = async (query, matches, client = api.admin) => {
  const { page = 1, pageSize = 50 } = query;
  const { items, total } = await bodyOf(client.get('/students', query));
  const expected = matches.slice((page - 1) * pageSize, page * pageSize);
  expect([total, ...items.map(({ id }) => id)]).toEqual([matches.length, ...expected.map(({ id }) => id)]);
};

test('a search counts each match once, wherever its page ends among namesakes', async () => {
  const namesake = students.find(({ nameKey }, index) => nameKey === students[index + 2]?.nameKey);
  for (const search of [namesake.fullName, 'iallo', 'احمد', 'zzzz']) {
    const matches = students.filter(({ fullName }) => holdsWords(nameKeyOf(fullName), searchWords(search)));
    for (const pageSize of [1, 2, 3, 50]) await expectPage({ search, pageSize }, matches);
    await expectPage({ search, pageSize: 2, page: 2 }, matches);
  }
});

test('a list by answer is the same whether the answer is rare, common, or missing from the head of the list', async () => {
  const byBirth = inOrderOf(({ birthDate }) => birthDate);
  const owners = students.filter(({ answers }) => answers?.includes('true'));
  const query = { answer: `${question.id}:true`, sort: 'birthDate' };
  const youngestFirst = owners.toSorted((first, second) => byBirth(second, first));
  await expectPage(query, owners.toSorted(byBirth));
  for (const page of [1, 20, 21]) await expectPage({ ...query, order: 'desc', page }, youngestFirst);
  await expectPage(
    { answer: `${question.id}:notAsked` },
    students.filter(({ answers }) => !answers),
  );
});

test('in a worker too, a limited user reads only their places', async () => {
  const clerk = await clientWith(api, { role: 'clerk', regionIds: [guiraye.stateId] });
  const seen = students.filter(({ villageId }) => villageId === guiraye.id);
  expect(seen).toHaveLength(SIZE / 50);
  await expectPage({}, seen, clerk);
  expect((await bodyOf(clerk.get('/dashboard'))).students).toBe(seen.length);
  expect((await bodyOf(clerk.get('/reference'))).questions).toMatchObject([{ id: question.id }]);

  const { batches, more } = await bodyOf(clerk.get('/changes'));
  expect([more, batches.find(({ table }) => table === 'students').rows.length]).toEqual([false, seen.length]);
  expect((await clerk.get('/changes', { cursor: 'lost' }).expect(400)).body.fieldCodes).toEqual({ cursor: 'invalid' });
});

test('people.csv has everyone once', async () => {
  const text = String(await bytesOf(api.viewer.get('/data/people.csv')));
  const idsOf = (rows) => rows.map(({ id }) => id).sort();
  expect(idsOf(Papa.parse(text, { header: true, skipEmptyLines: true }).data)).toEqual(idsOf(students));
});
