import { router } from 'expo-router';
import { filterNames, periodName } from '../../../../common/locales/reportWording.js';
import { EmptyState, RecordList, Screen, Text, useLanguage } from '../../../components/ui';
import { usePagedRead } from '../../../hooks/usePagedRead';

// The reports whose figures were frozen, newest first.
const KeptReportsScreen = () => {
  const wording = useLanguage();
  const { t, format } = wording;

  const card = (report) => ({
    title: periodName(report, wording),
    note:
      format.parts(report.progress && t('projects.progress'), ...filterNames(report, wording)) ||
      t('reports.wholeProgramme'),
    body: (
      <Text variant="note" tone="quiet">
        {format.parts(report.keptBy, format.dateTime(report.keptAt))}
      </Text>
    ),
  });

  return (
    <Screen title={t('reports.kept')} back="/reports" width="form" scroll={false}>
      <RecordList
        {...usePagedRead('/reports/kept')}
        card={card}
        empty={<EmptyState icon="bookmarks-outline" title={t('reports.noneKept')} message={t('reports.keepNote')} />}
        onOpen={({ id }) => router.push(`/reports/kept/${id}`)}
      />
    </Screen>
  );
};

export default KeptReportsScreen;
