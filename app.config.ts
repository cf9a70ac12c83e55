import type { ExpoConfig } from 'expo/config';

import packageJson from './package.json';

const APPLICATION_ID = 'org.organicfarm.finance';
const BRAND_COLOR = '#0F4D35';

/** A debug build loads its bundle from Metro, so only the development variant keeps network access. */
const isDevelopmentVariant = process.env.APP_VARIANT === 'development';

/** Expo's template and modules declare these; the app uses none of them. */
const UNUSED_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.SYSTEM_ALERT_WINDOW',
];

const applicationId = isDevelopmentVariant ? `${APPLICATION_ID}.dev` : APPLICATION_ID;

const config: ExpoConfig = {
  name: 'Farm Finance',
  slug: 'organic-farm-finance',
  version: packageJson.version,
  scheme: 'farmfinance',
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  updates: { enabled: false },
  android: {
    package: applicationId,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    allowBackup: false,
    blockedPermissions: isDevelopmentVariant
      ? UNUSED_PERMISSIONS
      : [...UNUSED_PERMISSIONS, 'android.permission.INTERNET'],
  },
  ios: {
    bundleIdentifier: applicationId,
    config: { usesNonExemptEncryption: false },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-local-authentication', { faceIDPermission: 'Face ID unlocks your farm’s books.' }],
    ['expo-localization', { supportedLocales: ['en', 'hi'] }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 96, backgroundColor: BRAND_COLOR },
    ],
    './plugins/with-no-data-extraction',
  ],
};

export default config;
