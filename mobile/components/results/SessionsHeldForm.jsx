import { courseSchema } from '../../../common/rules/courses.js';
import { daysOf } from '../../../common/rules/dates.js';
import { save } from '../../stores/register';
import EditorForm from '../forms/EditorForm';
import { useEditor } from '../forms/useEditor';
import { useSave } from '../forms/useSave';
import { Button, FormField, Text, useLanguage } from '../ui';

const schema = courseSchema
  .pick(['startDate', 'endDate'])
  .shape({ plannedSessions: courseSchema.fields.plannedSessions.required() });

// Asks how many sessions a course with few rolls had, before its results are made final. The answer becomes its plan.
const SessionsHeldForm = ({ course, onRollsMissing }) => {
  const { t } = useLanguage();
  const editor = useEditor({ draft: `sessionsHeld:${course.id}`, table: 'courses', record: course, schema });
  const [submit, isSaving] = useSave(editor, async ({ id, values: { plannedSessions }, updatedAt }) => {
    await save('updateCourse', { id, plannedSessions, updatedAt, seen: editor.shown });
    if (plannedSessions > course.sessionCount) onRollsMissing?.();
  });

  return (
    <EditorForm editor={editor} onSubmit={submit}>
      <Text tone="quiet">{t('results.fewRolls', { part: course.sessionCount, whole: daysOf(course) })}</Text>
      <FormField
        control={editor.form.control}
        name="plannedSessions"
        label={t('results.sessionsHeld')}
        hint={t('results.sessionsHeldHint')}
        keypad="numeric"
        autoComplete="off"
      />
      <Button label={t('actions.continue')} loading={isSaving} onPress={submit} />
    </EditorForm>
  );
};

export default SessionsHeldForm;
