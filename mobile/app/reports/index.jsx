import { router } from 'expo-router';
import { REPORT_FILTERS } from '../../../common/rules/periodReport.js';
import WorkplacesLine from '../../components/places/WorkplacesLine';
import ProjectLinks from '../../components/projects/ProjectLinks';
import CurrentReport from '../../components/reports/CurrentReport';
import { openNames } from '../../components/reports/openNames';
import ReportFigures from '../../components/reports/ReportFigures';
import ReportFilters from '../../components/reports/ReportFilters';
import ReportTabs from '../../components/reports/ReportTabs';
import { Screen, useIsWide, useLanguage } from '../../components/ui';
import { useAddressFilters } from '../../hooks/useAddressFilters';
import { useCan } from '../../hooks/useCan';
import { useReference } from '../../hooks/useReference';

// Who was trained in a quarter, a year or between any dates.
const PeriodReportScreen = () => {
  const wording = useLanguage();
  const { t } = wording;
  const isWide = useIsWide();
  const mayRead = useCan('read');
  const { filters, setFilters, clearFilters } = useAddressFilters(REPORT_FILTERS, ['from', 'to']);
  const project = useReference().find(filters.projectId);

  const figures = (report, actions) => {
    const open = (figure) =>
      openNames(report, { ...report.filters, from: report.from, to: report.to, ...figure }, wording);
    return (
      <ReportFigures report={report} onOpen={mayRead ? open : undefined}>
        {actions}
      </ReportFigures>
    );
  };

  return (
    <Screen
      title={t('reports.title')}
      back={!isWide && '/'}
      actions={[{ label: t('reports.kept'), icon: 'bookmarks-outline', onPress: () => router.push('/reports/kept') }]}
    >
      <ReportTabs current="/reports" />
      <ProjectLinks />
      <CurrentReport
        route="/reports/period"
        params={filters}
        firstMonth={project?.yearStartMonth}
        onPeriod={setFilters}
        tools={
          <>
            <ReportFilters filters={filters} onChange={setFilters} onClear={clearFilters} />
            <WorkplacesLine />
          </>
        }
      >
        {figures}
      </CurrentReport>
    </Screen>
  );
};

export default PeriodReportScreen;
