import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { loadDraft } from '../../stores/draftStore';
import UnsavedNotice from './UnsavedNotice';
import { draftNameOf, unsavedDatesOf } from './useUnsavedSheets';

// On a course's page, the sheets that were half filled when the app was killed.
const InterruptedSheets = ({ courseId }) => {
  const [dates, setDates] = useState([]);

  useFocusEffect(
    useCallback(() => {
      loadDraft(draftNameOf(courseId)).then((sheets) => setDates(unsavedDatesOf(sheets ?? {})));
    }, [courseId]),
  );

  const open = (date) => router.push(`/courses/${courseId}/attendance?sessionDate=${date}`);
  return dates.map((date) => <UnsavedNotice key={date} date={date} onOpen={open} />);
};

export default InterruptedSheets;
