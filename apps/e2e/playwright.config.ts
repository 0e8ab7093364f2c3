import { defineConfig } from '@playwright/test';
import { chromiumOptions, PHONE } from './testing/chromium';

export default defineConfig({
  testDir: 'journeys',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: { ...PHONE, launchOptions: chromiumOptions(), actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
