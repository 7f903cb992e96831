import { bodyOf } from '../../dev/apiClient.js';
import { backendPerTest } from './support/backend.js';
import { bytesOf, sheetsOf } from './support/files.js';
import {
  addLists,
  causesOf,
  clerkCalls,
  fileOf,
  HEADINGS,
  idOf,
  line,
  sendFile,
  workbookOf,
} from './support/importFiles.js';
import { tableText } from './support/tableText.js';

const backend = backendPerTest();
beforeEach(() => addLists(backend));

const { send, run, students, names } = clerkCalls(backend);
const preview = (file, options) => run(file, options, { preview: true });

test('a cell is corrected, a row brought back and another skipped, without touching the file', async () => {
  const file = [
    ...fileOf({ born: '31/02/1990' }, { name: 'Ali Ba', id: '77' }, { name: 'Demba Sow', id: '77' }),
    'Total Diallo',
  ];
  expect((await preview(file)).rows).toMatchObject([
    { row: 2, outcome: 'failed', texts: { birthDate: '31/02/1990' } },
    { row: 3, outcome: 'new' },
    { row: 4, outcome: 'failed', reason: 'id_repeated' },
    { row: 5, outcome: 'leftOut', reason: 'total', cells: ['Total Diallo'] },
  ]);

  const missing = { gender: 'H', birthDate: '1980', village: 'Garak', specialty: 'Pisciculture' };
  await run(file, {
    corrections: [
      { row: 2, field: 'birthDate', text: '28/02/1990' },
      ...Object.entries(missing).map(([field, text]) => ({ row: 5, field, text })),
    ],
    choices: [
      { row: 3, action: 'skip' },
      { row: 5, action: 'read' },
    ],
  });
  expect(await names()).toEqual(['Awa Sy', 'Demba Sow', 'Total Diallo']);
});

test('a preview details the first rows of each sort, and any that the user has touched', async () => {
  const file = fileOf(...['1950', '1960', '1970', '1980'].map((born) => ({ born })));
  const { groups, rows } = await preview(file, { listed: 2, choices: [{ row: 5, action: 'read' }] });
  expect([groups, rows.map(({ row }) => row)]).toEqual([[{ outcome: 'new', reason: 'new', count: 4 }], [2, 3, 5]]);
});

describe('who a row is', () => {
  test('a newly given ID makes no new person, but another phone does', async () => {
    await run(fileOf({ name: 'عبد الله سي', phone: '46001122' }));
    const file = fileOf(
      { name: 'عبد الله سي', phone: '22000002' },
      { name: 'عبدالله سي', id: '77', phone: '+222 46 00 11 22' },
    );
    expect(await run(file)).toMatchObject({ created: 1, skipped: [{ row: 3 }], updated: 0 });
    expect((await students()).map(({ nationalId }) => nationalId)).toEqual([null, null]);
  });

  test('the ID of a plainly different person is a problem that names them, and enrolls nobody', async () => {
    await run(fileOf({ id: '77' }));
    const [{ id: holderId }] = await students();
    const { id: courseId } = await backend.make.course();
    const file = fileOf({ name: 'Demba Kane', gender: 'H', born: '1970', id: '77' });

    expect((await preview(file)).problems).toMatchObject([{ message: 'This national ID belongs to Awa Sy' }]);
    const answer = await bodyOf(send(file, { courseId }).set('Idempotency-Key', 'once'));
    expect(answer).toMatchObject({ enrolled: 0, problems: [{ code: 'id_held', holderId }] });
    expect(await tableText(backend, ['storedAnswers'])).not.toContain('Awa');
    expect(causesOf(await run(file, { choices: [{ row: 2, action: 'add' }] }))).toEqual([[2, 'id_held']]);
    expect(await run(file, { courseId, choices: [{ row: 2, action: 'same' }] })).toMatchObject({
      enrolled: 1,
      created: 0,
    });
  });

  test('rows that resemble someone are settled all at once, or one by one', async () => {
    await run(fileOf({}, { name: 'Binta Wade' }, { name: 'Coumba Tall' }));
    const [awa, , coumba] = await students();
    const born = '1995';
    const file = fileOf(
      { born },
      { name: 'Binta Wade', born },
      { name: 'Hawa Kane' },
      { name: 'Hawa Kane', born },
      { name: 'Néné Dia' },
    );
    expect(await preview(file)).toMatchObject({ created: 5, likely: [{ row: 2 }, { row: 3 }, { row: 5 }] });

    const choices = [
      { reason: 'likely', action: 'same' },
      { row: 3, action: 'add' },
      { row: 6, action: 'same', id: coumba.id },
    ];
    expect(await run(file, { choices })).toMatchObject({
      created: 2,
      skipped: [
        { row: 2, id: awa.id },
        { row: 6, id: coumba.id },
      ],
      leftOut: [{ row: 5, reason: 'repeat' }],
    });
  });
});

