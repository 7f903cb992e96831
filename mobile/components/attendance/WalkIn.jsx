import { useState } from 'react';
import { confirmDiscard } from '../../stores/confirmDiscard';
import { newId } from '../../stores/register';
import CourseFullNotice from '../courses/CourseFullNotice';
import { enroll, freeSeats } from '../courses/enrollments';
import EditorNotices from '../forms/EditorNotices';
import { useSave } from '../forms/useSave';
import SaveButtons from '../students/SaveButtons';
import StudentFields from '../students/StudentFields';
import { fieldSearchedBy, keptForNext, saveStudent, useStudentEditor } from '../students/useStudentEditor';
import { Button, Form, notify, Sheet, useAction, useLanguage } from '../ui';
import WalkInSearch from './WalkInSearch';

export const walkInDraftOf = (courseId) => `walkIn:${courseId}`;

// Finds or registers someone who has turned up, and enrolls them. Searching comes first, so that nobody is registered twice.
// With a queue of newcomers, the form stays open from one to the next.
const WalkIn = ({ course, roll, onEnrolled, onClose }) => {
  const { t } = useLanguage();
  const [search, setSearch] = useState('');
  const [isNew, setNew] = useState(false);
  const [isSeries, setSeries] = useState(false);
  const [matchesPicked, setMatchesPicked] = useState(0);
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

  const admitKnown = async (student) => {
    if (!(await admit(student))) return;
    if (!isSeries) return onClose();
    // What is typed was this person, unless they were found by the search.
    if (isNew) editor.open({ id: newId(), shown: keptForNext(editor.form.getValues()) });
    setMatchesPicked(matchesPicked + 1);
    setNew(true);
  };

  const [register, isRegistering] = useSave(editor, async (edit, addsAnother) => {
    const student = { ...edit.values, id: edit.id };
    const goesOn = addsAnother || edit.hasNext;
    if (goesOn) edit.startNext(keptForNext(student));
    await saveStudent(edit);
    if (await admit(student)) return goesOn || onClose();
    // Refused a seat, they are in the register all the same.
    setSearch(student.fullName);
    setNew(false);
    if (!goesOn) editor.open({ id: newId(), shown: editor.shown });
  });

  const finish = (addsAnother = isSeries) => {
    setSeries(addsAnother);
    register(addsAnother);
  };

  const startForm = () => {
    if (!editor.isDirty) editor.form.setValue(fieldSearchedBy(search), search);
    setNew(true);
  };

  const close = async () => {
    if (!editor.isDirty || (await confirmDiscard())) onClose();
  };

  const footer = isNew ? (
    <SaveButtons isSeries={isSeries} busy={isRegistering} lastLabel="attendance.walkIn.submit" onSave={finish} />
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
      {freeSeats(course) === 0 && !isAdmitting && <CourseFullNotice course={course} />}
      <EditorNotices editor={editor} />
      {isNew ? (
        <Form key={matchesPicked} onSubmit={finish}>
          <StudentFields form={editor.form} autoFocus studentId={editor.id} onPickMatch={admitKnown} />
        </Form>
      ) : (
        <WalkInSearch
          search={search}
          onSearch={setSearch}
          villageId={course.villageId}
          isEnrolled={isEnrolled}
          onPick={admitKnown}
        />
      )}
    </Sheet>
  );
};

export default WalkIn;
