import { object } from 'yup';
import { readQuestions } from '../queries/questions.js';
import { byKey } from '../queries/rows.js';
import { answerField } from '../records/answers.js';
import { validate } from '../rules/fields.js';
import { answerRuleOf } from '../rules/questions.js';
import { invalidField } from '../rules/refusal.js';

/** Gives the `answers` of a `record`'s validated values, each cleaned by its question's rule. */
export const checkAnswers = async ({ db }, record, { answers }, known) => {
  const ids = Object.keys(answers).filter((id) => answers[id] !== null);
  if (ids.length === 0) return answers;
  const questions = byKey(await readQuestions(db, record.fields.answers.about), 'id');
  const stranger = ids.find((id) => !questions.has(id));
  // A device sends it all the same, since the server can bring a deleted question back.
  if (stranger && !known?.isCopy) throw invalidField(answerField(stranger), 'missing_questions');

  const rules = ids.filter((id) => questions.has(id)).map((id) => [id, answerRuleOf(questions.get(id))]);
  const checked = validate(object({ answers: object(Object.fromEntries(rules)) }), { answers }).answers;
  return Object.fromEntries(Object.keys(answers).map((id) => [id, checked[id] ?? null]));
};
