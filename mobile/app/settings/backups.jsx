import RequirePermission from '../../components/accounts/RequirePermission';
import BackupsScreen from '../../components/backups/BackupsScreen';

// Settings › Backups.
const Backups = () => (
  <RequirePermission permission="administer">
    <BackupsScreen />
  </RequirePermission>
);

export default Backups;
