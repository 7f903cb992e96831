import { Notice, useLanguage } from '../ui';

// Says that no seat is left, and how to make one.
const CourseFullNotice = () => {
  const { t } = useLanguage();
  return <Notice tone="warning" title={t('errors.course_full')} message={t('courses.enroll.fullHint')} />;
};

export default CourseFullNotice;
