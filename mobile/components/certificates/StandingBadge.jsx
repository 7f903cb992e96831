import { Badge, useLanguage } from '../ui';

export const STANDING_LOOKS = {
  due: { tone: 'info' },
  unissued: { tone: 'neutral' },
  valid: { tone: 'success', icon: 'ribbon-outline' },
  outdated: { tone: 'warning', icon: 'ribbon-outline' },
  flagged: { tone: 'warning', icon: 'flag-outline' },
  revoked: { tone: 'danger', icon: 'close-circle-outline' },
};

// Where a certificate stands, or that one is due.
const StandingBadge = ({ standing }) => {
  const { t } = useLanguage();
  return <Badge label={t(`certificates.standing.${standing}`)} {...STANDING_LOOKS[standing]} />;
};

export default StandingBadge;
