import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { loadDraft } from '../../stores/draftStore';
import UnsavedNotice from './UnsavedNotice';
import { draftNameOf, unsavedDatesOf } from './useUnsavedRollCalls';

// On a course's page, the roll calls that were half filled when the app was killed.
const InterruptedRollCalls = ({ courseId }) => {
  const [dates, setDates] = useState([]);

  useFocusEffect(
    useCallback(() => {
      loadDraft(draftNameOf(courseId)).then((rollCalls) => setDates(unsavedDatesOf(rollCalls ?? {})));
    }, [courseId]),
  );

  const open = (date) => router.push(`/courses/${courseId}/attendance?sessionDate=${date}`);
  return dates.map((date) => <UnsavedNotice key={date} date={date} onOpen={open} />);
};

export default InterruptedRollCalls;
