import { referenceSchemas } from '../../../common/rules/reference.js';
import { useRead } from '../../hooks/useRead';
import { send } from '../../stores/register';
import EditorSheet from '../forms/EditorSheet';
import { useSave } from '../forms/useSave';
import OtherNames from '../reference/OtherNames';
import { useItemEditor } from '../reference/useItemEditor';
import NeedsConnection from '../sync/NeedsConnection';
import { DateField, FormField, SelectField, useLanguage } from '../ui';

const AGES = ['youthMinAge', 'youthMaxAge'];
const MONTHS = Array.from({ length: 12 }, (_, index) => index + 1);

const toInputs = (project) => ({
  ...project,
  ...Object.fromEntries(AGES.map((name) => [name, String(project[name] ?? '')])),
});

// Adds a project, or edits one that has an id. `onAdded` gets the new one.
const ProjectSheet = ({ project, onAdded, onClose }) => {
  const { t, format } = useLanguage();
  const { data: settings } = useRead('/settings');
  const editor = useItemEditor({ table: 'projects', item: project, schema: referenceSchemas.projects, toInputs });
  const { control } = editor.form;

  const [submit, isSaving] = useSave(editor, async (edit) => {
    const saved = await (project.id ? editor.update(edit) : send('post', '/projects', edit.values));
    onClose();
    onAdded?.(saved);
  });

  return (
    <EditorSheet
      editor={editor}
      title={t(project.id ? 'projects.edit' : 'projects.add')}
      isSaving={isSaving}
      onSubmit={submit}
      onClose={onClose}
    >
      <NeedsConnection />
      <FormField control={control} name={editor.names.main} label={t('field.name')} autoFocus />
      <FormField control={control} name="funder" label={t('field.funder')} optional />
      <FormField control={control} name="startDate" label={t('field.startDate')} as={DateField} />
      <FormField
        control={control}
        name="yearStartMonth"
        label={t('field.yearStartMonth')}
        as={SelectField}
        options={MONTHS.map((value) => ({ value, label: format.monthName(value) }))}
      />
      {AGES.map((name) => (
        <FormField
          key={name}
          control={control}
          name={name}
          label={t(`history.field.${name}`)}
          hint={settings && t('projects.youthHint', { age: settings[name] })}
          keypad="numeric"
          optional
        />
      ))}
      <OtherNames editor={editor} />
    </EditorSheet>
  );
};

export default ProjectSheet;
