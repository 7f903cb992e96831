import { useEffect, useState } from 'react';
import { useStableCallback } from '../../hooks/useStableCallback';
import { saveAll } from '../../stores/register';
import { confirm, notify, useAction, useLanguage } from '../ui';
import { recordsOffRoll, recordsToSend, withoutSaved } from './marks';

/** Gives `[submit, busy]` for a `useRollCall`. `onSaved` runs once the roll call shows what is still unsaved, if anything is. */
export const useSaveRollCall = (courseId, rollCall, onSaved) => {
  const { t } = useLanguage();
  const [saves, setSaves] = useState(0);
  const finish = useStableCallback(onSaved);

  useEffect(() => {
    if (saves > 0) finish();
  }, [saves, finish]);

  const isMeant = () =>
    rollCall.rows.some((row) => row.marked || row.stored) ||
    confirm({
      title: t('attendance.allAbsent.title'),
      message: t('attendance.allAbsent.message'),
      confirmLabel: t('actions.save'),
    });

  const send = async (batches) => {
    const session = { courseId, sessionDate: rollCall.date, dateFromClock: rollCall.dateFromClock };
    const [{ queued }] = await saveAll(batches.map((records) => ['saveAttendance', { ...session, records }]));
    notify.success(t(queued ? 'attendance.queued' : 'attendance.saved'));
  };

  return useAction(async () => {
    // Apart, since the roll alone can fill a roll call.
    const batches = [recordsToSend(rollCall.rows), recordsOffRoll(rollCall.rows, rollCall.edits)].filter(
      ({ length }) => length > 0,
    );
    const settle = (faults) => rollCall.edit((edits) => withoutSaved(edits, rollCall.edits, faults));
    try {
      if (batches.length === 0) notify.info(t('attendance.unchanged'));
      else if (await isMeant()) await send(batches);
      else return;
    } catch (error) {
      if (!error.held) {
        if (error.rows) settle(error.rows);
        throw error;
      }
      notify.failure(error);
    }
    settle();
    setSaves((count) => count + 1);
  });
};
