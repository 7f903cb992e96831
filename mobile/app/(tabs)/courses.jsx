import { router } from 'expo-router';
import { useCourseLayouts } from '../../components/courses/useCourseLayouts';
import { bindFilters } from '../../components/filters/bindFilters';
import ListFilters from '../../components/filters/ListFilters';
import SpecialtyFilter from '../../components/filters/SpecialtyFilter';
import PlaceFilter from '../../components/places/PlaceFilter';
import NoMatches from '../../components/records/NoMatches';
import { useOpenRecord } from '../../components/records/useOpenRecord';
import { EmptyState, RecordList, Screen, Tabs, useLanguage } from '../../components/ui';
import { useAddressFilters } from '../../hooks/useAddressFilters';
import { useCan } from '../../hooks/useCan';
import { usePagedRead } from '../../hooks/usePagedRead';

const SHELVES = ['active', 'archived'];

// The courses, active or archived.
const CoursesScreen = () => {
  const { t } = useLanguage();
  const { filters, setFilters, isFiltered, clearFilters, sorting } = useAddressFilters(
    ['search', 'regionId', 'specialtyId'],
    ['archived'],
  );
  const archived = filters.archived === 'true';
  const shelf = archived ? 'archived' : 'active';
  const open = useOpenRecord('courses');
  const { total, ...list } = usePagedRead('/courses', { ...filters, archived });
  const bind = bindFilters(filters, setFilters);
  const add = useCan('edit') && { label: t('courses.add'), icon: 'add', onPress: () => router.push('/courses/new') };
  const importPast = add && {
    label: t('imports.participations.title'),
    icon: 'push-outline',
    onPress: () => router.push('/import/participations'),
  };

  return (
    <Screen
      title={t('tabs.courses')}
      subtitle={total > 0 && t('courses.count', { count: total })}
      scroll={false}
      actions={[importPast]}
      primaryAction={add}
    >
      <RecordList
        {...list}
        {...sorting}
        {...useCourseLayouts()}
        label={t('tabs.courses')}
        onOpen={open}
        header={
          <>
            <Tabs
              options={SHELVES.map((value) => ({ value, label: t(`courses.shelf.${value}`) }))}
              value={shelf}
              onChange={(value) => setFilters({ archived: value === 'archived' || null })}
            />
            <ListFilters search={{ ...bind('search'), placeholder: t('courses.search') }}>
              <PlaceFilter {...bind('regionId')} />
              <SpecialtyFilter {...bind('specialtyId')} />
            </ListFilters>
          </>
        }
        empty={
          isFiltered ? (
            <NoMatches title={t('courses.noMatches')} onClear={clearFilters} />
          ) : (
            <EmptyState
              icon={archived ? 'archive-outline' : 'book-outline'}
              title={t(`courses.empty.${shelf}.title`)}
              message={t(`courses.empty.${shelf}.message`)}
              action={!archived && add}
            />
          )
        }
      />
    </Screen>
  );
};

export default CoursesScreen;
