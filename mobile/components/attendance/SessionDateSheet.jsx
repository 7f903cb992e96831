import { useState } from 'react';
import { View } from 'react-native';
import { sessionDateFault } from '../../../common/rules/attendance.js';
import { isCalendarDate } from '../../../common/rules/dates.js';
import { DateField, describeError, OptionRow, Sheet, useLanguage } from '../ui';
import { recentSessionDates } from './marks';

const DAYS_LISTED = 6;

// The last few days of a course, one tap each, and a calendar for a longer one.
const SessionDateSheet = ({ course, sessions, rollCall, onPick, onClose }) => {
  const { t, format } = useLanguage();
  const [typed, setTyped] = useState(null);
  const dates = recentSessionDates(course, rollCall.today, DAYS_LISTED);
  const faultOf = (date) => isCalendarDate(date) && sessionDateFault(course, date, rollCall.today);

  const noteOn = (date) => {
    const session = sessions.find(({ sessionDate }) => sessionDate === date);
    return format.parts(
      date === rollCall.today && t('attendance.today'),
      session && t('attendance.count.present', { count: session.present }),
      rollCall.unsavedDates.includes(date) && t('attendance.draft.unsaved'),
    );
  };

  const type = (date) => {
    setTyped(date);
    if (isCalendarDate(date) && !faultOf(date)) onPick(date);
  };

  return (
    <Sheet title={t('field.sessionDate')} onClose={onClose}>
      <View role="radiogroup" aria-label={t('field.sessionDate')}>
        {dates.map((date) => (
          <OptionRow
            key={date}
            label={format.weekdayDate(date)}
            note={noteOn(date)}
            checked={date === rollCall.date}
            onPress={() => onPick(date)}
          />
        ))}
      </View>
      {dates.at(-1) > course.startDate && (
        <DateField
          label={t('attendance.otherDate')}
          value={typed}
          min={course.startDate}
          max={dates[0]}
          openAt={rollCall.date}
          hint={format.dateRange(course.startDate, dates[0])}
          error={faultOf(typed) && describeError({ code: faultOf(typed) })}
          onChange={type}
        />
      )}
    </Sheet>
  );
};

export default SessionDateSheet;
