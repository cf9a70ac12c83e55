import path from 'node:path';

import type { PlaywrightTestConfig } from '@playwright/test';

import { findChromium } from '../../scripts/find-chromium';

const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
const port = Number(process.env.E2E_PORT ?? 8090);

export const LARGE_PHONE = { width: 390, height: 844 };
export const SMALL_PHONE = { width: 360, height: 640 };

export const baseConfig = {
  outputDir: path.join(REPOSITORY_ROOT, 'test-results'),
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: Number(process.env.E2E_WORKERS ?? 2),
  reporter: 'list',
  timeout: 240_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: LARGE_PHONE,
    hasTouch: true,
    locale: 'en-IN',
    timezoneId: 'Asia/Kolkata',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: `npx tsx scripts/export-browser-build.ts && npx serve dev/dist --single --no-clipboard --no-compression --no-request-logging --listen tcp://127.0.0.1:${port}`,
    cwd: REPOSITORY_ROOT,
    env: { NO_UPDATE_CHECK: '1' },
    url: `http://127.0.0.1:${port}`,
    timeout: 900_000,
  },
} satisfies PlaywrightTestConfig;
