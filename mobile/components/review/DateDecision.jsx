import { useState } from 'react';
import { useToday } from '../../hooks/useToday';
import { decide } from '../../stores/reviewStore';
import { DateField, notify, useLanguage } from '../ui';
import Decisions from './Decisions';
import { describeObjection } from './explainCase';

// Asks on which day a session was held, starting from the date that the server's clock suggests.
const DateDecision = ({ reviewCase }) => {
  const { t } = useLanguage();
  const today = useToday();
  const { field, saved, likelier } = reviewCase.date;
  const [{ date, error }, setEntry] = useState({ date: likelier ?? saved });

  const changeDate = () =>
    decide('changeDate', reviewCase, date).catch((refusal) => {
      if (!refusal.fieldCodes?.[field]) throw refusal;
      if (refusal.held) notify.error(describeObjection(refusal));
      else setEntry({ date, error: describeObjection(refusal) });
    });

  return (
    <>
      <DateField
        label={t(`field.${field}`)}
        value={date}
        max={today}
        error={error}
        onChange={(typed) => setEntry({ date: typed })}
      />
      <Decisions reviewCase={reviewCase} acts={{ changeDate }} />
    </>
  );
};

export default DateDecision;
