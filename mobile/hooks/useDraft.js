import { useEffect, useState } from 'react';
import { dropDraft, keepDraft, loadDraft } from '../stores/draftStore';
import { useSession } from '../stores/sessionStore';
import { useStableCallback } from './useStableCallback';

const TYPING_PAUSE = 250;

/**
 * Keeps `value` on the device while `isDirty`, and hands it to `onRestore` when the form is next opened after a kill.
 * Leaving the form drops it. Gives whether a draft was restored.
 * Name it `student:new`, `student:<id>` or `sheet:<courseId>`. Put the `updatedAt` that was read in `value`, and key
 * a sheet's rows by student id, or give each a `studentId`, so that a deleted student can be taken out.
 * A new student's draft holds their `newId`, so that it is not restored once they are saved.
 */
export const useDraft = (name, { value, isDirty, onRestore }) => {
  const [loaded, setLoaded] = useState(null);
  const restore = useStableCallback(onRestore);
  const isLoaded = loaded?.name === name;
  const text = isDirty ? JSON.stringify(value) : null;

  useEffect(() => {
    let isOpen = true;
    loadDraft(name).then((draft) => {
      if (!isOpen) return;
      if (draft) restore(draft);
      setLoaded({ name, found: Boolean(draft) });
    });
    return () => {
      isOpen = false;
      // An expired sign-in closes the form without asking.
      const { user } = useSession.getState();
      if (user && !user.mustChangePassword) dropDraft(name);
    };
  }, [name, restore]);

  useEffect(() => {
    if (!isLoaded) return;
    if (!text) return void dropDraft(name);
    const timer = setTimeout(() => keepDraft(name, JSON.parse(text)), TYPING_PAUSE);
    return () => clearTimeout(timer);
  }, [name, isLoaded, text]);

  return isLoaded && loaded.found;
};
