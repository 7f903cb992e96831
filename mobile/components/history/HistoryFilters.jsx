import { useRead } from '../../hooks/useRead';
import { bindFilters } from '../filters/bindFilters';
import DatesFilter from '../filters/DatesFilter';
import { FilterPill, PillRow, useLanguage } from '../ui';

// The administrator's filters: who, what, on which kind of record, and between which dates.
const HistoryFilters = ({ filters, onChange }) => {
  const { t, language } = useLanguage();
  const users = useRead('/history/users').data?.items ?? [];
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
      <DatesFilter from={filters.from} to={filters.to} onChange={onChange} />
    </PillRow>
  );
};

export default HistoryFilters;
