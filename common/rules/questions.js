import { boolean } from 'yup';
import { NOT_ASKED, QUESTION_SUBJECTS } from '../records/reference.js';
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

/** The questions `about` students or visits, or else both, retired ones too, in the order that they are asked. */
export const questionsAbout = (questions, about) =>
  (about ? [about] : QUESTION_SUBJECTS).flatMap((subject) =>
    questions
      .filter((question) => question.about === subject)
      .sort((first, second) => first.position - second.position),
  );

/** An answer in the reader's `language`. It is empty if the question was not asked. */
export const answerInWords = (question, value, { t, language }) => {
  if (value == null) return '';
  if (typeof value === 'boolean') return t(value ? 'shell.yes' : 'shell.no');
  const chosen = question?.choices?.find(({ id }) => id === value);
  return chosen ? localName(chosen, language) : String(value);
};

/** How a filter or a report names those who gave an answer, or with no `value`, those who were not asked. */
export const answerKey = (questionId, value) => `${questionId}:${value ?? NOT_ASKED}`;

/** The groups into which a question sorts people. A number or a text has none. */
export const answerGroupsOf = (question) => {
  const values = { yesNo: [true, false], choice: question.choices.map(({ id }) => id) }[question.type];
  return values ? [...values, undefined].map((value) => ({ key: answerKey(question.id, value), question, value })) : [];
};

export const answerGroupName = ({ question, value }, wording) =>
  answerInWords(question, value, wording) || wording.t('questions.notAsked');

/** A group with its question, where it stands alone. */
export const answerGroupTitle = (group, wording) =>
  wording.t('questions.withAnswer', {
    question: localName(group.question, wording.language),
    answer: answerGroupName(group, wording),
  });

export const questionIdIn = (key) => key.split(':')[0];

/** The filter `answer` holds keys with commas between them. Gives all of those, or those of some `questionIds`. */
export const answerKeysIn = (answer, questionIds) =>
  (answer ? answer.split(',') : []).filter((key) => questionIds?.includes(questionIdIn(key)) ?? true);

/** The group of a key, if `findQuestion` finds its question by id and that still has it. */
export const findAnswerGroup = (key, findQuestion) =>
  [findQuestion(questionIdIn(key)) ?? []]
    .flat()
    .flatMap(answerGroupsOf)
    .find((group) => group.key === key);

/** A group for each key of the filter `answer`, in words. */
export const answerFilterNames = (answer, findQuestion, wording) =>
  answerKeysIn(answer)
    .flatMap((key) => findAnswerGroup(key, findQuestion) ?? [])
    .map((group) => answerGroupTitle(group, wording));

export const answerFilter = () =>
  text()
    .transform((keys) => (Array.isArray(keys) ? keys.join() || null : keys))
    .max(2000)
    .matches(/^[\da-f-]{36}:[\w-]+(,[\da-f-]{36}:[\w-]+)*$/);
