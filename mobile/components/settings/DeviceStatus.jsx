import { Badge, Row, useLanguage } from '../ui';

const TONES = { current: 'info', signedIn: 'success', ended: 'neutral', revoked: 'warning', cleared: 'neutral' };

// Where a device's sign-in stands.
const DeviceStatus = ({ device }) => {
  const { t } = useLanguage();
  const status = device.current ? 'current' : device.status;
  return (
    <Row>
      <Badge tone={TONES[status]} label={t(`devices.status.${status}`)} />
    </Row>
  );
};

export default DeviceStatus;
