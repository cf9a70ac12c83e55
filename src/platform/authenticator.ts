import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import type { AuthenticationResult, Authenticator } from '@/core/common/devices/authenticator';

async function isEnrolled(): Promise<boolean> {
  // `isEnrolledAsync` is false on a device that has only a passcode.
  return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
}

async function authenticate(promptMessage: string): Promise<AuthenticationResult> {
  if (!(await isEnrolled())) return 'not-enrolled';
  // Every error is a failure: on iOS, `not_enrolled` and `not_available` describe biometrics only.
  // Android rejects when the prompt has no activity to attach to.
  return authenticateAsync({ promptMessage, disableDeviceFallback: false }).then(
    (result) => (result.success ? 'success' : 'failure'),
    () => 'failure',
  );
}

export const deviceAuthenticator: Authenticator = { isEnrolled, authenticate };
