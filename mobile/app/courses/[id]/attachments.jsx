import { useLocalSearchParams } from 'expo-router';
import CourseAttachments from '../../../components/attachments/CourseAttachments';
import CourseTask from '../../../components/courses/CourseTask';
import { useLanguage } from '../../../components/ui';
import { useRead } from '../../../hooks/useRead';

// The files that are attached to a course.
const AttachmentsScreen = () => {
  const { t } = useLanguage();
  const { id } = useLocalSearchParams();
  const course = useRead('/courses/:id', { id });
  const attachments = useRead('/courses/:id/attachments', { id });
  const frame = { title: t('attachments.title'), back: `/courses/${id}`, width: 'form' };
  return <CourseTask key={id} readable as={CourseAttachments} frame={frame} queries={{ course, attachments }} />;
};

export default AttachmentsScreen;
