import RequirePermission from '../../../components/accounts/RequirePermission';
import RecordLoader from '../../../components/records/RecordLoader';
import StudentForm from '../../../components/students/StudentForm';

// Edits a student.
const EditStudentScreen = () => (
  <RequirePermission permission="edit">
    <RecordLoader section="students" staysOpen>
      {(student) => <StudentForm key={student.id} student={student} />}
    </RecordLoader>
  </RequirePermission>
);

export default EditStudentScreen;
