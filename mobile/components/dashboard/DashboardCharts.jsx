import { router } from 'expo-router';
import { GENDERS } from '../../../common/rules/fields.js';
import { useCan } from '../../hooks/useCan';
import { useRead } from '../../hooks/useRead';
import { useReference } from '../../hooks/useReference';
import { ActionRow, BarList, Card, Columns, Loaded, memoBesides, Rows, SplitBar, Text, useLanguage } from '../ui';

// Students by specialty and by gender. A bar opens the students that it counts.
const DashboardCharts = ({ figures: { bySpecialty, byGender }, onOpen }) => {
  const { t } = useLanguage();
  const mayRead = useCan('read');
  const { data: settings } = useRead('/settings');
  const openStudents = mayRead ? ({ key }) => onOpen('/students', { specialtyId: key }) : undefined;
  const { nameOf, query: names } = useReference();
  const bars = bySpecialty.map(({ specialtyId, count }) => ({
    key: specialtyId,
    label: nameOf(specialtyId),
    value: count,
  }));

  return (
    <Columns
      start={
        <Card title={t('dashboard.bySpecialty')}>
          {bars.length > 0 ? (
            <Loaded query={names}>{() => <BarList items={bars} onPress={openStudents} />}</Loaded>
          ) : (
            <Text tone="quiet">{t('students.noMatches')}</Text>
          )}
        </Card>
      }
      end={
        <>
          <Card title={t('field.gender')}>
            <SplitBar
              items={GENDERS.map((gender) => ({ label: t(`dashboard.people.${gender}`), value: byGender[gender] }))}
            />
          </Card>
          <Rows>
            <ActionRow
              icon="document-text-outline"
              title={t('dashboard.report')}
              note={t('dashboard.reportHint')}
              onPress={() => onOpen('/reports')}
            />
            {settings?.followUpEnabled && mayRead && (
              <ActionRow
                icon="walk-outline"
                title={t('followUps.title')}
                note={t('followUps.hint')}
                onPress={() => router.push('/follow-ups')}
              />
            )}
          </Rows>
        </>
      }
    />
  );
};

export default memoBesides('onOpen', DashboardCharts);
