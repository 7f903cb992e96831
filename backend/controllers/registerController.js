import { found } from '../../common/rules/refusal.js';
import { reportError } from '../middleware/errors.js';
import { readSharedOn } from '../services/readers/sharedReads.js';
import { lookUpStudents } from '../services/students/lookup.js';
import { sealOfWrite, withdrawWrite } from '../services/sync/earlierWrites.js';
import { answerBatch, inputOf } from '../services/sync/writeBatch.js';
import { performWrite, runWrite } from '../services/writes/runWrite.js';
import { findAnswer } from '../services/writes/storedAnswers.js';
import { callerOf, writing } from './answers.js';

export const read =
  (route) =>
  async ({ site, params, query }, res) =>
    res.type('json').send(await readSharedOn(site, { route, params, query }));

export const write = (described) =>
  writing(described.status, (tx, req) => performWrite(tx, described, inputOf(described, req)));

export const writeBatch = async (req, res) =>
  res.json(await answerBatch(req.site, callerOf(req), req.body, (error) => reportError(req, error)));

export const showAnswer = async ({ site, user, params: { key } }, res) =>
  res.json({ key, ...found(await findAnswer(site.reader, { user, writeKey: key })) });

export const withdraw = async (req, res) =>
  res.json({ key: req.params.key, ...(await withdrawWrite(req.site, callerOf(req), req.params.key)) });

export const seal = async ({ site, user, params: { key }, body = {} }, res) =>
  res.json(await sealOfWrite(site, user, key, body));

// Its answer is not stored under a key, where the names could not be erased.
export const lookUp = async ({ site, user, body }, res) =>
  res.json(await runWrite(site, user, (tx) => lookUpStudents(tx, body)));