describe('a known person’s record', () => {
  const file = fileOf({ name: 'AWA SY', id: '77', phone: '22000001', village: 'Garak' });
  beforeEach(() => run(fileOf({ id: '77', born: '1994' })));

  test('is shown old beside new, and is left alone, filled in or updated as chosen', async () => {
    const [before] = await students();
    const garak = await idOf(backend, 'regions', 'Garak');
    expect((await preview(file)).rows[0].changes).toEqual([
      { field: 'birthDate', before: '1994', after: '1994-03-25', fills: true },
      { field: 'phone', before: null, after: '22000001', fills: true },
      { field: 'village', before: before.villageId, after: garak, fills: false },
    ]);
    await run(file);
    expect(await students()).toEqual([before]);

    const filled = { fullName: 'Awa Sy', birthDate: '1994-03-25', birthYearOnly: false, phone: '22000001' };
    expect(await run(file, { choices: [{ row: 2, action: 'fill' }] })).toMatchObject({ updated: 1 });
    expect(await students()).toMatchObject([{ ...filled, villageId: before.villageId }]);
    await run(fileOf({ id: '77', born: '1994', village: 'Garak' }), {
      choices: [{ reason: 'differs', action: 'update' }],
    });
    expect(await students({ regionId: await idOf(backend, 'regions', 'Bababé') })).toMatchObject([filled]);
  });

  test('follows its edited row of an export, while a copy of that row is not taken for it', async () => {
    const [{ id }] = await students();
    const [[headings, row]] = Object.values(await sheetsOf(await bytesOf(backend.clerk.get('/students/export.xlsx'))));
    expect((await preview(await workbookOf({ List: [headings, row] }))).groups).toMatchObject([
      { reason: 'registered' },
    ]);

    const edited = row.with(0, 'Hawa Sy').with(3, null).with(4, '22000001');
    const book = await workbookOf({ List: [headings, edited, edited.with(0, 'Binta Wade')] });
    const answer = await run(book, { choices: [{ reason: 'differs', action: 'update' }] });
    expect(causesOf(answer)).toEqual([[3, 'record_of_another']]);
    expect(await students()).toMatchObject([{ id, fullName: 'Hawa Sy', nationalId: null, phone: '22000001' }]);
    expect(await run(book, { choices: [{ reason: 'record_of_another', action: 'add' }] })).toMatchObject({
      created: 1,
    });
  });
});

test('an administrator creates the villages, cooperatives and specialties that a file names, with the import', async () => {
  const file = [
    `${HEADINGS};Coopérative`,
    line({ municipality: 'Boghé', village: 'Bakaw', specialty: 'Couture', cooperative: 'Bokk Jom' }),
    line({ name: 'Hawa Kane', village: 'Dioullom', cooperative: 'BOKK JOM' }),
    line({ name: 'Demba Sow', born: 'never', specialty: 'Unneeded' }),
  ];
  const { unknown } = await preview(file);
  const { parentId } = await bodyOf(backend.admin.get(`/regions/${await idOf(backend, 'regions', 'Garak')}`));
  expect(unknown.filter(({ creates }) => creates).map(({ value }) => value)).toEqual([
    'Bakaw, Boghé',
    'Couture',
    'Unneeded',
  ]);
  const matches = unknown.map(({ field, value }) => ({
    field,
    value,
    create: true,
    ...(value === 'Dioullom' && { parentId }),
  }));

  await send(file, { matches }).expect(403);
  expect(await bodyOf(sendFile(backend.admin, 'students', file, { matches }))).toMatchObject({
    created: 2,
    newItems: 4,
    failed: 1,
  });
  expect(await names({ cooperativeId: await idOf(backend, 'cooperatives', 'Bokk') })).toEqual(['Awa Sy', 'Hawa Kane']);
  expect(await names({ regionId: parentId })).toEqual(['Hawa Kane']);
});
