import { defineConfig } from '@playwright/test';

import { chromiumPath } from './tools/browser';

const PORT = Number(process.env.PORT ?? 8417);

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  projects: [
    { name: 'tests', testDir: 'e2e' },
    { name: 'bench', testDir: 'bench', testMatch: '*.browser.ts' },
    { name: 'screenshots', testDir: 'e2e', testMatch: 'screenshots.ts' },
  ],
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 1000, height: 876 },
    timezoneId: 'Europe/Berlin',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: chromiumPath() },
  },
  webServer: { command: `sirv dist --single --quiet --host 127.0.0.1 --port ${PORT}`, port: PORT },
});
