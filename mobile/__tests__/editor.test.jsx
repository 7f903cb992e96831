import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';
import { newUserSchema } from '../../common/rules/accounts.js';
import EditorForm from '../components/forms/EditorForm';
import { useEditor } from '../components/forms/useEditor';
import { useSave } from '../components/forms/useSave';
import { useStudentEditor } from '../components/students/useStudentEditor';
import { Button, FormField, ScrollArea } from '../components/ui';
import { keepDraft, loadDraft } from '../stores/draftStore';

jest.mock('../stores/register', () => ({}));
jest.mock('../stores/draftStore', () => ({ loadDraft: jest.fn(), keepDraft: jest.fn(), dropDraft: jest.fn() }));
jest.mock('../hooks/useRead', () => ({ useRead: () => ({}) }));
jest.useFakeTimers();

const ID = '00000000-0000-4000-8000-000000000001';
const PLACED = { gender: 'female', villageId: ID, specialtyId: ID, cooperativeId: null, extraSpecialtyId: null };
const OPENED = { ...PLACED, fullName: 'Awa Sy', birthDate: '1994', nationalId: '', phone: '' };
const AWA = { ...OPENED, id: ID, birthDate: '1994-07-01', birthYearOnly: true, nationalId: null, phone: null };

const Editing = ({ useIt = useStudentEditor, onSave, ...options }) => {
  const editor = useIt({ draft: 'any', ...options });
  const [save] = useSave(editor, onSave);
  return (
    <ScrollArea>
      <EditorForm editor={editor}>
        {Object.keys(editor.form.getValues()).map((name) => (
          <FormField key={name} control={editor.form.control} name={name} label={name} />
        ))}
        <Button label="Save" onPress={save} />
      </EditorForm>
    </ScrollArea>
  );
};

const open = async (props, draft) => {
  const onSave = jest.fn();
  loadDraft.mockResolvedValue(draft);
  render(<Editing onSave={onSave} {...props} />);
  await act(async () => {});
  return onSave;
};

const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));
const type = (name, text) => act(async () => fireEvent.changeText(screen.getByLabelText(name), text));
const pause = () => act(() => jest.advanceTimersByTimeAsync(1000));

test('an edit holds only what was changed, a birth whole, beside the record as it was shown', async () => {
  const onSave = await open({ record: { ...AWA, updatedAt: 'first' } });
  screen.rerender(<Editing onSave={onSave} record={{ ...AWA, phone: '46123456', updatedAt: 'second' }} />);
  await type('birthDate', '1995');
  await press('Save');

  const [{ changes, seen, updatedAt }] = onSave.mock.lastCall;
  expect(changes).toEqual({ birthDate: '1995-07-01', birthYearOnly: true });
  expect([updatedAt, seen.phone, seen.birthDate]).toEqual(['first', null, '1994-07-01']);
});

test('a draft from release 0.2.1 opens over what a colleague has changed since', async () => {
  const draft = { opened: OPENED, values: { ...OPENED, fullName: 'Awa Demba Sy' }, updatedAt: 'first' };
  const onSave = await open({ record: { ...AWA, phone: '46123456', updatedAt: 'second' } }, draft);
  expect(screen.getByText(/Phone, as saved elsewhere: 46123456/)).toBeOnTheScreen();
  await press('Save');

  const [{ changes, seen, updatedAt }] = onSave.mock.lastCall;
  expect([changes, seen.phone, updatedAt]).toEqual([{ fullName: 'Awa Demba Sy' }, '46123456', 'second']);
});

test('a draft that was saved just before the app was killed is not offered again', async () => {
  await open({ record: AWA }, { opened: { ...OPENED, fullName: 'Awa' }, values: OPENED });
  expect(screen.queryByRole('button', { name: 'Start over' })).toBeNull();
});

test('a new student’s draft keeps the village carried over from the last, until Start over', async () => {
  await open({}, { opened: { ...OPENED, fullName: '' }, values: OPENED, newId: ID });
  expect(screen.getByLabelText('villageId')).toHaveDisplayValue(ID);
  await press('Start over');
  expect(screen.getByLabelText('fullName')).toHaveDisplayValue('');
});

test('no password goes into a draft', async () => {
  await open({ useIt: useEditor, schema: newUserSchema, start: { password: 'suggested' } });
  await type('name', 'Oumar');
  await type('password', 'typed in');
  await pause();

  expect(keepDraft.mock.lastCall[1].values.name).toBe('Oumar');
  expect(JSON.stringify(keepDraft.mock.calls)).not.toMatch(/suggested|typed in/);
});

test('a phone scrolls to the first error', async () => {
  jest.spyOn(View.prototype, 'measureLayout').mockImplementation((_within, onMeasured) => onMeasured(0, 916));
  await open({ record: AWA });
  await type('phone', '12');
  await press('Save');
  await pause();

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 900, animated: false });
});
