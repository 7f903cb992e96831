import { router, useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import { labelOf } from '../../components/records/fieldWords';
import { Badge, EmptyState, RecordList, Screen, Text, useLanguage } from '../../components/ui';
import { usePagedRead } from '../../hooks/usePagedRead';

const layoutsFor = (figure, { t, format }) => {
  const isOfPeople = figure !== 'coursesHeld';
  const nameOf = ({ fullName, reason }) =>
    fullName ?? t(reason === 'erased' ? 'history.deletedStudent' : 'proof.elsewhere');
  const coursesOf = ({ courses }) =>
    format.parts(...courses.map(({ courseTitle }) => courseTitle ?? t('history.deletedCourse')));
  const whyOf = ({ reason, entity, field, by, at }) => {
    const whoAndWhen = [by, at && format.date(at)];
    if (field === 'importedDays') return format.parts(t('proof.imported'), ...whoAndWhen);
    const what = t(reason === 'changed' ? `proof.changed.${entity}` : `proof.reason.${reason}`);
    return format.parts(what, field && labelOf(field, t), ...whoAndWhen);
  };
  const column = (key, flex, render) => ({ key, title: t(key), flex, render });

  return {
    columns: [
      isOfPeople && column('field.name', 2, nameOf),
      column('field.course', 2, coursesOf),
      column('proof.kept', 0.8, ({ kept }) => format.number(kept)),
      column('proof.now', 0.8, ({ now }) => format.number(now)),
      column('proof.why', 3, whyOf),
    ].filter(Boolean),
    card: (row) => ({
      title: isOfPeople ? nameOf(row) : coursesOf(row),
      note: isOfPeople && coursesOf(row),
      end: <Badge tone={row.now > row.kept ? 'success' : 'warning'} label={format.gain(row.now - row.kept)} />,
      body: <Text variant="note">{whyOf(row)}</Text>,
    }),
  };
};

const open = ({ studentId, courses }) => {
  const course = courses.find(({ courseTitle }) => courseTitle);
  if (studentId || course) router.push(studentId ? `/students/${studentId}` : `/courses/${course.courseId}`);
};

// The records by which one total of a kept report differs today, and why.
const DifferencesScreen = () => {
  const { t, format } = useLanguage();
  const { title = t('proof.differences'), note, ...params } = useLocalSearchParams();
  const { records, total, ...list } = usePagedRead('/reports/kept/:id/differences/records', params);

  return (
    <Screen title={title} subtitle={note} back={`/reports/kept/${params.id}`} scroll={false}>
      <RecordList
        {...list}
        {...useMemo(() => layoutsFor(params.figure, { t, format }), [params.figure, t, format])}
        records={useMemo(() => records.map((row, index) => ({ ...row, id: String(index) })), [records])}
        label={t('proof.differences')}
        empty={<EmptyState icon="checkmark-circle-outline" title={t('proof.noRecords')} />}
        onOpen={open}
      />
    </Screen>
  );
};

export default DifferencesScreen;
