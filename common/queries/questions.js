import { sql } from 'kysely';
import { presenterOf } from '../records/columns.js';
import { RECORDS } from '../records/index.js';
import { answerGroupsOf, answerKeysIn, questionsAbout } from '../rules/questions.js';
import { invalidField, Refusal } from '../rules/refusal.js';
import { seesSensitive } from '../scope/sensitive.js';
import { contains } from './conditions.js';
import { findRows } from './rows.js';

const presentQuestion = presenterOf(RECORDS.questions);

/** The questions `about` students or visits, or without that, all. */
export const readQuestions = async (db, about) =>
  questionsAbout((await findRows(db, 'questions', {})).map(presentQuestion), about);

/** Those whose answers this reader may see. */
export const readSeenQuestions = async (db, about) => {
  const seesAll = await seesSensitive(db);
  return (await readQuestions(db, about)).filter(({ sensitive }) => seesAll || !sensitive);
};

/** The table whose rows answer the questions `about` something. */
export const tableAsked = (about) =>
  Object.keys(RECORDS).find((table) => RECORDS[table].fields.answers?.about === about);

/** The row has answered this question, or has given it this choice, yes or no. */
export const hasAnswer = (table, questionId, value) =>
  contains(`${table}.answers`, `${questionId}":${JSON.stringify(value) ?? ''}`);

/**
 * The groups that the filter `answer` names. Refuses one that is not there, or that this reader may not single out.
 * A caller that passes `forTotals` gets those too, and must hide what comes of them.
 */
export const readAnswerFilter = async (db, answer, { forTotals } = {}) => {
  if (!answer) return [];
  const groups = (await readQuestions(db)).flatMap(answerGroupsOf);
  const named = answerKeysIn(answer).map((key) => groups.find((group) => group.key === key));
  if (named.includes(undefined)) throw invalidField('answer', 'missing_questions');
  if (!forTotals && named.some(({ question }) => question.sensitive) && !(await seesSensitive(db)))
    throw new Refusal(403, 'sensitive_filter');
  return named;
};

const isInVisitGroup = ({ question: { id }, value }, until = '9999') => {
  const asks = (visit) => sql`${hasAnswer(visit, id)} and ${sql.id(visit, 'visitDate')} <= ${until}`;
  const asked = sql`select studentId from followUps as visit where ${asks('visit')}`;
  if (value === undefined) return sql`students.id not in (${asked})`;
  return sql`students.id in (${asked} and ${hasAnswer('visit', id, value)} and not exists (select 1 from followUps as later
    where later.studentId = visit.studentId and ${asks('later')} and (later.visitDate, later.id) > (visit.visitDate, visit.id)))`;
};

const isInGroup = ({ question: { id }, value }) =>
  value === undefined ? sql`coalesce(${hasAnswer('students', id)}, 0) = 0` : hasAnswer('students', id, value);

/** The filter `answer`, as conditions on students. A visit's question goes by the latest visit `until` a date that asked it. */
export const answerConditions = async (db, answer, options) =>
  (await readAnswerFilter(db, answer, options)).map((group) =>
    group.question.about === 'student' ? isInGroup(group) : isInVisitGroup(group, options?.until),
  );
