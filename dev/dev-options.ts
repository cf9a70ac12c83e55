import { Platform } from 'react-native';

import type { AuthenticationResult } from '@/core/common/devices/authenticator';

import { readUrlOption } from './browser/url-options';

export interface DevOptions {
  /** Loaded only into an empty database. `stress` has 40-character names and maximal amounts. */
  sampleData: 'farm' | 'stress' | null;
  /** The answer of the fake `Authenticator`. */
  authentication: AuthenticationResult;
  /** Applies the browser's safe-area insets to the routes. Set by the URL parameter `insets=1`. */
  hasInsets: boolean;
}

const SAMPLE_DATA_BY_VALUE: Record<string, DevOptions['sampleData']> = {
  1: 'farm',
  farm: 'farm',
  stress: 'stress',
};
const AUTHENTICATION_RESULTS: AuthenticationResult[] = ['success', 'failure', 'not-enrolled'];

/** In a browser, the URL parameters `sample` and `authentication` override the environment variables. */
function readOption(parameterName: string, environmentValue: string | undefined): string {
  return (Platform.OS === 'web' ? readUrlOption(parameterName) : null) ?? environmentValue ?? '';
}

export function readDevOptions(): DevOptions {
  const sample = readOption('sample', process.env.EXPO_PUBLIC_SAMPLE_DATA);
  const authentication = readOption('authentication', process.env.EXPO_PUBLIC_AUTHENTICATION);
  return {
    sampleData: SAMPLE_DATA_BY_VALUE[sample] ?? null,
    authentication: AUTHENTICATION_RESULTS.find((result) => result === authentication) ?? 'success',
    hasInsets: readOption('insets', undefined) === '1',
  };
}
