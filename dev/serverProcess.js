import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

export const SANARA_COMMAND = fileURLToPath(new URL('../backend/scripts/sanara.js', import.meta.url));

export const commandEnv = (settings) => ({
  ...process.env,
  HOST: '127.0.0.1',
  PORT: '0',
  DATABASE_URL: '',
  ...settings,
});

/** Runs `sanara serve` on a free loopback port. Gives `{ url, pid, output(), stop(signal) }` once it answers. */
export const startServerProcess = async (settings) => {
  const env = commandEnv(settings);
  const child = spawn(process.execPath, [SANARA_COMMAND, 'serve'], { env, stdio: ['ignore', 'pipe', 'inherit'] });
  const exited = once(child, 'exit');
  let output = '';
  const url = await new Promise((resolve, reject) => {
    child.stdout.on('data', (text) => {
      output += text;
      const address = output.match(/(http:\/\/127\.0\.0\.1:\d+)\D/);
      if (address) resolve(address[1]);
    });
    exited.then(([code]) => reject(new Error(`The server ended with code ${code}: ${output}`)));
  });
  const stop = async (signal) => {
    child.kill(signal);
    await exited;
  };
  return { url, pid: child.pid, output: () => output, stop };
};
