import { confirm, notify } from '../stores/dialogStore';
import { useAction } from './useAction';

/**
 * Gives `[run, busy]` for an action that first asks its `question`, and may say `done` afterwards.
 * `warn()` may resolve to a sentence that goes before the question's message.
 */
export const useConfirmedAction = ({ question, warn, act, done }) =>
  useAction(async () => {
    const warning = warn && (await warn());
    if (!(await confirm(warning ? { ...question, message: `${warning}\n\n${question.message}` } : question))) return;
    await act();
    if (done) notify.success(done);
  });
