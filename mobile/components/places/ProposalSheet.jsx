import { useDeferredValue, useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { findNamesake, proposalSchemas } from '../../../common/rules/reference.js';
import { useReference } from '../../hooks/useReference';
import { save } from '../../stores/register';
import EditorSheet from '../forms/EditorSheet';
import { pick } from '../forms/inputs';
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

export const useProposalEditor = (table, options) => {
  const schema = proposalSchemas[table];
  return useEditor({ ...options, table, schema, toInputs: (item) => pick(item, Object.keys(schema.fields)) });
};

// A proposal's name and place, with `children` between them.
export const ProposalFields = ({ form: { control }, parentField, children }) => {
  const { t } = useLanguage();
  return (
    <>
      <FormField
        control={control}
        name="name"
        label={t('field.name')}
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete="off"
      />
      {children}
      <FormField control={control} {...parentField} />
    </>
  );
};

// Proposes a village or cooperative that a picker lacks, after showing like names nearby. Either is given to `onPick`.
// `start` holds the form's first values, and `parentField` is a FormField's props.
const ProposalSheet = ({ table, start, parentField, onPick, onClose }) => {
  const { t } = useLanguage();
  const reference = useReference();
  const editor = useProposalEditor(table, { draft: `proposal:${table}`, start });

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
      <ProposalFields form={editor.form} parentField={parentField}>
        <LikeNames table={table} control={editor.form.control} onPick={onPick} />
      </ProposalFields>
      <Text variant="note" tone="quiet">
        {t(`proposals.hint.${table}`)}
      </Text>
    </EditorSheet>
  );
};

export default ProposalSheet;
