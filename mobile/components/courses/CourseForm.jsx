import { router } from 'expo-router';
import { hasCrowd } from '../../../common/rules/courses.js';
import { announceSaved } from '../forms/announceSaved';
import EditorForm from '../forms/EditorForm';
import { useSave } from '../forms/useSave';
import { describeCrowd } from '../results/describeCrowd';
import { Button, confirm, Screen, useLanguage, useLeaveGuard } from '../ui';
import { goBack } from '../ui/screen/goBack';
import CourseFields from './CourseFields';
import { saveCourse, useCourseEditor } from './useCourseEditor';

// The form of a new course, or of `course` as it was when the form opened.
const CourseForm = ({ frame, course }) => {
  const { t, format } = useLanguage();
  const editor = useCourseEditor({ draft: `course:${course?.id ?? 'new'}`, record: course });
  const leave = useLeaveGuard(editor.isDirty);

  const agreesToDropCrowd = () =>
    confirm({
      title: t('headCount.leftOut.title'),
      message: t('headCount.leftOut.message', { crowd: describeCrowd(editor.shown, { t, format }) }),
      confirmLabel: t('headCount.leftOut.proceed'),
    });

  const [submit, isSaving] = useSave(editor, async (edit) => {
    const dropsCrowd = hasCrowd(editor.shown) && !hasCrowd({ ...editor.shown, ...edit.values });
    if (dropsCrowd && !(await agreesToDropCrowd())) return;
    if (!(await announceSaved(saveCourse(edit)))) return leave(() => router.replace('/review'));
    leave(() => (course ? goBack(frame.back) : router.replace(`/courses/${edit.id}`)));
  });

  return (
    <Screen {...frame} footer={<Button label={t('actions.save')} loading={isSaving} onPress={submit} />}>
      <EditorForm editor={editor} onSubmit={submit}>
        <CourseFields form={editor.form} staff={editor.shown.staff} autoFocus={!course} />
      </EditorForm>
    </Screen>
  );
};

export default CourseForm;
