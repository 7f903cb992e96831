import excel from 'exceljs';
import { bodyOf } from '../../../dev/apiClient.js';

export const HEADINGS = 'Nom complet;Sexe;Date de naissance;NNI;Téléphone;Commune;Village;Spécialité';

const PLACES = [
  'Wilaya;Moughataa;Commune;Village',
  'Brakna;Boghé;Boghé;Thidé',
  'Brakna;Boghé;Boghé;Médina',
  'Brakna;Bababé;Bababé;Médina',
  'Brakna;Bababé;Bababé;Garak',
];

/** A row under HEADINGS that is sound, but for the cells given. */
export const line = (cells) =>
  Object.values({
    ...{ name: 'Awa Sy', gender: 'F', born: '25/03/1994', id: '', phone: '' },
    ...{ municipality: '', village: 'Thidé', specialty: 'Pisciculture', ...cells },
  }).join(';');

/** `file` is bytes, or the lines of a text. */
export const sendFile = (client, route, file, options = {}, query = {}) =>
  client
    .post(`/imports/${route}`)
    .query(query)
    .field('options', JSON.stringify(options))
    .attach('file', Buffer.isBuffer(file) ? file : Buffer.from(file.join('\r\n')), 'liste.csv');

/** Adds four villages, two of them namesakes, and the five training fields. */
export const addLists = async ({ admin }) => {
  await bodyOf(sendFile(admin, 'regions', PLACES));
  await bodyOf(admin.post('/specialties/training-fields'));
};

export const idOf = async ({ admin }, list, search) => (await bodyOf(admin.get(`/${list}`, { search }))).items[0].id;

/** The bytes of a workbook with these rows by sheet name, once `adjust(lastSheet, workbook)` has had its turn. */
export const workbookOf = async (sheets, adjust) => {
  const workbook = new excel.Workbook();
  for (const [name, rows] of Object.entries(sheets)) workbook.addWorksheet(name).addRows(rows);
  adjust?.(workbook.worksheets.at(-1), workbook);
  return Buffer.from(await workbook.xlsx.writeBuffer());
};

export const causesOf = ({ problems }) => problems.map(({ row, code }) => [row, code]);

export const noticesOf = ({ notices }) => Object.fromEntries(notices.map(({ code, rows }) => [code, rows ?? true]));

export const fileOf = (...rows) => [HEADINGS, ...rows.map(line)];

/** What a clerk does in these tests: import students, and list them. */
export const clerkCalls = (backend) => {
  const send = (...request) => sendFile(backend.clerk, 'students', ...request);
  const run = (...request) => bodyOf(send(...request));
  const students = async (filters) => (await bodyOf(backend.clerk.get('/students', filters))).items;
  const names = async (filters) => (await students(filters)).map(({ fullName }) => fullName);
  return { send, run, students, names };
};
