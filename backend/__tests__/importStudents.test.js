import { LANGUAGES } from '../../common/locales/index.js';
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
  noticesOf,
  sendFile,
  workbookOf,
} from './support/importFiles.js';
import { tableText } from './support/tableText.js';

const backend = backendPerTest();
beforeEach(() => addLists(backend));

const { send, run, students, names } = clerkCalls(backend);

test('good rows become the same records as the form makes, and the others are reported in the language asked', async () => {
  const file = fileOf(
    { id: '001234', phone: '22 00 00 01' },
    { name: 'Demba Sy', born: '31/02/1990' },
    { name: 'Hawa Kane', id: '001234' },
  );
  const answer = await run(file, {}, { lang: 'fr' });

  expect(answer).toMatchObject({ created: 1, existing: 0, failed: 2 });
  expect(answer.problems).toMatchObject([
    { row: 3, column: 'Date de naissance', code: 'date_invalid' },
    { row: 4, column: 'NNI', code: 'id_repeated', message: 'La ligne 2 porte le même numéro national' },
  ]);
  const [{ id }] = await students({ search: 'awa', regionId: await idOf(backend, 'regions', 'Brakna') });
  const imported = await bodyOf(backend.clerk.get(`/students/${id}`));
  const typed = await bodyOf(backend.clerk.post('/students', { ...imported, id: null, nationalId: null }));
  expect(imported).toMatchObject({
    ...typed,
    id,
    nationalId: '001234',
    phone: '22000001',
    updatedAt: imported.updatedAt,
  });
});

test('a list of ages with no IDs adds nobody a year later, but a namesake of another age is new', async () => {
  const listOf = (...ages) => [
    'Nom complet;Sexe;Âge;Village;Spécialité',
    ...ages.map((age) => `Awa Sy;F;${age};Thidé;Pisciculture`),
  ];
  const yearBefore = (date) => date.replace(/^\d{4}/, (year) => year - 1);
  await run(listOf(30, 31));
  for (const { id, birthDate, updatedAt } of await students()) {
    const asOfLastYear = { birthDate: yearBefore(birthDate), updatedAt: yearBefore(updatedAt) };
    await backend.site.db.updateTable('students').set(asOfLastYear).where('id', '=', id).execute();
  }
  expect(await run(listOf(31, 30, 27))).toMatchObject({ created: 1, skipped: [{ row: 2 }, { row: 3 }] });
});

test('a large file lands whole, is known again whole, and is undone whole', async () => {
  const rows = Array.from({ length: 1100 }, (_, row) => ({
    name: `Awa ${row}`,
    id: row % 2 ? row : '',
    remark: 'x'.repeat(2000),
  }));
  const file = [`${HEADINGS};Remarque`, ...rows.map(line)];
  const { id, created } = await run(file);
  expect([created, (await run(file)).existing]).toEqual([1100, 1100]);
  expect(await bodyOf(backend.clerk.delete(`/imports/${id}`))).toMatchObject({ removed: 1100 });
});

test('a preview writes nothing', async () => {
  const stampNow = () => backend.site.db.selectFrom('serverState').select('stamp').execute();
  const before = await stampNow();
  expect(await run(fileOf({}), {}, { preview: true })).toMatchObject({ id: null, created: 1 });
  expect(await stampNow()).toEqual(before);
});

describe('nobody is added twice', () => {
  test('a row exists by its ID, or without one by name, gender, birth date and village, one row to one record', async () => {
    await run(fileOf({ id: '77' }, {}));
    const answer = await run(
      fileOf({ name: 'AWA  SY' }, {}, { name: 'Hawa Sy', id: '77' }, { village: 'Garak' }, { id: '78' }),
    );

    expect(answer).toMatchObject({ created: 3, existing: 2, skipped: [{ row: 2 }, { row: 4 }] });
    expect(noticesOf(answer)).toEqual({ other_name: [4], twin_rows: [3] });
  });

  test('by the same file sent twice at once', async () => {
    const file = fileOf({ id: '77' }, {}, {});
    const answers = await Promise.all([run(file), run(file)]);
    expect(answers.map(({ created }) => created).sort()).toEqual([0, 3]);
  });

  test.each(LANGUAGES)('by our own export in %s', async (lang) => {
    await run(
      fileOf(
        { id: '0012', phone: '22000001' },
        { name: '=Hawa', born: '1979' },
        { name: 'مريم منت سيدي', municipality: 'Bababé', village: 'Médina' },
      ),
    );
    const villageId = await idOf(backend, 'regions', 'Garak');
    const cooperative = await bodyOf(backend.admin.post('/cooperatives', { name: 'Bokk Jom', villageId }));
    await backend.make.student({
      cooperativeId: cooperative.id,
      extraSpecialtyId: await idOf(backend, 'specialties', 'farming'),
    });

    const exported = await bytesOf(backend.clerk.get('/students/export.xlsx', { lang }));
    expect(await run(exported)).toMatchObject({ created: 0, existing: 4, problems: [] });
  });
});

