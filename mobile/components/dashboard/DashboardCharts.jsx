import { router } from 'expo-router';
import { GENDERS } from '../../../common/rules/fields.js';
import { useReference } from '../../hooks/useReference';
import { ActionRow, BarList, Card, Columns, Rows, SplitBar, Text, useLanguage } from '../ui';

// Students by specialty and by gender. A bar opens the students that it counts.
const DashboardCharts = ({ figures: { bySpecialty, byGender }, filters }) => {
  const { t } = useLanguage();
  const { nameOf } = useReference();
  const bars = bySpecialty.map(({ specialtyId, count }) => ({
    key: specialtyId,
    label: nameOf(specialtyId),
    value: count,
  }));
  const openBar = ({ key }) => router.navigate({ pathname: '/students', params: { ...filters, specialtyId: key } });

  return (
    <Columns
      start={
        <Card title={t('dashboard.bySpecialty')}>
          {bars.length > 0 ? (
            <BarList items={bars} onPress={openBar} />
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
              onPress={() => router.push({ pathname: '/reports', params: filters })}
            />
          </Rows>
        </>
      }
    />
  );
};

export default DashboardCharts;
