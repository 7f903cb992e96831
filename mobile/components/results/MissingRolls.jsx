import { sessionsInDoubt } from '../../../common/rules/completion.js';
import { daysOf } from '../../../common/rules/dates.js';
import { useMayChange } from '../courses/useMayChange';
import { Notice, useLanguage } from '../ui';

// Says that a course has ended with fewer rolls than it planned, or with few for its days.
const MissingRolls = ({ course }) => {
  const { t } = useLanguage();
  const mayChange = useMayChange(course);
  const { status, plannedSessions, sessionCount: part } = course;
  const isShort = plannedSessions > part;
  if (['planned', 'active'].includes(status) || !(isShort || sessionsInDoubt(course))) return null;

  const sentences = isShort
    ? [t('results.rollsOfPlan', { part, whole: plannedSessions }), mayChange && t('results.enterRolls')]
    : [t('results.fewRolls', { part, whole: daysOf(course) })];
  const title = t(isShort ? 'results.rollsMissing' : 'results.rollsMayBeMissing');
  return <Notice tone="warning" title={title} message={sentences.filter(Boolean).join(' ')} />;
};

export default MissingRolls;
