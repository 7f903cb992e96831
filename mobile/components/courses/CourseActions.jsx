import { router } from 'expo-router';
import { memo } from 'react';
import { useCan } from '../../hooks/useCan';
import CoursePaperRow from '../paper/CoursePaperRow';
import CourseResultsRow from '../results/CourseResultsRow';
import CourseDownloadRow from '../documents/CourseDownloadRow';
import { ActionRow, Rows, useLanguage } from '../ui';
import ArchiveRow from './ArchiveRow';
import DeleteCourseRow from './DeleteCourseRow';
import UnarchiveRow from './UnarchiveRow';

// What can be done with a whole course: its files, its results, and its end.
const CourseActions = ({ course, mayChange }) => {
  const { t } = useLanguage();
  const maySeeDocuments = useCan('edit');
  const mayUnarchive = useCan('administer') && course.status === 'archived';

  return (
    <>
      <Rows>
        <CourseDownloadRow course={course} file="report" />
        <CourseDownloadRow course={course} file="students" />
        {maySeeDocuments && <CourseDownloadRow course={course} file="documents" />}
        <CoursePaperRow course={course} />
      </Rows>
      <Rows>
        <CourseResultsRow course={course} />
        {mayChange && course.staff.length > 0 && (
          <ActionRow
            icon="star-outline"
            title={t('courses.evaluation.action')}
            onPress={() => router.push(`/courses/${course.id}/evaluate`)}
          />
        )}
      </Rows>
      <Rows>
        <ActionRow
          icon="time-outline"
          title={t('students.history')}
          onPress={() => router.push(`/history?courseId=${course.id}`)}
        />
        {mayChange && <ArchiveRow course={course} />}
        {mayUnarchive && <UnarchiveRow course={course} />}
        {mayChange && <DeleteCourseRow course={course} />}
      </Rows>
    </>
  );
};

export default memo(CourseActions);
