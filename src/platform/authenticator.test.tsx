import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import { deviceAuthenticator } from './authenticator';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1, BIOMETRIC_WEAK: 2, BIOMETRIC_STRONG: 3 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

beforeEach(() => {
  jest.mocked(authenticateAsync).mockReset().mockResolvedValue({ success: true });
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.BIOMETRIC_STRONG);
});

test.each(['SECRET', 'BIOMETRIC_WEAK', 'BIOMETRIC_STRONG'])(
  'authenticates at security level %s',
  async (level) => {
    jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel[level]);

    expect(await deviceAuthenticator.isEnrolled()).toBe(true);
    expect(await deviceAuthenticator.authenticate('Unlock')).toBe('success');
  },
);

test('allows the passcode in the prompt', async () => {
  await deviceAuthenticator.authenticate('Unlock');

  expect(authenticateAsync).toHaveBeenCalledWith({ promptMessage: 'Unlock', disableDeviceFallback: false });
});

test('reports not-enrolled without a prompt on a device with no lock', async () => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.NONE);

  expect(await deviceAuthenticator.authenticate('Unlock')).toBe('not-enrolled');
  expect(authenticateAsync).not.toHaveBeenCalled();
});

test.each([
  'app_cancel',
  'authentication_failed',
  'invalid_context',
  'lockout',
  'no_space',
  'not_available',
  'not_enrolled',
  'passcode_not_set',
  'system_cancel',
  'timeout',
  'unable_to_process',
  'unknown',
  'unknown: -1004, Not interactive',
  'user_cancel',
  'user_fallback',
])('maps the error %s of an enrolled device to failure', async (error) => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error });

  expect(await deviceAuthenticator.authenticate('Unlock')).toBe('failure');
});

test('maps a rejected prompt to failure', async () => {
  jest.mocked(authenticateAsync).mockRejectedValue(new Error('MissingActivity'));

  expect(await deviceAuthenticator.authenticate('Unlock')).toBe('failure');
});
