import { workerPool } from '../../config/workers.js';

// Hashing takes a tenth of a second, during which the server would answer nobody.
const workers = workerPool(new URL('./passwordWorker.js', import.meta.url), { maxThreads: 2, idleTimeout: 1000 });

// Checked against when there is no such user, so that the time taken does not tell who has an account.
const NOBODY = `$2b$10$${'.'.repeat(53)}`;

export const hashPassword = (password) => workers.run(password, { name: 'hash' });

export const isPasswordOf = (user, password) =>
  workers.run({ password, passwordHash: user?.passwordHash ?? NOBODY }, { name: 'compare' });
