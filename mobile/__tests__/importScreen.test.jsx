import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { getDocumentAsync } from 'expo-document-picker';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { translator } from '../../common/locales/index.js';
import { REFERENCE_TABLES } from '../../common/rules/reference.js';
import { Refusal } from '../../common/rules/refusal.js';
import ImportPlacesScreen from '../app/import/places';
import ImportStudentsScreen from '../app/import/students';
import { useLanguage } from '../stores/languageStore';
import { read } from '../stores/register';
import { uploadFile } from '../stores/transfers';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('../stores/register', () => ({ read: jest.fn() }));
jest.mock('../stores/transfers', () => ({ uploadFile: jest.fn() }));
jest.mock('../services/ids', () => ({ newId: require('node:crypto').randomUUID }));
jest.mock('../hooks/useCan', () => ({ useCan: () => true }));

const FILE = { uri: 'file:///list.csv', name: 'list.csv', size: 300 };
const NO_LISTS = Object.fromEntries(REFERENCE_TABLES.map((table) => [table, []]));
const LAYOUT = { sheets: [], encoding: 'UTF-8', headerRow: 1, dateOrder: 'dmy', columns: [], missing: [] };

const answerOf = (created) => ({
  ...{ created, existing: 0, failed: 1, notices: [], skipped: [], leftOut: [], unknown: [], layout: LAYOUT },
  problems: [{ row: 3, column: '', field: null, message: 'Too many cells' }],
});

const tap = async (text) => {
  const target = await screen.findByText(text);
  await act(async () => void fireEvent.press(target));
};

const open = (index) => {
  getDocumentAsync.mockResolvedValue({ assets: [FILE] });
  read.mockResolvedValue(NO_LISTS);
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  renderRouter({ index }, { wrapper: (props) => <QueryClientProvider client={client} {...props} /> });
};

test('a slow preview never replaces a later one, and the import goes with the options last chosen', async () => {
  const waiting = [];
  const answer = (index, created) => act(async () => waiting[index](answerOf(created)));
  uploadFile.mockImplementation(() => new Promise((resolve) => waiting.push(resolve)));
  open(ImportStudentsScreen);

  await tap('Choose a file');
  await answer(0, 5);
  await tap('How the file is read');
  await tap('Month first');
  await tap('Empty place cells repeat the row above');
  await tap('Done');
  await answer(2, 7);
  await answer(1, 6);
  await tap('Import 7 students');
  await answer(3, 7);

  const [, file, { fields, params }] = uploadFile.mock.lastCall;
  expect([file, params]).toEqual([FILE, { lang: 'en' }]);
  expect(JSON.parse(fields.options)).toMatchObject({ dateOrder: 'mdy', fillDown: true });
  expect(screen.getByText('7 students added')).toBeTruthy();
});

test('Import sends the same key again after a lost reply, and a new one after a refusal', async () => {
  const outcomes = [new Refusal(0, 'no_connection'), new Refusal(409, 'course_full')];
  uploadFile.mockReset().mockImplementation(async (_url, _file, { params }) => {
    if (!params.preview && outcomes.length > 0) throw outcomes.shift();
    return answerOf(2);
  });
  open(ImportStudentsScreen);

  await tap('Choose a file');
  for (let tries = 0; tries < 3; tries += 1) await tap('Import 2 students');
  const [first, second, third] = uploadFile.mock.calls.flatMap(
    ([, , { headers }]) => headers?.['Idempotency-Key'] ?? [],
  );
  expect([second === first, third === first]).toEqual([true, false]);
  expect(screen.getByText('2 students added')).toBeTruthy();
});

test.each([
  [1, 'Ignoré'],
  [2, 'Ignorés'],
])('in French, the figure and the tab of %i skipped row say "%s"', async (existing, word) => {
  const skipped = Array.from({ length: existing }, (_, row) => ({ row, name: 'Breun' }));
  uploadFile.mockResolvedValue({ ...answerOf(1), existing, skipped });
  useLanguage.setState({ t: translator('fr') });
  open(ImportPlacesScreen);

  await tap('Choisir un fichier');
  expect(await screen.findAllByText(word)).toHaveLength(2);
});
