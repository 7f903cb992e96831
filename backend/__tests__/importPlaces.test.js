import { indexReference } from '../../common/rules/reference.js';
import { bodyOf } from '../../dev/apiClient.js';
import { backendPerTest } from './support/backend.js';
import { causesOf, idOf, noticesOf, sendFile, workbookOf } from './support/importFiles.js';

const backend = backendPerTest();
const HEADINGS = 'Région,Département,Commune,Village';

const run = (file, options) => bodyOf(sendFile(backend.admin, 'regions', file, options));

/** The path of each place that has none under it. */
const leaves = async (language = 'en') => {
  const { regions, pathNames } = indexReference(await bodyOf(backend.admin.get('/reference')), language);
  const ends = regions.filter(({ id }) => !regions.some(({ parentId }) => parentId === id));
  return ends.map(({ id }) => pathNames(id).join(' > ')).sort();
};

test('each place is added once, namesakes stay apart, and a second import adds nothing', async () => {
  const file = [HEADINGS, 'Trarza,Rosso,Rosso,Médina', 'TRARZA,Rosso,Jidr,Médina', 'trarza, rosso ,Rosso,MEDINA'];
  const answer = await run(file);

  expect(answer).toMatchObject({
    created: 6,
    existing: 1,
    byLevel: { state: 1, department: 1, municipality: 2, village: 2 },
  });
  expect(noticesOf(answer)).toEqual({ repeated_rows: [4] });
  expect(await leaves()).toEqual(['Trarza > Rosso > Jidr > Médina', 'Trarza > Rosso > Rosso > Médina']);
  expect(await run(file)).toMatchObject({ created: 0, existing: 3 });
});

test('a stray full stop makes no new place, and a name that only looks like another is pointed out', async () => {
  const answer = await run(['Région', 'Saint-Louis', 'Saint-Louis.', 'Saint Louis']);
  expect([answer.created, noticesOf(answer)]).toEqual([2, { repeated_rows: [3], lookalike_places: [4] }]);
});

test('a short file with a single accent is still read as UTF-8', async () => {
  await run(['Région', 'Saint-Louis']);
  expect(await leaves()).toEqual(['Saint-Louis']);
});

test('a list of students serves as its own list of places', async () => {
  const file = [`Nom,Sexe,Age,${HEADINGS}`, 'Awa Sy,F,30,Trarza,Rosso,Jidr,Garak'];
  await run(file);
  const defaults = { specialty: (await backend.make.specialty()).id };
  expect(await bodyOf(sendFile(backend.clerk, 'students', file, { defaults }))).toMatchObject({ created: 1 });
});

test('levels may come in any order, in two languages, and stop above the villages', async () => {
  await run(['daira_name;daira_name_fr;wilaya_code;wilaya_name;wilaya_name_fr', 'روصو;Rosso;6;الترارزة;Trarza']);
  expect([await leaves('fr'), await leaves('ar')]).toEqual([['Trarza > Rosso'], ['الترارزة > روصو']]);
  expect(await run(['Wilaya,Moughataa', 'Trarza,Rosso'])).toMatchObject({ created: 0 });
});

test('places named once for several rows are repeated, while a gap is reported and totals and sources are left out', async () => {
  const answer = await run([
    ...[
      HEADINGS,
      '#adm1,#adm2,#adm3,#adm4',
      'Trarza,Rosso,Rosso,Breun',
      ',,,Source Bleue',
      ',,Jidr,Garak',
      ',,Total Rosso,3',
    ],
    ...['Brakna,,Boghé,Thidé', 'Source : recensement', '', 'Direction de la statistique'],
  ]);
  expect(await leaves()).toEqual([
    'Trarza > Rosso > Jidr > Garak',
    'Trarza > Rosso > Rosso > Breun',
    'Trarza > Rosso > Rosso > Source Bleue',
  ]);
  expect(answer.problems).toMatchObject([{ row: 7, column: 'Département', code: 'required' }]);
  expect(noticesOf(answer)).toEqual({ filled_down: [4, 5], rows_ignored: [2, 6, 8, 10] });
});

test('ditto marks repeat a place, a village may be named after a date, and a subtotal and a footer are left out', async () => {
  const answer = await run([
    ...[
      `N°,${HEADINGS}`,
      '1,Trarza,Rosso,Jidr,Garak',
      '2,idem,»,//,Breun',
      '3,,,,Cité 28 Novembre 1960',
      ',,,S/Total Jidr,3',
    ],
    ...['', 'Voir :,Annuaire des localités', ',Service du plan'],
  ]);
  expect((await leaves()).map((path) => path.replace('Trarza > Rosso > Jidr > ', ''))).toEqual([
    'Breun',
    'Cité 28 Novembre 1960',
    'Garak',
  ]);
  expect(answer.leftOut).toEqual([
    { row: 5, reason: 'total' },
    { row: 7, reason: 'note' },
    { row: 8, reason: 'note' },
  ]);
});

test('a place that was taken for a total can be brought back, and a gap filled in', async () => {
  const file = [HEADINGS, 'Trarza,Rosso,Jidr,Ensemble Nord', 'Brakna,,Boghé,Thidé'];
  await run(file, {
    choices: [{ row: 2, action: 'read' }],
    corrections: [{ row: 3, field: 'department', text: 'Boghé' }],
  });
  expect(await leaves()).toEqual(['Brakna > Boghé > Boghé > Thidé', 'Trarza > Rosso > Jidr > Ensemble Nord']);
});

