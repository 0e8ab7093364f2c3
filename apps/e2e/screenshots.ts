// Draws the README's picture from the demo, in a browser at phone size.
import { join } from 'node:path';
import { chromium, type Page } from '@playwright/test';
import sharp from 'sharp';
import { startServer } from '../api/src/start';
import { chromiumOptions, PHONE } from './testing/chromium';
import { cards } from './testing/nearby';
import { onboard, signedInStorage } from './testing/owners';

const SCALE = 1.5;
const GAP = 24;
const WIDTH = PHONE.viewport.width * SCALE;
const HEIGHT = PHONE.viewport.height * SCALE;
const CORNERS = Buffer.from(
  `<svg width="${WIDTH}" height="${HEIGHT}"><rect width="100%" height="100%" rx="40"/></svg>`,
);

const SHOTS: { at: string; colorScheme: 'light' | 'dark'; open?: (page: Page) => Promise<void> }[] = [
  { at: 'nearby', colorScheme: 'light' },
  { at: 'nearby', colorScheme: 'light', open: (page) => cards(page).first().click() },
  { at: 'walks', colorScheme: 'dark' },
  { at: 'chats', colorScheme: 'dark' },
];

const server = await startServer({ mode: 'demo', env: { PORT: '0' } });
const storageState = signedInStorage(server.url, await onboard(server.url));
const browser = await chromium.launch(chromiumOptions());
const screens = [];
for (const [place, { at, colorScheme, open }] of SHOTS.entries()) {
  const page = await browser.newPage({ ...PHONE, deviceScaleFactor: SCALE, colorScheme, storageState });
  await page.goto(`${server.url}/app/${at}`);
  await open?.(page);
  // Photos load and fade in.
  await page.waitForTimeout(3000);
  const input = await sharp(await page.screenshot())
    .composite([{ input: CORNERS, blend: 'dest-in' }])
    .toBuffer();
  screens.push({ input, top: 0, left: place * (WIDTH + GAP) });
}
await browser.close();
await server.close();

const width = SHOTS.length * (WIDTH + GAP) - GAP;
await sharp({ create: { width, height: HEIGHT, channels: 4, background: 'transparent' } })
  .composite(screens)
  .webp({ quality: 88 })
  .toFile(join(import.meta.dirname, '../../docs/screens.webp'));
