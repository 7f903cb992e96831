import { router } from 'expo-router';
import { useState } from 'react';
import { groupName } from '../../../common/locales/reportWording.js';
import { COURSE_KINDS } from '../../../common/rules/courses.js';
import { periodAround, periodSchema, REPORT_FILTERS } from '../../../common/rules/periodReport.js';
import DashboardFilters from '../../components/dashboard/DashboardFilters';
import WorkplacesLine from '../../components/places/WorkplacesLine';
import PeriodChooser from '../../components/reports/PeriodChooser';
import ReportActions from '../../components/reports/ReportActions';
import ReportFigures from '../../components/reports/ReportFigures';
import { ActionRow, EmptyState, FilterPill, Loaded, notify, Screen, useAction, useLanguage } from '../../components/ui';
import { useAddressFilters } from '../../hooks/useAddressFilters';
import { useCan } from '../../hooks/useCan';
import { queryOf, useRead } from '../../hooks/useRead';
import { useToday } from '../../hooks/useToday';
import { queryClient } from '../../stores/queryClient';
import { refresh, send } from '../../stores/register';

// Who was trained in a quarter, a year or between any dates.
const PeriodReportScreen = () => {
  const wording = useLanguage();
  const { t } = wording;
  const today = useToday();
  const mayKeep = useCan('edit');
  const mayRead = useCan('read');
  const { filters, setFilters, clearFilters } = useAddressFilters(REPORT_FILTERS, ['from', 'to']);
  const asked = { from: filters.from, to: filters.to };
  const period = periodSchema.isValidSync(asked) ? asked : periodAround('quarter', today);
  const params = { ...filters, ...period };
  const query = useRead('/reports/period', params);
  const [lacksPeriod, setLacksPeriod] = useState(false);

  const choosePeriod = (chosen) => {
    setLacksPeriod(!chosen);
    if (chosen) setFilters(chosen);
  };

  // The server counts again for a file or a kept report, and work may have reached it since these figures were read.
  const areFiguresCurrent = async () => {
    await refresh();
    const isSame = queryClient.getQueryData(queryOf('/reports/period', params).queryKey) === query.data;
    if (!isSame) notify.warning(t('reports.figuresChanged'));
    return isSame;
  };

  const [keep, isKeeping] = useAction(async () => {
    if (!(await areFiguresCurrent())) return;
    const { id } = await send('post', '/reports/kept', params);
    notify.success(t('reports.keptDone'));
    router.push(`/reports/kept/${id}`);
  });

  const openNames = ({ figure, breakdown, key }) => {
    const group = breakdown && { breakdown, group: key, groupName: groupName(query.data, breakdown, key, wording) };
    router.push({ pathname: '/reports/names', params: { ...params, figure, ...group } });
  };

  return (
    <Screen
      title={t('reports.title')}
      back="/"
      actions={[{ label: t('reports.kept'), icon: 'bookmarks-outline', onPress: () => router.push('/reports/kept') }]}
    >
      <PeriodChooser period={period} onChange={choosePeriod} />
      <DashboardFilters filters={filters} onChange={setFilters} onClear={clearFilters}>
        <FilterPill
          label={t('field.kind')}
          options={COURSE_KINDS.map((value) => ({ value, label: t(`courseKind.${value}`) }))}
          value={filters.kind}
          onChange={(kind) => setFilters({ kind })}
        />
      </DashboardFilters>
      <WorkplacesLine />
      {lacksPeriod ? (
        <EmptyState icon="calendar-outline" title={t('reports.needsPeriod')} />
      ) : (
        <Loaded query={query}>
          {(report) => (
            <ReportFigures report={report} onOpen={mayRead ? openNames : undefined}>
              <ReportActions url="/reports/period" params={params} mayStart={areFiguresCurrent}>
                {mayKeep && (
                  <ActionRow icon="bookmark-outline" title={t('reports.keep')} loading={isKeeping} onPress={keep} />
                )}
              </ReportActions>
            </ReportFigures>
          )}
        </Loaded>
      )}
    </Screen>
  );
};

export default PeriodReportScreen;
