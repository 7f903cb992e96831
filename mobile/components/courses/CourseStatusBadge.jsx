import { Badge, useLanguage } from '../ui';

const TONES = { planned: 'info', active: 'success', finished: 'neutral', archived: 'neutral' };

// Where a course stands. One that was imported is always over, so it says that it was imported instead.
const CourseStatusBadge = ({ course: { status, importedSessions } }) => {
  const { t } = useLanguage();
  const label = t(importedSessions ? 'courses.imported' : `courseStatus.${status}`);
  return <Badge tone={TONES[status]} icon={status === 'archived' && 'archive-outline'} label={label} />;
};

export default CourseStatusBadge;
