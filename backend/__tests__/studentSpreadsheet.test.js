import { UUID } from '../../common/rules/fields.js';
import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { eachStudent } from '../services/reports/eachStudent.js';
import { writeSpreadsheet } from '../services/reports/spreadsheet.js';
import { backendPerTest } from './support/backend.js';
import { eventually } from './support/eventually.js';
import { bytesOf, sheetsOf, zipEntries } from './support/files.js';

const backend = backendPerTest();

const exported = (query) => bytesOf(backend.viewer.get('/students/export.xlsx', query));
const rowsOf = async (query) => Object.values(await sheetsOf(await exported(query)))[0];
const sheetXml = async (query) =>
  String((await zipEntries(await exported(query))).find(({ name }) => name.endsWith('sheet1.xml')).bytes);

test('cells keep their type: real dates, a year alone, and text that looks like a number or a formula', async () => {
  await backend.make.student({ fullName: '=A1+<b>&\uffff', nationalId: '0012345678901234567', phone: '0022246123456' });
  await backend.make.student({ fullName: 'Oumar Kane', gender: 'male', birthDate: '1980' });
  const [headings, first, second] = await rowsOf({ lang: 'fr' });

  expect(headings.slice(0, 3)).toEqual(['Nom complet', 'Sexe', 'Date de naissance']);
  expect(first).toEqual([
    ...['=A1+<b>&', 'Femme', new Date('1994-03-25'), '0012345678901234567', '0022246123456'],
    ...['Trarza', 'Tékane', 'Lexeiba', 'Breun', null, 'Net mending', null, expect.stringMatching(UUID)],
  ]);
  expect(second.slice(0, 4)).toEqual(['Oumar Kane', 'Homme', 1980, null]);
  expect(await sheetXml()).not.toContain('<f>');
});

test('the header is frozen, and only the Arabic sheet runs right to left', async () => {
  const [arabic, french] = [await sheetXml({ lang: 'ar' }), await sheetXml({ lang: 'fr' })];
  expect(arabic).toMatch(/rightToLeft="1".*ySplit="1".*state="frozen".*الاسم الكامل/);
  expect(french).not.toContain('rightToLeft="1"');
});

test('text columns stay text for what is typed in later, and the date column still takes a year', async () => {
  const xml = await sheetXml();
  expect(xml).toMatch(/<col min="4"[^>]* style="[1-9]/);
  expect(xml).not.toMatch(/<col min="3"[^>]* style="[1-9]/);
});

test('each filter exports the rows that it lists, whatever the page', async () => {
  const { make, viewer } = backend;
  const [{ state, village }, farming] = [await make.place(), await make.specialty()];
  const course = await make.course({ students: await make.students(2, { specialtyId: farming.id }) });
  await make.student({ fullName: 'Mamadou Bâ', gender: 'male', specialtyId: farming.id });
  await make.student({ villageId: village.id, extraSpecialtyId: farming.id });

  const cases = [
    [{}, 4],
    [{ gender: 'female', specialtyId: farming.id }, 2],
    [{ courseId: course.id }, 2],
    [{ regionId: state.id }, 1],
    [{ extraSpecialtyId: farming.id }, 1],
    [{ search: 'ba mamadou' }, 1],
    [{ search: 'nobody' }, 0],
  ];
  for (const [filters, count] of cases) {
    const listed = (await viewer.get('/students', filters)).body.items.map(({ fullName }) => fullName);
    const [, ...rows] = await rowsOf({ ...filters, page: 2, pageSize: 1 });
    expect(rows.map(([name]) => name)).toEqual(listed);
    expect(rows).toHaveLength(count);
  }
});

test('namesakes on either side of a page’s end each appear once', async () => {
  const students = await backend.make.students(7, { fullName: 'Mariem Sow' });
  const ids = [];
  for await (const id of eachStudent(backend.site.reader, {}, { columns: [], present: (row) => row.id, pageRows: 2 }))
    ids.push(id);
  expect(ids).toEqual(students.map(({ id }) => id).sort());
});

describe('the writer', () => {
  const streamOf = (rows) => writeSpreadsheet([{ name: 'Sheet', columns: [{ title: 'Name' }], rows }], 'en');

  test('fails the file when its rows fail, rather than ending it short', async () => {
    function* rows() {
      yield ['first'];
      throw new Error('database gone');
    }
    await expect(buffer(streamOf(rows()))).rejects.toThrow('database gone');
  });

  test('fails the file when its worker fails, and still writes others at the same time', async () => {
    const faulty = { name: 'Sheet', columns: [{ title: 'Name', type: 'unknown' }], rows: [['first']] };
    const [refused, written] = [buffer(writeSpreadsheet([faulty], 'en')), buffer(streamOf([['first']]))];
    await expect(refused).rejects.toThrow('toCell');
    expect(await sheetsOf(await written)).toEqual({ Sheet: [['Name'], ['first']] });
  });

  test('keeps thousands of rows in order, across sheets', async () => {
    const rows = Array.from({ length: 5000 }, (_, index) => [index]);
    const sheets = ['A', 'B'].map((name) => ({ name, columns: [{ title: 'Count', type: 'number' }], rows }));
    const expected = JSON.stringify([['Count'], ...rows]);
    const read = await sheetsOf(await buffer(writeSpreadsheet(sheets, 'en')));
    expect(Object.values(read).map((sheet) => JSON.stringify(sheet))).toEqual([expected, expected]);
  });

  test('stops reading rows once its reader has left', async () => {
    let hasStopped = false;
    function* rows() {
      try {
        for (;;) yield [Math.random()];
      } finally {
        hasStopped = true;
      }
    }
    const stream = streamOf(rows());
    await once(stream, 'readable');
    stream.destroy();
    await eventually(() => expect(hasStopped).toBe(true));
  });
});
