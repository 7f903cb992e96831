import { Redirect, useLocalSearchParams } from 'expo-router';
import { TO_DO_LINES } from '../../../common/queries/toDo/index.js';
import RequirePermission from '../../components/accounts/RequirePermission';
import ToDoList from '../../components/toDo/ToDoList';

// Dashboard › a line of To do.
const ToDoScreen = () => {
  const { line } = useLocalSearchParams();
  if (!TO_DO_LINES[line]?.list) return <Redirect href="/" />;
  return (
    <RequirePermission permission="read">
      <ToDoList line={line} />
    </RequirePermission>
  );
};

export default ToDoScreen;
