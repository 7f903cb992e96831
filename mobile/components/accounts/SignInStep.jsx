import { yupResolver } from '@hookform/resolvers/yup';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { Platform } from 'react-native';
import { signInSchema } from '../../../common/rules/accounts.js';
import { useSubmit } from '../../hooks/useSubmit';
import { signIn, useTyped } from '../../stores/accountStore';
import { useSession } from '../../stores/sessionStore';
import UnsentElsewhere from '../sync/UnsentElsewhere';
import { Button, CheckField, Form, FormField, Row, Text, useLanguage } from '../ui';
import EmailField from './EmailField';
import EntryPage from './EntryPage';
import SignInNotice from './SignInNotice';

const IS_BROWSER = Platform.OS === 'web';

// E-mail and password.
const SignInStep = ({ onChangeServer }) => {
  const { t } = useLanguage();
  const { serverAddress } = useSession();
  const typedEmail = useTyped(({ email }) => email);
  const form = useForm({
    resolver: yupResolver(signInSchema),
    defaultValues: { email: '', password: '', sharedComputer: false },
  });
  const { control, formState, getValues, setError, setFocus, setValue } = form;
  const [submit, isSigningIn] = useSubmit(form, (values) =>
    signIn(values).catch(({ code }) => setError('root.refusal', { code })),
  );

  useEffect(() => {
    if (typedEmail) setValue('email', typedEmail);
  }, [setValue, typedEmail]);

  const recover = () => {
    useTyped.setState({ email: getValues('email') });
    form.reset({ ...getValues(), password: '' });
    router.push('/recover');
  };

  return (
    <EntryPage title={t('signIn.title')}>
      <SignInNotice refusal={formState.errors.root?.refusal} />
      <UnsentElsewhere />
      <Form onSubmit={submit}>
        <EmailField control={control} enterKeyHint="next" onSubmitEditing={() => setFocus('password')} />
        <FormField
          password
          control={control}
          name="password"
          testID="password"
          label={t('field.password')}
          autoComplete="current-password"
          enterKeyHint="go"
        />
        {IS_BROWSER && (
          <FormField
            as={CheckField}
            control={control}
            name="sharedComputer"
            label={t('signIn.shared')}
            hint={t('signIn.sharedHint')}
          />
        )}
        <Button label={t('signIn.submit')} loading={isSigningIn} onPress={submit} />
      </Form>
      <Button variant="text" label={t('recovery.title')} onPress={recover} />
      {!IS_BROWSER && (
        <Row spread>
          <Text variant="note" tone="quiet">
            {serverAddress}
          </Text>
          <Button variant="text" label={t('signIn.changeServer')} onPress={onChangeServer} />
        </Row>
      )}
    </EntryPage>
  );
};

export default SignInStep;
