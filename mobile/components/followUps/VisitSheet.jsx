import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useToday } from '../../hooks/useToday';
import { save } from '../../stores/register';
import { announceSaved } from '../forms/announceSaved';
import EditorSheet from '../forms/EditorSheet';
import { recordSaver } from '../forms/recordSaver';
import { useSave } from '../forms/useSave';
import { Button, FormField, SelectField, useLanguage } from '../ui';
import VisitForm, { useVisitEditor } from './VisitForm';

const saveVisit = recordSaver('/follow-ups/:id', {
  create: (visit) => save('createFollowUp', visit),
  update: (changes, seen) => save('updateFollowUp', { ...changes, seen }),
});

// Corrects or deletes a student's `visit`. Without one, it records a visit about any of their `courses`.
const VisitSheet = ({ student, courses, visit, onClose }) => {
  const { t } = useLanguage();
  const start = { studentId: student.id, courseId: courses[0]?.courseId, visitDate: useToday() };
  const editor = useVisitEditor({ draft: `visit:${visit?.id ?? student.id}`, record: visit, start });
  const { form, shown } = editor;

  const [submit, isSaving] = useSave(editor, (edit) => announceSaved(saveVisit(edit)).then(onClose));
  const [remove, isRemoving] = useConfirmedAction({
    question: { title: t('followUps.deleteQuestion'), confirmLabel: t('actions.delete'), danger: true },
    act: () => save('deleteFollowUp', { id: shown.id, updatedAt: shown.updatedAt, seen: shown }).then(onClose),
    done: t('sync.kind.deleteFollowUp'),
  });

  return (
    <EditorSheet
      editor={editor}
      title={t('history.entity.followUps')}
      isSaving={isSaving}
      onSubmit={submit}
      onClose={onClose}
      otherButton={
        visit && (
          <Button
            variant="danger"
            icon="trash-outline"
            label={t('actions.delete')}
            loading={isRemoving}
            onPress={remove}
          />
        )
      }
    >
      {!visit && (
        <FormField
          control={form.control}
          as={SelectField}
          name="courseId"
          label={t('field.course')}
          options={courses.map(({ courseId, title }) => ({ value: courseId, label: title }))}
          onChange={() => form.setValue('subjectIds', [])}
        />
      )}
      <VisitForm form={form} />
    </EditorSheet>
  );
};

export default VisitSheet;
