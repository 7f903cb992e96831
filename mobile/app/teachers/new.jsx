import TeacherForm from '../../components/teachers/TeacherForm';

// Adds a teacher or an assistant.
const NewTeacherScreen = () => <TeacherForm />;

export default NewTeacherScreen;
