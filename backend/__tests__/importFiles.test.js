import { buffer } from 'node:stream/consumers';
import iconv from 'iconv-lite';
import yazl from 'yazl';
import { bodyOf } from '../../dev/apiClient.js';
import { backendPerFile } from './support/backend.js';
import { zipEntries } from './support/files.js';
import { addLists, causesOf, HEADINGS, idOf, line, noticesOf, sendFile, workbookOf } from './support/importFiles.js';

const backend = backendPerFile();
beforeAll(() => addLists(backend));

const send = (file, options) => sendFile(backend.clerk, 'students', file, options, { preview: true });
const preview = (file, options) => bodyOf(send(file, options));
const namesOf = ({ sample }) => sample.map(({ fullName }) => fullName);
const cellsOf = (...lines) => lines.map((text) => text.split(';'));

const zipOf = (entries) => {
  const zip = new yazl.ZipFile();
  for (const { name, bytes } of entries) zip.addBuffer(Buffer.from(bytes), name, { compressionLevel: 1 });
  zip.end();
  return buffer(zip.outputStream);
};

describe('a text file', () => {
  const FRENCH = [HEADINGS, line({ name: 'Aïssata N’Diaye' }), line({ name: 'Sékou Bâ' })].join('\r\n');

  test.each([
    ['Windows-1252', iconv.encode(FRENCH, 'windows-1252')],
    ['UTF-16 with tabs', iconv.encode(FRENCH.replaceAll(';', '\t'), 'utf-16le', { addBOM: true })],
    ['commas and a byte-order mark', Buffer.from(`\ufeff${FRENCH.replaceAll(';', ', ')}`)],
    ['a line that names the separator', Buffer.from(`sep=|\n${FRENCH.replaceAll(';', '|')}`)],
    ['many rows of bare separators', Buffer.from(FRENCH + '\r\n;;;;;;;'.repeat(60_000))],
    ['a title with commas', Buffer.from(`Boghé, Brakna, mars, 2026\r${FRENCH.replaceAll('\r\n', '\r')}`)],
  ])('is read the same with %s', async (_, file) => {
    expect(namesOf(await preview(file))).toEqual(['Aïssata N’Diaye', 'Sékou Bâ']);
  });

  test('in the wrong encoding adds no garbled name, and can be read in another', async () => {
    const file = iconv.encode([HEADINGS, line({ name: 'فاطمة منت أحمد' })].join('\n'), 'windows-1256');
    expect(causesOf(await preview(file, { encoding: 'windows-1252' }))).toEqual([[2, 'wrong_encoding']]);
    expect(namesOf(await preview(file, { encoding: 'Windows-1256' }))).toEqual(['فاطمة منت أحمد']);
  });

  test('from an old Mac says that its headings are garbled', async () => {
    const file = iconv.encode(FRENCH, 'macintosh');
    expect(noticesOf(await preview(file))).toHaveProperty('garbled_headings');
    expect(namesOf(await preview(file, { encoding: 'macintosh' }))).toEqual(['Aïssata N’Diaye', 'Sékou Bâ']);
  });

  test('may have titles, numbered empty rows, repeated headings, totals and signatures', async () => {
    const answer = await preview([
      ...['Liste des bénéficiaires', 'Village :;Thidé', '', `N°;${HEADINGS}`, `1;${line()}`, ';;;', `N°;${HEADINGS}`],
      ...[
        '2;Demba Sow',
        '3;;;',
        ';Total;Femmes;1;;22000001',
        'Source : registre du village',
        ';Fait à Boghé, le 3 mars',
      ],
    ]);
    expect(answer).toMatchObject({ created: 1, failed: 1, layout: { headerRow: 4 } });
    expect(answer.problems[0]).toMatchObject({ row: 8, name: 'Demba Sow', code: 'required' });
    expect(noticesOf(answer)).toEqual({ rows_ignored: [10, 11, 12] });
  });

  test('keeps a person whose row starts like a total', async () => {
    const answer = await preview([`Groupe;${HEADINGS}`, `Ensemble;${line({ gender: '2' })}`]);
    expect(causesOf(answer)).toEqual([[2, 'gender_coded']]);
  });

  test('never gives half a name', async () => {
    const rows = [line({ name: 'Sy;Awa' })];
    expect(namesOf(await preview([HEADINGS.replace(';', ';;'), ...rows]))).toEqual(['Sy Awa']);
    const { layout } = await preview([HEADINGS.replace('Nom complet', 'Clan;Prénom'), ...rows]);
    expect(layout.missing).toEqual(['fullName']);
  });

  test('with no headings loses no row once its columns are chosen', async () => {
    const file = [line(), line({ name: 'Hawa Kane' })];
    expect((await preview(file)).layout).toMatchObject({ headerRow: 0, missing: expect.arrayContaining(['fullName']) });
    const columns = ['fullName', 'gender', 'birthDate', null, null, null, 'village', 'specialty'];
    expect(namesOf(await preview(file, { columns }))).toEqual(['Awa Sy', 'Hawa Kane']);
  });

  test('repeats the place above in an empty cell only when asked to', async () => {
    const file = [
      HEADINGS,
      line({ municipality: 'Boghé', village: 'Médina' }),
      line({ name: 'Hawa Kane', village: '' }),
    ];
    expect(causesOf(await preview(file))).toEqual([[3, 'required']]);
    const [first, second] = (await preview(file, { fillDown: true })).sample;
    expect(second.villageId).toBe(first.villageId);
  });
});

