import { useState } from 'react';
import { importFieldLabel } from '../../../common/rules/imports.js';
import { useReference } from '../../hooks/useReference';
import { ActionRow, Badge, useLanguage } from '../ui';
import LongRows from './LongRows';
import MatchSheet from './MatchSheet';

// Each value that the register could not settle, to be matched once for all its rows.
const UnknownValues = ({ flow: { preview, options, adjust } }) => {
  const { t, format } = useLanguage();
  const { pathNames } = useReference();
  const [opened, setOpened] = useState(null);
  if (preview.unknown.length === 0) return null;

  const match = (to) => {
    const { field, value } = opened;
    const others = options.matches.filter((other) => other.field !== field || other.value !== value);
    setOpened(null);
    adjust({ matches: to ? [...others, { field, value, to }] : others });
  };
  const matchedName = ({ field, to }) =>
    field === 'gender' ? t(`gender.${to}`) : format.parts(...pathNames(to).slice(-2).reverse());

  const renderValue = (entry) => (
    <ActionRow
      key={`${entry.field} ${entry.value}`}
      title={entry.value}
      note={format.parts(importFieldLabel(t, entry.field), t('imports.unknown.rows', { count: entry.count }))}
      end={
        entry.to ? (
          <Badge tone="success" icon="checkmark" label={matchedName(entry)} />
        ) : (
          <Badge tone="warning" label={t('imports.unknown.choose')} />
        )
      }
      onPress={() => setOpened(entry)}
    />
  );

  return (
    <>
      <LongRows title={t('imports.unknown.title')} items={preview.unknown} renderItem={renderValue} />
      {opened && <MatchSheet entry={opened} onPick={match} onClose={() => setOpened(null)} />}
    </>
  );
};

export default UnknownValues;
