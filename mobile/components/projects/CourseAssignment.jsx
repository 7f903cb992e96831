import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { yearName } from '../../../common/locales/reportWording.js';
import { MOST_ASSIGNED, projectYearOf } from '../../../common/rules/projects.js';
import { perStatement } from '../../../common/writes/writer.js';
import { cardSurface, space } from '../../config/theme';
import { useAddressFilters } from '../../hooks/useAddressFilters';
import { useEveryPage } from '../../hooks/useEveryPage';
import { useReference } from '../../hooks/useReference';
import { send } from '../../stores/register';
import { bindFilters } from '../filters/bindFilters';
import ListFilters from '../filters/ListFilters';
import SpecialtyFilter from '../filters/SpecialtyFilter';
import PlaceFilter from '../places/PlaceFilter';
import NeedsConnection from '../sync/NeedsConnection';
import {
  Button,
  EmptyState,
  FilterPill,
  LongList,
  notify,
  OptionRow,
  Screen,
  Tabs,
  useAction,
  useLanguage,
} from '../ui';

const SHELVES = ['unassigned', 'own'];

// Puts many courses in a project at once, or takes them out. Ticks stay through every search.
const CourseAssignment = ({ project }) => {
  const { t, format } = useLanguage();
  const { nameOf } = useReference();
  const { filters, setFilters } = useAddressFilters(['search', 'regionId', 'specialtyId', 'year']);
  const [shelf, setShelf] = useState('unassigned');
  const [ticked, setTicked] = useState([]);
  const { year, ...asked } = filters;
  const { id } = project;
  const { records, total, query } = useEveryPage('/courses', {
    ...asked,
    ...(shelf === 'own' ? { projectId: id } : { unassigned: true }),
  });
  const yearOf = ({ endDate }) => projectYearOf(project, endDate);
  const years = [...new Set([year, ...records.map(yearOf)].filter(Boolean))].sort().reverse();
  const courses = records.filter((course) => !year || yearOf(course) === year);
  const tickedIds = new Set(ticked);
  const areTicked = (some) => some.every((course) => tickedIds.has(course.id));
  const bind = bindFilters(filters, setFilters);

  const toggle = (some) => {
    const ids = new Set(some.map((course) => course.id));
    setTicked([...ticked.filter((other) => !ids.has(other)), ...(areTicked(some) ? [] : ids)]);
  };

  const openShelf = (chosen) => {
    setTicked([]);
    setShelf(chosen);
  };

  const [save, isSaving] = useAction(async () => {
    for (const courseIds of perStatement(ticked, MOST_ASSIGNED))
      await send('post', '/project-assignments', { projectId: shelf === 'own' ? null : id, courseIds });
    setTicked([]);
    notify.success(t('projects.courses.done'));
  });

  const isWhole = records.length === total && !query.isPlaceholderData;
  const footer = (
    <Button
      label={t(`projects.courses.action.${shelf}`, { count: ticked.length })}
      disabled={ticked.length === 0 && !isSaving}
      loading={isSaving}
      onPress={save}
    />
  );

  return (
    <Screen
      title={t('projects.courses.title')}
      subtitle={nameOf(id)}
      back={`/reports/projects/${id}`}
      width="detail"
      scroll={false}
      footer={footer}
    >
      <View style={styles.tools}>
        <NeedsConnection />
        <Tabs
          options={SHELVES.map((value) => ({ value, label: t(`projects.courses.shelf.${value}`) }))}
          value={shelf}
          onChange={openShelf}
        />
        <ListFilters search={{ ...bind('search'), placeholder: t('courses.search') }}>
          <FilterPill
            label={t('reports.span.year')}
            options={years.map((value) => ({ value, label: yearName(value, project.yearStartMonth) }))}
            {...bind('year')}
          />
          <PlaceFilter {...bind('regionId')} />
          <SpecialtyFilter {...bind('specialtyId')} />
        </ListFilters>
      </View>
      <LongList
        data={courses}
        query={query}
        screenful={12}
        header={
          isWhole && courses.length > 1 ? (
            <OptionRow
              multiple
              label={t('projects.courses.all', { count: courses.length })}
              checked={areTicked(courses)}
              onPress={() => toggle(courses)}
            />
          ) : null
        }
        renderItem={({ item }) => (
          <OptionRow
            multiple
            label={item.title}
            note={format.parts(format.dateRange(item.startDate, item.endDate), nameOf(item.villageId))}
            checked={areTicked([item])}
            onPress={() => toggle([item])}
          />
        )}
        empty={<EmptyState icon="book-outline" title={t('projects.courses.none')} />}
        style={styles.list}
        contentContainerStyle={styles.rows}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  tools: { gap: space.md, paddingVertical: space.md },
  list: { ...cardSurface, flexGrow: 0, marginBottom: space.md },
  rows: { paddingHorizontal: space.md, paddingVertical: space.xs },
});

export default CourseAssignment;
