import { bodyOf } from '../../dev/apiClient.js';
import { addQuestions } from './support/askedRegister.js';
import { backendPerTest } from './support/backend.js';
import { bytesOf, sheetsOf } from './support/files.js';
import { addLists, causesOf, clerkCalls, HEADINGS, line, noticesOf, sendFile } from './support/importFiles.js';

const backend = backendPerTest();
const { run, students } = clerkCalls(backend);
const ASKED = `${HEADINGS};Q7. Handicap (oui/non);activité principale;Household size;Name of the boat`;
let livelihood, disability, household, boat;

beforeEach(async () => {
  await addLists(backend);
  ({ livelihood, disability, household, boat } = await addQuestions(backend.admin));
});

const answersByName = async () =>
  Object.fromEntries((await students()).map(({ fullName, answers }) => [fullName, answers]));

test('columns named after questions are read, and a cell that fits no answer fails its row until mended', async () => {
  const file = [
    ASKED,
    `${line({ name: 'Awa Sy' })};Oui;PECHE;7;Jaam`,
    `${line({ name: 'Binta Ba' })};لا;None;n/a;-`,
    `${line({ name: 'Coumba Ly' })};peut-être;Mines;sept;`,
  ];
  const result = await run(file);
  expect(causesOf(result)).toEqual(['yes_or_no', 'choice_unknown', 'answer_number'].map((code) => [4, code]));
  expect(noticesOf(result)).toEqual({ read_as_empty: [3] });
  const [[headings]] = Object.values(
    await sheetsOf(await bytesOf(sendFile(backend.clerk, 'students/failed-rows.xlsx', file, {}, { lang: 'fr' }))),
  );
  expect(headings).toEqual(expect.arrayContaining(['Handicap', 'Activité principale']));

  const mended = [
    [disability, 'non'],
    [livelihood, 'Trade'],
    [household, ''],
  ];
  await run(file, { corrections: mended.map(([{ id }, text]) => ({ row: 4, field: `answers.${id}`, text })) });
  expect(await answersByName()).toEqual({
    'Awa Sy': { [disability.id]: true, [livelihood.id]: 'fishing', [household.id]: 7, [boat.id]: 'Jaam' },
    'Binta Ba': { [disability.id]: false, [livelihood.id]: 'none' },
    'Coumba Ly': { [disability.id]: false, [livelihood.id]: 'trade' },
  });
});

test('a survey fills in the answers of those registered, leaves their others, and can be undone', async () => {
  await run([ASKED, `${line({})};oui;;4;Jaam`]);
  const before = await answersByName();
  const survey = [`${HEADINGS};Main livelihood;Household size`, `${line({ phone: '22000001' })};Farming;9`];
  const { id } = await run(survey, { choices: [{ row: 2, action: 'fill' }] });
  expect(await answersByName()).toEqual({ 'Awa Sy': { ...before['Awa Sy'], [livelihood.id]: 'farming' } });

  const { plan } = await bodyOf(backend.clerk.get(`/imports/${id}/undo`));
  await bodyOf(backend.clerk.delete(`/imports/${id}`).query({ plan }));
  expect(await answersByName()).toEqual(before);
});

test('an export holds every answer, and is read back to the same', async () => {
  await run([ASKED, `${line({})};non;None;2,5;None`]);
  const before = await answersByName();
  expect(Object.values(before['Awa Sy']).sort()).toEqual([2.5, 'None', false, 'none']);
  const bytes = await bytesOf(backend.clerk.get('/students/export.xlsx', { lang: 'ar' }));
  await backend.clerk.delete(`/students/${(await students())[0].id}`).expect(204);
  expect(noticesOf(await run(bytes))).toEqual({});
  expect(await answersByName()).toEqual(before);
});
