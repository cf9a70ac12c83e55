import { defineConfig } from '@playwright/test';

import type { AppOptions } from './support/app-fixture';
import { baseConfig, LARGE_PHONE, SMALL_PHONE } from './support/base-config';

const COLOR_SCHEMES = ['light', 'dark'] as const;
const LANGUAGES = ['en', 'hi'];

/** One project for each combination, named like `dark-hi-360`. */
const projects = COLOR_SCHEMES.flatMap((colorScheme) =>
  LANGUAGES.flatMap((language) =>
    [LARGE_PHONE, SMALL_PHONE].map((viewport) => ({
      name: `${colorScheme}-${language}-${viewport.width}`,
      use: { colorScheme, viewport, locale: `${language}-IN`, deviceScaleFactor: 2, hasInsets: true },
    })),
  ),
);

export default defineConfig<AppOptions>({ ...baseConfig, testDir: 'screenshots', projects });
