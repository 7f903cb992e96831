import RequirePermission from '../../../components/accounts/RequirePermission';
import NewUserScreen from '../../../components/users/NewUserScreen';

// Settings › Users › Add user.
const NewUser = () => (
  <RequirePermission permission="administer">
    <NewUserScreen />
  </RequirePermission>
);

export default NewUser;
