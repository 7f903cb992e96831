import { formatter } from '../../common/locales/format.js';
import { LANGUAGES, translator } from '../../common/locales/index.js';
import { formFields } from '../../common/records/columns.js';
import { RECORDS } from '../../common/records/index.js';
import { userSchema } from '../../common/rules/accounts.js';
import { dataKeySchema } from '../../common/rules/dataOut.js';
import { settingsSchema } from '../../common/rules/settings.js';
import { describeFields, describeOrigin, describeSubject } from '../components/history/describeEntry';
import { labelOf } from '../components/records/fieldWords';

const wording = {
  t: translator('fr'),
  format: formatter('fr'),
  language: 'fr',
  nameOf: (id) => (id === 'live' ? 'Breun' : ''),
};
const entry = (facts) => ({ entity: 'students', action: 'update', batchSize: 1, deletedItems: {}, ...facts });
const told = (facts) => describeFields(entry(facts), wording).map(({ before, after }) => [before, after]);

test.each([
  [{ birthDate: '1987-07-01', birthYearOnly: 1 }, { birthDate: '1987-03-02', birthYearOnly: 0 }, '1987', '2 mars 1987'],
  [
    { birthDate: '1987-07-01', birthYearOnly: 0 },
    { birthDate: '1987-07-01', birthYearOnly: 1 },
    '1 juil. 1987',
    '1987',
  ],
  [{ birthDate: '1987-07-01' }, { birthDate: '1988-07-01' }, '1987', '1988'],
  [{ birthDate: '1987-07-01' }, { birthDate: '1987-07-02' }, '1 juil. 1987', '2 juil. 1987'],
])('a birth changed from %j to %j reads as precisely as it was known', (oldValues, newValues, ...words) => {
  expect(told({ oldValues, newValues })).toEqual([words]);
});

test('a deleted village keeps its name, in the reader’s language', () => {
  const deletedItems = { gone: { name: 'Giray', nameFr: 'Guiraye' } };
  expect(told({ oldValues: { villageId: 'gone' }, newValues: { villageId: 'live' }, deletedItems })).toEqual([
    ['Guiraye', 'Breun'],
  ]);
  expect(describeSubject(entry({ entity: 'regions', rowKey: 'gone', deletedItems }), wording)).toBe('Guiraye');
});

test('an answer is told under its question’s name, in the words of its choice', () => {
  const find = () => ({ choices: [{ id: 'net', name: 'Net', nameFr: 'Filet' }] });
  const changed = entry({ oldValues: { 'answers.gear': null }, newValues: { 'answers.gear': 'net' } });
  expect(describeFields(changed, { ...wording, find, nameOf: () => 'Engin' })).toEqual([
    { column: 'answers.gear', label: 'Engin', before: '', after: 'Filet' },
  ]);
});

test('whatever is on or off is told as yes or no, though stored as 1 or 0', () => {
  const rules = [
    ...Object.values(RECORDS).flatMap(({ fields }) => Object.entries(fields).map(([name, { rule }]) => [name, rule])),
    ...Object.entries({ ...userSchema.fields, ...dataKeySchema.fields, ...settingsSchema.fields }),
  ];
  const flags = rules.filter(([, rule]) => rule?.type === 'boolean').map(([name]) => [name, 0]);
  const fields = describeFields(entry({ newValues: Object.fromEntries(flags) }), wording);
  expect(new Set(fields.map(({ after }) => after))).toEqual(new Set(['Non']));
});

test('a replaced document says which it is', () => {
  const replaced = entry({ entity: 'documents', rowKey: 'awa/undertaking', studentId: 'awa' });
  expect(describeSubject(replaced, wording, 'awa')).toBe(wording.t('documentKind.undertaking'));
});

test('a change that waited gives both its times, and any other gives one', () => {
  const at = new Date(2027, 0, 8, 17, 30).toISOString();
  const origin = (savedAt) => describeOrigin({ userName: 'Mariem', at, savedAt }, wording);
  expect(origin(new Date(2027, 0, 4, 9, 5).toISOString())).toMatch(/4 janv\. 2027 · 09:05\n.*8 janv\. 2027 · 17:30/);
  expect([origin(null), origin(new Date(2027, 0, 8, 17, 29, 50).toISOString())]).toEqual(
    Array(2).fill('Mariem · 8 janv. 2027 · 17:30'),
  );
});

test.each(LANGUAGES)(
  'every field of a form has a label in %s, without which history would leave it out',
  (language) => {
    // An entry names its student apart from its values.
    const fields = Object.values(RECORDS)
      .flatMap(formFields)
      .filter((field) => field !== 'studentId');
    expect(fields.filter((field) => !labelOf(field, translator(language)))).toEqual([]);
  },
);
