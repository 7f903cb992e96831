import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { distinctName, namesakeNote } from '../../../common/rules/namesakes.js';
import { space } from '../../config/theme';
import { useReference } from '../../hooks/useReference';
import { forgetRecoveredPhoto, useRecoveredPhoto } from '../../stores/photoStore';
import { useSync } from '../../stores/syncStore';
import { useShowMore } from '../records/useShowMore';
import {
  ActionRow,
  Button,
  Card,
  EmptyState,
  Icon,
  IconButton,
  ProgressBar,
  Rows,
  Screen,
  Text,
  useLanguage,
} from '../ui';
import { goBack } from '../ui/screen/goBack';
import PreviewSheet from './PreviewSheet';
import RoomNotice, { usePhotosThatFit } from './RoomNotice';
import UploadFault from './UploadFault';
import { documentDeletion, documentTarget, documentUrl } from './useDocumentUpload';
import { useFileUpload } from './useFileUpload';

const NAMES_AT_FIRST = 40;

const slotOf = ({ studentId }) => ({ studentId, kind: 'undertaking' });

// The photo just taken, to be checked, taken again, or removed if it was someone else's.
const LastPhoto = ({ student, stored, isBusy, onRetake }) => {
  const { t, format } = useLanguage();
  const [isViewing, setViewing] = useState(false);
  const title = t('documentKind.undertaking');
  return (
    <Card flush>
      <ActionRow
        start={<Icon name="checkmark-circle" size={22} tone="success" />}
        title={distinctName(student, format)}
        note={t('series.last')}
        onPress={() => setViewing(true)}
        controls={
          <IconButton icon="camera-reverse-outline" label={t('series.retake')} disabled={isBusy} onPress={onRetake} />
        }
      />
      {isViewing && (
        <PreviewSheet
          title={title}
          url={documentUrl(slotOf(student))}
          stored={stored}
          deletion={documentDeletion(t, 'undertaking')}
          onClose={() => setViewing(false)}
        />
      )}
    </Card>
  );
};

// Steps through the students of a course who lack an undertaking: a name, the camera, the next name.
const UndertakingSeries = ({ frame, course, roll: { items: roll } }) => {
  const { t, format } = useLanguage();
  const reference = useReference();
  const isOnline = useSync((state) => state.isOnline);
  const recoveredSlot = useRecoveredPhoto(({ slot }) => slot);
  const [skippedIds, setSkippedIds] = useState([]);
  const [last, setLast] = useState(null);
  const upload = useFileUpload(({ file: { id, mimeType }, target: { student } }) => {
    setLast({ student, stored: { id, mimeType } });
    forgetRecoveredPhoto();
  });
  const photosThatFit = usePhotosThatFit(upload.isSaving);

  const lacking = roll.filter(({ hasUndertaking }) => !hasUndertaking);
  const recoveredFor = lacking.find((student) => documentUrl(slotOf(student)) === recoveredSlot);
  const next = recoveredFor ?? lacking.find(({ studentId }) => !skippedIds.includes(studentId));
  const [others, showMore] = useShowMore(
    lacking.filter((student) => student !== next),
    NAMES_AT_FIRST,
  );

  const usualSource = upload.fault?.error.denied ? 'file' : 'camera';
  const nextSource = recoveredFor ? 'recovered' : usualSource;
  const isBusy = Boolean(upload.picking) || upload.isSaving;
  const hasNoWay = photosThatFit === 0 && !isOnline;
  const noteOn = (student) => format.parts(reference.nameOf(student.villageId), namesakeNote(student, format));
  const tally = t('series.tally', {
    done: format.number(roll.length - lacking.length),
    total: format.number(roll.length),
  });

  const photograph = (student, source, replacedId) =>
    upload.choose(source, {
      ...documentTarget(slotOf(student), replacedId),
      student,
      // This screen offers a recovered photo only to someone who has none.
      path: replacedId ? `/students/${student.studentId}` : `/courses/${course.id}/undertakings`,
      keepsAtOnce: photosThatFit !== 0,
    });

  const skip = () => (recoveredFor ? forgetRecoveredPhoto() : setSkippedIds([...skippedIds, next.studentId]));

  const footer = next ? (
    <>
      <Button
        variant="outline"
        label={t(recoveredFor ? 'actions.discard' : 'series.skip')}
        disabled={isBusy}
        onPress={skip}
      />
      <Button
        icon="camera-outline"
        label={t(`documents.source.${nextSource}`)}
        loading={isBusy}
        disabled={hasNoWay}
        onPress={() => photograph(next, nextSource)}
      />
    </>
  ) : (
    <Button label={t('actions.done')} onPress={() => goBack(frame.back)} />
  );

  return (
    <Screen {...frame} subtitle={course.title} footer={footer}>
      <RoomNotice count={photosThatFit} />
      <UploadFault upload={upload} />
      {next ? (
        <Card>
          <View aria-live="polite" style={styles.next}>
            <Text variant="note" tone="quiet" center>
              {t('series.next')}
            </Text>
            <Text variant="display" center testID="next-undertaking">
              {next.fullName}
            </Text>
            <Text tone="quiet" center>
              {noteOn(next)}
            </Text>
          </View>
          <ProgressBar value={1 - lacking.length / roll.length} label={tally} />
          <Text variant="note" tone="quiet" center>
            {tally}
          </Text>
        </Card>
      ) : (
        <EmptyState
          icon="checkmark-done-outline"
          title={t(roll.length === 0 ? 'courses.roll.empty' : `series.${lacking.length > 0 ? 'ended' : 'complete'}`)}
          message={roll.length > 0 && tally}
        />
      )}
      {last && !lacking.some(({ studentId }) => studentId === last.student.studentId) && (
        <LastPhoto
          {...last}
          isBusy={isBusy || hasNoWay}
          onRetake={() => photograph(last.student, usualSource, last.stored.id)}
        />
      )}
      {others.length > 0 && (
        <Rows title={t('series.others')}>
          {others.map((student) => (
            <ActionRow
              key={student.studentId}
              title={student.fullName}
              note={noteOn(student)}
              arrow="camera-outline"
              disabled={isBusy || hasNoWay}
              onPress={() => photograph(student, usualSource)}
            />
          ))}
          {showMore}
        </Rows>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({ next: { gap: space.xs, paddingVertical: space.md } });

export default UndertakingSeries;
