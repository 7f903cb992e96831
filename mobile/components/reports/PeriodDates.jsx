import { useState } from 'react';
import { periodSchema } from '../../../common/rules/periodReport.js';
import { DateField, Grid, useLanguage } from '../ui';

// A period's two dates. `onChange` gets null while they don't make a period.
const PeriodDates = ({ period, onChange }) => {
  const { t } = useLanguage();
  const [dates, setDates] = useState(period);
  const isBackwards = Boolean(dates.from && dates.to) && dates.to < dates.from;

  const change = (changed) => {
    const next = { ...dates, ...changed };
    setDates(next);
    onChange(periodSchema.isValidSync(next) ? next : null);
  };

  return (
    <Grid columns={1} wideColumns={2}>
      <DateField label={t('field.startDate')} value={dates.from} onChange={(from) => change({ from })} />
      <DateField
        label={t('field.endDate')}
        value={dates.to}
        error={isBackwards && t('errors.end_before_start')}
        onChange={(to) => change({ to })}
      />
    </Grid>
  );
};

export default PeriodDates;