describe('a workbook', () => {
  test('is read from the visible sheet that holds the list, or from the one chosen', async () => {
    const file = await workbookOf(
      {
        Ancien: cellsOf(HEADINGS, line({ name: 'Hidden Person' })),
        'Lisez-moi': [['Programme 2026'], ['Confidentiel']],
        'Boghé & Thidé': cellsOf(HEADINGS, line()),
        Bababé: cellsOf(HEADINGS, line({ name: 'Hawa Kane' })),
      },
      (_, workbook) => (workbook.worksheets[0].state = 'hidden'),
    );
    const answer = await preview(file);
    expect([namesOf(answer), answer.layout.sheet, noticesOf(answer)]).toEqual([
      ['Awa Sy'],
      'Boghé & Thidé',
      { one_sheet: true },
    ]);
    expect(namesOf(await preview(file, { sheet: 'Bababé' }))).toEqual(['Hawa Kane']);
    expect((await send(file, { sheet: 'Boghé' })).body.code).toBe('import_no_sheet');
  });

  test('gives a merged place to the rows that it covers and no others, under a header of two rows', async () => {
    const rows = cellsOf(
      HEADINGS.replace('Commune;Village', 'Localisation;'),
      ';;;;;Commune;Village',
      line({ village: 'Garak' }),
      line({ name: 'Hawa Kane', village: '' }),
      line({ name: 'Binta Wade', village: '' }),
    );
    const merge = (sheet) => ['A1:A2', 'F1:G1', 'G3:G4'].forEach((range) => sheet.mergeCells(range));
    const answer = await preview(await workbookOf({ Liste: rows }, merge));
    const villageId = await idOf(backend, 'regions', 'Garak');
    expect(answer.sample).toMatchObject([
      { row: 3, villageId },
      { row: 4, villageId },
    ]);
    expect(causesOf(answer)).toEqual([[5, 'required']]);
  });

  test.each([
    ['counted from 1900', false, '1'],
    ['counted from 1904 by Excel', true, '1'],
    ['counted from 1904 by LibreOffice', true, 'true'],
  ])('has its dates read right when %s', async (_, date1904, spelling) => {
    const file = await workbookOf({ Liste: cellsOf(HEADINGS, line(), line()) }, (sheet, workbook) => {
      workbook.properties.date1904 = date1904;
      sheet.getCell('C2').value = new Date('1994-03-25');
      Object.assign(sheet.getCell('C3'), { value: 1980, numFmt: 'dd/mm/yyyy' });
    });
    const respell = ({ name, bytes }) => ({
      name,
      bytes: String(bytes).replace('date1904="1"', `date1904="${spelling}"`),
    });
    const parts = (await zipEntries(file)).filter(({ name }) => !name.endsWith('/'));
    const { sample } = await preview(await zipOf(parts.map(respell)));
    expect(sample).toMatchObject([{ birthDate: '1994-03-25' }, { birthDate: '1980-07-01', birthYearOnly: true }]);
  });

  test('may have a banner merged across the table', async () => {
    const rows = cellsOf(`N°;${HEADINGS}`, 'Groupe du matin', `1;${line()}`);
    const file = await workbookOf({ Liste: rows }, (sheet) => sheet.mergeCells('A2:I2'));
    expect(await preview(file)).toMatchObject({ created: 1, problems: [] });
  });

  test('has its numbers read as they show, and reports those that are rounded or in error', async () => {
    const file = await workbookOf({ Liste: cellsOf(HEADINGS, line(), line(), line()) }, (sheet) => {
      Object.assign(sheet.getCell('D2'), { value: 12345601, numFmt: '0000000000' });
      sheet.getCell('E2').value = 22222000002;
      sheet.getCell('D3').value = 109876543210987000;
      sheet.getCell('D4').value = { error: '#REF!' };
    });
    const answer = await preview(file);
    expect(answer.sample).toMatchObject([{ nationalId: '0012345601', phone: '22222000002' }]);
    expect(causesOf(answer)).toEqual([
      [3, 'id_rounded'],
      [4, 'cell_error'],
    ]);
  });
});

