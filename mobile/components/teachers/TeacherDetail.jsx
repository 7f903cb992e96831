import { router } from 'expo-router';
import { useCan } from '../../hooks/useCan';
import { useReference } from '../../hooks/useReference';
import { refresh, save } from '../../stores/register';
import PersonCard from '../records/PersonCard';
import { useDeletion } from '../records/useDeletion';
import { Columns, Fact, Grid, Screen, Tile, useLanguage } from '../ui';
import ActivityRow from './ActivityRow';
import InactiveBadge from './InactiveBadge';
import TeacherHistory from './TeacherHistory';

// The screen of one teacher. Someone who has taught a course can be marked inactive, but not deleted.
const TeacherDetail = ({ teacher }) => {
  const { t, format } = useLanguage();
  const { nameOf } = useReference();
  const mayEdit = useCan('edit');
  const path = `/teachers/${teacher.id}`;
  const role = t(`teachers.role.${teacher.role}.${teacher.gender}`);
  const edit = { label: t('actions.edit'), icon: 'create-outline', onPress: () => router.push(`${path}/edit`) };
  const deletion = useDeletion({
    name: teacher.name,
    list: '/teachers',
    describe: () => t('students.remove.final'),
    remove: () => save('deleteTeacher', { id: teacher.id, updatedAt: teacher.updatedAt, seen: teacher }),
  });

  return (
    <Screen
      title={role}
      back="/teachers"
      width="detail"
      actions={mayEdit ? [edit, teacher.courseCount === 0 && deletion] : []}
      onRefresh={refresh}
    >
      <Columns
        start={
          <>
            <PersonCard
              name={teacher.name}
              note={format.parts(role, t(`gender.${teacher.gender}`))}
              badge={<InactiveBadge teacher={teacher} />}
            >
              <Fact label={t('field.phone')} value={teacher.phone} />
              <Fact label={t('field.specialties')} value={teacher.specialtyIds.map(nameOf).join('\n')} />
              <Fact label={t('field.qualifications')} value={teacher.qualifications.join('\n')} />
            </PersonCard>
            <Grid wideColumns={2}>
              <Tile
                icon="book-outline"
                figure={format.number(teacher.courseCount)}
                label={t('teachers.coursesTaught', { count: teacher.courseCount })}
              />
              <Tile icon="star-outline" figure={format.decimal(teacher.averageScore)} label={t('teachers.average')} />
            </Grid>
          </>
        }
        end={
          <>
            <TeacherHistory teacher={teacher} />
            {mayEdit && <ActivityRow teacher={teacher} />}
          </>
        }
      />
    </Screen>
  );
};

export default TeacherDetail;
