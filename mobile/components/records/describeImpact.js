import { read } from '../../stores/register';

const LONGEST_WAIT_MS = 1500;

/**
 * Warns that deleting `{ studentId }`, `{ courseId }` or `{ courseId, sessionDate }` would alter a kept report, or gives
 * nothing. Only the server knows, and a weak link must not hold the question up.
 */
export const describeImpact = async (t, record) => {
  const late = new Promise((resolve) => setTimeout(resolve, LONGEST_WAIT_MS));
  const impact = await Promise.race([read('/reports/impact', record).catch(() => null), late]);
  if (!impact) return t('proof.impact.unknown');
  return impact.keptReports > 0 && t('proof.impact.keptReports', { count: impact.keptReports });
};
