import { useSession } from '../../stores/sessionStore';
import { Badge, useLanguage } from '../ui';

const TONES = { you: 'info', active: 'success', inactive: 'neutral', temporary: 'warning' };

const statusOf = ({ active, mustChangePassword }) => {
  if (!active) return 'inactive';
  return mustChangePassword ? 'temporary' : 'active';
};

// Where an account stands.
const UserStatus = ({ user }) => {
  const { t } = useLanguage();
  const status = useSession((session) => session.user?.id) === user.id ? 'you' : statusOf(user);
  return <Badge tone={TONES[status]} label={t(`users.status.${status}`)} />;
};

export default UserStatus;
