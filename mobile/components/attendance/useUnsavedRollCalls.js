import { useState } from 'react';
import { useDraft } from '../../hooks/useDraft';

// Devices hold drafts under this name.
export const draftNameOf = (courseId) => `sheet:${courseId}`;

/** The dates of the roll calls that hold an edit, oldest first. */
export const unsavedDatesOf = (rollCalls) =>
  Object.keys(rollCalls)
    .filter((date) => Object.keys(rollCalls[date].edits).length > 0)
    .sort();

/**
 * A course's unsaved roll calls, as `{ edits, dateFromClock }` by date. They outlive a change of date, and the app being killed.
 * Gives them, and `change(date, (edits) => edits, dateFromClock)`.
 */
export const useUnsavedRollCalls = (courseId) => {
  const [rollCalls, setRollCalls] = useState({});

  useDraft(draftNameOf(courseId), {
    value: rollCalls,
    isDirty: unsavedDatesOf(rollCalls).length > 0,
    onRestore: (kept) => setRollCalls((begun) => ({ ...begun, ...kept })),
  });

  const change = (date, update, dateFromClock = false) =>
    setRollCalls(({ [date]: rollCall, ...others }) => {
      const edits = update(rollCall?.edits ?? {});
      return Object.keys(edits).length > 0 ? { ...others, [date]: { dateFromClock, ...rollCall, edits } } : others;
    });

  return [rollCalls, change];
};
