import { router } from 'expo-router';
import { memo } from 'react';
import { useCan } from '../../hooks/useCan';
import { useReference } from '../../hooks/useReference';
import { send } from '../../stores/register';
import { useSync } from '../../stores/syncStore';
import CourseFileRows from '../attachments/CourseFileRows';
import DownloadRow from '../documents/DownloadRow';
import CoursePaperRow from '../paper/CoursePaperRow';
import CourseResultsRow from '../results/CourseResultsRow';
import { ActionRow, notify, Rows, useAction, useLanguage } from '../ui';
import ArchiveRow from './ArchiveRow';
import DeleteCourseRow from './DeleteCourseRow';
import RunAgainRow from './RunAgainRow';

const filesOf = ({ id }) => ({
  report: { icon: 'document-text-outline', url: `/courses/${id}/report.pdf` },
  students: { icon: 'grid-outline', url: '/students/export.xlsx', params: { courseId: id } },
  documents: { icon: 'folder-open-outline', url: `/courses/${id}/documents.zip`, large: true },
});

// Downloads a course's `report`, `students` or `documents`.
const CourseDownloadRow = ({ course, file }) => {
  const { t } = useLanguage();
  return <DownloadRow title={t(`downloads.${file}`)} {...filesOf(course)[file]} />;
};

// Returns an archived course to finished.
const UnarchiveRow = ({ course }) => {
  const { t } = useLanguage();
  const isOnline = useSync((state) => state.isOnline);
  const [unarchive, isBusy] = useAction(async () => {
    await send('post', `/courses/${course.id}/unarchive`);
    notify.success(t('courses.archive.undone'));
  });
  return (
    <ActionRow
      icon="arrow-undo-outline"
      title={t('courses.archive.undo')}
      note={!isOnline && t('forms.needsConnection')}
      disabled={!isOnline}
      loading={isBusy}
      onPress={unarchive}
    />
  );
};

// What can be done with a whole course: its files, its results, and its end.
const CourseActions = ({ course, mayChange }) => {
  const { t } = useLanguage();
  const mayEdit = useCan('edit');
  const hasItems = useReference().items.length > 0;
  const mayUnarchive = useCan('administer') && course.status === 'archived';

  if (!useCan('read')) {
    return (
      <Rows>
        <CourseDownloadRow course={course} file="report" />
      </Rows>
    );
  }

  return (
    <>
      <CourseFileRows course={course} mayChange={mayChange} />
      <Rows>
        <CourseDownloadRow course={course} file="report" />
        <CourseDownloadRow course={course} file="students" />
        {mayEdit && <CourseDownloadRow course={course} file="documents" />}
        <CoursePaperRow course={course} />
      </Rows>
      <Rows>
        <CourseResultsRow course={course} />
        {hasItems && (
          <ActionRow
            icon="cube-outline"
            title={t('kits.title')}
            onPress={() => router.push(`/courses/${course.id}/kits`)}
          />
        )}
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
        {mayEdit && <RunAgainRow course={course} />}
        {mayChange && <ArchiveRow course={course} />}
        {mayUnarchive && <UnarchiveRow course={course} />}
        {mayChange && <DeleteCourseRow course={course} />}
      </Rows>
    </>
  );
};

export default memo(CourseActions);
