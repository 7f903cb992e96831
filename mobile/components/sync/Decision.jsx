import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../config/theme';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { discard } from '../../stores/reviewStore';
import { Button, useAction, useIsWide, useLanguage } from '../ui';
import { announceSent } from './announceSent';
import FixStudentSheet from './FixStudentSheet';

// The buttons of a case: discard it, correct its student if there is a `fixLabel`, and send it through `onSend`.
const Decision = ({ reviewCase, discardLabel, fixLabel, sendLabel, onSend }) => {
  const { t } = useLanguage();
  const style = !useIsWide() && styles.narrowButton;
  const [isFixing, setFixing] = useState(false);
  const [send, isSending] = useAction(() => onSend(reviewCase).then(announceSent));
  const [drop] = useConfirmedAction({
    question: {
      title: t('review.discard.title'),
      message: t('review.discard.message', { count: reviewCase.writes.length }),
      confirmLabel: t('actions.discard'),
      danger: true,
    },
    act: () => discard(reviewCase),
  });

  return (
    <View style={styles.buttons}>
      <Button variant="outline" label={discardLabel ?? t('actions.discard')} onPress={drop} style={style} />
      {Boolean(fixLabel) && (
        <Button
          variant={onSend ? 'outline' : 'primary'}
          label={fixLabel}
          onPress={() => setFixing(true)}
          style={style}
        />
      )}
      {onSend && <Button label={sendLabel} loading={isSending} onPress={send} style={style} />}
      {isFixing && <FixStudentSheet reviewCase={reviewCase} title={fixLabel} onClose={() => setFixing(false)} />}
    </View>
  );
};

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: space.sm },
  narrowButton: { flexGrow: 1 },
});

export default Decision;
