import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { serverAddressSchema } from '../../../common/rules/accounts.js';
import { useSubmit } from '../../hooks/useSubmit';
import { connectTo } from '../../stores/accountStore';
import { useSession } from '../../stores/sessionStore';
import { Button, Form, FormField, useLanguage } from '../ui';
import EntryPage from './EntryPage';

// Asks a phone for its server, and keeps the address only once Sanara has answered there.
const ServerStep = ({ onDone }) => {
  const { t } = useLanguage();
  const { serverAddress } = useSession();
  const form = useForm({ resolver: yupResolver(serverAddressSchema), defaultValues: { address: serverAddress ?? '' } });
  const [submit, isChecking] = useSubmit(form, async ({ address }) => {
    await connectTo(address);
    onDone();
  });

  return (
    <EntryPage title={t('signIn.connectTitle')} intro={t('signIn.connectHint')}>
      <Form onSubmit={submit}>
        <FormField
          control={form.control}
          name="address"
          testID="address"
          label={t('signIn.server')}
          keypad="url"
          placeholder="sanara.example.org"
        />
        <Button label={t('actions.continue')} loading={isChecking} onPress={submit} />
        {Boolean(serverAddress) && <Button variant="text" label={t('actions.cancel')} onPress={onDone} />}
      </Form>
    </EntryPage>
  );
};

export default ServerStep;
