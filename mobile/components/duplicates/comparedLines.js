import { answerField } from '../../../common/records/answers.js';
import { answerInWords, questionsAbout } from '../../../common/rules/questions.js';
import { compareStudents } from './compareStudents';

export const SIDES = ['kept', 'other'];

const wordClash = ({ field, kind, courseTitle, sessionDate }, { t, format }) => {
  if (field === 'status') return [format.parts(courseTitle, format.date(sessionDate)), (status) => t(`mark.${status}`)];
  if (field === 'document')
    return [
      t(`documentKind.${kind}`),
      ({ uploadedAt, sizeBytes }) => format.parts(format.date(uploadedAt), format.fileSize(sizeBytes)),
    ];
  return [format.parts(courseTitle, t(`history.field.${field}`)), format.score];
};

// What a PreviewSheet needs to show one side's document.
const documentOf = (stored, side, { t, format }) => ({
  title: format.parts(t(`documentKind.${stored.kind}`), t(`duplicates.side.${side}`)),
  url: `/students/${stored.studentId}/documents/${stored.kind}`,
  stored,
});

const compareAnswers = ({ kept, other }, wording) =>
  questionsAbout(wording.questions, 'student').map((question) => ({
    key: answerField(question.id),
    label: wording.nameOf(question.id),
    kept: answerInWords(question, kept.answers[question.id], wording) || null,
    other: answerInWords(question, other.answers[question.id], wording) || null,
  }));

/** A merge's preview as lines of `{ key, label, kept, other, isClash }`: each field, then the marks, scores and documents that clash. */
export const comparedLines = ({ kept, other, clashes }, wording) => {
  const fields = [compareStudents, compareAnswers].flatMap((compare) => compare({ kept, other }, wording));
  return [
    ...fields
      .filter((field) => field.kept || field.other)
      .map((field) => ({ ...field, isClash: clashes.some(({ key }) => key === field.key) })),
    ...clashes
      .filter(({ key }) => !fields.some((field) => field.key === key))
      .map((clash) => {
        const [label, word] = wordClash(clash, wording);
        const documents = clash.field === 'document' && SIDES.map((side) => documentOf(clash[side], side, wording));
        return { key: clash.key, label, kept: word(clash.kept), other: word(clash.other), isClash: true, documents };
      }),
  ];
};
