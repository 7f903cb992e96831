import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

export const APP_FOLDER = fileURLToPath(new URL('..', import.meta.url));

const EXPO = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs `expo export` without contacting Expo's servers. */
export const exportApp = (platforms, folder) =>
  execFileSync(
    process.execPath,
    [EXPO, 'export', ...platforms.flatMap((name) => ['--platform', name]), '--output-dir', folder],
    {
      cwd: APP_FOLDER,
      stdio: 'inherit',
      env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
