import { useSession } from '../stores/sessionStore';

const EVERYWHERE = [];

/** The ids of the regions to which the user is limited, if they are. */
export const useWorkplaces = () => useSession(({ user }) => user?.regionIds ?? EVERYWHERE);
