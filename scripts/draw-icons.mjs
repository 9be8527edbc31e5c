// Draws the pictures in assets/ from the app's own Moon.
import { fileURLToPath } from 'node:url';

import { chromium } from '@playwright/test';
import { build } from 'esbuild';

import { findChromium } from './find-chromium.js';

const ROOT = fileURLToPath(new URL('..', import.meta.url));

// Android crops the adaptive and splash icons to their middle two thirds.
const ICONS = [
  { name: 'icon', pixels: 1024, moon: 720, ground: 'square', glows: true },
  { name: 'adaptive-icon', pixels: 1024, moon: 520 },
  { name: 'splash-icon', pixels: 512, moon: 320 },
  { name: 'favicon', pixels: 48, moon: 40, ground: 'round' },
  { name: 'notification-icon', pixels: 96, moon: 84, isStencil: true },
];

const { outputFiles } = await build({
  entryPoints: ['scripts/draw-icons.page.jsx'],
  absWorkingDir: ROOT,
  bundle: true,
  write: false,
  jsx: 'automatic',
  alias: { 'react-native': 'react-native-web' },
  resolveExtensions: ['.web.js', '.tsx', '.ts', '.js'],
  define: { global: 'window' },
});

const browser = await chromium.launch({ executablePath: findChromium() });
const page = await browser.newPage();
await page.setContent('<body style="margin: 0"><main></main></body>');
await page.addScriptTag({ content: outputFiles[0].text });

for (const icon of ICONS) {
  await page.setViewportSize({ width: icon.pixels, height: icon.pixels });
  await page.evaluate((props) => window.draw(props), icon);
  await page.screenshot({
    path: `${ROOT}assets/${icon.name}.png`,
    omitBackground: icon.ground !== 'square',
  });
}
await browser.close();
