import { StyleSheet, View } from 'react-native';
import { space } from '../../config/theme';
import { useCan } from '../../hooks/useCan';
import { applyMine, remedy, sendAgain } from '../../stores/reviewStore';
import { ActionRow, Card, Notice, Text, useLanguage } from '../ui';
import DateDecision from './DateDecision';
import Decision from './Decision';
import { describeObjection, describeWrite } from './describeWrite';
import MineAndTheirs from './MineAndTheirs';
import WriteRows from './WriteRows';

const FIX = { fix: 'review.fix' };
const RETRY = { send: 'actions.retry', onSend: sendAgain };
const DISCARD_ONLY = {};
const WAYS_OUT = {
  updated_elsewhere: { send: 'review.applyMine', onSend: applyMine, discard: 'review.keepTheirs', fix: 'actions.edit' },
  edited_before_deletion: { send: 'review.deleteAnyway', onSend: applyMine, discard: 'review.keepTheirs' },
  attached_since: { send: 'review.deleteAnyway', onSend: applyMine, discard: 'review.keepTheirs' },
  not_in_backup: { send: 'review.sendAgain', onSend: sendAgain },
  not_enrolled: { send: 'review.enrollAgain', onSend: remedy },
  server_error: { ...RETRY, fix: 'actions.edit' },
  edited_after_deletion: { fix: 'review.registerAgain' },
  students_deleted: DISCARD_ONLY,
  courses_deleted: DISCARD_ONLY,
};

// Rows that were split off one sheet read better as that sheet.
const asOneSheet = (writes) => ({
  ...writes[0],
  input: { ...writes[0].input, records: writes.flatMap((write) => write.input.records) },
});

// One case under review: what was typed, why the server doesn't have it, and what the user can do.
const ReviewCard = ({ reviewCase }) => {
  const wording = useLanguage();
  const { t, format } = wording;
  const mayEdit = useCan('edit');
  const { situation, cause, writes } = reviewCase;
  const { input, refusal } = cause;
  const isConflict = situation === 'updated_elsewhere';
  const others = isConflict ? [] : writes.filter((write) => write !== cause);

  const isFixable = Boolean(reviewCase.table === 'students' && refusal.fieldCodes);
  const way = mayEdit ? (WAYS_OUT[situation] ?? (isFixable ? FIX : RETRY)) : DISCARD_ONLY;
  const why = `review.why.${situation.replace('s_deleted', '_deleted')}`;
  const advice = t(isFixable ? 'review.correctIt' : 'review.goesByItself');

  return (
    <Card flush>
      <ActionRow {...describeWrite(isConflict && input.records ? asOneSheet(writes) : cause, wording)} />
      <View style={styles.section}>
        <Notice
          tone="warning"
          title={t(`${why}.title`, { defaultValue: describeObjection(refusal) })}
          message={t(`${why}.message`, { defaultValue: advice, date: format.date(input.sessionDate) })}
        />
        {isConflict && <MineAndTheirs writes={writes} />}
      </View>
      {others.length > 0 && (
        <View style={styles.others}>
          <Text variant="label" tone="quiet" style={styles.othersTitle}>
            {t('review.waitingWithIt')}
          </Text>
          <WriteRows writes={others} atFirst={3} />
        </View>
      )}
      <View style={styles.section}>
        {mayEdit && reviewCase.decisions.includes('changeDate') ? (
          <DateDecision reviewCase={reviewCase} />
        ) : (
          <Decision
            reviewCase={reviewCase}
            discardLabel={way.discard && t(way.discard)}
            fixLabel={way.fix && reviewCase.table === 'students' && t(way.fix)}
            sendLabel={way.send && t(way.send)}
            onSend={way.onSend}
          />
        )}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  section: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.lg },
  others: { paddingBottom: space.sm },
  othersTitle: { paddingHorizontal: space.lg },
});

export default ReviewCard;
