import type { AuthenticationResult, Authenticator } from '@/core/common/devices/authenticator';

/** Answers every prompt with `result`, without showing one. */
export function createFakeAuthenticator(result: AuthenticationResult): Authenticator {
  return {
    isEnrolled: async () => result !== 'not-enrolled',
    authenticate: async () => result,
  };
}
