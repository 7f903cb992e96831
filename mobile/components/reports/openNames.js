import { router } from 'expo-router';
import { groupName } from '../../../common/locales/reportWording.js';

/** Opens the names behind a figure of `report`, which is named as `GET /reports/period/names` takes it. */
export const openNames = (report, { key, breakdown, ...params }, wording) => {
  // A project that has yet to start has no days since its start.
  if (params.from > params.to) return;
  const group = breakdown && { breakdown, group: key, groupName: groupName(report, breakdown, key, wording) };
  router.push({ pathname: '/reports/names', params: { ...params, ...group } });
};
