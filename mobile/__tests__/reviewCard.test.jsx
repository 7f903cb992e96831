import { render, screen } from '@testing-library/react-native';
import { REFERENCE_TABLES } from '../../common/rules/reference.js';
import ReviewCard from '../components/review/ReviewCard';
import { casesOf } from '../services/offline/review/cases.js';

jest.mock('../hooks/useCan', () => ({ useCan: () => true }));
jest.mock('../hooks/useRead', () => ({ useRead: () => ({ data: mockLists }) }));
jest.mock('../stores/activeRegister', () => ({}));

const mockLists = {
  ...Object.fromEntries(REFERENCE_TABLES.map((table) => [table, []])),
  regions: ['Rosso', 'Tekane'].flatMap((name) => [
    { id: name, name },
    { id: `breun-${name}`, name: 'Breun', parentId: name },
  ]),
};

const MARK = {
  kind: 'saveAttendance',
  input: { courseId: 'nets', sessionDate: '2027-01-05', records: [{ studentId: 'awa', status: 'present' }] },
};
const ORPHANED_MARK = { ...MARK, missing: ['awa'] };
const ENROLLMENT = { kind: 'enrollStudents', input: { courseId: 'nets', studentIds: ['awa'] } };
const EDIT = { kind: 'updateStudent', input: { id: 'awa', fullName: 'Awa Sy' } };
const COURSE_EDIT = { kind: 'updateCourse', input: { id: 'nets', title: 'Nets' } };
const HEAD_COUNT = { kind: 'saveHeadCount', input: { id: 'nets', headCountFemale: 12 } };

const showCase = (write, refusal) => {
  const names = { awa: { name: 'Awa Sy' }, nets: { name: 'Nets' } };
  render(
    <ReviewCard
      reviewCase={casesOf([{ ...write, id: 'held', names, refusal: { ...refusal, missing: write.missing } }])[0]}
    />,
  );
};

test.each([
  ['the mark of a deleted student', ORPHANED_MARK, 'not_enrolled', /can’t be saved without/, ['Discard']],
  ['their enrollment', { ...ENROLLMENT, missing: ['awa'] }, 'missing_students', /can’t be saved without/, ['Discard']],
  ['their edit', { ...EDIT, missing: ['awa'] }, 'not_found', /Register it again/, ['Discard', 'Register again']],
  ['the mark of an unenrolled student', MARK, 'not_enrolled', /Enroll the/, ['Discard', 'Enroll again']],
  [
    'a sheet of a deleted course',
    { ...MARK, missing: ['nets'] },
    'not_found',
    /course is not in the register/,
    ['Discard'],
  ],
  [
    'an edit of a deleted course',
    { ...COURSE_EDIT, missing: ['nets'] },
    'not_found',
    /Register it again/,
    ['Discard', 'Register again'],
  ],
  ['its head count', { ...HEAD_COUNT, missing: ['nets'] }, 'not_found', /course is not in the register/, ['Discard']],
  ['an edit that the server fails on', EDIT, 'server_error', /keeps failing/, ['Discard', 'Edit', 'Try again']],
])('%s says why it waits, and offers only what can work', (_what, write, code, reason, buttons) => {
  showCase(write, { code });
  expect(screen.getByText(reason)).toBeTruthy();
  expect(screen.getAllByRole('button')).toHaveLength(buttons.length);
  for (const name of buttons) expect(screen.getByRole('button', { name })).toBeTruthy();
});

test('a conflict tells apart two villages of one name', () => {
  const student = { ...EDIT.input, gender: 'female', birthDate: '1990-03-04', villageId: 'breun-Rosso' };
  const current = { ...student, villageId: 'breun-Tekane' };
  showCase({ ...EDIT, input: student }, { code: 'updated_elsewhere', current });

  expect(screen.queryByText('The server already has the same values.')).toBeNull();
  const [mine, theirs] = screen.getAllByRole('cell');
  expect(mine).toHaveTextContent(/Breun.*Rosso/);
  expect(theirs).toHaveTextContent(/Breun.*Tekane/);
});

test('a deletion that waits says what was added meanwhile', () => {
  const deletion = { kind: 'deleteCourse', input: { id: 'nets' } };
  showCase(deletion, { code: 'attached_since', current: {}, attached: { enrollments: 2, sessions: 1, crowd: 30 } });
  expect(screen.getByText(/2 enrollments.*attendance of 1 session.*head count: 30/s)).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Delete anyway' })).toBeTruthy();
});
