import RequirePermission from '../../../components/accounts/RequirePermission';
import UsersScreen from '../../../components/users/UsersScreen';

// Settings › Users.
const Users = () => (
  <RequirePermission permission="administer">
    <UsersScreen />
  </RequirePermission>
);

export default Users;
