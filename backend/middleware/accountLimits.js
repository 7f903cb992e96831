import { finished } from 'node:stream';
import pLimit from 'p-limit';
import { email } from '../../common/rules/fields.js';
import { findActiveUser } from '../services/accounts/userQueries.js';
import { addressOf, limitRequests } from './rateLimits.js';

const LONGEST_TURN_MS = 5000;

const emailField = email();

const emailOf = ({ user, body }) =>
  user?.email ?? (typeof body.email === 'string' ? emailField.cast(body.email) : null);

// Guesses count against a password, so someone who was locked out and has a new one gets in at once.
const passwordOf = async (req) => [emailOf(req), (await findActiveUser(req.site.reader, emailOf(req)))?.passwordHash];

// A request counts as failed until it has succeeded. With few under way at once, a burst of good ones fills no limit.
const turns = pLimit(4);
const takeTurns = (_req, res, next) =>
  turns(
    () =>
      new Promise((resolve) => {
        finished(res, { signal: AbortSignal.timeout(LONGEST_TURN_MS) }, resolve);
        next();
      }),
  );

// In each list the narrowest limit comes first, and what it stops never reaches the wider ones. So one person's
// mistakes don't lock out their office, and one stranger's guesses don't lock a user out elsewhere.

export const limitPasswordGuesses = [
  takeTurns,
  limitRequests({ name: 'guesses', by: [addressOf, passwordOf], limit: 10, minutes: 15, failuresOnly: true }),
  limitRequests({ name: 'guesses', by: [addressOf], limit: 300, minutes: 15, failuresOnly: true }),
  limitRequests({ name: 'guesses', by: [passwordOf], limit: 100, minutes: 15, failuresOnly: true }),
];

export const limitCodeRequests = [
  limitRequests({ name: 'codes', by: [addressOf, emailOf], limit: 3, minutes: 15 }),
  limitRequests({ name: 'codesFromAddress', by: [addressOf], limit: 60, minutes: 15 }),
  limitRequests({ name: 'codesForAccount', by: [emailOf], limit: 20, minutes: 60 }),
];

export const limitCodeGuesses = [
  limitRequests({ name: 'codeGuesses', by: [addressOf, emailOf], limit: 20, minutes: 15, failuresOnly: true }),
  limitRequests({ name: 'codeGuesses', by: [addressOf], limit: 300, minutes: 15, failuresOnly: true }),
];
