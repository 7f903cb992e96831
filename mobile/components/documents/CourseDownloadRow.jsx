import { useLanguage } from '../ui';
import DownloadRow from './DownloadRow';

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

export default CourseDownloadRow;
