import { router } from 'expo-router';
import { COVERAGE_GROUPS } from '../../../common/rules/coverage.js';
import { bindFilters } from '../../components/filters/bindFilters';
import ListFilters from '../../components/filters/ListFilters';
import PlaceFilter from '../../components/places/PlaceFilter';
import { referenceOptions } from '../../components/places/referenceOptions';
import WorkplacesLine from '../../components/places/WorkplacesLine';
import ReportTabs from '../../components/reports/ReportTabs';
import { useCoverageRows } from '../../components/reports/useCoverageRows';
import { EmptyState, FilterPill, Pill, RecordList, Screen, Text, useIsWide, useLanguage } from '../../components/ui';
import { useAddressFilters } from '../../hooks/useAddressFilters';
import { useCan } from '../../hooks/useCan';
import { useDownload } from '../../hooks/useDownload';
import { useRead } from '../../hooks/useRead';
import { useReference } from '../../hooks/useReference';
import { refresh } from '../../stores/register';

// Every place or cooperative with what the programme has done for it, so that those left out show.
const CoverageScreen = () => {
  const { t, format } = useLanguage();
  const [isWide, mayRead, reference] = [useIsWide(), useCan('read'), useReference()];
  const { filters, setFilters, clearFilters, sorting } = useAddressFilters(['regionId', 'projectId'], ['by']);
  const by = COVERAGE_GROUPS.includes(filters.by) ? filters.by : 'place';
  const params = { by, regionId: filters.regionId, projectId: filters.projectId };
  const query = useRead('/reports/coverage', params);
  const rows = useCoverageRows(query.data, sorting.sort);
  const [download, loading] = useDownload();
  const bind = bindFilters(filters, setFilters);

  const goesDeeper = !['village', 'cooperative'].includes(query.data?.level);
  const open = ({ id }) =>
    goesDeeper
      ? router.push({ pathname: '/reports/coverage', params: { ...filters, regionId: id } })
      : router.navigate({ pathname: '/students', params: { [by === 'place' ? 'regionId' : 'cooperativeId']: id } });

  const unreached = rows.records.filter(({ lastSession }) => !lastSession).length;
  const header = (
    <>
      <ReportTabs current="/reports/coverage" />
      <ListFilters onClear={clearFilters}>
        {COVERAGE_GROUPS.map((group) => (
          <Pill
            key={group}
            label={t(`coverage.by.${group}`)}
            active={group === by}
            onPress={() => setFilters({ by: group })}
          />
        ))}
        <PlaceFilter {...bind('regionId')} />
        {reference.projects.length > 0 && (
          <FilterPill
            label={t('field.project')}
            options={referenceOptions(reference, reference.projects)}
            {...bind('projectId')}
          />
        )}
      </ListFilters>
      <WorkplacesLine />
      {rows.records.length > 0 && (
        <Text variant="note" tone="quiet">
          {t(`coverage.intro.${by}`)}{' '}
          {unreached > 0 &&
            t('coverage.summary', { number: format.number(unreached), total: format.number(rows.records.length) })}
        </Text>
      )}
    </>
  );

  return (
    <Screen
      title={t('coverage.title')}
      subtitle={reference.nameOf(filters.regionId)}
      back={(!isWide || filters.regionId) && '/'}
      scroll={false}
      actions={[
        {
          label: t('actions.exportSpreadsheet'),
          icon: 'download-outline',
          loading,
          onPress: () => download('/reports/coverage.xlsx', params),
        },
      ]}
    >
      <RecordList
        {...rows}
        {...sorting}
        query={query}
        label={t('coverage.title')}
        header={header}
        empty={<EmptyState icon="map-outline" title={t('coverage.empty')} message={t('coverage.emptyMessage')} />}
        onOpen={goesDeeper || mayRead ? open : undefined}
        onRefresh={refresh}
      />
    </Screen>
  );
};

export default CoverageScreen;
