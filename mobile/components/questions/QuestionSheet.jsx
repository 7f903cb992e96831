import { useWatch } from 'react-hook-form';
import { string } from 'yup';
import { QUESTION_TYPES } from '../../../common/records/reference.js';
import { localName, referenceSchemas } from '../../../common/rules/reference.js';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { send } from '../../stores/register';
import EditorSheet from '../forms/EditorSheet';
import { useSave } from '../forms/useSave';
import OtherNames from '../reference/OtherNames';
import { useItemEditor } from '../reference/useItemEditor';
import NeedsConnection from '../sync/NeedsConnection';
import { Button, CheckField, confirm, FormField, SelectField, useLanguage } from '../ui';
import ChoicesField, { fromTyped, toTyped } from './ChoicesField';

const schema = referenceSchemas.questions.omit(['position', 'retired']).shape({ choices: string() });

const withChoices = ({ choices, ...values }) => ({ ...values, ...(choices && { choices: fromTyped(choices) }) });

// Adds a question, or edits one that has an id.
const QuestionSheet = ({ question, onClose }) => {
  const { t, language } = useLanguage();
  const editor = useItemEditor({
    table: 'questions',
    item: question,
    schema,
    toInputs: (values) => ({ ...values, choices: toTyped(values.choices ?? [], language) }),
  });
  const { control } = editor.form;
  const type = useWatch({ control, name: 'type' });

  const confirmOpening = () =>
    confirm({
      title: t('questions.opening.title'),
      message: t('questions.opening.message'),
      confirmLabel: t('questions.opening.action'),
      danger: true,
    });

  const [submit, isSaving] = useSave(editor, async ({ id, values, changes, updatedAt }) => {
    if (!question.id) await send('post', '/questions', { ...withChoices(values), id });
    else if (changes.sensitive === false && !(await confirmOpening())) return;
    else await editor.update({ changes: withChoices(changes), updatedAt });
    onClose();
  });

  const [remove, isRemoving] = useConfirmedAction({
    question: {
      title: t('questions.removal.title', { name: localName(question, language) ?? '' }),
      message: t('questions.removal.message'),
      confirmLabel: t('questions.removal.action'),
      danger: true,
    },
    act: () => send('delete', `/questions/${question.id}`).then(onClose),
  });

  return (
    <EditorSheet
      editor={editor}
      title={t(question.id ? 'questions.edit' : 'questions.add')}
      isSaving={isSaving}
      otherButton={
        question.retired === false && (
          <Button variant="danger" label={t('questions.removal.action')} loading={isRemoving} onPress={remove} />
        )
      }
      onSubmit={submit}
      onClose={onClose}
    >
      <NeedsConnection />
      <FormField control={control} name={editor.names.main} label={t('questions.wording')} autoFocus={!question.id} />
      <OtherNames editor={editor} />
      <FormField
        control={control}
        name="type"
        label={t('field.type')}
        as={SelectField}
        options={QUESTION_TYPES.map((value) => ({ value, label: t(`questions.type.${value}`) }))}
      />
      {type === 'choice' && <FormField control={control} name="choices" as={ChoicesField} />}
      <FormField
        control={control}
        name="sensitive"
        label={t('field.sensitive')}
        hint={t('questions.sensitiveHint')}
        as={CheckField}
      />
    </EditorSheet>
  );
};

export default QuestionSheet;
