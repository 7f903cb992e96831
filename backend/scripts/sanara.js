#!/usr/bin/env node
import { program } from 'commander';
import dotenv from 'dotenv';
import { OperatorError, readConfig } from '../config/environment.js';

dotenv.config({ quiet: true });

/** Each command is a file in commands/ whose default export takes the settings, then the command's arguments. */
const command = (name) =>
  program
    .command(name)
    .action(async (...args) => (await import(`./commands/${name}.js`)).default(readConfig(process.env), ...args));

program.name('sanara').description('The register of a fisheries training programme');
command('serve').description('serve the API and the web app');
command('admin').argument('<email>').description('create an administrator, or reset their password');

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  program.error(error.message);
}
