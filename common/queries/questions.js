import { presenterOf } from '../records/columns.js';
import { RECORDS } from '../records/index.js';
import { questionsAbout } from '../rules/questions.js';
import { contains } from './conditions.js';
import { findRows } from './rows.js';

const presentQuestion = presenterOf(RECORDS.questions);

export const readQuestions = async (db, about) =>
  questionsAbout((await findRows(db, 'questions', { about })).map(presentQuestion), about);

/** The table whose rows answer the questions `about` something. */
export const tableAsked = (about) =>
  Object.keys(RECORDS).find((table) => RECORDS[table].fields.answers?.about === about);

/** The row has answered this question, or has given it this choice, yes or no. */
export const hasAnswer = (table, questionId, value) =>
  contains(`${table}.answers`, `${questionId}":${JSON.stringify(value) ?? ''}`);
