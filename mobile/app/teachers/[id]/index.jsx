import RecordAtAddress from '../../../components/records/RecordAtAddress';
import TeacherDetail from '../../../components/teachers/TeacherDetail';

// Shows a teacher.
const TeacherScreen = () => (
  <RecordAtAddress section="teachers">{(teacher) => <TeacherDetail teacher={teacher} />}</RecordAtAddress>
);

export default TeacherScreen;
