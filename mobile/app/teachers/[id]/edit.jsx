import RequirePermission from '../../../components/accounts/RequirePermission';
import RecordAtAddress from '../../../components/records/RecordAtAddress';
import TeacherForm from '../../../components/teachers/TeacherForm';

// Edits a teacher.
const EditTeacherScreen = () => (
  <RequirePermission permission="edit">
    <RecordAtAddress section="teachers" staysOpen>
      {(teacher) => <TeacherForm key={teacher.id} teacher={teacher} />}
    </RecordAtAddress>
  </RequirePermission>
);

export default EditTeacherScreen;
