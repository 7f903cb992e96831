import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { render, screen } from '@testing-library/react-native';
import ReviewCard from '../components/sync/ReviewCard';
import { read } from '../stores/register';

jest.mock('../hooks/useCan', () => ({ useCan: () => true }));
jest.mock('../stores/activeRegister', () => ({}));
jest.mock('../stores/register', () => ({ read: jest.fn() }));

const MARK = {
  kind: 'saveAttendance',
  input: { courseId: 'nets', sessionDate: '2027-01-05', records: [{ studentId: 'awa', status: 'present' }] },
};
const ENROLLMENT = { kind: 'enrollStudents', input: { courseId: 'nets', studentIds: ['awa'] } };
const EDIT = { kind: 'updateStudent', input: { id: 'awa', fullName: 'Awa Sy' } };
const STUDENT = {
  found: async () => ({}),
  gone: () => Promise.reject({ code: 'not_found' }),
  unread: () => new Promise(() => {}),
};

const showCase = (write, code, student) => {
  read.mockImplementation(STUDENT[student]);
  const cause = { ...write, id: 'held', names: { awa: { name: 'Awa Sy' }, nets: { name: 'Nets' } }, refusal: { code } };
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  render(
    <QueryClientProvider client={client}>
      <ReviewCard reviewCase={{ cause, writes: [cause] }} />
    </QueryClientProvider>,
  );
};

test.each([
  ['the mark of a deleted student', MARK, 'not_enrolled', 'gone', /can’t be saved without/, ['Discard']],
  ['their enrollment', ENROLLMENT, 'missing_students', 'gone', /can’t be saved without/, ['Discard']],
  ['their edit', EDIT, 'not_found', 'gone', /Register them again/, ['Discard', 'Register again']],
  ['the mark of an unenrolled student', MARK, 'not_enrolled', 'found', /Enroll the/, ['Discard', 'Enroll again']],
  ['a sheet of a deleted course', MARK, 'not_found', 'found', /course is not in the register/, ['Discard']],
  [
    'an edit that the server fails on',
    EDIT,
    'server_error',
    'found',
    /keeps failing/,
    ['Discard', 'Edit', 'Try again'],
  ],
])('%s says why it waits, and offers only what can work', async (_what, write, code, student, reason, buttons) => {
  showCase(write, code, student);
  expect(await screen.findByText(reason)).toBeTruthy();
  expect(screen.getAllByRole('button')).toHaveLength(buttons.length);
  for (const name of buttons) expect(screen.getByRole('button', { name })).toBeTruthy();
});

test('nothing is offered for a mark until it is known whether its student is still there', () => {
  showCase(MARK, 'not_enrolled', 'unread');
  expect(screen.queryAllByRole('button')).toHaveLength(0);
});
