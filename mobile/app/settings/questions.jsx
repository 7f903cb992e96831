import RequirePermission from '../../components/accounts/RequirePermission';
import QuestionsScreen from '../../components/questions/QuestionsScreen';

const Questions = () => (
  <RequirePermission permission="administer">
    <QuestionsScreen />
  </RequirePermission>
);

export default Questions;
