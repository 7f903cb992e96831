import RecordLoader from '../../../components/records/RecordLoader';
import TeacherForm from '../../../components/teachers/TeacherForm';

// Edits a teacher.
const EditTeacherScreen = () => (
  <RecordLoader section="teachers" outlives>
    {(teacher) => <TeacherForm key={teacher.id} teacher={teacher} />}
  </RecordLoader>
);

export default EditTeacherScreen;
