import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { isSame } from '../../../common/writes/edits.js';
import { space } from '../../config/theme';
import { useCan } from '../../hooks/useCan';
import WriteRow from '../sync/WriteRow';
import WriteRows from '../sync/WriteRows';
import { Card, Notice, Text, useLanguage } from '../ui';
import BothDocuments from './BothDocuments';
import DateDecision from './DateDecision';
import Decisions from './Decisions';
import { explainCase } from './explainCase';
import SamePersonDecision from './SamePersonDecision';
import TypedRows from './TypedRows';

// One case under review: what was typed, why the server doesn't have it, and what the user can do.
const ReviewCard = ({ reviewCase }) => {
  const wording = useLanguage();
  const { t } = wording;
  const mayEdit = useCan('edit');
  const [choices, setChoices] = useState({});
  const { situation, subject, followers, rows } = reviewCase;
  const offers = (decision) => mayEdit && reviewCase.decisions.includes(decision);
  const isConflict = situation === 'updated_elsewhere';
  const isByRow = isConflict && mayEdit && new Set(rows.map(({ record }) => record)).size > 1;

  const decisions = () => {
    if (offers('changeDate')) return <DateDecision reviewCase={reviewCase} />;
    if (offers('sameRecord')) return <SamePersonDecision reviewCase={reviewCase} />;
    if (!rows.some(({ record }) => choices[record]))
      return <Decisions reviewCase={reviewCase} names={mayEdit ? reviewCase.decisions : ['discard']} />;
    return <Decisions reviewCase={reviewCase} names={['chooseRows']} choice={choices} />;
  };

  return (
    <Card flush>
      <WriteRow write={subject} />
      <View style={styles.section}>
        <Notice tone="warning" {...explainCase(reviewCase, wording)} />
        {isConflict &&
          rows.length === 0 &&
          (reviewCase.table === 'documents' ? (
            <BothDocuments write={subject} />
          ) : (
            <Text tone="quiet">{t('review.same')}</Text>
          ))}
        {rows.length > 0 && (
          <TypedRows reviewCase={reviewCase} choices={choices} onChoose={isByRow ? setChoices : undefined} />
        )}
      </View>
      {followers.length > 0 && (
        <View style={styles.followers}>
          <Text variant="label" tone="quiet" style={styles.followersTitle}>
            {t('review.waitingWithIt')}
          </Text>
          <WriteRows writes={followers} atFirst={3} />
        </View>
      )}
      <View style={styles.section}>{decisions()}</View>
    </Card>
  );
};

const styles = StyleSheet.create({
  section: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.lg },
  followers: { paddingBottom: space.sm },
  followersTitle: { paddingHorizontal: space.lg },
});

// A pull that judges a case again makes it anew, mostly with the same verdict.
export default memo(ReviewCard, (before, after) => isSame(before.reviewCase.writes, after.reviewCase.writes));
