import { Card, ProgressBar, Row, Text, useLanguage } from '../ui';

// How many completed the course and by what rule, or why that is not known yet.
const CompletionCard = ({ course, results }) => {
  const { t, format } = useLanguage();
  const { settled, completionPercent: percent, sessionsNeeded, sessionsCounted, items, total } = results;

  if (!settled) {
    const isAhead = ['planned', 'active'].includes(course.status);
    return (
      <Card title={t(isAhead ? 'results.notEnded' : 'results.noSessions', { date: format.date(course.endDate) })}>
        <Text variant="note" tone="quiet">
          {t('results.rule', { percent })}
        </Text>
      </Card>
    );
  }

  const completed = items.filter((item) => item.completed).length;
  const label = t('results.completedCount', { count: completed });
  return (
    <Card>
      <Row spread>
        <Text variant="strong">{label}</Text>
        <Text variant="title">{t('results.outOf', { part: completed, whole: total })}</Text>
      </Row>
      <ProgressBar value={completed / total} label={label} />
      <Text variant="note" tone="quiet">
        {t('results.ruleInSessions', { percent, part: sessionsNeeded, whole: sessionsCounted })}
      </Text>
    </Card>
  );
};

export default CompletionCard;
