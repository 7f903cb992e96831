import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useCan } from '../../hooks/useCan';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { send } from '../../stores/register';
import { useSync } from '../../stores/syncStore';
import { sendUnsentOrAsk } from '../../stores/transfers';
import { Button, notify, Row, useLanguage } from '../ui';
import PrintSheet from './PrintSheet';

// Anyone can print a certificate again; an administrator can also revoke it, or replace it until its course is archived.
const CertificateActions = ({ certificate: { code, facts, revokedAt, completed, archived } }) => {
  const { t } = useLanguage();
  const isAdministrator = useCan('administer');
  const isOnline = useSync((state) => state.isOnline);
  const [isPrinting, setPrinting] = useState(false);

  const questionOf = (action) => ({
    title: t(`certificates.${action}Question`, { name: facts.fullName }),
    message: t(`certificates.${action}Warning`),
    confirmLabel: t(`certificates.${action}`),
  });
  const [revoke, isRevoking] = useConfirmedAction({
    question: { ...questionOf('revoke'), danger: true },
    act: () => send('post', `/certificates/${code}/revoke`),
    done: t('certificates.revoked'),
  });
  const [replace, isReplacing] = useConfirmedAction({
    question: questionOf('replace'),
    act: async () => {
      if (!(await sendUnsentOrAsk('certificates.unsent'))) return;
      await send('post', `/certificates/${code}/replace`);
      notify.success(t('certificates.replaced'));
    },
  });

  const button = (action, props) => (
    <Button
      variant="outline"
      label={t(`certificates.${action}`)}
      disabled={!isOnline}
      style={styles.button}
      {...props}
    />
  );

  return (
    <Row>
      {!revokedAt && button('print', { icon: 'print-outline', onPress: () => setPrinting(true) })}
      {isAdministrator && completed && !archived && button('replace', { loading: isReplacing, onPress: replace })}
      {isAdministrator && !revokedAt && button('revoke', { variant: 'danger', loading: isRevoking, onPress: revoke })}
      {isPrinting && <PrintSheet code={code} onClose={() => setPrinting(false)} />}
    </Row>
  );
};

const styles = StyleSheet.create({ button: { flexGrow: 1 } });

export default CertificateActions;
