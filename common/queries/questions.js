import { sql } from 'kysely';
import { presenterOf } from '../records/columns.js';
import { RECORDS } from '../records/index.js';
import { answerGroupsOf, parseAnswerFilter, questionsAbout } from '../rules/questions.js';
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

/** The groups that the filter `answer` names. Refuses one that is not there, or that this reader may not single out. */
export const readAnswerFilter = async (db, answer) => {
  const groups = (await readQuestions(db)).flatMap(answerGroupsOf);
  const named = parseAnswerFilter(answer).map(({ key }) => groups.find((group) => group.key === key));
  if (named.includes(undefined)) throw invalidField('answer', 'missing_questions');
  if (named.some(({ question }) => question.sensitive) && !(await seesSensitive(db)))
    throw new Refusal(403, 'sensitive_filter');
  return named;
};

const wasAskedAtVisit = (questionId) =>
  sql`select studentId from followUps where ${hasAnswer('followUps', questionId)}`;

const saidAtLatestVisit = (questionId, value) => sql`select studentId from followUps as visit
  where ${hasAnswer('visit', questionId, value)} and not exists (select 1 from followUps as later
    where later.studentId = visit.studentId and ${hasAnswer('later', questionId)}
      and (later.visitDate, later.id) > (visit.visitDate, visit.id))`;

const isInGroup = ({ question: { id, about }, value }) => {
  const isAnswer = value !== undefined;
  if (about === 'student')
    return isAnswer ? hasAnswer('students', id, value) : sql`coalesce(${hasAnswer('students', id)}, 0) = 0`;
  return isAnswer
    ? sql`students.id in (${saidAtLatestVisit(id, value)})`
    : sql`students.id not in (${wasAskedAtVisit(id)})`;
};

/** The filter `answer`, as conditions on students. */
export const answerConditions = async (db, answer) =>
  answer ? (await readAnswerFilter(db, answer)).map(isInGroup) : [];
