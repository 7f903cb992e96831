import RequirePermission from '../../components/accounts/RequirePermission';
import DevicesScreen from '../../components/settings/DevicesScreen';

// Settings › Devices.
const Devices = () => (
  <RequirePermission permission="administer">
    <DevicesScreen />
  </RequirePermission>
);

export default Devices;
