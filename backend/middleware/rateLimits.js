import { ipKeyGenerator, MINUTE, rateLimit } from 'express-rate-limit';
import { Refusal } from '../../common/rules/refusal.js';
import { describeForLog } from '../config/logger.js';
import { digestOf } from '../services/accounts/digest.js';
import { requestCountStore } from '../services/accounts/requestCounts.js';

export const addressOf = (req) => ipKeyGenerator(req.ip);

const isCallersFault = ({ statusCode }) => statusCode >= 400 && statusCode < 429;

const limiterFor = (site, { name, limit, minutes, by = [addressOf], failuresOnly = false }) => {
  const report = (error) => site.log.error('request not counted', describeForLog(error));
  return rateLimit({
    limit,
    windowMs: minutes * MINUTE,
    store: requestCountStore(site, minutes * MINUTE),
    keyGenerator: async (req) => digestOf(site, 'limit', name, await Promise.all(by.map((partOf) => partOf(req)))),
    skipSuccessfulRequests: failuresOnly,
    requestWasSuccessful: (_req, res) => !isCallersFault(res),
    handler: (_req, _res, next) => next(new Refusal(429, 'too_many_requests')),
    standardHeaders: 'draft-8',
    legacyHeaders: false,
    logger: { error: report, warn: report },
    // Routes are declared before any site is open, so a site's limiter is made at its first request.
    validate: { creationStack: false },
  });
};

/**
 * Answers 429 after `limit` requests in `minutes`, or with `failuresOnly` after that many refused ones.
 * Requests are counted together when the functions in `by` give the same for them: by default, their address.
 */
export const limitRequests = (rule) => {
  const limiters = new WeakMap();
  return (req, res, next) => {
    if (!limiters.has(req.site.db)) limiters.set(req.site.db, limiterFor(req.site, rule));
    return limiters.get(req.site.db)(req, res, next);
  };
};

/** One count for a certificate's public page and its API route. */
export const limitVerifications = limitRequests({ name: 'verify', limit: 60, minutes: 1 });

export const limitLookups = limitRequests({ name: 'lookups', by: [({ user }) => user.id], limit: 60, minutes: 60 });
