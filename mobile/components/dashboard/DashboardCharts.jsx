import { GENDERS } from '../../../common/rules/fields.js';
import { useReference } from '../../hooks/useReference';
import { ActionRow, BarList, Card, Columns, Loaded, memoBesides, Rows, SplitBar, Text, useLanguage } from '../ui';

// Students by specialty and by gender. A bar opens the students that it counts.
const DashboardCharts = ({ figures: { bySpecialty, byGender }, onOpen }) => {
  const { t } = useLanguage();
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
            <Loaded query={names}>
              {() => <BarList items={bars} onPress={({ key }) => onOpen('/students', { specialtyId: key })} />}
            </Loaded>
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
          </Rows>
        </>
      }
    />
  );
};

export default memoBesides('onOpen', DashboardCharts);
