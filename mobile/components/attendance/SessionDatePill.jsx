import { useState } from 'react';
import { confirm, Pill, useLanguage } from '../ui';
import SessionDateSheet from './SessionDateSheet';

// Shows a roll call's date and changes it. Marks begun under the wrong date can come along.
const SessionDatePill = ({ course, sessions, rollCall }) => {
  const { t, format } = useLanguage();
  const [isOpen, setOpen] = useState(false);
  const isRecorded = (date) => sessions.some(({ sessionDate }) => sessionDate === date);
  const isUnsaved = (date) => rollCall.unsavedDates.includes(date);

  const pick = async (date) => {
    const dates = { from: format.date(rollCall.date), to: format.date(date) };
    const mayMove = isUnsaved(rollCall.date) && !isRecorded(rollCall.date) && !isUnsaved(date) && !isRecorded(date);
    const question = {
      title: t('attendance.move.title'),
      confirmLabel: t('attendance.move.move', dates),
      cancelLabel: t('attendance.move.keep', dates),
    };
    if (mayMove && (await confirm(question))) rollCall.moveEditsTo(date);
    setOpen(false);
    rollCall.open(date);
  };

  return (
    <>
      <Pill
        opens
        icon="calendar-outline"
        label={format.date(rollCall.date)}
        aria-label={`${t('field.sessionDate')}: ${format.date(rollCall.date)}`}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <SessionDateSheet
          course={course}
          sessions={sessions}
          rollCall={rollCall}
          onPick={pick}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
};

export default SessionDatePill;
