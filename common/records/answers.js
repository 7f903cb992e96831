import { mixed } from 'yup';
import { text, UUID } from '../rules/fields.js';

// A record keeps its answers in one column, by question id. Edits, conflicts, merges and history nevertheless treat
// each answer as a field of its own, named `answers.<question id>`.

const PREFIX = 'answers.';
const MOST_ANSWERS = 200;

const isTable = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);

const isAnswer = ([id, value]) => UUID.test(id) && (value === null || typeof value !== 'object');

const line = text();
const cleanAnswer = ([id, value]) => [id.toLowerCase(), typeof value === 'string' ? line.cast(value) : (value ?? null)];

const rule = mixed()
  .meta({ apiSchema: 'Answers' })
  .transform((given) => (isTable(given) ? Object.fromEntries(Object.entries(given).map(cleanAnswer)) : (given ?? {})))
  .test('answers', 'invalid', (given) => isTable(given) && Object.entries(given).every(isAnswer))
  .test('count', 'too_many', (given) => Object.keys(given).length <= MOST_ANSWERS)
  .default(() => ({}));

/** Describes a record's field `answers`, to the questions that are `about` it. Its writes call `checkAnswers`. */
export const answersAbout = (about) => ({ rule, about, personal: true, inFigures: true });

/** Equal answers are stored as equal texts, which a filter can search without parsing. Null takes an answer back. */
export const ANSWERS_AS_STORED = {
  store(answers) {
    const given = Object.keys(answers).filter((id) => answers[id] !== null);
    return given.length > 0 ? JSON.stringify(answers, given.sort()) : null;
  },
  read: (stored) => (stored ? JSON.parse(stored) : {}),
};

export const answerField = (questionId) => PREFIX + questionId;

/** The question of an `answerField`, or null for any other field. */
export const questionIdOf = (field) => (String(field).startsWith(PREFIX) ? field.slice(PREFIX.length) : null);

/** The described field that holds a field of `flatten`. */
export const holderOf = (field) => (questionIdOf(field) ? 'answers' : field);

/** A record's values, with each answer as a field of its own. */
export const flatten = (values) => {
  const { answers, ...flat } = values ?? {};
  // Anything else is left for the rule to refuse.
  if (answers != null && !isTable(answers)) return { ...values };
  for (const id in answers) flat[answerField(id)] = answers[id];
  return flat;
};

export const unflatten = (flat) => {
  const [answers, values] = [[], []];
  for (const [field, value] of Object.entries(flat))
    (questionIdOf(field) ? answers : values).push([questionIdOf(field) || field, value]);
  return { ...(answers.length > 0 && { answers: Object.fromEntries(answers) }), ...Object.fromEntries(values) };
};

/** Like `{ ...first, ...second }`, but answer by answer. */
export const combine = (...layers) => unflatten(layers.reduce((flat, layer) => ({ ...flat, ...flatten(layer) }), {}));
