import { useWatch } from 'react-hook-form';
import { string } from 'yup';
import { FIGURES, filtersIn } from '../../../common/rules/periodReport.js';
import { indicatorSchema } from '../../../common/rules/projects.js';
import { localName } from '../../../common/rules/reference.js';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { send } from '../../stores/register';
import EditorSheet from '../forms/EditorSheet';
import { useSave } from '../forms/useSave';
import OtherNames from '../reference/OtherNames';
import { useItemEditor } from '../reference/useItemEditor';
import ReportFilters from '../reports/ReportFilters';
import NeedsConnection from '../sync/NeedsConnection';
import { Button, Field, FormField, SelectField, useLanguage } from '../ui';
import YearTargetsField from './YearTargetsField';

// An editor compares its inputs as text, so these two are held as JSON.
const convert = (values, how) => ({
  ...values,
  filters: values.filters && how(values.filters),
  yearTargets: values.yearTargets && how(values.yearTargets),
});

const schema = indicatorSchema.shape({
  filters: string(),
  yearTargets: string().test('targets', 'target_range', (text) =>
    indicatorSchema.fields.yearTargets.isValidSync(JSON.parse(text)),
  ),
});

const FiltersField = ({ label, value, onChange }) => {
  const filters = JSON.parse(value);
  return (
    <Field label={label} optional>
      <ReportFilters
        isOfIndicator
        filters={filters}
        onChange={(changes) => onChange(JSON.stringify(filtersIn({ ...filters, ...changes })))}
      />
    </Field>
  );
};

// Adds an indicator to a project, or edits one that has an id. `terms` are those of the project's figures.
const IndicatorSheet = ({ project, terms, indicator, onClose }) => {
  const { t, language } = useLanguage();
  const editor = useItemEditor({
    table: 'indicators',
    item: { projectId: project.id, figure: 'trained', filters: {}, yearTargets: {}, ...indicator },
    schema,
    toInputs: (values) => ({ ...convert(values, JSON.stringify), finalTarget: String(values.finalTarget ?? '') }),
  });
  const { control } = editor.form;
  const figure = useWatch({ control, name: 'figure' });

  const [submit, isSaving] = useSave(editor, async ({ id, values, changes, updatedAt }) => {
    if (indicator.id) await editor.update({ changes: convert(changes, JSON.parse), updatedAt });
    else await send('post', '/indicators', { ...convert(values, JSON.parse), id });
    onClose();
  });

  const [remove, isRemoving] = useConfirmedAction({
    question: {
      title: t('students.remove.title', { name: localName(indicator, language) ?? '' }),
      message: t('projects.deleteIndicatorMessage'),
      confirmLabel: t('actions.delete'),
      danger: true,
    },
    act: () => send('delete', `/indicators/${indicator.id}`).then(onClose),
  });

  return (
    <EditorSheet
      editor={editor}
      title={t(indicator.id ? 'projects.indicator' : 'projects.addIndicator')}
      isSaving={isSaving}
      otherButton={
        indicator.id && <Button variant="danger" label={t('actions.delete')} loading={isRemoving} onPress={remove} />
      }
      onSubmit={submit}
      onClose={onClose}
    >
      <NeedsConnection />
      <FormField control={control} name={editor.names.main} label={t('field.name')} autoFocus={!indicator.id} />
      <FormField
        control={control}
        name="figure"
        label={t('field.figure')}
        as={SelectField}
        options={FIGURES.map((value) => ({ value, label: t(`reports.figure.${value}`) }))}
        hint={figure && t(`reports.definition.${figure}`, terms)}
      />
      <FormField control={control} name="filters" label={t('field.filters')} as={FiltersField} />
      <FormField
        control={control}
        name="yearTargets"
        label={t('field.yearTargets')}
        as={YearTargetsField}
        project={project}
      />
      <FormField control={control} name="finalTarget" label={t('field.finalTarget')} keypad="numeric" optional />
      <OtherNames editor={editor} />
    </EditorSheet>
  );
};

export default IndicatorSheet;
