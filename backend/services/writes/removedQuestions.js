import { readQuestions } from '../../../common/queries/questions.js';
import { questionIdOf } from '../../../common/records/answers.js';
import { NAMED } from '../../../common/records/reference.js';
import { findNamesake } from '../../../common/rules/reference.js';
import { addItem } from '../../../common/writes/reference.js';

// A question or choice is deleted when the server knows of no answer to it, but a phone may still hold some.
// The first to arrive brings it back from the history, retired, as it would have been had they come sooner.

/** What each change to a question replaced, the latest first. */
const readPast = async ({ db, ledger }, id) => {
  await ledger.save();
  const entries = await db
    .selectFrom('history')
    .select('oldValues')
    .where('studentId', 'is', null)
    .where('entity', '=', 'questions')
    .where('rowKey', '=', id)
    .where('action', '<>', 'create')
    .orderBy('stamp', 'desc')
    .execute();
  return entries
    .map(({ oldValues }) => JSON.parse(oldValues))
    .map((values) => ({ ...values, choices: JSON.parse(values.choices ?? '[]') }));
};

/** Its names are numbered if one of the `others` has taken them since. */
const retiredAmong = (others, item, number = 1) => {
  const retired = { ...item, retired: true };
  for (const field in NAMED) if (item[field] && number > 1) retired[field] += ` (${number})`;
  return findNamesake(others, retired) ? retiredAmong(others, item, number + 1) : retired;
};

const findQuestion = async ({ db }, id) => (await readQuestions(db)).find((question) => question.id === id);

const recallQuestion = async (tx, id) => {
  const [deleted] = await readPast(tx, id);
  if (!deleted) return null;
  const siblings = await readQuestions(tx.db, deleted.about);
  const position = (siblings.at(-1)?.position ?? 0) + 1;
  await addItem(tx, 'questions', { ...retiredAmong(siblings, deleted), id, position });
  return findQuestion(tx, id);
};

const recallChoice = async (tx, { id, type, choices }, choiceId) => {
  const isWanted = (choice) => choice.id === choiceId;
  if (type !== 'choice' || choices.some(isWanted)) return;
  const deleted = (await readPast(tx, id)).flatMap((values) => values.choices).find(isWanted);
  if (!deleted) return;
  await tx.updateIfThere(
    'questions',
    { id },
    { choices: JSON.stringify([...choices, retiredAmong(choices, deleted)]) },
  );
};

/** After a `refusal` of some of an `input`'s answers, brings back what they need. Gives whether there was any. */
export const recallAnswered = async (tx, refusal, input) => {
  if (!Object.keys(refusal.fieldCodes ?? {}).some(questionIdOf)) return false;
  const changesBefore = tx.changes.length;
  for (const [id, value] of Object.entries(input.answers ?? {})) {
    if (value === null) continue;
    const question = (await findQuestion(tx, id)) ?? (await recallQuestion(tx, id));
    if (question) await recallChoice(tx, question, value);
  }
  return tx.changes.length > changesBefore;
};
