import RequirePermission from '../../components/accounts/RequirePermission';
import StudentForm from '../../components/students/StudentForm';

// Registers a student.
const NewStudentScreen = () => (
  <RequirePermission permission="edit">
    <StudentForm />
  </RequirePermission>
);

export default NewStudentScreen;