describe('options', () => {
  test('an unknown value is listed once, and one match settles all its rows', async () => {
    const file = fileOf({ gender: '2', village: 'Médina' }, { name: 'Hawa Kane', gender: '2', village: 'MEDINA' });
    const { unknown } = await run(file, {}, { preview: true });
    expect(unknown).toMatchObject([
      { field: 'village', value: 'Médina', count: 2 },
      { field: 'gender', value: '2', count: 2 },
    ]);

    const villageId = unknown[0].candidates[1];
    const matches = [
      { field: 'gender', value: '2', to: 'female' },
      { field: 'village', value: 'Médina', to: villageId },
    ];
    await run(file, { matches });
    expect(await names({ gender: 'female', regionId: villageId })).toEqual(['Awa Sy', 'Hawa Kane']);
  });

  test('a missing column stops the import until it has a default', async () => {
    const file = ['Prénom;Nom;Sexe;Age;Village', 'Awa;Sy;F;30;Thidé'];
    expect((await send(file)).body).toMatchObject({ code: 'import_columns_missing', values: { columns: 'Specialty' } });
    const specialty = await idOf(backend, 'specialties', 'processing');
    await run(file, { defaults: { specialty } });
    expect(await names({ specialtyId: specialty })).toEqual(['Awa Sy']);
  });

  test('a default village must be a village', async () => {
    const defaults = { village: await idOf(backend, 'regions', 'Brakna') };
    expect(causesOf(await run(fileOf({ village: '' }), { defaults }))).toEqual([[2, 'missing_regions']]);
  });

  test('everyone is enrolled, new or known, and nobody is added when the seats are too few', async () => {
    await run(fileOf({}));
    const { id: courseId } = await backend.make.course({ capacity: 2 });
    const refused = await send(fileOf({}, { name: 'Hawa Kane' }, { name: 'Binta Wade' }), { courseId });
    expect([refused.status, refused.body.code, await names()]).toEqual([409, 'course_full', ['Awa Sy']]);

    const file = fileOf({}, { name: 'Hawa Kane' });
    expect(await run(file, { courseId })).toMatchObject({ created: 1, enrolled: 2 });
    expect(await run(file, { courseId })).toMatchObject({ created: 0, enrolled: 0 });
    expect(await names({ courseId })).toEqual(['Awa Sy', 'Hawa Kane']);
  });
});

test('a repeated key gets the first answer, and nothing kept of an import holds a person’s details', async () => {
  await run(fileOf({}));
  const file = fileOf({}, { name: 'Demba Sow', phone: '4455' });
  const first = await bodyOf(send(file).set('Idempotency-Key', 'once'));
  expect(await bodyOf(send(file).set('Idempotency-Key', 'once'))).toEqual(first);

  await backend.clerk.delete(`/students/${first.skipped[0].id}`).expect(204);
  expect(await tableText(backend, ['imports', 'storedAnswers', 'history'])).not.toMatch(/Awa|Demba|"4455/);
});

describe('spreadsheets', () => {
  test.each(LANGUAGES)('the template in %s imports once it is filled in', async (lang) => {
    const template = await sheetsOf(await bytesOf(backend.clerk.get('/imports/students/template.xlsx', { lang })));
    const [[headings]] = Object.values(template);
    const row = [
      'Awa Sy',
      'F',
      '1994',
      '01',
      '22000001',
      'Brakna',
      'Boghé',
      'Boghé',
      'Médina',
      '',
      'Pisciculture',
      'Fish processing',
    ];
    const answer = await run(await workbookOf({ List: [headings, row] }), {}, { preview: true });
    expect(answer.created).toBe(1);
    expect(answer.layout.columns.filter(({ field }) => !field)).toEqual([]);
  });

  test('the failed rows read back with their whole names, defaults, course and order of dates', async () => {
    await run(fileOf({ name: 'Binta Wade', id: '77' }));
    const course = await backend.make.course();
    const file = [
      'Prénom et nom;;Sexe;Né le;NNI;Village;Contact',
      'Awa;Sy;F;3/25/1994;;Thidé',
      'Hawa;Kane;F;4/5/1988;0012;Atlantis;son mari',
      'Demba;Sow;H;2/3/19900;;Thidé',
      'Ali;Ba;H;1970;77;Thidé',
    ];
    const options = {
      courseId: course.id,
      defaults: { specialty: course.specialtyId },
      columns: ['fullName', 'fullName', 'gender', 'birthDate', 'nationalId', 'village', null],
    };
    const download = await bytesOf(sendFile(backend.clerk, 'students/failed-rows.xlsx', file, options));
    const [[headings, hawa, demba, ali]] = Object.values(await sheetsOf(download));
    expect([hawa.slice(-2), hawa[5]]).toEqual([[3, 'Village: This village is not in the register'], 'son mari']);

    const fixed = [headings, hawa.with(4, 'Garak'), demba.with(2, '2/3/1990'), ali.with(3, '78')];
    expect(await run(await workbookOf({ List: fixed }))).toMatchObject({ created: 3, courseTitle: course.title });
    expect(await students({ courseId: course.id })).toMatchObject([
      { fullName: 'Ali Ba' },
      { fullName: 'Demba Sow', birthDate: '1990-02-03', specialtyId: course.specialtyId },
      { fullName: 'Hawa Kane', birthDate: '1988-04-05', nationalId: '0012' },
    ]);
  });
});
