// Proves that the Android and iOS bundles compile for Hermes, which refuses code that a browser accepts.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { exportApp } from './exportApp.mjs';

const folder = mkdtempSync(join(tmpdir(), 'sanara-native-'));
try {
  exportApp(['android', 'ios'], folder);
} finally {
  rmSync(folder, { recursive: true, force: true });
}
