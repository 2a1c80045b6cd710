import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { defineConfig } from '@playwright/test';

const installedChromium = (process.env.PATH ?? '')
  .split(delimiter)
  .flatMap((folder) => ['chromium', 'chromium-browser', 'google-chrome'].map((name) => join(folder, name)))
  .find((path) => existsSync(path));

export const launchOptions = { executablePath: process.env.CHROMIUM ?? installedChromium };

export default defineConfig({
  outputDir: '../test-results',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  // Limits that only a hang reaches: no test measures time.
  timeout: 240_000,
  expect: { timeout: 15_000 },
  use: { launchOptions, actionTimeout: 15_000 },
});
