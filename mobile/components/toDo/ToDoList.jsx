import { router } from 'expo-router';
import { useMemo } from 'react';
import { REPORT_FILTERS } from '../../../common/rules/periodReport.js';
import { useAddressFilters } from '../../hooks/useAddressFilters';
import { usePagedRead } from '../../hooks/usePagedRead';
import { useReference } from '../../hooks/useReference';
import { EmptyState, Notice, RecordList, Screen, Text, useLanguage } from '../ui';
import { LINES } from './lines';

const detailLine = (t, label, value) => (
  <Text variant="note" tone="warning">
    {t('toDo.labelled', { label, value })}
  </Text>
);

const courseLayouts = (line, { t, format }, nameOf) => {
  const label = t(`toDo.detail.${line}`);
  const dates = ({ startDate, endDate }) => format.dateRange(startDate, endDate);
  const detail = ({ missing, sessionCount, plannedSessions }) =>
    !missing && plannedSessions
      ? t('toDo.ofPlanned', { number: sessionCount, planned: plannedSessions })
      : format.number(missing ?? sessionCount);
  return {
    onOpen: ({ id }) => router.push(`/courses/${id}${LINES[line].coursePage}`),
    card: (course) => ({
      title: course.title,
      note: format.parts(nameOf(course.villageId), dates(course)),
      body: detailLine(t, label, detail(course)),
    }),
    columns: [
      { key: 'title', title: t('field.course'), flex: 4 },
      { key: 'village', title: t('field.village'), flex: 2, render: ({ villageId }) => nameOf(villageId) },
      { key: 'dates', title: t('field.dates'), flex: 3, render: dates },
      { key: 'detail', title: label, flex: 2, render: detail },
    ],
  };
};

const studentLayouts = (line, { t, format }, nameOf) => ({
  keyOf: ({ courseId, studentId }) => `${courseId}/${studentId}`,
  onOpen: ({ studentId }) => router.push(`/students/${studentId}`),
  card: (row) => ({
    title: row.fullName,
    avatar: row.fullName,
    note: `${format.parts(nameOf(row.villageId), row.phone)}\n${format.isolated(row.title)}`,
    body: line === 'dropouts' && detailLine(t, t('toDo.lastPresent'), format.date(row.lastPresentOn)),
  }),
  columns: [
    { key: 'fullName', title: t('field.name'), flex: 3 },
    { key: 'village', title: t('field.village'), flex: 2, render: ({ villageId }) => nameOf(villageId) },
    { key: 'phone', title: t('field.phone'), flex: 2 },
    { key: 'title', title: t('field.course'), flex: 4 },
    line === 'dropouts' && {
      key: 'last',
      title: t('toDo.lastPresent'),
      flex: 2,
      render: ({ lastPresentOn }) => format.date(lastPresentOn),
    },
  ].filter(Boolean),
});

// The courses or the students behind one line of To do.
const ToDoList = ({ line }) => {
  const { t, format } = useLanguage();
  const { nameOf } = useReference();
  const { filters } = useAddressFilters([], ['from', 'to', ...REPORT_FILTERS]);
  const records = usePagedRead('/to-do/:line', { ...filters, line });
  const layouts = useMemo(
    () => (LINES[line].coursePage ? courseLayouts : studentLayouts)(line, { t, format }, nameOf),
    [format, line, nameOf, t],
  );
  const title = t(`toDo.line.${line}.title`);
  const period = records.query.data && filters.from && filters.to && format.dateRange(filters.from, filters.to);

  return (
    <Screen title={t('toDo.title')} subtitle={period} back="/" scroll={false}>
      <RecordList
        {...records}
        {...layouts}
        label={title}
        header={
          records.total !== 0 && <Notice icon={LINES[line].icon} title={title} message={t(`toDo.line.${line}.hint`)} />
        }
        empty={<EmptyState icon="checkmark-done-outline" title={t('toDo.done')} message={t('toDo.doneMessage')} />}
      />
    </Screen>
  );
};

export default ToDoList;
