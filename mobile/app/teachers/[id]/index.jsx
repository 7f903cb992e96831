import RecordLoader from '../../../components/records/RecordLoader';
import TeacherDetail from '../../../components/teachers/TeacherDetail';

// Shows a teacher.
const TeacherScreen = () => (
  <RecordLoader section="teachers">{(teacher) => <TeacherDetail teacher={teacher} />}</RecordLoader>
);

export default TeacherScreen;
