import RecordLoader from '../../../components/records/RecordLoader';
import StudentForm from '../../../components/students/StudentForm';

// Edits a student.
const EditStudentScreen = () => (
  <RecordLoader section="students" outlives>
    {(student) => <StudentForm key={student.id} student={student} />}
  </RecordLoader>
);

export default EditStudentScreen;
