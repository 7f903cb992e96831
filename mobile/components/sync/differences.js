import { overServers } from '../../services/offline/review.js';
import { markWord, personIn } from './describeWrite';

const studentFacts = (student, { t, format }, { nameOf }) => ({
  fullName: student.fullName,
  gender: t(`gender.${student.gender}`),
  birthDate: format.birth(student),
  village: nameOf(student.villageId),
  cooperative: nameOf(student.cooperativeId),
  mainSpecialty: nameOf(student.specialtyId),
  extraSpecialty: nameOf(student.extraSpecialtyId),
  nationalId: student.nationalId,
  phone: student.phone,
});

const FACTS = { updateStudent: studentFacts, saveEvaluation: ({ score, comment }) => ({ score, comment }) };

/** Where the writes of a conflict differ from the server's copy, as `{ key, label, mine, theirs }`. */
export const differencesIn = (writes, language, reference) =>
  writes.flatMap((write) => {
    const { t } = language;
    const { current } = write.refusal;
    if (write.kind === 'saveAttendance') {
      const [mine, theirs] = [write.input.records[0], current].map((mark) => mark && markWord(t, write, mark));
      return { key: write.id, label: personIn(write), mine, theirs };
    }
    if (!FACTS[write.kind]) return [];
    const [mine, theirs] = [overServers(write).input, current].map(
      (record) => record && FACTS[write.kind](record, language, reference),
    );
    return Object.keys(mine)
      .filter((key) => (mine[key] || null) !== (theirs?.[key] || null))
      .map((key) => ({ key, label: t(`field.${key}`), mine: mine[key], theirs: theirs?.[key] }));
  });
