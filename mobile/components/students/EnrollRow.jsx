import { useState } from 'react';
import { useReference } from '../../hooks/useReference';
import { enroll, freeSeats } from '../courses/enrollments';
import CourseOptions from '../filters/CourseOptions';
import { ActionRow, Button, notify, Sheet, useAction, useLanguage } from '../ui';

const OPEN_COURSES = { archived: false, imported: false };

const EnrollSheet = ({ student, onClose }) => {
  const { t, format } = useLanguage();
  const { nameOf } = useReference();
  const [courseId, setCourseId] = useState(null);
  const [submit, isSaving] = useAction(async () => {
    await enroll(courseId, [student.id]);
    notify.success(t('courses.enroll.done', { count: 1 }));
    onClose();
  });

  const roomIn = (course) => {
    if (student.enrollments.some((own) => own.courseId === course.id))
      return t(`courses.enroll.already.${student.gender}`);
    if (course.importedSessions) return t('proof.imported');
    return freeSeats(course) > 0
      ? t('courses.enroll.seatsLeft', { count: freeSeats(course) })
      : t('errors.course_full');
  };
  const footer = (
    <Button
      label={t('courses.enroll.confirm', { count: 0 })}
      disabled={!courseId}
      loading={isSaving}
      onPress={submit}
    />
  );

  return (
    <Sheet tall scroll={false} title={t('students.enroll')} footer={footer} onClose={onClose}>
      <CourseOptions
        filters={OPEN_COURSES}
        value={courseId}
        detailOf={(course) => format.parts(nameOf(course.villageId), roomIn(course))}
        onPick={setCourseId}
      />
    </Sheet>
  );
};

// Enrolls a student from their own page.
const EnrollRow = ({ student }) => {
  const { t } = useLanguage();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <ActionRow icon="book-outline" title={t('students.enroll')} onPress={() => setOpen(true)} />
      {isOpen && <EnrollSheet student={student} onClose={() => setOpen(false)} />}
    </>
  );
};

export default EnrollRow;
