import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './e2e/support/launchOptions';

const PORT = 8090;

/** `PREVIEW_URL` selects a preview that is already running. */
const previewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 2 : 0,
  timeout: 180_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: previewUrl ?? `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: getLaunchOptions(),
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'accessibility', testMatch: 'accessibility.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.spec.ts' },
  ],
  webServer: previewUrl
    ? undefined
    : {
        command: `npm run dev -- --localhost --port ${PORT}`,
        url: `http://localhost:${PORT}`,
        env: { EXPO_UNSTABLE_HEADLESS: '1', CI: '1' },
        timeout: 300_000,
      },
});
