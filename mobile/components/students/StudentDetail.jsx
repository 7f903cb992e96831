import { router } from 'expo-router';
import { useCan } from '../../hooks/useCan';
import { read, refresh, save } from '../../stores/register';
import StudentDocuments from '../documents/StudentDocuments';
import DuplicateRow from '../duplicates/DuplicateRow';
import { useDeletion } from '../records/useDeletion';
import { ActionRow, Columns, Rows, Screen, useLanguage } from '../ui';
import EnrollRow from './EnrollRow';
import { describeDeletion } from './describeDeletion';
import StudentStory from './story/StudentStory';
import StudentFacts from './StudentFacts';

// The screen of one student: who they are, their story and their papers.
const StudentDetail = ({ student }) => {
  const { t } = useLanguage();
  const mayEdit = useCan('edit');
  const { id } = student;
  const hasCourseElsewhere = student.enrollments?.some(({ elsewhere }) => elsewhere);
  const edit = { label: t('actions.edit'), icon: 'create-outline', onPress: () => router.push(`/students/${id}/edit`) };
  const deletion = useDeletion({
    name: student.fullName,
    list: '/students',
    look: () => read('/students/:id', { id }),
    describe: (seen) => describeDeletion(t, seen),
    remove: (seen) => save('deleteStudent', { id, updatedAt: seen.updatedAt, seen }),
  });

  return (
    <Screen
      title={t(`students.title.${student.gender}`)}
      back="/students"
      width="detail"
      actions={mayEdit ? [edit, !hasCourseElsewhere && deletion] : []}
      onRefresh={refresh}
    >
      <Columns
        start={
          <>
            <StudentFacts student={student} />
            <StudentDocuments student={student} />
          </>
        }
        end={
          <>
            <StudentStory student={student} />
            <Rows>
              {mayEdit && <EnrollRow student={student} />}
              <ActionRow
                icon="time-outline"
                title={t('students.history')}
                onPress={() => router.push(`/history?studentId=${id}`)}
              />
              {mayEdit && <DuplicateRow student={student} />}
            </Rows>
          </>
        }
      />
    </Screen>
  );
};

export default StudentDetail;
