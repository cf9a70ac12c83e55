import { createLockContext } from '@test/support/fake-lock-context';

import { getLockTimeout, setLockTimeout } from './lock-timeout';
import { resetLock } from './reset-lock';
import { setPin } from './set-pin';
import { removePin, resolveUnlockMethods, startAuthentication } from './unlock-methods';
import { verifySecret } from './verify-secret';

const PIN = '482913';

async function createContextWithLaterDeviceLock() {
  const context = createLockContext('not-enrolled');
  await setPin(context, PIN);
  context.authenticator.result = 'success';
  return context;
}

test('finds no method on a phone with no lock and no PIN', async () => {
  const methods = await resolveUnlockMethods(createLockContext('not-enrolled'));

  expect(methods).toEqual({ hasPin: false, hasTrustedDeviceLock: false });
});

test('trusts a device lock that existed when the PIN was set', async () => {
  const context = createLockContext();
  await setPin(context, PIN);

  expect(await resolveUnlockMethods(context)).toEqual({ hasPin: true, hasTrustedDeviceLock: true });
});

test('does not trust a device lock added after the PIN', async () => {
  const context = await createContextWithLaterDeviceLock();

  expect((await resolveUnlockMethods(context)).hasTrustedDeviceLock).toBe(false);
});

test('trusts a later device lock once the PIN is entered', async () => {
  const context = await createContextWithLaterDeviceLock();

  await verifySecret(context, 'pin', PIN);

  expect((await resolveUnlockMethods(context)).hasTrustedDeviceLock).toBe(true);
});

test('does not trust a later device lock because of a PIN entered before it existed', async () => {
  const context = createLockContext('not-enrolled');
  await setPin(context, PIN);
  await verifySecret(context, 'pin', PIN);

  context.authenticator.result = 'success';

  expect((await resolveUnlockMethods(context)).hasTrustedDeviceLock).toBe(false);
});

test('does not trust a device lock that was removed and added again', async () => {
  const context = createLockContext();
  await setPin(context, PIN);
  context.authenticator.result = 'not-enrolled';
  await resolveUnlockMethods(context);

  context.authenticator.result = 'success';

  expect((await resolveUnlockMethods(context)).hasTrustedDeviceLock).toBe(false);
});

test('removes the PIN when a trusted device lock remains', async () => {
  const context = createLockContext();
  await setPin(context, PIN);

  expect(await removePin(context)).toBe(true);
  expect((await resolveUnlockMethods(context)).hasPin).toBe(false);
});

test('keeps the PIN when it is the only trusted method', async () => {
  const context = await createContextWithLaterDeviceLock();

  expect(await removePin(context)).toBe(false);
  expect((await resolveUnlockMethods(context)).hasPin).toBe(true);
});

test('clears the PIN and the timeout of an earlier install', async () => {
  const context = createLockContext();
  await setPin(context, PIN);
  await setLockTimeout(context, 30);

  await resetLock(context);

  expect((await resolveUnlockMethods(context)).hasPin).toBe(false);
  expect(await getLockTimeout(context)).toBe(5);
});

test.each([
  ['success', false, { next: 'authenticated' }],
  ['success', true, { next: 'authenticated' }],
  ['failure', false, { next: 'retryPrompt' }],
  ['failure', true, { next: 'enterPin', canRetryPrompt: true }],
  ['not-enrolled', false, { next: 'createPin' }],
  ['not-enrolled', true, { next: 'enterPin', canRetryPrompt: false }],
])('follows the device result %s (hasPin: %s) with %j', async (result, hasPin, expected) => {
  const context = createLockContext(result);
  if (hasPin) await setPin(context, PIN);

  expect(await startAuthentication(context, 'Unlock')).toEqual(expected);
});

test('shows no prompt for a device lock that is not trusted', async () => {
  const context = await createContextWithLaterDeviceLock();

  expect(await startAuthentication(context, 'Unlock')).toEqual({ next: 'enterPin', canRetryPrompt: false });
  expect(context.authenticator.authenticate).not.toHaveBeenCalled();
});
