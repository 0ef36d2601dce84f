import { defineConfig } from '@playwright/test';
import { sync as which } from 'which';

const port = process.env.E2E_PORT ?? '4173';
const baseURL = `http://localhost:${port}`;

export default defineConfig({
  forbidOnly: true,
  fullyParallel: true,
  // A test that passes only the second time is still listed, as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  webServer: { command: `sirv dist --host localhost --port ${port} --dev --quiet`, url: baseURL },
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Europe/Berlin',
    // A worker would answer in place of a test's routes. offline.spec.ts has its own browser, which allows one.
    serviceWorkers: 'block',
    actionTimeout: 15_000,
    launchOptions: {
      // With neither, Playwright uses the browser that it downloaded itself.
      executablePath: process.env.CHROMIUM_PATH ?? which('chromium', { nothrow: true }) ?? undefined,
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    // Playwright only runs these. They start WebKitGTK themselves, which is slow to start on a busy machine.
    {
      name: 'webkit',
      testDir: 'e2e/webkit',
      testMatch: '*.webkit.ts',
      timeout: 240_000,
      expect: { timeout: 45_000 },
    },
    { name: 'bench', testDir: 'e2e/bench', testMatch: '*.bench.ts', workers: 1, timeout: 1_800_000 },
    { name: 'screenshots', testDir: 'e2e', testMatch: '*.shots.ts' },
  ],
});
