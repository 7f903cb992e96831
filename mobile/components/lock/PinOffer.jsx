import { pinSchema } from '../../../common/rules/accounts.js';
import { setPin } from '../../stores/lockStore';
import { Button, notify, useLanguage } from '../ui';
import LockPage from './LockPage';
import SecretForm from './SecretForm';

// Follows the first unlock of a sign-in.
const PinOffer = () => {
  const { t } = useLanguage();
  return (
    <LockPage title={t('lock.offer.title')} intro={t('lock.offer.intro')}>
      <SecretForm
        schema={pinSchema}
        pin={{ label: t('lock.newPin'), hint: t('lock.pinHint'), autoFocus: true }}
        label={t('lock.savePin')}
        onSubmit={(values) => setPin(values).then(() => notify.success(t('lock.pinSaved')), notify.failure)}
      />
      <Button variant="text" label={t('lock.notNow')} onPress={() => setPin().catch(console.error)} />
    </LockPage>
  );
};

export default PinOffer;
