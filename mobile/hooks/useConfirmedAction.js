import { confirm, notify } from '../stores/dialogStore';
import { useAction } from './useAction';

/** Gives `[run, busy]` for an action that first asks its `question`, and may say `done` afterwards. */
export const useConfirmedAction = ({ question, act, done }) =>
  useAction(async () => {
    if (!(await confirm(question))) return;
    await act();
    if (done) notify.success(done);
  });
