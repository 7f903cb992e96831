import { GENDERS } from '../../../common/rules/fields.js';
import { useCan } from '../../hooks/useCan';
import { useReference } from '../../hooks/useReference';
import { ActionRow, BarList, Card, Columns, Loaded, memoBesides, Rows, SplitBar, Text, useLanguage } from '../ui';

// Students by specialty and by gender. A bar opens the students that it counts.
const DashboardCharts = ({ figures: { bySpecialty, byGender }, onOpen }) => {
  const { t } = useLanguage();
  const openStudents = useCan('read') ? ({ key }) => onOpen('/students', { specialtyId: key }) : undefined;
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
          </Rows>
        </>
      }
    />
  );
};

export default memoBesides('onOpen', DashboardCharts);
