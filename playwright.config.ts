import { defineConfig } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { availableParallelism } from 'node:os';

// Stops the Admin SDK from probing for a Google Cloud metadata server.
process.env.METADATA_SERVER_DETECTION = 'none';

const PREVIEW_PORT = 18081;
const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
];

const chromiumPath =
  process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/browser/support/waitForBundle.ts',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  workers: Math.min(availableParallelism(), 4),
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 20_000,
    viewport: VIEWPORTS[0],
    deviceScaleFactor: 2,
    locale: 'en-IN',
    timezoneId: 'Asia/Kolkata',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: chromiumPath },
  },
  projects: [
    { name: 'journey', testMatch: '*.spec.ts' },
    ...VIEWPORTS.flatMap((viewport) =>
      (['light', 'dark'] as const).map((colorScheme) => ({
        name: `${colorScheme}-${viewport.width}`,
        testMatch: 'screenshots/*.ts',
        use: { viewport, colorScheme },
      })),
    ),
  ],
  webServer: {
    command: `npm run preview -w mobile -- --localhost --port ${PREVIEW_PORT}`,
    url: PREVIEW_URL,
    env: { EXPO_PUBLIC_EMULATORS: 'test', BROWSER: 'none' },
    reuseExistingServer: true,
    timeout: 120_000,
  },
});
