import { useState } from 'react';
import { Pill, useLanguage } from '../ui';
import DatesSheet from './DatesSheet';

// The filter by dates, where either end may be left open. `onChange` gets `{ from, to }`.
const DatesFilter = ({ from, to, onChange }) => {
  const { t, format } = useLanguage();
  const [isAsking, setAsking] = useState(false);
  const chosen = format.parts(
    from && `${t('history.from')} ${format.date(from)}`,
    to && `${t('history.to')} ${format.date(to)}`,
  );

  return (
    <>
      <Pill
        opens
        icon="calendar-outline"
        label={chosen || t('field.dates')}
        active={Boolean(chosen)}
        onPress={() => setAsking(true)}
        onClear={chosen ? () => onChange({ from: null, to: null }) : undefined}
      />
      {isAsking && <DatesSheet from={from} to={to} onApply={onChange} onClose={() => setAsking(false)} />}
    </>
  );
};

export default DatesFilter;
