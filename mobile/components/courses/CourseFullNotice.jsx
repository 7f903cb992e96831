import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import { MAX_CAPACITY } from '../../../common/rules/courses.js';
import { save } from '../../stores/register';
import { announceSaved } from '../forms/announceSaved';
import { Notice, useAction, useLanguage, useReveal } from '../ui';

const MORE_SEATS = 10;

// Says that no seat is left, and offers to make some.
const CourseFullNotice = ({ course }) => {
  const { t } = useLanguage();
  const reveal = useReveal();
  const notice = useRef(null);
  // In a form, it would appear above the part that is in view.
  useEffect(() => reveal(notice), [reveal]);

  const { id, updatedAt } = course;
  const capacity = Math.min(course.enrolledCount + MORE_SEATS, MAX_CAPACITY);
  const [raise, loading] = useAction(() =>
    announceSaved(save('updateCourse', { id, capacity, updatedAt, seen: course })),
  );
  const action = capacity > course.capacity && {
    label: t('courses.enroll.raise', { capacity }),
    loading,
    onPress: raise,
  };

  return (
    <View ref={notice} collapsable={false}>
      <Notice tone="warning" title={t('errors.course_full')} message={t('courses.enroll.fullHint')} action={action} />
    </View>
  );
};

export default CourseFullNotice;