describe('a file is refused', () => {
  const sound = () => workbookOf({ Liste: cellsOf(HEADINGS, line()) });
  const withFarCell = async () => {
    const far = '<row r="900000"><c r="XFD900000"><v>1</v></c></row></sheetData>';
    const parts = (await zipEntries(await sound())).filter(({ name }) => !name.endsWith('/'));
    return zipOf(parts.map(({ name, bytes }) => ({ name, bytes: String(bytes).replace('</sheetData>', far) })));
  };

  test.each([
    ['in the old Excel format', 415, 'import_old_excel', () => Buffer.from('d0cf11e0a1b11ae10000', 'hex')],
    ['as a PDF', 415, 'import_wrong_type', () => Buffer.from('%PDF-1.7\n')],
    ['as another kind of archive', 415, 'import_wrong_type', () => zipOf([{ name: 'content.xml', bytes: '<a/>' }])],
    ['when cut short', 400, 'import_damaged', async () => (await sound()).subarray(0, 2000)],
    ['when empty', 400, 'import_empty', () => Buffer.alloc(0)],
    ['with headings alone', 400, 'import_empty', () => [HEADINGS]],
    [
      'when a quotation mark would swallow rows',
      400,
      'import_open_quote',
      () => [HEADINGS, line({ name: '"Awa' }), line()],
    ],
    ['over 20 MB', 413, 'file_too_large', () => Buffer.alloc(20 * 1024 * 1024 + 1, 'a')],
    ['with millions of empty lines', 413, 'import_too_many_rows', () => Buffer.alloc(2e6, '\n')],
    ['over 50,000 rows', 413, 'import_too_many_rows', () => [HEADINGS, ...Array(50_001).fill(line())]],
    [
      'when it unpacks to a huge size',
      413,
      'import_too_large',
      () => zipOf([{ name: 'xl/workbook.xml', bytes: Buffer.alloc(130e6) }]),
    ],
    ['when a stray cell makes its sheet huge', 413, 'import_too_large', withFarCell],
  ])('%s', async (_, status, code, makeFile) => {
    expect(await send(await makeFile())).toMatchObject({ status, body: { code } });
  });

  test.each([
    '{',
    '[]',
    '{"columns":["password"]}',
    '{"encoding":"klingon"}',
    '{"matches":[null]}',
    '{"defaults":null}',
  ])('with the options %s', async (options) => {
    const request = backend.clerk.post('/imports/students').field('options', options);
    const { status, body } = await request.attach('file', Buffer.from(`${HEADINGS}\n${line()}`), 'liste.csv');
    expect([status, body.code]).toEqual([400, 'invalid_input']);
  });
});
