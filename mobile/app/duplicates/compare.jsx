import RequirePermission from '../../components/accounts/RequirePermission';
import Comparison from '../../components/duplicates/Comparison';

// Compares the two records that the address names.
const CompareScreen = () => (
  <RequirePermission permission="administer">
    <Comparison />
  </RequirePermission>
);

export default CompareScreen;
