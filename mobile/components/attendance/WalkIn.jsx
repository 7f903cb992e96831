import { useState } from 'react';
import { latinDigits } from '../../../common/rules/text.js';
import { useSubmit } from '../../hooks/useSubmit';
import { confirmDiscard } from '../../stores/confirmDiscard';
import { save } from '../../stores/register';
import CourseFullNotice from '../courses/CourseFullNotice';
import { enroll, freeSeats } from '../courses/enrollments';
import StudentFields from '../students/StudentFields';
import { useStudentForm } from '../students/useStudentForm';
import { Button, Form, notify, Sheet, useAction, useLanguage } from '../ui';
import WalkInSearch from './WalkInSearch';

// Finds or registers someone who has turned up, and enrolls them. Searching comes first, so that nobody is registered twice.
const WalkIn = ({ course, roll, onEnrolled, onClose }) => {
  const { t } = useLanguage();
  const [search, setSearch] = useState('');
  const [isNew, setNew] = useState(false);
  const form = useStudentForm({ villageId: course.villageId, specialtyId: course.specialtyId });
  const { isDirty } = form.formState;
  const isEnrolled = (id) => roll.some(({ studentId }) => studentId === id);

  const [admit, isAdmitting] = useAction(async ({ id, fullName, gender }) => {
    if (!isEnrolled(id)) await enroll(course.id, [id]);
    notify.success(t(`attendance.walkIn.done.${gender}`, { name: fullName }));
    onEnrolled(id);
    return true;
  });

  const [register, isRegistering] = useSubmit(form, async (student) => {
    const { id } = await save('createStudent', student);
    if (await admit({ ...student, id })) return;
    // Refused a seat, they are in the register all the same.
    setSearch(student.fullName);
    setNew(false);
  });

  const startForm = () => {
    form.reset();
    form.setValue(/\d/.test(latinDigits(search)) ? 'nationalId' : 'fullName', search);
    setNew(true);
  };

  const close = async () => {
    if (!isNew || !isDirty || (await confirmDiscard())) onClose();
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
      {isNew ? (
        <Form onSubmit={register}>
          <StudentFields form={form} autoFocus onPickMatch={admit} />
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
