import RequirePermission from '../../components/accounts/RequirePermission';
import DataScreen from '../../components/dataOut/DataScreen';

// Reports › Data.
const Data = () => (
  <RequirePermission permission="read">
    <DataScreen />
  </RequirePermission>
);

export default Data;
