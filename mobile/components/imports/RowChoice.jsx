import { useState } from 'react';
import { View } from 'react-native';
import { SAME_PERSON_ACTIONS } from '../../../common/rules/imports.js';
import StudentPeek from '../duplicates/StudentPeek';
import { Button, ChoiceField, Field, OptionRow, useLanguage } from '../ui';
import Changes from './Changes';
import PersonSheet from './PersonSheet';

const RECORD_ACTIONS = { same: 'keep', fill: 'fill', update: 'update' };

// Add a row, leave it out, or say who it is and what that does to their record.
const RowChoice = ({ flow: { kind, options }, entry, onChoose }) => {
  const { t } = useLanguage();
  const [sheet, setSheet] = useState(null);
  const { row, outcome, match, changes = [], texts } = entry;
  const own = options.choices.find((choice) => choice.row === row);
  const isPerson = kind !== 'regions';

  const adding = isPerson && (match || outcome === 'new') ? 'add' : 'read';
  const unasked = entry.action ?? { known: isPerson ? 'same' : adding, leftOut: 'skip' }[outcome] ?? adding;
  const action = own?.action === 'read' && (outcome === 'known' || entry.action) ? unasked : (own?.action ?? unasked);
  const isSame = SAME_PERSON_ACTIONS.includes(action);
  const chooseSame = (chosen) => onChoose({ action: chosen, id: outcome === 'new' ? match.id : own?.id });
  const pickPerson = (id) => {
    setSheet(null);
    onChoose({ action: 'same', id });
  };

  return (
    <>
      <Field label={t('imports.choice.one')}>
        <View role="radiogroup" aria-label={t('imports.choice.one')}>
          <OptionRow
            label={t(`imports.choice.${adding}`)}
            checked={['add', 'read'].includes(action)}
            onPress={() => onChoose({ action: match ? 'add' : 'read' })}
          />
          {match && (
            <OptionRow
              label={t('imports.choice.sameAs', { name: match.fullName })}
              note={match.row && t('imports.row', { row: match.row })}
              checked={isSame}
              onPress={() => chooseSame('same')}
            />
          )}
          {isPerson && (match || outcome === 'new') && (
            <OptionRow label={t('imports.choice.someone')} onPress={() => setSheet('person')} />
          )}
          <OptionRow
            label={t('imports.choice.skip')}
            checked={action === 'skip' || entry.reason === 'repeat'}
            onPress={() => onChoose({ action: 'skip' })}
          />
        </View>
      </Field>
      {changes.length > 0 && <Changes changes={changes} texts={texts} action={action} />}
      {isSame && changes.length > 0 && (
        <ChoiceField
          label={t('imports.choice.record')}
          options={Object.entries(RECORD_ACTIONS).map(([value, label]) => ({
            value,
            label: t(`imports.choice.${label}`),
          }))}
          value={action}
          onChange={chooseSame}
        />
      )}
      {match?.id && (
        <Button variant="outline" label={t('imports.mend.openRecord')} onPress={() => setSheet('record')} />
      )}
      {sheet === 'record' && <StudentPeek id={match.id} onClose={() => setSheet(null)} />}
      {sheet === 'person' && <PersonSheet onPick={pickPerson} onClose={() => setSheet(null)} />}
    </>
  );
};

export default RowChoice;
