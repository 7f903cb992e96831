import { useEffect, useState } from 'react';
import { useStableCallback } from '../../hooks/useStableCallback';
import { save } from '../../stores/register';
import { confirm, notify, useAction, useLanguage } from '../ui';
import { recordsToSend, withoutSaved } from './sheet';

/** Gives `[submit, busy]` for a `useSheet`. `onSaved` runs once the sheet shows what is still unsaved, if anything is. */
export const useSaveSheet = (courseId, sheet, onSaved) => {
  const { t } = useLanguage();
  const [saves, setSaves] = useState(0);
  const finish = useStableCallback(onSaved);

  useEffect(() => {
    if (saves > 0) finish();
  }, [saves, finish]);

  const isMeant = () =>
    sheet.rows.some((row) => row.marked || row.stored) ||
    confirm({
      title: t('attendance.allAbsent.title'),
      message: t('attendance.allAbsent.message'),
      confirmLabel: t('actions.save'),
    });

  const send = async (records) => {
    const { queued } = await save('saveAttendance', {
      courseId,
      sessionDate: sheet.date,
      records,
      dateFromClock: sheet.dateFromClock,
    });
    notify.success(t(queued ? 'attendance.queued' : 'attendance.saved'));
  };

  return useAction(async () => {
    const records = recordsToSend(sheet.rows);
    const settle = (faults) => sheet.edit((edits) => withoutSaved(edits, sheet.edits, faults));
    try {
      if (records.length === 0) notify.info(t('attendance.unchanged'));
      else if (await isMeant()) await send(records);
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
