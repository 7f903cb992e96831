import { boolean } from 'yup';
import { choice, decimal, text } from './fields.js';
import { localName } from './reference.js';

export const MOST_QUESTIONS = 20;
export const LONGEST_ANSWER = 300;
const LARGEST_NUMBER = 1_000_000_000;

const RULES = {
  choice: ({ choices }) => choice(choices.map(({ id }) => id)),
  yesNo: () => boolean().nullable(),
  number: () =>
    decimal().typeError('answer_number').min(-LARGEST_NUMBER, 'answer_number').max(LARGEST_NUMBER, 'answer_number'),
  text: () => text().max(LONGEST_ANSWER),
};

/** What a question takes. A retired choice still passes, since it may have been ticked offline. */
export const answerRuleOf = (question) => RULES[question.type](question);

/** The questions about students or visits, retired ones too, in the order that they are asked. */
export const questionsAbout = (questions, about) =>
  questions.filter((question) => question.about === about).sort((first, second) => first.position - second.position);

/** An answer in the reader's `language`. It is empty if the question was not asked. */
export const answerInWords = (question, value, { t, language }) => {
  if (value == null) return '';
  if (typeof value === 'boolean') return t(value ? 'shell.yes' : 'shell.no');
  const chosen = question?.choices?.find(({ id }) => id === value);
  return chosen ? localName(chosen, language) : String(value);
};
