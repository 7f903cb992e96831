import { compareStudents } from '../duplicates/compareStudents';
import { markWord, personIn } from './describeWrite';

const compareEvaluations = ({ mine, theirs }, { t }) =>
  ['score', 'comment'].map((key) => ({ key, label: t(`field.${key}`), mine: mine[key], theirs: theirs?.[key] }));

const COMPARISONS = { updateStudent: compareStudents, saveEvaluation: compareEvaluations };

const rowByRow = (write) =>
  write.input.records?.map((row, index) => ({
    ...write,
    id: `${write.id} ${index}`,
    input: { ...write.input, records: [row] },
    refusal: write.refusal.rows[index],
  })) ?? write;

/** Where the writes of a conflict differ from the server's copy, as `{ key, label, mine, theirs }`. */
export const differencesIn = (writes, wording) =>
  writes.flatMap(rowByRow).flatMap((write) => {
    const { current } = write.refusal;
    if (write.kind === 'saveAttendance') {
      const [mine, theirs] = [write.input.records[0], current].map((mark) => mark && markWord(wording.t, write, mark));
      return { key: write.id, label: personIn(write), mine, theirs };
    }
    const fields = COMPARISONS[write.kind]?.({ mine: { ...current, ...write.input }, theirs: current }, wording) ?? [];
    return fields.filter(({ mine, theirs }) => (mine || null) !== (theirs || null));
  });
