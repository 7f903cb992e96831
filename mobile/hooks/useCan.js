import { can } from '../../common/rules/permissions.js';
import { useSession } from '../stores/sessionStore';

/** Whether the user may `edit` or `administer`. */
export const useCan = (permission) => useSession(({ user }) => can(user?.role, permission));
