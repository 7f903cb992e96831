import { useState } from 'react';
import { useToday } from '../../hooks/useToday';
import { changeDate } from '../../stores/reviewStore';
import { DateField, useLanguage } from '../ui';
import Decision from './Decision';

// Asks on which day a session was held, starting from the date that the server's clock suggests.
const DateDecision = ({ reviewCase }) => {
  const { t } = useLanguage();
  const today = useToday();
  const [date, setDate] = useState(reviewCase.date.likelier ?? reviewCase.date.saved);

  return (
    <>
      <DateField label={t('field.sessionDate')} value={date} max={today} onChange={setDate} />
      <Decision
        reviewCase={reviewCase}
        sendLabel={t('review.confirmDate')}
        onSend={() => changeDate(reviewCase, date)}
      />
    </>
  );
};

export default DateDecision;
