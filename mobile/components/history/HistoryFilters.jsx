import { useState } from 'react';
import { COPIED_TABLES } from '../../../common/schema/tables.js';
import { useEveryPage } from '../../hooks/useEveryPage';
import { bindFilters } from '../filters/bindFilters';
import { FilterPill, Pill, PillRow, useLanguage } from '../ui';
import DatesSheet from './DatesSheet';

const ACTIONS = ['create', 'update', 'delete', 'signIn', 'download'];
const ENTITIES = [...Object.keys(COPIED_TABLES), 'users'];

// The administrator's filters: who, what, on which kind of record, and between which dates.
const HistoryFilters = ({ filters, onChange }) => {
  const { t, format } = useLanguage();
  const users = useEveryPage('/users').records;
  const [isAskingDates, setAskingDates] = useState(false);
  const { from, to } = filters;
  const worded = (values, group) => values.map((value) => ({ value, label: t(`history.${group}.${value}`) }));
  const bound = bindFilters(filters, onChange);

  return (
    <PillRow>
      <FilterPill
        label={t('history.user')}
        options={users.map(({ id, name }) => ({ value: id, label: name }))}
        {...bound('userId')}
      />
      <FilterPill label={t('history.actionFilter')} options={worded(ACTIONS, 'action')} {...bound('action')} />
      <FilterPill label={t('history.entityFilter')} options={worded(ENTITIES, 'entity')} {...bound('entity')} />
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
