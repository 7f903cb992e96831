import { Fragment } from 'react';
import { Divider } from 'react-native-paper';
import NeedsConnection from '../sync/NeedsConnection';
import { Sheet, useLanguage } from '../ui';
import CertificateDetails from './CertificateDetails';

// Every certificate of one enrollment, best first.
const CertificateSheet = ({ certificates, onClose }) => {
  const { t } = useLanguage();
  return (
    <Sheet title={t('documentKind.certificate')} width={560} onClose={onClose}>
      <NeedsConnection />
      {certificates.map((certificate, index) => (
        <Fragment key={certificate.code}>
          {index > 0 && <Divider />}
          <CertificateDetails certificate={certificate} isSuperseded={index > 0 && certificate.status === 'revoked'} />
        </Fragment>
      ))}
    </Sheet>
  );
};

export default CertificateSheet;
