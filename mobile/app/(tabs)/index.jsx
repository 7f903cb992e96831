import { keepPreviousData } from '@tanstack/react-query';
import { router } from 'expo-router';
import DashboardCharts from '../../components/dashboard/DashboardCharts';
import DashboardFilters, { DASHBOARD_FILTERS } from '../../components/dashboard/DashboardFilters';
import DashboardTiles from '../../components/dashboard/DashboardTiles';
import FirstSteps from '../../components/dashboard/FirstSteps';
import SyncLink from '../../components/dashboard/SyncLink';
import EarlierWork from '../../components/lock/EarlierWork';
import TodayCard from '../../components/dashboard/TodayCard';
import WorkplacesLine from '../../components/places/WorkplacesLine';
import { ActionRow, Loaded, Rows, Screen, useLanguage } from '../../components/ui';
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
  const mayRead = useCan('read');
  const isEmpty = query.data?.students === 0 && !isFiltered && !query.isPlaceholderData;
  const openFiltered = (pathname, params) => router.navigate({ pathname, params: { ...filters, ...params } });

  return (
    <Screen
      title={t('tabs.dashboard')}
      subtitle={settings?.organisationName}
      headerEnd={<SyncLink />}
      onRefresh={refresh}
    >
      <EarlierWork />
      {mayEdit && <TodayCard />}
      <WorkplacesLine />
      {!isEmpty && (
        <DashboardFilters filters={filters} queryFor={figuresFor} onChange={setFilters} onClear={clearFilters} />
      )}
      <Loaded query={query}>
        {(figures) => (
          <>
            <DashboardTiles figures={figures} filters={filters} />
            {settings?.followUpEnabled && mayRead && (
              <Rows>
                <ActionRow
                  icon="walk-outline"
                  title={t('followUps.title')}
                  note={t('followUps.hint')}
                  onPress={() => router.push('/follow-ups')}
                />
              </Rows>
            )}
            {isEmpty ? <FirstSteps /> : <DashboardCharts figures={figures} onOpen={openFiltered} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
};

export default DashboardScreen;
