import { validateFilters } from '../../common/rules/filters.js';
import { answerWrite } from '../services/writes/runWrite.js';

/** The route's parameters, with the filters that the query gives. */
export const paramsOf = (req) => ({ ...validateFilters(req.query), ...req.params });

export const sendAnswer = (res, { status, body, stamp }) => res.status(status).set('Sanara-Stamp', stamp).json(body);

/** A handler that answers with what `query(db, params, now)` gives. */
export const reading = (query) => async (req, res) =>
  res.json(await query(req.site.reader, paramsOf(req), new Date().toISOString()));

export const hasLeft = (req) => () => req.socket.destroyed;

export const callerOf = (req) => ({ user: req.user, epoch: req.get('Sanara-Epoch') });

export const writeOf = (req, status) => ({ ...callerOf(req), writeKey: req.writeKey, status });

/** Runs `work(tx, req)` as the one write of a request, and gives the answer to send. */
export const writeFor = (req, status, work, savedAt) =>
  answerWrite(req.site, { ...writeOf(req, status), savedAt }, (tx) => work(tx, req));

/** A handler that answers with what `work(tx, req)` gives. */
export const writing = (status, work) => async (req, res) => sendAnswer(res, await writeFor(req, status, work));
