import { router } from 'expo-router';
import { useCan } from '../../hooks/useCan';
import { Grid, Tile, useLanguage } from '../ui';

// The four headline figures. Each opens the list behind it, and says so when a filter has no bearing on it.
const DashboardTiles = ({ figures: { students, courses, teachers, attendanceRate }, filters }) => {
  const { t, format } = useLanguage();
  const mayRead = useCan('read');
  const { cooperativeId, ...ofTeachers } = filters;
  const { gender, ...ofCourses } = ofTeachers;
  const allCooperatives = cooperativeId && t('dashboard.notBy.cooperative');
  const open = (pathname, params) => () => router.navigate({ pathname, params });

  return (
    <Grid>
      <Tile
        icon="people-outline"
        figure={format.number(students)}
        label={t('dashboard.students', { count: students })}
        onPress={mayRead ? open('/students', filters) : undefined}
      />
      <Tile icon="checkmark-done-outline" figure={format.percent(attendanceRate)} label={t('field.attendance')} />
      <Tile
        icon="book-outline"
        figure={format.number(courses.active)}
        label={t('dashboard.activeCourses', { count: courses.active })}
        note={[
          t('dashboard.archived', { count: courses.archived, number: format.number(courses.archived) }),
          gender ? t(`dashboard.notBy.${cooperativeId ? 'either' : 'gender'}`) : allCooperatives,
        ]
          .filter(Boolean)
          .join('\n')}
        onPress={open('/courses', ofCourses)}
      />
      <Tile
        icon="school-outline"
        figure={format.number(teachers)}
        label={t('dashboard.teachers', { count: teachers })}
        note={allCooperatives}
        onPress={mayRead ? open('/teachers', ofTeachers) : undefined}
      />
    </Grid>
  );
};

export default DashboardTiles;
