import { useState } from 'react';
import { COPIED_TABLES } from '../../../common/schema/tables.js';
import { useEveryPage } from '../../hooks/useEveryPage';
import { bindFilters } from '../filters/bindFilters';
import { Button, DateField, FilterPill, Form, Pill, PillRow, Sheet, useLanguage } from '../ui';

const ACTIONS = ['create', 'update', 'delete', 'signIn', 'download'];
const ENTITIES = [...Object.keys(COPIED_TABLES), 'users'];

// The administrator's filters: who, what, on which kind of record, and between which dates.
const HistoryFilters = ({ filters, onChange }) => {
  const { t, format } = useLanguage();
  const users = useEveryPage('/users').records;
  const [dates, setDates] = useState(null);
  const { from, to } = filters;
  const worded = (values, group) => values.map((value) => ({ value, label: t(`history.${group}.${value}`) }));
  const bound = bindFilters(filters, onChange);

  const applyDates = () => {
    onChange({ from: dates.from, to: dates.to });
    setDates(null);
  };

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
        onPress={() => setDates({ from, to })}
        onClear={from || to ? () => onChange({ from: null, to: null }) : undefined}
      />
      {dates && (
        <Sheet
          title={t('field.dates')}
          onClose={() => setDates(null)}
          footer={<Button label={t('actions.apply')} onPress={applyDates} />}
        >
          <Form onSubmit={applyDates}>
            {['from', 'to'].map((name) => (
              <DateField
                key={name}
                optional
                label={t(`history.${name}`)}
                value={dates[name] ?? null}
                onChange={(date) => setDates({ ...dates, [name]: date })}
              />
            ))}
          </Form>
        </Sheet>
      )}
    </PillRow>
  );
};

export default HistoryFilters;
