import { keepPreviousData } from '@tanstack/react-query';
import { router } from 'expo-router';
import DashboardCharts from '../../components/dashboard/DashboardCharts';
import DashboardFilters, { DASHBOARD_FILTERS } from '../../components/dashboard/DashboardFilters';
import DashboardTiles from '../../components/dashboard/DashboardTiles';
import DeskFigures from '../../components/dashboard/DeskFigures';
import FirstSteps from '../../components/dashboard/FirstSteps';
import SyncLink from '../../components/dashboard/SyncLink';
import EarlierWork from '../../components/lock/EarlierWork';
import TodayCard from '../../components/dashboard/TodayCard';
import WorkplacesLine from '../../components/places/WorkplacesLine';
import ToDoCard from '../../components/toDo/ToDoCard';
import { Loaded, Screen, useIsWide, useLanguage } from '../../components/ui';
import { useAddressFilters } from '../../hooks/useAddressFilters';
import { useCan } from '../../hooks/useCan';
import { queryOf, useRead } from '../../hooks/useRead';
import { refresh } from '../../stores/register';

const figuresFor = (filters) => queryOf('/dashboard', filters);

// The programme in figures.
const DashboardScreen = () => {
  const { t } = useLanguage();
  const mayEdit = useCan('edit');
  const { filters, setFilters, clearFilters, isFiltered } = useAddressFilters(DASHBOARD_FILTERS);
  const query = useRead('/dashboard', filters, { placeholderData: keepPreviousData });
  const { data: settings } = useRead('/settings');
  const isWide = useIsWide();
  const isWhole = !isFiltered && !query.isPlaceholderData;
  const isEmpty = isWhole && query.data?.students === 0;
  const openFiltered = (pathname, params) => router.navigate({ pathname, params: { ...filters, ...params } });

  return (
    <Screen
      title={t('tabs.dashboard')}
      subtitle={settings?.organisationName}
      headerEnd={<SyncLink />}
      onRefresh={refresh}
    >
      <EarlierWork />
      {mayEdit && !isWide && <TodayCard />}
      <WorkplacesLine />
      {!isEmpty && (
        <DashboardFilters filters={filters} queryFor={figuresFor} onChange={setFilters} onClear={clearFilters} />
      )}
      <Loaded query={query}>
        {(figures) => (
          <>
            <DashboardTiles figures={figures} filters={filters} />
            {!isEmpty && <DashboardCharts figures={figures} onOpen={openFiltered} />}
            {mayEdit && isWide && <TodayCard />}
            {isWhole && <FirstSteps figures={figures} />}
            {isWhole && !isEmpty && <ToDoCard />}
            {isWide && !isEmpty && (
              <DeskFigures students={figures.students} filters={filters} isFiltered={isFiltered} />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
};

export default DashboardScreen;
