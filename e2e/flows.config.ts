import { defineConfig } from '@playwright/test';

import { baseConfig } from './support/base-config';

// A locator can bind to a screen that is being covered. A flow that passes on the retry is reported as flaky.
export default defineConfig({ ...baseConfig, testDir: 'flows', retries: process.env.CI ? 1 : 0 });
