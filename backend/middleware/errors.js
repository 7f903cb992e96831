import { Refusal } from '../../common/rules/refusal.js';
import { DISK_FULL } from '../config/faults.js';
import { describeForLog } from '../config/logger.js';

const asRefusal = (error) => {
  if (error instanceof Refusal) return error;
  if (error.status === 413) return new Refusal(413, 'request_too_large');
  if (error.status >= 400 && error.status < 500) return new Refusal(400, 'unreadable_request');
  return DISK_FULL.includes(error.code) ? new Refusal(507, 'disk_full') : new Refusal(500, 'server_error');
};

export const refuseUnknownRoute = () => {
  throw new Refusal(404, 'unknown_route');
};

/** What to tell the caller of any error. The server's own faults are logged. */
export const reportError = (req, error) => {
  const refusal = asRefusal(error);
  // The route's pattern, not the address: a query can hold a name or a national ID.
  if (refusal.status >= 500)
    req.site.log.error('request failed', { method: req.method, route: req.route?.path, ...describeForLog(error) });
  return refusal;
};

export const answerError = (error, req, res, _next) => {
  const refusal = reportError(req, error);
  if (res.headersSent) res.destroy();
  else res.status(refusal.status).json(refusal);
};
