import { useState } from 'react';
import { Button, Card, Notice, Row, useLanguage } from '../ui';
import KeySheet from './KeySheet';

// Whether backups are encrypted, and the way to the key that opens them.
const KeyCard = ({ isStored }) => {
  const { t } = useLanguage();
  const [isOpen, setOpen] = useState(false);
  const state = isStored ? 'on' : 'off';

  return (
    <Card title={t('recoveryKey.title')}>
      <Notice
        tone={isStored ? 'success' : 'warning'}
        icon={isStored ? 'lock-closed-outline' : 'lock-open-outline'}
        title={t(`recoveryKey.${state}.title`)}
        message={t(`recoveryKey.${state}.message`)}
      />
      <Row>
        <Button
          variant={isStored ? 'outline' : 'primary'}
          icon="key-outline"
          label={t(`recoveryKey.${state}.action`)}
          onPress={() => setOpen(true)}
        />
      </Row>
      {isOpen && <KeySheet isStored={isStored} onClose={() => setOpen(false)} />}
    </Card>
  );
};

export default KeyCard;
