import { act, render, screen } from '@testing-library/react-native';
import KeySheet from '../components/backups/KeySheet';
import OtherRecordSheet from '../components/duplicates/OtherRecordSheet';
import PaperSheet from '../components/paper/PaperSheet';
import TemporaryPasswordSheet from '../components/users/TemporaryPasswordSheet';
import { useSync } from '../stores/syncStore';

jest.mock('../hooks/usePagedRead', () => ({ usePagedRead: () => ({ records: [] }) }));
jest.mock('../hooks/useRead', () => ({ useRead: () => ({}) }));
jest.mock('../components/courses/StudentResults', () => () => null);
jest.mock('../services/suggestPassword', () => ({ suggestPassword: () => 'temporary' }));
jest.mock('../stores/register', () => ({}));

test.each([
  ['flagging a duplicate', OtherRecordSheet],
  ['printing a course’s papers', PaperSheet],
  ['setting a temporary password', TemporaryPasswordSheet],
  ['showing the recovery key', KeySheet],
])('with no signal, %s says that it needs a connection before anything is typed', (_task, Sheet) => {
  useSync.setState({ isOnline: true });
  render(<Sheet student={{ id: 'one', fullName: 'Awa Sy' }} course={{ id: 'one' }} user={{ id: 'one' }} />);
  expect(screen.queryByText(/needs a connection/)).toBeNull();
  act(() => useSync.setState({ isOnline: false }));
  expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
});
