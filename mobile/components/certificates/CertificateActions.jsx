import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useCan } from '../../hooks/useCan';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { Button, Row, useLanguage } from '../ui';
import { replaceCertificate, revokeCertificate } from './certificateCalls';
import PrintSheet from './PrintSheet';

// Anyone can print a certificate again; an administrator can also replace or revoke it.
const CertificateActions = ({ certificate: { code, facts, revokedAt, completed } }) => {
  const { t } = useLanguage();
  const isAdministrator = useCan('administer');
  const [isPrinting, setPrinting] = useState(false);

  const questionOf = (action) => ({
    title: t(`certificates.${action}Question`, { name: facts.fullName }),
    message: t(`certificates.${action}Warning`),
    confirmLabel: t(`certificates.${action}`),
  });
  const [revoke, isRevoking] = useConfirmedAction({
    question: { ...questionOf('revoke'), danger: true },
    act: () => revokeCertificate(code),
    done: t('certificates.revoked'),
  });
  const [replace, isReplacing] = useConfirmedAction({
    question: questionOf('replace'),
    act: () => replaceCertificate(code),
    done: t('certificates.replaced'),
  });

  const button = (action, props) => (
    <Button variant="outline" label={t(`certificates.${action}`)} style={styles.button} {...props} />
  );

  return (
    <Row>
      {!revokedAt && button('print', { icon: 'print-outline', onPress: () => setPrinting(true) })}
      {isAdministrator && completed && button('replace', { loading: isReplacing, onPress: replace })}
      {isAdministrator && !revokedAt && button('revoke', { variant: 'danger', loading: isRevoking, onPress: revoke })}
      {isPrinting && <PrintSheet url={`/certificates/${code}/certificate.pdf`} onClose={() => setPrinting(false)} />}
    </Row>
  );
};

const styles = StyleSheet.create({ button: { flexGrow: 1 } });

export default CertificateActions;
