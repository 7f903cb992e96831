import { useState } from 'react';
import { confirm, Pill, useLanguage } from '../ui';
import SessionDateSheet from './SessionDateSheet';

// Shows a sheet's date and changes it. Marks begun under the wrong date can come along.
const SessionDatePill = ({ course, sessions, sheet }) => {
  const { t, format } = useLanguage();
  const [isOpen, setOpen] = useState(false);
  const isRecorded = (date) => sessions.some(({ sessionDate }) => sessionDate === date);
  const isUnsaved = (date) => sheet.unsavedDates.includes(date);

  const pick = async (date) => {
    const dates = { from: format.date(sheet.date), to: format.date(date) };
    const mayMove = isUnsaved(sheet.date) && !isRecorded(sheet.date) && !isUnsaved(date) && !isRecorded(date);
    const question = {
      title: t('attendance.move.title'),
      confirmLabel: t('attendance.move.move', dates),
      cancelLabel: t('attendance.move.keep', dates),
    };
    if (mayMove && (await confirm(question))) sheet.moveEditsTo(date);
    setOpen(false);
    sheet.open(date);
  };

  return (
    <>
      <Pill
        opens
        icon="calendar-outline"
        label={format.date(sheet.date)}
        aria-label={`${t('field.sessionDate')}: ${format.date(sheet.date)}`}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <SessionDateSheet
          course={course}
          sessions={sessions}
          sheet={sheet}
          onPick={pick}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
};

export default SessionDatePill;
