import { LRUCache } from 'lru-cache';
import { validate } from '../../common/rules/fields.js';
import { filterSchema } from '../../common/rules/filters.js';
import { answerWrite } from '../services/writes/runWrite.js';

const FILTERS = Object.keys(filterSchema.fields);
// A request gives few of the filters, and checking the absent ones would take as long as reading a list.
const narrowSchemas = new LRUCache({ max: 200, memoMethod: (names) => filterSchema.pick(names.split(',')) });

/** The route's parameters, with the filters that the query gives. */
export const paramsOf = ({ query, params }) => {
  const schema = narrowSchemas.memo(FILTERS.filter((name) => name in query).join());
  return { ...validate(schema, { ...query }), ...params };
};

export const sendAnswer = (res, { status, body, stamp }) => res.status(status).set('Sanara-Stamp', stamp).json(body);

/** A handler that answers with what `query(db, params, now)` gives. */
export const reading = (query) => async (req, res) =>
  res.json(await query(req.site.reader, paramsOf(req), new Date().toISOString()));

/** Runs `work(tx, req)` as the one write of a request, and gives the answer to send. */
export const writeFor = (req, status, work) => {
  const request = { user: req.user, writeKey: req.writeKey, epoch: req.get('Sanara-Epoch'), status };
  return answerWrite(req.site, request, (tx) => work(tx, req));
};

/** A handler that answers with what `work(tx, req)` gives. */
export const writing = (status, work) => async (req, res) => sendAnswer(res, await writeFor(req, status, work));
