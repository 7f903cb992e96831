import { answerField, questionIdOf } from '../../../../common/records/answers.js';
import { answerRuleOf } from '../../../../common/rules/questions.js';
import { allNames } from '../../../../common/rules/reference.js';
import { searchKey, uniqueKey } from '../../../../common/rules/text.js';
import { headingReader } from '../tables/headings.js';
import { meansNothing, readTick } from '../tables/records.js';

/** Gives each question the column that is headed by one of its names, unless a student's own field has it. */
export const claimAnswerColumns = (columns, questions) => {
  const { meaningsOf } = headingReader(
    Object.fromEntries(questions.map((question) => [question.id, allNames(question)])),
  );
  const isExact = (heading, question) => allNames(question).some((name) => uniqueKey(name) === uniqueKey(heading));
  const isClose = (heading, { id }) =>
    new Set(meaningsOf(heading).map(({ field }) => field)).size === 1 && meaningsOf(heading)[0].field === id;

  for (const names of [isExact, isClose]) {
    for (const question of questions) {
      const field = answerField(question.id);
      const named = columns.filter((column) => !column.field && names(column.heading, question));
      const column = named.find(({ example }) => example) ?? named[0];
      if (column && !columns.some((other) => other.field === field))
        Object.assign(column, { field, standsInFor: null });
    }
  }
};

/** A choice goes by its exact name first, since "< 1 ha" and "> 1 ha" fold to the same letters. */
const findChoice = (choices, text) => {
  for (const keyOf of [(name) => name, uniqueKey, searchKey]) {
    const found = choices.filter((choice) => keyOf(text) && allNames(choice).map(keyOf).includes(keyOf(text)));
    if (found.length === 1) return found[0];
  }
  return undefined;
};

const readAnswer = (question, text) => {
  const chosen = findChoice(question.choices, text);
  if (chosen) return { value: chosen.id };
  // "None" is an answer in words, where a dash is not.
  if (meansNothing(text) && !(question.type === 'text' && searchKey(text))) return { notices: ['read_as_empty'] };
  if (question.type === 'choice') return { code: 'choice_unknown' };
  if (question.type === 'yesNo')
    return readTick(text) === undefined ? { code: 'yes_or_no' } : { value: readTick(text) };
  try {
    return { value: answerRuleOf(question).validateSync(text, { disableStackTrace: true }) };
  } catch ({ message }) {
    return { code: message };
  }
};

/** Gives the function that reads a record's `answers` and their `faults`. It adds to the record's `notices`. */
export const answersReader = (questions) => {
  const byField = new Map(questions.map((question) => [answerField(question.id), { question, known: new Map() }]));
  const readCell = (field, text) => {
    if (!byField.has(field)) return { code: 'missing_questions' };
    const { question, known } = byField.get(field);
    return known.get(text) ?? known.set(text, readAnswer(question, text)).get(text);
  };

  return ({ texts, notices }) => {
    const [answers, faults] = [{}, []];
    for (const field in texts) {
      if (!texts[field] || !questionIdOf(field)) continue;
      const { value, code, notices: assumed = [] } = readCell(field, texts[field]);
      if (code) faults.push({ field, code });
      if (value != null) answers[questionIdOf(field)] = value;
      notices.push(...assumed);
    }
    return { answers, faults };
  };
};
