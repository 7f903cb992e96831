import { useState } from 'react';
import { object } from 'yup';
import { validate } from '../../../common/rules/fields.js';
import { tidyVisit, visitFormSchema } from '../../../common/rules/outcomes.js';
import { answerRuleOf } from '../../../common/rules/questions.js';
import { useDraft } from '../../hooks/useDraft';
import { useToday } from '../../hooks/useToday';
import { saveAll } from '../../stores/register';
import { readClock } from '../../stores/syncStore';
import { announceSaved } from '../forms/announceSaved';
import { useQuestions } from '../questions/useQuestions';

export const keyOf = ({ studentId, courseId }) => `${studentId} ${courseId}`;

const BLANK = { byStudent: {} };

/** The unsaved visits of a round in one village. Each entry has the `due` row that it answers, and the `visit` as typed. */
export const useRound = (villageId) => {
  const today = useToday();
  const questions = useQuestions('followUp');
  const [round, setRound] = useState(BLANK);
  const [faults, setFaults] = useState({});
  const { byStudent, visitDate = today, dateFromClock = readClock(), isRestored } = round;
  const entries = Object.values(byStudent).flatMap(Object.values).filter(Boolean);
  useDraft(`visits:${villageId}`, {
    value: round,
    isDirty: entries.length > 0,
    onRestore: (kept) => setRound({ ...kept, isRestored: true }),
  });

  const change = (due, changes) => {
    const { studentId, courseId } = due;
    setFaults((others) => ({ ...others, [keyOf(due)]: undefined }));
    setRound((before) => {
      const own = before.byStudent[studentId];
      const entry = changes && { due, visit: { ...own?.[courseId]?.visit, ...changes } };
      // The date is kept with them, so that a draft found the next day isn't moved to it.
      return {
        visitDate,
        dateFromClock,
        ...before,
        byStudent: { ...before.byStudent, [studentId]: { ...own, [courseId]: entry } },
      };
    });
  };

  const setDate = (typed) => {
    setFaults((others) => ({ ...others, visitDate: undefined }));
    setRound((before) => ({ ...before, visitDate: typed, dateFromClock: false }));
  };

  /** Saves all or none. Gives the first `due` row that is at fault, if any. */
  const save = async () => {
    const answers = object(Object.fromEntries(questions.map((question) => [question.id, answerRuleOf(question)])));
    const schema = visitFormSchema.shape({ answers });
    const [writes, found] = [[], {}];
    for (const { due, visit } of entries) {
      try {
        const typed = tidyVisit({ ...visit, studentId: due.studentId, courseId: due.courseId, visitDate });
        writes.push(['createFollowUp', { ...validate(schema, typed), dateFromClock }]);
      } catch (refusal) {
        if (refusal.fieldCodes?.visitDate) setFaults(refusal.fieldCodes);
        if (!refusal.fieldCodes || refusal.fieldCodes.visitDate) throw refusal;
        found[keyOf(due)] = refusal.fieldCodes;
      }
    }
    setFaults(found);
    if (writes.length < entries.length) return entries.find(({ due }) => found[keyOf(due)]).due;
    await announceSaved(saveAll(writes)).catch((refusal) => {
      setFaults(refusal.fieldCodes ?? {});
      throw refusal;
    });
    // What was typed while these were being saved stays.
    const isSaved = (_key, entry) => (entries.includes(entry) ? undefined : entry);
    setRound((now) => ({
      byStudent: JSON.parse(JSON.stringify(now.byStudent, isSaved)),
      ...(!dateFromClock && { visitDate, dateFromClock }),
    }));
  };

  return {
    ...{ entries, faults, today, visitDate, isRestored, change, setDate, save },
    visitOf: ({ studentId, courseId }) => byStudent[studentId]?.[courseId]?.visit,
    startOver: () => setRound(BLANK),
  };
};
