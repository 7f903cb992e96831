import { useDeferredValue, useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { findNamesake, proposalSchemas } from '../../../common/rules/reference.js';
import { useReference } from '../../hooks/useReference';
import { save } from '../../stores/register';
import EditorSheet from '../forms/EditorSheet';
import { useEditor } from '../forms/useEditor';
import { useSave } from '../forms/useSave';
import { FormField, OptionRow, Text, useLanguage } from '../ui';
import { likeItems } from './likeNames';
import { parentOf } from './referenceOptions';

const KINDS = { regions: 'proposeVillage', cooperatives: 'proposeCooperative' };

const LikeNames = ({ table, control, onPick }) => {
  const { t, format } = useLanguage();
  const reference = useReference();
  const typed = useDeferredValue(useWatch({ control }));
  const items = useMemo(() => likeItems(reference, table, { ...typed }), [reference, table, typed]);
  if (items.length === 0) return null;

  return (
    <View role="radiogroup" aria-label={t(`proposals.isItOne.${table}`)}>
      <Text variant="label" tone="warning">
        {t(`proposals.isItOne.${table}`)}
      </Text>
      {items.map((item) => (
        <OptionRow
          key={item.id}
          label={reference.nameOf(item.id)}
          note={format.parts(...reference.pathNames(parentOf(item)).reverse())}
          onPress={() => onPick(item.id)}
        />
      ))}
    </View>
  );
};

// Proposes a village or cooperative that a picker lacks, after showing like names nearby. Either is given to `onPick`.
// `start` holds the form's first values, and `parentField` is a FormField's props.
const ProposalSheet = ({ table, start, parentField, onPick, onClose }) => {
  const { t } = useLanguage();
  const reference = useReference();
  const editor = useEditor({
    draft: `proposal:${table}`,
    table,
    start,
    schema: proposalSchemas[table],
    toInputs: (values) => values,
  });
  const { control } = editor.form;

  const [submit, isSaving] = useSave(editor, async ({ id, values }) => {
    const siblings = reference[table].filter((item) => parentOf(item) === parentOf(values));
    onPick((findNamesake(siblings, values) ?? (await save(KINDS[table], { ...values, id }))).id);
  });

  return (
    <EditorSheet
      tall
      editor={editor}
      title={t(`proposals.add.${table}`)}
      isSaving={isSaving}
      onSubmit={submit}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="name"
        label={t('field.name')}
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete="off"
      />
      <LikeNames table={table} control={control} onPick={onPick} />
      <FormField control={control} {...parentField} />
      <Text variant="note" tone="quiet">
        {t(`proposals.hint.${table}`)}
      </Text>
    </EditorSheet>
  );
};

export default ProposalSheet;
