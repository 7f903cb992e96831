import { useLocalSearchParams } from 'expo-router';
import BackToSignIn from '../../components/accounts/BackToSignIn';
import EntryPage from '../../components/accounts/EntryPage';
import SetupForm from '../../components/accounts/SetupForm';
import { useEntryOptions } from '../../components/accounts/useEntryOptions';
import { Loaded, Notice, useLanguage } from '../../components/ui';

// Where the link that a new server prints leads.
const Setup = () => {
  const { t } = useLanguage();
  const { '#': setupKey } = useLocalSearchParams();
  const options = useEntryOptions();
  const isOpen = Boolean(options.data?.needsSetup && setupKey);

  return (
    <EntryPage title={t('setup.title')} intro={isOpen && t('setup.intro')}>
      <Loaded query={options}>
        {({ needsSetup }) =>
          isOpen ? (
            <SetupForm setupKey={setupKey} />
          ) : (
            <>
              <Notice message={t(needsSetup ? 'errors.setup_link_invalid' : 'errors.already_set_up')} />
              <BackToSignIn />
            </>
          )
        }
      </Loaded>
    </EntryPage>
  );
};

export default Setup;
