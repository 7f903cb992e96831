import { useSession } from '../../stores/sessionStore';
import { describeError, Notice, useLanguage } from '../ui';
import { useEntryOptions } from './useEntryOptions';

const ENDINGS = { signed_out: 'signIn.ended', device_revoked: 'errors.device_revoked' };

// The one thing most worth knowing before signing in, if there is one.
const SignInNotice = ({ refusal }) => {
  const { t } = useLanguage();
  const { endedBy } = useSession();
  const { data: options } = useEntryOptions();

  if (options?.needsSetup)
    return <Notice title={t('signIn.noAdministrator')} message={t('signIn.noAdministratorHint')} />;
  if (refusal) return <Notice tone="danger" message={describeError(refusal)} />;
  return ENDINGS[endedBy] ? <Notice tone="warning" message={t(ENDINGS[endedBy])} /> : null;
};

export default SignInNotice;