test('a workbook with a sheet for each level is read from the deepest', async () => {
  const upper = [
    ['ADM1_FR', 'ADM1_AR', 'ADM2_FR', 'ADM2_AR'],
    ['Trarza', 'الترارزة', 'Rosso', 'روصو'],
  ];
  await run(
    await workbookOf({
      Two: upper,
      Three: [
        ['ADM1', 'ADM2', 'ADM3'],
        ['Trarza', 'Rosso', 'Jidr'],
      ],
    }),
  );
  expect(await leaves()).toEqual(['Trarza > Rosso > Jidr']);
});

test('a dated credit right under the table is not a state', async () => {
  expect(await run([HEADINGS, 'Trarza,Rosso,Jidr,Garak', 'Recensement 2023'])).toMatchObject({ created: 4 });
});

test('a file that starts below the states hangs from the register’s places, or from defaults', async () => {
  await run([HEADINGS, 'Trarza,Rosso,Jidr,']);
  const file = ['Commune,Village', 'Jidr,Garak', 'Lexeiba,Breun'];
  expect(causesOf(await run(file))).toEqual([[3, 'place_unknown']]);
  await run(file, { defaults: { state: 'Trarza', department: 'Rosso' } });
  await run(['Village', 'Thidé'], { defaults: { municipality: 'Jidr' } });
  expect(await leaves()).toEqual([
    'Trarza > Rosso > Jidr > Garak',
    'Trarza > Rosso > Jidr > Thidé',
    'Trarza > Rosso > Lexeiba > Breun',
  ]);
});

test('a file that skips a level is refused, naming it', async () => {
  const { body } = await sendFile(backend.admin, 'regions', ['Wilaya,Commune', 'Trarza,Jidr']);
  expect(body).toMatchObject({ code: 'import_columns_missing', values: { columns: 'Department' } });
});

test('undo keeps a place that is used, renamed or built on, with those above it, until it comes free', async () => {
  const { admin, make } = backend;
  const { id } = await run([
    HEADINGS,
    'Aa,Ab,Ac,Lived in',
    'Aa,Ab,Ac,Free',
    'Ba,Old name,,',
    'Ca,Built on,,',
    'Da,Db,Dc,Dd',
  ]);
  const fields = { fullName: 'Awa Sy', gender: 'female', birthDate: '1990', specialtyId: (await make.specialty()).id };
  const student = await bodyOf(
    admin.post('/students', { ...fields, villageId: await idOf(backend, 'regions', 'Lived') }),
  );
  const renamed = await bodyOf(admin.get(`/regions/${await idOf(backend, 'regions', 'Old name')}`));
  await bodyOf(admin.put(`/regions/${renamed.id}`, { ...renamed, name: 'New name' }));
  await bodyOf(
    admin.post('/regions', { name: 'Typed', level: 'municipality', parentId: await idOf(backend, 'regions', 'Built') }),
  );

  expect(await bodyOf(admin.delete(`/imports/${id}`))).toMatchObject({ removed: 5 });
  expect(await leaves()).toEqual(['Aa > Ab > Ac > Lived in', 'Ba > New name', 'Ca > Built on > Typed']);
  await admin.delete(`/students/${student.id}`).expect(204);
  expect(await bodyOf(admin.delete(`/imports/${id}`))).toMatchObject({ removed: 4 });
});

test('only an administrator imports places or undoes that, and a viewer imports nothing', async () => {
  const file = [HEADINGS, 'Trarza,Rosso,Jidr,Garak'];
  const { id } = await run(file);
  await sendFile(backend.clerk, 'regions', file).expect(403);
  await sendFile(backend.viewer, 'students', file, {}, { preview: true }).expect(403);
  await backend.clerk.delete(`/imports/${id}`).expect(403);
  expect(await leaves()).toHaveLength(1);
});

test('a cell right under the table is listed as a footer or, if it may be a place, comes with a notice', async () => {
  const footers = ['Trarza Total,,,2', 'Office National de la Statistique,,,', '© OCHA,,,', 'Tiris Zemmour,,,'];
  const answer = await run([HEADINGS, 'Trarza,Rosso,Jidr,Breun', 'd°,=,Id,Station Total', ...footers]);

  expect(noticesOf(answer)).toEqual({ ditto: [3], rows_ignored: [4, 5, 6], lone_place: [7] });
  expect(await leaves()).toEqual([
    'Tiris Zemmour',
    'Trarza > Rosso > Jidr > Breun',
    'Trarza > Rosso > Jidr > Station Total',
  ]);
});

test('an estate is no total, and neither dittos in words, marks nor a signature become states', async () => {
  const answer = await run([
    HEADINGS,
    'Trarza,Rosso,Jidr,Ensemble Scolaire',
    '» »,ibid,même commune,Breun',
    'نفس الولاية,Same as above,idem,Garak',
    ',,,Ensemble Jidr',
    '*,*,*,Dieuk',
    'Préparé par,Ahmed Salem,,',
  ]);
  expect(await leaves()).toEqual(
    ['Breun', 'Ensemble Scolaire', 'Garak'].map((name) => `Trarza > Rosso > Jidr > ${name}`),
  );
  expect(answer.leftOut).toEqual([
    { row: 5, reason: 'total' },
    { row: 7, reason: 'note' },
  ]);
  expect(causesOf(answer)).toEqual([[6, 'name_letters']]);
});

test('undo keeps a place that an indicator counts in', async () => {
  const { admin } = backend;
  const { id } = await run([HEADINGS, 'Trarza,Rosso,Jidr,Breun']);
  const project = await bodyOf(admin.post('/projects', { name: 'PRAPS', startDate: '2023-01-01' }));
  const filters = { regionId: await idOf(backend, 'regions', 'Rosso') };
  await bodyOf(admin.post('/indicators', { projectId: project.id, name: 'Reached', figure: 'people', filters }));
  await bodyOf(admin.delete(`/imports/${id}`));
  expect(await leaves()).toEqual(['Trarza > Rosso']);
});
