import { router } from 'expo-router';
import { View } from 'react-native';
import { space } from '../../config/theme';
import { usePagedRead } from '../../hooks/usePagedRead';
import { useReference } from '../../hooks/useReference';
import { identityOf } from '../students/identityOf';
import { EmptyState, RecordList, Screen, Text, useLanguage } from '../ui';

const compare = ({ first, second }) =>
  router.push({ pathname: '/duplicates/compare', params: { id: first.id, otherId: second.id } });

// The pairs of records that are likely to be one person.
const DuplicatesScreen = () => {
  const { t, format } = useLanguage();
  const reference = useReference();
  const { total, ...pairs } = usePagedRead('/duplicates');

  const card = ({ first, second }) => ({
    title: first.fullName,
    note: identityOf(reference, format, first),
    body: (
      <View style={{ marginTop: space.sm }}>
        <Text variant="strong">{second.fullName}</Text>
        <Text variant="note" tone="quiet">
          {identityOf(reference, format, second)}
        </Text>
      </View>
    ),
  });

  return (
    <Screen
      title={t('duplicates.title')}
      subtitle={total > 0 && t('duplicates.pairs', { count: total })}
      back="/settings"
      width="form"
      scroll={false}
    >
      <RecordList
        {...pairs}
        card={card}
        header={
          total > 0 && (
            <Text variant="note" tone="quiet">
              {t('duplicates.method')}
            </Text>
          )
        }
        empty={
          <EmptyState icon="checkmark-done-outline" title={t('duplicates.none')} message={t('duplicates.method')} />
        }
        onOpen={compare}
      />
    </Screen>
  );
};

export default DuplicatesScreen;
