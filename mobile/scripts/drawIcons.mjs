// Renders every icon from assets/mark.svg. Usage: node scripts/drawIcons.mjs [path to Chromium]
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { APP_FOLDER } from './exportApp.mjs';

const read = (file) => readFileSync(join(APP_FOLDER, file), 'utf8');
const navy = JSON.parse(read('app.json')).expo.android.adaptiveIcon.backgroundColor;

const ICONS = [
  { file: 'assets/icon.png', size: 1024, share: 64, ground: navy },
  { file: 'assets/adaptive-icon.png', size: 1024, share: 46 },
  { file: 'assets/mark.png', size: 512, share: 100 },
  { file: 'assets/favicon.png', size: 96, share: 80, ground: navy, radius: 22 },
  { file: 'public/icon-192.png', size: 192, share: 60, ground: navy },
  { file: 'public/icon-512.png', size: 512, share: 60, ground: navy },
];

const browser = await chromium.launch({ executablePath: process.argv[2] });
for (const { file, size, share, ground = 'none', radius = 0 } of ICONS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<style>
    div { position: fixed; inset: 0; display: grid; place-items: center; background: ${ground}; border-radius: ${radius}% }
    svg { width: ${share}% }
  </style><div>${read('assets/mark.svg')}</div>`);
  await page.screenshot({ path: join(APP_FOLDER, file), omitBackground: true });
}
await browser.close();
