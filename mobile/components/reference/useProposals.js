import { proposalSchemas } from '../../../common/rules/reference.js';
import { useReference } from '../../hooks/useReference';

/** The villages and then the cooperatives that await an administrator, as `{ table, item }`. */
export const useProposals = () => {
  const reference = useReference();
  return Object.keys(proposalSchemas).flatMap((table) =>
    reference[table].filter(({ proposed }) => proposed).map((item) => ({ table, item })),
  );
};
