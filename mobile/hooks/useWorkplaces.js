import { useMemo } from 'react';
import { useSession } from '../stores/sessionStore';
import { useReference } from './useReference';

const EVERYWHERE = [];

/** The ids of the regions to which the user is limited, if they are. */
export const useWorkplaces = () => useSession(({ user }) => user?.regionIds ?? EVERYWHERE);

/** Gives two tests of a region's id: whether it `isWithin` the user's places, and whether it `leadsThere` or is there. */
export const useOwnRegions = () => {
  const { find, pathOf } = useReference();
  const workplaces = useWorkplaces();
  return useMemo(() => {
    const liesIn = (id, outerId) => pathOf(id).includes(find(outerId));
    const isWithin = (id) => workplaces.length === 0 || workplaces.some((own) => liesIn(id, own));
    return { isWithin, leadsThere: (id) => isWithin(id) || workplaces.some((own) => liesIn(own, id)) };
  }, [find, pathOf, workplaces]);
};
