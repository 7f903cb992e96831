import Constants from 'expo-constants';
import ProposalsNotice from '../../components/reference/ProposalsNotice';
import AccountRows from '../../components/settings/AccountRows';
import EverydayRows from '../../components/settings/EverydayRows';
import LinkGroup from '../../components/settings/LinkGroup';
import { ADMINISTRATION, REFERENCE_LISTS, REGISTER } from '../../components/settings/linkGroups';
import { ActionRow, Columns, Rows, Screen, Text, useIsWide, useLanguage } from '../../components/ui';
import { useCan } from '../../hooks/useCan';
import { useSignOut } from '../../hooks/useSignOut';

// Everyone's own settings, then an administrator's.
const Settings = () => {
  const { t } = useLanguage();
  const isWide = useIsWide();
  const mayAdminister = useCan('administer');
  const [signOut, isSigningOut] = useSignOut();
  const leaving = { icon: 'log-out-outline', loading: isSigningOut, onPress: signOut };
  const own = (
    <>
      <AccountRows />
      <EverydayRows />
    </>
  );

  return (
    <Screen
      title={t('tabs.settings')}
      width={mayAdminister ? 'detail' : 'form'}
      actions={[isWide && { ...leaving, label: t('settings.signOut') }]}
    >
      <ProposalsNotice />
      {mayAdminister ? (
        <Columns
          start={
            <>
              {own}
              <LinkGroup {...REFERENCE_LISTS} />
            </>
          }
          end={
            <>
              <LinkGroup {...ADMINISTRATION} />
              <LinkGroup {...REGISTER} />
            </>
          }
        />
      ) : (
        own
      )}
      {!isWide && (
        <Rows>
          <ActionRow danger title={t('settings.signOut')} {...leaving} />
        </Rows>
      )}
      <Text variant="caption" tone="quiet" center>
        {t('settings.version', { version: Constants.expoConfig.version })}
      </Text>
    </Screen>
  );
};

export default Settings;
