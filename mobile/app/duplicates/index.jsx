import RequirePermission from '../../components/accounts/RequirePermission';
import DuplicatesScreen from '../../components/duplicates/DuplicatesScreen';

// Settings › Duplicates.
const Duplicates = () => (
  <RequirePermission permission="administer">
    <DuplicatesScreen />
  </RequirePermission>
);

export default Duplicates;
