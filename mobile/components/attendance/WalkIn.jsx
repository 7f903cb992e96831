import { useState } from 'react';
import { latinDigits } from '../../../common/rules/text.js';
import { confirmDiscard } from '../../stores/confirmDiscard';
import { newId } from '../../stores/register';
import CourseFullNotice from '../courses/CourseFullNotice';
import { enroll, freeSeats } from '../courses/enrollments';
import EditorNotices from '../forms/EditorNotices';
import { useSave } from '../forms/useSave';
import StudentFields from '../students/StudentFields';
import { saveStudent, useStudentEditor } from '../students/useStudentEditor';
import { Button, Form, notify, Sheet, useAction, useLanguage } from '../ui';
import WalkInSearch from './WalkInSearch';

export const walkInDraftOf = (courseId) => `walkIn:${courseId}`;

// Finds or registers someone who has turned up, and enrolls them. Searching comes first, so that nobody is registered twice.
const WalkIn = ({ course, roll, onEnrolled, onClose }) => {
  const { t } = useLanguage();
  const [search, setSearch] = useState('');
  const [isNew, setNew] = useState(false);
  const editor = useStudentEditor({
    draft: walkInDraftOf(course.id),
    start: { villageId: course.villageId, specialtyId: course.specialtyId },
  });
  if (editor.isRestored && !isNew) setNew(true);
  const isEnrolled = (id) => roll.some(({ studentId }) => studentId === id);

  const [admit, isAdmitting] = useAction(async ({ id, fullName, gender }) => {
    if (!isEnrolled(id)) await enroll(course.id, [id]);
    notify.success(t(`attendance.walkIn.done.${gender}`, { name: fullName }));
    onEnrolled(id);
    return true;
  });

  const [register, isRegistering] = useSave(editor, async (edit) => {
    const student = { ...edit.values, id: edit.id };
    await saveStudent(edit);
    if (await admit(student)) return;
    // Refused a seat, they are in the register all the same.
    setSearch(student.fullName);
    setNew(false);
    editor.open({ id: newId(), shown: editor.shown });
  });

  const startForm = () => {
    editor.form.setValue(/\d/.test(latinDigits(search)) ? 'nationalId' : 'fullName', search);
    setNew(true);
  };

  const close = async () => {
    if (!editor.isDirty || (await confirmDiscard())) onClose();
  };

  const footer = isNew ? (
    <Button label={t('attendance.walkIn.submit')} loading={isRegistering} onPress={register} />
  ) : (
    <Button
      variant="outline"
      icon="add"
      label={t('attendance.walkIn.register')}
      loading={isAdmitting}
      onPress={startForm}
    />
  );

  return (
    <Sheet tall width={640} title={t('attendance.walkIn.title')} scroll={isNew} footer={footer} onClose={close}>
      {freeSeats(course) === 0 && !isAdmitting && <CourseFullNotice />}
      <EditorNotices editor={editor} />
      {isNew ? (
        <Form onSubmit={register}>
          <StudentFields form={editor.form} autoFocus studentId={editor.id} onPickMatch={admit} />
        </Form>
      ) : (
        <WalkInSearch
          search={search}
          onSearch={setSearch}
          villageId={course.villageId}
          isEnrolled={isEnrolled}
          onPick={admit}
        />
      )}
    </Sheet>
  );
};

export default WalkIn;
