import { useMemo } from 'react';
import { useReference } from '../../hooks/useReference';
import { useUnsent } from '../../hooks/useUnsent';
import UnsentBadge from '../sync/UnsentBadge';
import { useLanguage } from '../ui';
import CourseStatusBadge from './CourseStatusBadge';
import { placeOf } from './placeOf';
import IconLine from './IconLine';

/** How a RecordList draws courses: its `card` and its `columns`. */
export const useCourseLayouts = () => {
  const { t, format } = useLanguage();
  const reference = useReference();
  const unsent = useUnsent();

  return useMemo(() => {
    const dates = (course) => format.dateRange(course.startDate, course.endDate);
    const place = (course) => placeOf(reference, format, course.villageId);
    const seats = (key, course) => t(key, { enrolled: course.enrolledCount, capacity: course.capacity });
    const badges = (course) => (
      <>
        <CourseStatusBadge course={course} />
        {unsent.course(course.id) && <UnsentBadge iconOnly />}
      </>
    );
    const sortable = (key, title, flex, render) => ({ key, title: t(title), flex, render, sortable: true });

    return {
      card: (course) => ({
        title: course.title,
        end: badges(course),
        body: (
          <>
            <IconLine icon="calendar-outline" text={dates(course)} />
            <IconLine icon="location-outline" text={place(course)} />
            <IconLine icon="people-outline" text={seats('courses.seatsTaken', course)} />
          </>
        ),
      }),
      columns: [
        sortable('title', 'field.title', 2.2),
        sortable('startDate', 'field.dates', 1.8, dates),
        sortable('village', 'field.place', 1.6, place),
        sortable('specialty', 'field.specialty', 1.8, (course) => reference.nameOf(course.specialtyId)),
        sortable('enrolledCount', 'courses.enrolled', 1, (course) => seats('courses.seats', course)),
        { key: 'status', title: t('field.status'), flex: 1.2, render: badges },
      ],
    };
  }, [t, format, reference, unsent]);
};
