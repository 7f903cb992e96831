import { useDialogs } from '../stores/dialogStore';
import { decide } from '../stores/reviewStore';
import { useSync } from '../stores/syncStore';

jest.mock('../stores/activeRegister', () => ({ activeRegister: async () => ({ decide: mockDecide }) }));

const mockDecide = jest.fn();
const CONFLICT = { code: 'updated_elsewhere', held: true };

const sendAgainRefused = (refusal, heldIds) => {
  useSync.setState({ held: [{ id: 1 }, { id: 2 }] });
  mockDecide.mockImplementation(async () => {
    useSync.setState({ held: heldIds.map((id) => ({ id })) });
    throw refusal;
  });
  return decide('sendAgain', { writes: [{ id: 1 }] });
};

test('a refusal that the next pull has already put right is not reported', async () => {
  await sendAgainRefused(CONFLICT, [2]);
  expect(useDialogs.getState().toast).toMatchObject({ tone: 'success', text: expect.stringMatching(/next sync/) });
});

test.each([
  ['is under review again', CONFLICT, [2, 3]],
  ['never left review', { code: 'invalid_input' }, [1, 2]],
])('the refusal of a write that %s is reported', async (_what, refusal, heldIds) => {
  await expect(sendAgainRefused(refusal, heldIds)).rejects.toBe(refusal);
});
