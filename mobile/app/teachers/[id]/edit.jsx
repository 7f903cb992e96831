import RequirePermission from '../../../components/accounts/RequirePermission';
import RecordLoader from '../../../components/records/RecordLoader';
import TeacherForm from '../../../components/teachers/TeacherForm';

// Edits a teacher.
const EditTeacherScreen = () => (
  <RequirePermission permission="edit">
    <RecordLoader section="teachers" staysOpen>
      {(teacher) => <TeacherForm key={teacher.id} teacher={teacher} />}
    </RecordLoader>
  </RequirePermission>
);

export default EditTeacherScreen;
