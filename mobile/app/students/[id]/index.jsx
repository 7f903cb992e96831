import RecordAtAddress from '../../../components/records/RecordAtAddress';
import StudentDetail from '../../../components/students/StudentDetail';

// Shows a student.
const StudentScreen = () => (
  <RecordAtAddress section="students">{(student) => <StudentDetail student={student} />}</RecordAtAddress>
);

export default StudentScreen;
