import { casesOf } from '../../services/offline/review/cases.js';
import { useSync } from '../../stores/syncStore';

// The banner of every open screen asks, so they are gathered once for all.
let latest = {};
const sharedCases = ({ held }) => {
  if (latest.held !== held) latest = { held, cases: casesOf(held) };
  return latest.cases;
};

export const useReviewCases = () => useSync(sharedCases);
