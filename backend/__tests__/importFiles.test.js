import { buffer } from 'node:stream/consumers';
import { utils, write } from '@e965/xlsx';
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

const sound = () => workbookOf({ Liste: cellsOf(HEADINGS, line()) });

/** A workbook with `edit` made to the XML of each of its parts. */
const rewritten = async (file, edit) => {
  const parts = (await zipEntries(file)).filter(({ name }) => !name.endsWith('/'));
  return zipOf(parts.map(({ name, bytes }) => ({ name, bytes: edit(String(bytes)) })));
};
const withRows = async (rows) => rewritten(await sound(), (xml) => xml.replace('</sheetData>', `${rows}</sheetData>`));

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
    const { sample } = await preview(
      await rewritten(file, (xml) => xml.replace('date1904="1"', `date1904="${spelling}"`)),
    );
    expect(sample).toMatchObject([{ birthDate: '1994-03-25' }, { birthDate: '1980-07-01', birthYearOnly: true }]);
  });

  test('may leave out the addresses of its cells', async () => {
    const file = await workbookOf({
      Liste: cellsOf(HEADINGS, line({ id: '12', phone: '22000001', municipality: 'Boghé' })),
    });
    expect(namesOf(await preview(await rewritten(file, (xml) => xml.replace(/<(c|row) r="\w+"/g, '<$1'))))).toEqual([
      'Awa Sy',
    ]);
  });

  test.each(['xlsx', 'biff8', 'ods'])('is read as it shows, saved as %s', async (bookType) => {
    const sheet = utils.aoa_to_sheet(cellsOf(HEADINGS, line(), line({ name: 'Hawa Kane', village: '' })));
    Object.assign(sheet, {
      C2: { t: 'n', v: 34418.04, z: 'yyyymmdd" "hh:mm' },
      C3: { t: 'n', v: 29221, z: 'yyyy' },
      E2: { t: 'n', v: 550123456, z: '0000000000', w: '0550123456' },
      '!merges': [utils.decode_range('G2:G3')],
    });
    const { sample } = await preview(write(utils.book_new(sheet), { type: 'buffer', bookType }));
    expect(sample).toMatchObject([
      { birthDate: '1994-03-25', phone: '0550123456' },
      { birthDate: '1980-07-01', birthYearOnly: true, villageId: sample[0].villageId },
    ]);
  });

  test('tells of what it hides and of cells past the last column read, and its hidden rows can be left out', async () => {
    const file = await workbookOf({ Liste: cellsOf(HEADINGS, line(), line({ name: 'Hawa Kane' })) }, (sheet) => {
      sheet.getRow(3).hidden = true;
      sheet.getColumn(2).hidden = true;
      sheet.getCell('XFD2').value = 'far';
    });
    expect(noticesOf(await preview(file))).toEqual({ hidden_rows: [3], hidden_columns: true, columns_cut: [2] });
    const answer = await preview(file, { choices: [{ reason: 'hidden_rows', action: 'skip' }] });
    expect([namesOf(answer), answer.leftOut]).toMatchObject([['Awa Sy'], [{ row: 3, reason: 'skipped' }]]);
  });

  test('lists a stray cell far below the table', async () => {
    const answer = await preview(await withRows('<row r="900000"><c r="XFD900000"><v>1</v></c></row>'));
    expect(answer).toMatchObject({ created: 1, leftOut: [{ row: 900_000, reason: 'no_details' }] });
  });

  test('may have a banner merged across the table', async () => {
    const rows = cellsOf(`N°;${HEADINGS}`, 'Groupe du matin', `1;${line()}`);
    const file = await workbookOf({ Liste: rows }, (sheet) => sheet.mergeCells('A2:I2'));
    expect(await preview(file)).toMatchObject({ created: 1, problems: [] });
  });

  test('has its numbers read as they show, and reports those that are rounded or in error', async () => {
    const file = await workbookOf({ Liste: cellsOf(HEADINGS, line(), line(), line()) }, (sheet) => {
      Object.assign(sheet.getCell('D2'), { value: 12345601, numFmt: '0000000000' });
      Object.assign(sheet.getCell('E2'), { value: 550123456, numFmt: '0#" "##" "##" "##" "##' });
      sheet.getCell('D3').value = 109876543210987000;
      sheet.getCell('D4').value = { error: '#REF!' };
    });
    const answer = await preview(file);
    expect(answer.sample).toMatchObject([{ nationalId: '0012345601', phone: '0550123456' }]);
    expect(causesOf(answer)).toEqual([
      [3, 'id_rounded'],
      [4, 'cell_error'],
    ]);
  });
});

describe('a file is refused', () => {
  test.each([
    ['when an .xls file is cut short', 400, 'import_damaged', () => Buffer.from('d0cf11e0a1b11ae10000', 'hex')],
    ['as a PDF', 415, 'import_wrong_type', () => Buffer.from('%PDF-1.7\n')],
    [
      'as another kind of archive',
      415,
      'import_wrong_type',
      () => zipOf([{ name: 'word/document.xml', bytes: '<a/>' }]),
    ],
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
    [
      'as a workbook of over 50,000 rows',
      413,
      'import_too_many_rows',
      () => withRows('<row><c><v>1</v></c></row>'.repeat(60_000)),
    ],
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
