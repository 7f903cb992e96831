import { contains } from '../queries/conditions.js';
import { hasAnswer, readQuestions, tableAsked } from '../queries/questions.js';
import { getItemOf } from '../queries/reference.js';
import { toColumns } from '../records/columns.js';
import { REFERENCE_LISTS } from '../records/reference.js';
import { validate } from '../rules/fields.js';
import { MOST_QUESTIONS } from '../rules/questions.js';
import { findNamesake, referenceSchemas } from '../rules/reference.js';
import { conflictOnField, invalidField, Refusal, requireVersion } from '../rules/refusal.js';
import { addItem, requireFreeNames } from './reference.js';

// Every answer repeats its choice's id.
const CHOICE_ID_LENGTH = 8;

const hasRow = async (db, table, condition) =>
  Boolean(await db.selectFrom(table).select('id').where(condition).limit(1).executeTakeFirst());

/**
 * Whether a record has answered the question, or made that choice, or an indicator or a kept report counts by it.
 * Without the question, nothing would say that a kept report's groups are sensitive.
 */
const isUsed = async (db, { id, about }, choiceId) =>
  (await hasRow(db, 'indicators', contains('filters', `${id}:${choiceId ?? ''}`))) ||
  (await hasRow(db, 'keptReports', contains('report', `${id}:${choiceId ?? ''}`))) ||
  hasRow(db, tableAsked(about), hasAnswer(tableAsked(about), id, choiceId));

/** Each choice with its id. One that was left out but is in use comes last, retired. */
const settleChoices = async ({ db, newId }, { type, choices: given }, current) => {
  if (type !== 'choice') return [];
  const isAmong = (choices) => (choice) => choices.some(({ id }) => id === choice.id);
  const leftOut = (current?.choices ?? []).filter((choice) => !isAmong(given)(choice));
  const choices = [];
  for (const named of given) {
    const choice = { ...named, id: named.id ?? findNamesake(leftOut, named)?.id ?? newId().slice(-CHOICE_ID_LENGTH) };
    if (isAmong(choices)(choice) || findNamesake(choices, choice)) throw invalidField('choices', 'choice_repeated');
    choices.push(choice);
  }
  if (choices.every(({ retired }) => retired)) throw invalidField('choices', 'choices_needed');
  for (const choice of leftOut)
    if (!isAmong(choices)(choice) && (await isUsed(db, current, choice.id))) choices.push({ ...choice, retired: true });
  return choices;
};

const checkQuestion = async (tx, input, current) => {
  const question = validate(referenceSchemas.questions, input);
  const recast = current && ['about', 'type'].find((field) => question[field] !== current[field]);
  if (recast && (await isUsed(tx.db, current))) throw conflictOnField(recast, 'question_answered');

  const siblings = await readQuestions(tx.db, question.about);
  const othersAsked = siblings.filter(({ id, retired }) => id !== input.id && !retired);
  if (!question.retired && othersAsked.length >= MOST_QUESTIONS)
    throw new Refusal(409, 'too_many_questions', { values: { most: MOST_QUESTIONS } });
  requireFreeNames(question, siblings, input.id);
  return {
    ...question,
    id: input.id,
    choices: await settleChoices(tx, question, current),
    position: question.position ?? (siblings.at(-1)?.position ?? 0) + 1,
  };
};

const savedQuestion = ({ db }, { id }) => getItemOf('questions')(db, { id });

export const createQuestion = {
  method: 'post',
  path: '/questions',
  status: 201,
  access: 'administer',
  creates: 'questions',
  schema: referenceSchemas.questions,
  check: (tx, input) => checkQuestion(tx, input),
  apply: (tx, question) => addItem(tx, 'questions', question),
  answer: savedQuestion,
};

export const updateQuestion = {
  method: 'put',
  path: '/questions/:id',
  status: 200,
  access: 'administer',
  schema: referenceSchemas.questions,

  async check(tx, input, known) {
    known.current = await savedQuestion(tx, input);
    requireVersion(known.current, input.updatedAt);
    return checkQuestion(tx, { ...known.current, ...input }, known.current);
  },

  async apply(tx, { id, ...question }, { current }) {
    const { about, position } = question;
    // The question that held this position takes the one left free.
    if (position !== current.position)
      await tx.updateIfThere('questions', { about, position }, { position: current.position });
    await tx.updateIfThere('questions', { id }, toColumns(REFERENCE_LISTS.questions, question));
  },

  answer: savedQuestion,
};

/** A question in use is retired instead: no form asks it, and its answers stay. */
export const deleteQuestion = {
  method: 'delete',
  path: '/questions/:id',
  status: 204,
  access: 'administer',
  check: async (tx, { id }) => ({ id, isKept: await isUsed(tx.db, await savedQuestion(tx, { id })) }),
  apply: (tx, { id, isKept }) =>
    isKept ? tx.updateIfThere('questions', { id }, { retired: 1 }) : tx.remove('questions', { id }),
};
