import { useRead } from '../../hooks/useRead';
import StudentFacts from '../students/StudentFacts';
import { ActionRow, Button, Loaded, Rows, Sheet, useLanguage } from '../ui';

// A look at a registered student that leaves the work in hand where it is. `action.onPress` gets the student.
const StudentPeek = ({ id, action, onClose }) => {
  const { t, format } = useLanguage();
  const query = useRead('/students/:id', { id });

  const act = () => {
    onClose();
    action.onPress(query.data);
  };

  return (
    <Sheet
      title={t(`students.title.${query.data?.gender ?? 'male'}`)}
      footer={action && query.data && <Button label={action.label} onPress={act} />}
      onClose={onClose}
    >
      <Loaded query={query}>
        {(student) => (
          <>
            <StudentFacts student={student} />
            {student.enrollments.length > 0 && (
              <Rows title={t('tabs.courses')}>
                {student.enrollments.map(({ courseId, title, startDate, endDate }) => (
                  <ActionRow key={courseId} title={title} note={format.dateRange(startDate, endDate)} />
                ))}
              </Rows>
            )}
          </>
        )}
      </Loaded>
    </Sheet>
  );
};

export default StudentPeek;
