import { useState } from 'react';
import { importFieldLabel } from '../../../common/rules/imports.js';
import { useCan } from '../../hooks/useCan';
import { useReference } from '../../hooks/useReference';
import { ActionRow, Badge, useLanguage } from '../ui';
import { matching } from './decisions';
import LongRows from './LongRows';
import MatchSheet from './MatchSheet';

// Each value that the register could not settle, to be matched or created once for all its rows.
const UnknownValues = ({ flow: { preview, options, adjust } }) => {
  const { t, format } = useLanguage();
  const { pathNames } = useReference();
  const mayCreate = useCan('administer');
  const [opened, setOpened] = useState(null);
  if (preview.unknown.length === 0) return null;

  // One that has namesakes in the register is looked at by itself.
  const allNew = preview.unknown.filter(({ to, creates, candidates }) => !to && creates && candidates.length === 0);
  const decide = (entries, decision) => {
    setOpened(null);
    adjust(matching(options, entries, decision));
  };

  const badgeOf = ({ field, to, create }) => {
    if (!to) return { tone: 'warning', label: t('imports.unknown.choose') };
    if (create) return { tone: 'success', icon: 'add', label: t('imports.unknown.created') };
    const label = field === 'gender' ? t(`gender.${to}`) : format.parts(...pathNames(to).slice(-2).reverse());
    return { tone: 'success', icon: 'checkmark', label };
  };
  const renderValue = (entry) => (
    <ActionRow
      key={`${entry.field} ${entry.value}`}
      title={entry.value}
      note={format.parts(
        importFieldLabel(t, entry.field),
        t('imports.unknown.rows', { count: entry.count }),
        // A misspelt department would otherwise be created unseen, along with the village.
        mayCreate &&
          entry.creates?.names.length > 1 &&
          t('imports.unknown.creates', { names: entry.creates.names.join(t('imports.comma')) }),
      )}
      end={<Badge {...badgeOf(entry)} />}
      onPress={() => setOpened(entry)}
    />
  );

  return (
    <>
      <LongRows title={t('imports.unknown.title')} items={preview.unknown} renderItem={renderValue}>
        {mayCreate && allNew.length > 1 && (
          <ActionRow
            icon="add-circle-outline"
            title={t('imports.unknown.createAll', { number: format.number(allNew.length) })}
            onPress={() => decide(allNew, { create: true })}
          />
        )}
      </LongRows>
      {opened && (
        <MatchSheet
          entry={opened}
          onDecide={(decision) => decide([opened], decision)}
          onClose={() => setOpened(null)}
        />
      )}
    </>
  );
};

export default UnknownValues;
