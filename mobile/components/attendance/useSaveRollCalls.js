import { useEffect, useState } from 'react';
import { useStableCallback } from '../../hooks/useStableCallback';
import { saveAll } from '../../stores/register';
import { confirm, notify, useAction, useLanguage } from '../ui';
import { recordsOffRoll, recordsToSend, withoutSaved } from './marks';

// Apart, since the roll alone can fill a roll call.
const batchesOf = ({ rows, edits }) =>
  [recordsToSend(rows), recordsOffRoll(rows, edits)].filter(({ length }) => length > 0);

const isBlank = (rollCall) => batchesOf(rollCall).length > 0 && !rollCall.rows.some((row) => row.marked || row.stored);

/** Gives `{ queued }`, the refusal under which part of it is `held`, or nothing if there was nothing to send. */
const saveRollCall = async (courseId, rollCall, onSaved) => {
  const session = { courseId, sessionDate: rollCall.date, dateFromClock: rollCall.dateFromClock };
  const writes = batchesOf(rollCall).map((records) => ['saveAttendance', { ...session, records }]);
  const settle = (faults) => rollCall.edit((edits) => withoutSaved(edits, rollCall.edits, faults));
  try {
    const [outcome] = writes.length > 0 ? await saveAll(writes, onSaved) : [];
    settle();
    return outcome;
  } catch (error) {
    if (!error.held) {
      if (error.rows) settle(error.rows);
      throw error;
    }
    settle();
    return { held: error };
  }
};

/**
 * Gives `[submit, busy]` for roll calls of `{ date, dateFromClock, rows, edits, edit }`.
 * `onSaved` runs once they show what is still unsaved, if anything is.
 */
export const useSaveRollCalls = (courseId, rollCalls, onSaved) => {
  const { t } = useLanguage();
  const [saves, setSaves] = useState(0);
  const finish = useStableCallback(onSaved);

  useEffect(() => {
    if (saves > 0) finish();
  }, [saves, finish]);

  const meansAllAbsent = () =>
    confirm({
      title: t('attendance.allAbsent.title'),
      message: t('attendance.allAbsent.message'),
      confirmLabel: t('actions.save'),
    });

  const announce = (outcome) => {
    if (!outcome) notify.info(t('attendance.unchanged'));
    else if (outcome.held) notify.failure(outcome.held);
    else notify.success(t(outcome.queued ? 'attendance.queued' : 'attendance.saved'));
  };

  return useAction(async () => {
    if (rollCalls.some(isBlank) && !(await meansAllAbsent())) return;
    let [outcome, isAnnounced] = [];
    const announceIfAll = (saved) => {
      isAnnounced = rollCalls.length === 1;
      if (isAnnounced) announce(saved);
    };
    for (const rollCall of rollCalls) {
      const saved = await saveRollCall(courseId, rollCall, announceIfAll);
      if (saved) outcome = { ...outcome, ...saved };
    }
    if (!isAnnounced) announce(outcome);
    setSaves((count) => count + 1);
  });
};
