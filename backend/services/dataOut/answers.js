import { readSeenQuestions } from '../../../common/queries/questions.js';
import { answerField, ANSWERS_AS_STORED } from '../../../common/records/answers.js';
import { answerInWords } from '../../../common/rules/questions.js';
import { flagColumn, oncePerRow } from './columns.js';

/** A column for each question `about` students or visits that the reader may see. `rowOf(entry)` holds the answers. */
export const answerColumns = async (selection, about, rowOf) => {
  const answersIn = oncePerRow((entry) => ANSWERS_AS_STORED.read(rowOf(entry).answers));

  return (await readSeenQuestions(selection.db, about)).map((question) => {
    const [name, valueOf] = [answerField(question.id), (entry) => answersIn(entry)[question.id]];
    const cells = { yesNo: flagColumn(name, valueOf), number: { type: 'amount', of: valueOf } }[question.type];
    return {
      name,
      title: selection.reference.nameOf(question.id),
      meaning: selection.t(question.type === 'yesNo' ? 'questions.meaning.yesNo' : 'questions.meaning.asGiven'),
      width: 24,
      personal: question.type === 'text',
      of: (entry) => answerInWords(question, valueOf(entry), selection),
      ...cells,
    };
  });
};
