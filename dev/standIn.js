import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import bcrypt from 'bcryptjs';
import express from 'express';
import { createApp } from '../backend/app.js';
import { openSite } from '../backend/config/site.js';
import { startServer } from '../backend/server.js';
import { startSignIn } from '../backend/services/accounts/signIns.js';
import { insertUser } from '../backend/services/accounts/userService.js';
import { runWrite } from '../backend/services/writes/runWrite.js';
import { Refusal } from '../common/rules/refusal.js';
import { TEST_PASSWORD, TEST_USERS } from './logins.js';

// The lowest cost, since hundreds of tests each make these users.
const passwordHash = bcrypt.hashSync(TEST_PASSWORD, 4);
const FAILURES = { 401: 'signed_out', 403: 'forbidden' };

/** Adds a user whose password is the test password, and signs them in. Gives `{ token, user }`. */
export const addTestUser = async (site, user) =>
  startSignIn(site, await runWrite(site, null, (tx) => insertUser(tx, { ...user, passwordHash })));

/**
 * The real backend on loopback and an in-memory database, with a signed-in user per role.
 * `failWith(401 | 403 | 'timeout')` makes the API fail that way until `failWith(null)`.
 */
export const startStandIn = async ({ users = TEST_USERS, log, ...config } = {}) => {
  const dataDir = await mkdtemp(path.join(tmpdir(), 'sanara-'));
  const site = await openSite({ host: '127.0.0.1', port: 0, dataDir, sqliteFile: ':memory:', ...config }, log);
  const sessions = {};
  for (const [name, user] of Object.entries(users)) sessions[name] = await addTestUser(site, user);

  let failure = null;
  const failOnRequest = (_req, res, next) => {
    if (!failure) next();
    else if (failure !== 'timeout')
      res.status(failure).set('Sanara-Time', Date.now()).json(new Refusal(failure, FAILURES[failure]));
  };
  const { url, stop } = await startServer(
    site,
    express().disable('x-powered-by').use('/api', failOnRequest).use(createApp(site)),
  );

  return {
    site,
    url,
    sessions,
    failWith: (kind) => {
      failure = kind;
    },
    stop: async () => {
      await stop();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
};
