import { Badge, useLanguage } from '../ui';

const TONES = { planned: 'info', active: 'success', finished: 'neutral', archived: 'neutral' };

// Where a course stands.
const CourseStatusBadge = ({ status }) => {
  const { t } = useLanguage();
  return (
    <Badge tone={TONES[status]} icon={status === 'archived' && 'archive-outline'} label={t(`courseStatus.${status}`)} />
  );
};

export default CourseStatusBadge;
