import RequirePermission from '../../../components/accounts/RequirePermission';
import RecordAtAddress from '../../../components/records/RecordAtAddress';
import StudentForm from '../../../components/students/StudentForm';

// Edits a student.
const EditStudentScreen = () => (
  <RequirePermission permission="edit">
    <RecordAtAddress section="students" staysOpen>
      {(student) => <StudentForm key={student.id} student={student} />}
    </RecordAtAddress>
  </RequirePermission>
);

export default EditStudentScreen;
