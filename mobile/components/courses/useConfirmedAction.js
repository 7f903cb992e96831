import { confirm, notify, useAction } from '../ui';

/** Gives `[run, busy]` for an action that first asks its `question`, and says `done` afterwards. */
export const useConfirmedAction = ({ question, act, done }) =>
  useAction(async () => {
    if (!(await confirm(question))) return;
    await act();
    notify.success(done);
  });
