import { router } from 'expo-router';
import SyncBadge from '../sync/SyncBadge';
import { ActionRow, Rows, Text, useLanguage } from '../ui';

// What every role can set or look up.
const EverydayRows = () => {
  const { t, language } = useLanguage();
  return (
    <Rows>
      <ActionRow
        icon="language-outline"
        title={t('field.language')}
        end={<Text tone="quiet">{t(`languageName.${language}`)}</Text>}
        onPress={() => router.push('/settings/language')}
      />
      <ActionRow
        icon="sync-outline"
        title={t('settings.sync')}
        end={<SyncBadge />}
        onPress={() => router.push('/sync')}
      />
      <ActionRow icon="help-buoy-outline" title={t('settings.help')} onPress={() => router.push('/help')} />
    </Rows>
  );
};

export default EverydayRows;
