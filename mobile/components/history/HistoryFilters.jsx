import { useState } from 'react';
import { useRead } from '../../hooks/useRead';
import { bindFilters } from '../filters/bindFilters';
import { FilterPill, Pill, PillRow, useLanguage } from '../ui';
import DatesSheet from './DatesSheet';

// The administrator's filters: who, what, on which kind of record, and between which dates.
const HistoryFilters = ({ filters, onChange }) => {
  const { t, format, language } = useLanguage();
  const users = useRead('/history/users').data?.items ?? [];
  const [isAskingDates, setAskingDates] = useState(false);
  const { from, to } = filters;
  const worded = (group) =>
    Object.entries(t(`history.${group}`))
      .map(([value, label]) => ({ value, label }))
      .sort((one, other) => one.label.localeCompare(other.label, language));
  const bound = bindFilters(filters, onChange);

  return (
    <PillRow>
      <FilterPill
        label={t('history.user')}
        options={users.map(({ id, name, deleted }) => ({
          value: id,
          label: deleted ? t('history.deletedUser', { name }) : name,
        }))}
        {...bound('userId')}
      />
      <FilterPill label={t('history.actionFilter')} options={worded('action')} {...bound('action')} />
      <FilterPill label={t('history.entityFilter')} options={worded('entity')} {...bound('entity')} />
      <Pill
        opens
        icon="calendar-outline"
        label={
          format.parts(
            from && `${t('history.from')} ${format.date(from)}`,
            to && `${t('history.to')} ${format.date(to)}`,
          ) || t('field.dates')
        }
        active={Boolean(from || to)}
        onPress={() => setAskingDates(true)}
        onClear={from || to ? () => onChange({ from: null, to: null }) : undefined}
      />
      {isAskingDates && <DatesSheet from={from} to={to} onApply={onChange} onClose={() => setAskingDates(false)} />}
    </PillRow>
  );
};

export default HistoryFilters;
