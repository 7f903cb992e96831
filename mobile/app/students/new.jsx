import StudentForm from '../../components/students/StudentForm';

// Registers a student.
const NewStudentScreen = () => <StudentForm />;

export default NewStudentScreen;
