import { useState } from 'react';
import { useDraft } from '../../hooks/useDraft';

export const draftNameOf = (courseId) => `sheet:${courseId}`;

/** The dates of the `sheets` that hold an edit, oldest first. */
export const unsavedDatesOf = (sheets) =>
  Object.keys(sheets)
    .filter((date) => Object.keys(sheets[date].edits).length > 0)
    .sort();

/**
 * A course's unsaved sheets, as `{ edits, dateFromClock }` by date. They outlive a change of date, and the app being killed.
 * Gives them, and `change(date, (edits) => edits, dateFromClock)`.
 */
export const useUnsavedSheets = (courseId) => {
  const [sheets, setSheets] = useState({});

  useDraft(draftNameOf(courseId), {
    value: sheets,
    isDirty: unsavedDatesOf(sheets).length > 0,
    onRestore: (kept) => setSheets((begun) => ({ ...begun, ...kept })),
  });

  const change = (date, update, dateFromClock = false) =>
    setSheets(({ [date]: sheet, ...others }) => {
      const edits = update(sheet?.edits ?? {});
      return Object.keys(edits).length > 0 ? { ...others, [date]: { dateFromClock, ...sheet, edits } } : others;
    });

  return [sheets, change];
};
