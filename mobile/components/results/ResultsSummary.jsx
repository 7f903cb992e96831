import { router } from 'expo-router';
import { useMayChange } from '../courses/useMayChange';
import { ActionRow, Columns, Notice, Rows, useLanguage } from '../ui';
import CompletionCard from './CompletionCard';
import HeadCountRow from './HeadCountRow';
import MissingRolls from './MissingRolls';

// A course's results as a whole, above its roll.
const ResultsSummary = ({ course, results, flaggedCount }) => {
  const { t, format } = useLanguage();
  const mayChange = useMayChange(course);

  const describeMeans = ({ gain, before, after }) =>
    t('scores.means', {
      gain: format.gain(gain),
      before: format.score(before),
      after: format.score(after),
    });

  const measures = (
    <Rows>
      <ActionRow
        icon="trending-up-outline"
        title={t('scores.title')}
        note={results.meanScores ? describeMeans(results.meanScores) : t('scores.none')}
        onPress={mayChange ? () => router.push(`/courses/${course.id}/scores`) : undefined}
      />
      {course.kind === 'awareness' && <HeadCountRow course={course} mayChange={mayChange} />}
    </Rows>
  );

  return (
    <>
      <MissingRolls course={course} />
      <Columns start={<CompletionCard course={course} results={results} />} end={measures} />
      {flaggedCount > 0 && (
        <Notice tone="warning" icon="flag-outline" message={t('certificates.flaggedCount', { count: flaggedCount })} />
      )}
    </>
  );
};

export default ResultsSummary;
