import { router } from 'expo-router';
import { useMemo } from 'react';
import PlaceFilter from '../../components/places/PlaceFilter';
import { placesAbove } from '../../components/places/villageSearch';
import { Badge, EmptyState, RecordList, Row, Screen, Text, useLanguage } from '../../components/ui';
import { space } from '../../config/theme';
import { useAddressFilters } from '../../hooks/useAddressFilters';
import { useRead } from '../../hooks/useRead';
import { useReference } from '../../hooks/useReference';
import { refresh } from '../../stores/register';

const open = ({ id }) => router.push(`/follow-ups/${id}`);

const useVillageLayouts = () => {
  const { t, format } = useLanguage();
  const reference = useReference();
  return useMemo(() => {
    const name = ({ id }) => reference.nameOf(id);
    const place = ({ id }) => format.parts(...placesAbove(reference, id));
    return {
      card: (village) => ({
        title: name(village),
        note: place(village),
        end: <Badge tone="info" label={t('followUps.people', { count: village.people })} />,
        body: (
          <Text variant="note" tone="quiet">
            {t('followUps.dueSince', { date: format.date(village.dueOn) })}
          </Text>
        ),
      }),
      columns: [
        { key: 'village', title: t('field.village'), flex: 2, render: name },
        { key: 'place', title: t('field.place'), flex: 3, render: place },
        { key: 'people', title: t('followUps.toVisit'), flex: 1, render: ({ people }) => format.number(people) },
        { key: 'dueOn', title: t('followUps.since'), flex: 2, render: ({ dueOn }) => format.date(dueOn) },
      ],
    };
  }, [t, format, reference]);
};

// The villages in which people are due a visit.
const DueVillagesScreen = () => {
  const { t } = useLanguage();
  const { filters, setFilters } = useAddressFilters(['regionId']);
  const query = useRead('/due-visits/villages', filters);
  const { data: settings } = useRead('/settings');
  const villages = useMemo(() => query.data?.items.map((row) => ({ ...row, id: row.villageId })), [query.data]);
  const why = settings?.followUpEnabled ? t('followUps.rule', { days: settings.followUpDays }) : t('followUps.off');

  return (
    <Screen title={t('followUps.title')} back="/" width="detail" scroll={false}>
      <Row style={{ paddingVertical: space.sm }}>
        <PlaceFilter value={filters.regionId ?? null} onChange={(regionId) => setFilters({ regionId })} />
      </Row>
      <RecordList
        {...useVillageLayouts()}
        query={query}
        records={villages}
        empty={<EmptyState icon="walk-outline" title={t('followUps.nobody')} message={why} />}
        onOpen={open}
        onRefresh={refresh}
      />
    </Screen>
  );
};

export default DueVillagesScreen;
