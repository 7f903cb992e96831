import { readSeenQuestions } from '../../../common/queries/questions.js';
import { answerInWords } from '../../../common/rules/questions.js';
import { localName } from '../../../common/rules/reference.js';

/** A spreadsheet's column for each question `about` a record that this reader may see. `cellOf` takes its parsed answers. */
export const readAnswerColumns = async (db, about, wording) =>
  (await readSeenQuestions(db, about)).map((question) => ({
    title: localName(question, wording.language),
    width: 24,
    isRetired: question.retired,
    ...(question.type === 'number'
      ? { type: 'amount', cellOf: ({ answers }) => answers[question.id] }
      : { cellOf: ({ answers }) => answerInWords(question, answers[question.id], wording) }),
  }));
