#!/usr/bin/env node
import { program } from 'commander';
import dotenv from 'dotenv';
import { readConfig } from '../config/environment.js';
import { explainFault } from '../config/faults.js';
import { VERSION } from '../config/version.js';

// Going on without its settings, the server would open an empty register in the default folder.
const { error: envError } = dotenv.config({ quiet: true });
if (envError && envError.code !== 'ENOENT') program.error('The .env file here cannot be read; check who owns it.');

/** Each command is a file in commands/ whose default export takes the settings, then the command's arguments. */
const command = (name) =>
  program.command(name).action(async (...args) => {
    let config;
    try {
      config = readConfig(process.env);
      await (await import(`./commands/${name}.js`)).default(config, ...args);
    } catch (error) {
      const sentence = explainFault(error, config);
      if (!sentence) throw error;
      program.error(sentence);
    }
  });

program.name('sanara').description('The register of a fisheries training programme').version(VERSION);
command('serve').description('serve the API and the web app');
command('admin').argument('<email>').description('create an administrator, or reset their password');
command('backup')
  .argument('<file>')
  .option('--force', 'replace the file if it exists')
  .description('write the records and documents to one archive');
command('backup-key').description('print the recovery key, and encrypt every backup from now on');
command('restore')
  .argument('<file>')
  .option('--force', 'replace the records and documents that are here')
  .option('--check', 'only check that the archive is whole')
  .description('bring back an archive or a nightly snapshot');

await program.parseAsync();
