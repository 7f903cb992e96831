import { useEffect, useState } from 'react';
import { dropDraft, keepDraft, loadDraft } from '../stores/draftStore';
import { useSession } from '../stores/sessionStore';
import { useStableCallback } from './useStableCallback';

const TYPING_PAUSE = 250;

/**
 * Keeps `value` on the device while `isDirty`, and hands it to `onRestore` when the form is next opened after a kill.
 * Leaving the form drops it. The `name` is like `student:new` or `scores:<courseId>`.
 * Key whatever is about a student by their id, so that it is erased when they are deleted.
 * A new record's draft holds its `newId`, so that it is not restored once the record is saved.
 */
export const useDraft = (name, { value, isDirty, onRestore }) => {
  const [loadedName, setLoadedName] = useState(null);
  const restore = useStableCallback(onRestore);
  const isLoaded = loadedName === name;
  const text = isDirty ? JSON.stringify(value) : null;

  useEffect(() => {
    let isOpen = true;
    loadDraft(name).then((draft) => {
      if (!isOpen) return;
      if (draft) restore(draft);
      setLoadedName(name);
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
};
