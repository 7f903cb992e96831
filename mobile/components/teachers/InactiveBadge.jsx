import { Badge, useLanguage } from '../ui';

// Marks a teacher who no longer takes courses.
const InactiveBadge = ({ teacher: { active, gender } }) => {
  const { t } = useLanguage();
  return !active && <Badge label={t(`teachers.inactive.${gender}`)} />;
};

export default InactiveBadge;
