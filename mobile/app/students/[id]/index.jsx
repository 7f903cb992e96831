import RecordLoader from '../../../components/records/RecordLoader';
import StudentDetail from '../../../components/students/StudentDetail';

// Shows a student.
const StudentScreen = () => (
  <RecordLoader section="students" opensOnListed>
    {(student) => <StudentDetail student={student} />}
  </RecordLoader>
);

export default StudentScreen;
