import { run } from './run.js';

if (!process.env.TEST_MYSQL_URL) {
  console.error(
    'These tests need a MySQL or MariaDB server. Set TEST_MYSQL_URL to an account that may create databases and users, such as mysql://root@127.0.0.1:3306.',
  );
  process.exit(1);
}
run(['npm run test:server -- --roots backend --', ...process.argv.slice(2)].join(' '));
