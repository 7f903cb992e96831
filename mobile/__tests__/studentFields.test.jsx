import { Picker } from '@react-native-picker/picker';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { indexReference, LEVELS, REFERENCE_TABLES } from '../../common/rules/reference.js';
import { searchVillages } from '../components/places/villageSearch';
import StudentFields from '../components/students/StudentFields';
import { tidyBirth, typedToBirth } from '../components/students/typedBirth';
import { useStudentEditor } from '../components/students/useStudentEditor';
import { Button } from '../components/ui';

// The fields only read, and the test puts what they read in the cache.
jest.mock('../stores/register', () => ({}));

let serial = 0;
const item = (name, fields) => ({
  id: `00000000-0000-4000-8000-${String(++serial).padStart(12, '0')}`,
  name,
  ...fields,
});
const region = (name, parent, fields) =>
  item(name, { level: LEVELS[LEVELS.indexOf(parent?.level) + 1], parentId: parent?.id ?? null, ...fields });

const state = region('Trarza');
const department = region('Rosso', state);
const municipality = region('Tékane', department);
const villages = [
  region('Gani', municipality, { nameAr: 'كاني' }),
  region('Keur Tékane', municipality),
  region('Tékane', municipality),
];
const lists = {
  ...Object.fromEntries(REFERENCE_TABLES.map((table) => [table, []])),
  regions: [state, department, municipality, ...villages],
  specialties: [item('Smoking')],
  subjects: [],
};

const press = (role, name) => act(async () => fireEvent.press(screen.getByRole(role, { name })));
const type = (label, text) => act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

const Fields = ({ student, onSave }) => {
  const { form } = useStudentEditor({ record: student });
  return (
    <>
      <StudentFields form={form} />
      <Button label="Save" onPress={form.handleSubmit((values) => onSave(values))} />
    </>
  );
};

const showFields = (student) => {
  const onSave = jest.fn();
  const client = new QueryClient({ defaultOptions: { queries: { staleTime: Infinity, gcTime: Infinity } } });
  client.setQueryData(['/reference', {}], lists);
  client.setQueryData(['/settings', {}], { timeZone: 'UTC' });
  render(
    <QueryClientProvider client={client}>
      <Fields student={student} onSave={onSave} />
    </QueryClientProvider>,
  );
  return onSave;
};

test.each([
  ['1994', '1994'],
  ['١٩٩٤', '1994'],
  ['19031994', '1994-03-19'],
  ['5.3.1994', '1994-03-05'],
  ['32', '1994'],
  ['٣٢', '1994'],
  ['100', '1926'],
  ['199', null],
  ['2503', null],
  ['31021994', null],
])('a birth typed key by key as %s reads as %s', (keys, birth) => {
  expect(
    typedToBirth(
      [...keys].reduce((text, key) => tidyBirth(text + key, text), ''),
      '2027-01-08',
    ),
  ).toBe(birth);
});

test('erasing a stray fifth digit gives the year back', () => {
  const slipped = tidyBirth('19945', '1994');
  expect(tidyBirth(slipped.slice(0, -1), slipped)).toBe('1994');
});

test('a village is found by any of its names, and ranks above those that only lie in a place of that name', () => {
  const reference = indexReference(lists, 'en');
  const found = (search) => searchVillages(reference, search).map(reference.nameOf);
  expect(found('tekane')).toEqual(['Tékane', 'Keur Tékane', 'Gani']);
  expect(found('rosso كانى')).toEqual(['Gani']);
  expect(found('kaedi')).toEqual([]);
});

test('the fields say what is wrong, then submit clean values', async () => {
  const onSave = showFields();
  await type('Full name', ' Awa  Sow ');
  await type('Age, birth year or date', '2503');
  await press('button', 'Save');
  expect(screen.getByText('Enter an age like 32, a year like 1994, or a date like 25/03/1994')).toBeOnTheScreen();
  expect(screen.getAllByText('Fill in this field')).toHaveLength(3);

  await press('radio', 'Female');
  await type('Age, birth year or date', '1994');
  await press('button', 'Village');
  await press('radio', /^Gani/);
  if (Platform.OS === 'ios') await press('button', 'Main specialty');
  await act(async () => fireEvent(screen.UNSAFE_getAllByType(Picker)[0], 'valueChange', '', 1));
  if (Platform.OS === 'ios') await press('button', 'Done');
  await press('button', 'Save');

  expect(onSave.mock.calls).toMatchObject([
    [{ fullName: 'Awa Sow', birthDate: '1994-07-01', birthYearOnly: true, villageId: villages[0].id, phone: null }],
  ]);
});

test('someone who has since passed 100 can be edited, and a whole date replaces a year', async () => {
  const onSave = showFields({
    fullName: 'Awa Sow',
    gender: 'female',
    birthDate: '1910-07-01',
    birthYearOnly: true,
    villageId: villages[0].id,
    specialtyId: lists.specialties[0].id,
    updatedAt: '2009-01-01T00:00:00.000Z',
  });
  await press('button', 'Save');
  await type('Age, birth year or date', '01/07/1960');
  await press('button', 'Save');

  expect(onSave.mock.calls).toMatchObject([
    [{ birthDate: '1910-07-01', birthYearOnly: true }],
    [{ birthDate: '1960-07-01', birthYearOnly: false }],
  ]);
});
