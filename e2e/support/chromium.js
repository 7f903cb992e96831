import { existsSync } from 'node:fs';
import path from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export const chromiumPath = () => {
  const onPath = process.env.PATH.split(path.delimiter).flatMap((folder) =>
    NAMES.map((name) => path.join(folder, name)),
  );
  const program = process.env.CHROMIUM_PATH ?? onPath.find(existsSync);
  if (!program) throw new Error('This needs Chromium. Install it, or set CHROMIUM_PATH to its program.');
  return program;
};
