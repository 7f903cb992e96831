import RequirePermission from '../../components/accounts/RequirePermission';
import TeacherForm from '../../components/teachers/TeacherForm';

// Adds a teacher or an assistant.
const NewTeacherScreen = () => (
  <RequirePermission permission="edit">
    <TeacherForm />
  </RequirePermission>
);

export default NewTeacherScreen;
