import { View } from 'react-native';
import { space } from '../../config/theme';
import { useAddressFilters } from '../../hooks/useAddressFilters';
import { usePagedRead } from '../../hooks/usePagedRead';
import { useReference } from '../../hooks/useReference';
import { identityOf } from '../students/identityOf';
import { Badge, EmptyState, RecordList, Screen, Tabs, Text, useLanguage } from '../ui';
import { openComparison } from './openComparison';

const compare = ({ first, second }) => openComparison(first.id, second.id);

// The pairs of records that are likely to be one person, and those found to be different people.
const DuplicatesScreen = () => {
  const { t, format } = useLanguage();
  const reference = useReference();
  const { filters, setFilters } = useAddressFilters([], ['dismissed']);
  const dismissed = filters.dismissed === 'true';
  const { total, ...pairs } = usePagedRead('/duplicates', { dismissed }, { placeholderData: undefined });
  const hint = t(dismissed ? 'duplicates.dismissedHint' : 'duplicates.method');

  const card = ({ first, second, flagged }) => ({
    title: first.fullName,
    note: identityOf(reference, format, first),
    end: flagged && <Badge tone="warning" icon="flag-outline" label={t('duplicates.flagged')} />,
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
      <View style={{ marginVertical: space.sm }}>
        <Tabs
          options={[
            { value: false, label: t('duplicates.toDecide') },
            { value: true, label: t('duplicates.setAside') },
          ]}
          value={dismissed}
          onChange={(value) => setFilters({ dismissed: value || null })}
        />
      </View>
      <RecordList
        {...pairs}
        card={card}
        header={
          total > 0 && (
            <Text variant="note" tone="quiet">
              {hint}
            </Text>
          )
        }
        empty={
          <EmptyState
            icon="checkmark-done-outline"
            title={t(dismissed ? 'duplicates.noneDismissed' : 'duplicates.none')}
            message={hint}
          />
        }
        onOpen={compare}
      />
    </Screen>
  );
};

export default DuplicatesScreen;
