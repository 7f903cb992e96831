import { createInterface } from 'node:readline';
import { apiClient } from './apiClient.js';
import { addDemoProgramme } from './demoProgramme.js';
import { TEST_PASSWORD, TEST_USERS } from './logins.js';
import { startStandIn } from './standIn.js';

const SWITCHES = new Map([
  ['401', 401],
  ['403', 403],
  ['timeout', 'timeout'],
  ['ok', null],
]);

// Its own port gives the demo its own browser storage, apart from a real site's unsent work.
const standIn = await startStandIn({ port: Number(process.env.PORT ?? 4100) });
const admin = apiClient(standIn.url, standIn.sessions.admin.token);
await addDemoProgramme(admin);
await admin.put('/settings', { publicUrl: standIn.url });

console.log(`The Sanara demo is at ${standIn.url}. Its people are invented, and nothing is kept when it stops.`);
console.log(
  `Sign in with the password ${TEST_PASSWORD} as ${Object.values(TEST_USERS)
    .map(({ email }) => email)
    .join(', ')}.`,
);
console.log('Type 401, 403 or timeout to make the server fail that way, and ok to mend it.');

const keyboard = createInterface({ input: process.stdin }).on('line', (line) => {
  if (SWITCHES.has(line.trim())) standIn.failWith(SWITCHES.get(line.trim()));
});
for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => standIn.stop().then(() => keyboard.close()));
