import { createHash, randomBytes } from 'node:crypto';

import type { AuthenticationResult } from '@/core/common/devices/authenticator';

import { createFakeClock } from './fake-clock';

export function createMemoryStorage() {
  const values = new Map<string, string>();
  return {
    values,
    getItem: async (key: string) => values.get(key) ?? null,
    setItem: async (key: string, value: string) => void values.set(key, value),
    removeItem: async (key: string) => void values.delete(key),
  };
}

/** Answers each prompt with its current `result`, which a test may change. */
function createFakeAuthenticator(result: AuthenticationResult = 'success') {
  const authenticator = {
    result,
    isEnrolled: async (): Promise<boolean> => authenticator.result !== 'not-enrolled',
    authenticate: jest.fn(async (): Promise<AuthenticationResult> => authenticator.result),
  };
  return authenticator;
}

export function createLockContext(authenticationResult: AuthenticationResult = 'success') {
  return {
    clock: createFakeClock(),
    authenticator: createFakeAuthenticator(authenticationResult),
    cryptography: {
      getRandomBytes: (byteCount: number): Uint8Array => randomBytes(byteCount),
      hashSha256: async (text: string) => createHash('sha256').update(text).digest('hex'),
    },
    secureStorage: createMemoryStorage(),
  };
}
