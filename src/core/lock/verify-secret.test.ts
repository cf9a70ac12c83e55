import { createLockContext } from '@test/support/fake-lock-context';

import { setPin } from './set-pin';
import { getAttemptStatus, verifySecret } from './verify-secret';

const PIN = '048291';

async function createContextAfterFailures(failureCount: number) {
  const context = createLockContext('not-enrolled');
  const recoveryCode = await setPin(context, PIN);
  for (let index = 0; index < failureCount; index++) await verifySecret(context, 'pin', '000000');
  return { context, recoveryCode };
}

test('accepts the PIN on the fifth attempt and resets the count', async () => {
  const { context } = await createContextAfterFailures(4);

  expect(await verifySecret(context, 'pin', PIN)).toBe(true);
  expect(await getAttemptStatus(context)).toEqual({ remainingAttemptCount: 5, remainingWaitSeconds: 0 });
});

test('leaves one attempt after four failures', async () => {
  const { context } = await createContextAfterFailures(4);

  expect(await getAttemptStatus(context)).toEqual({ remainingAttemptCount: 1, remainingWaitSeconds: 0 });
});

test('starts a 60-second wait after five failures', async () => {
  const { context } = await createContextAfterFailures(5);

  expect(await getAttemptStatus(context)).toEqual({ remainingAttemptCount: 0, remainingWaitSeconds: 60 });
});

test('refuses the correct PIN 1 ms before the wait ends', async () => {
  const { context } = await createContextAfterFailures(5);
  context.clock.advanceTime(59_999);

  expect(await verifySecret(context, 'pin', PIN)).toBe(false);
});

test('accepts the correct PIN when the wait ends', async () => {
  const { context } = await createContextAfterFailures(5);
  context.clock.advanceTime(60_000);

  expect(await verifySecret(context, 'pin', PIN)).toBe(true);
});

test('starts another wait after five more failures', async () => {
  const { context } = await createContextAfterFailures(5);
  context.clock.advanceTime(60_000);

  for (let index = 0; index < 5; index++) await verifySecret(context, 'pin', '000000');

  expect((await getAttemptStatus(context)).remainingWaitSeconds).toBe(60);
});

test('restarts the wait when the clock moves back', async () => {
  const { context } = await createContextAfterFailures(5);
  context.clock.setTime('2020-01-01T00:00');
  await getAttemptStatus(context);

  context.clock.advanceTime(45_000);

  expect((await getAttemptStatus(context)).remainingWaitSeconds).toBe(15);
});

test('accepts the recovery code', async () => {
  const { context, recoveryCode } = await createContextAfterFailures(0);

  expect(await verifySecret(context, 'recoveryCode', recoveryCode)).toBe(true);
});

test('counts a wrong recovery code against the limit of the PIN', async () => {
  const { context, recoveryCode } = await createContextAfterFailures(4);

  await verifySecret(context, 'recoveryCode', PIN);

  expect(await verifySecret(context, 'recoveryCode', recoveryCode)).toBe(false);
  expect(await verifySecret(context, 'pin', PIN)).toBe(false);
});

test('counts an attempt that is interrupted before the comparison', async () => {
  const { context } = await createContextAfterFailures(0);
  context.cryptography.hashSha256 = () => Promise.reject(new Error('process ended'));

  await expect(verifySecret(context, 'pin', '000000')).rejects.toThrow('process ended');

  expect((await getAttemptStatus(context)).remainingAttemptCount).toBe(4);
});

test('does not compare a PIN when the attempt cannot be stored', async () => {
  const { context } = await createContextAfterFailures(0);
  const hashSha256 = jest.spyOn(context.cryptography, 'hashSha256');
  context.secureStorage.setItem = () => Promise.reject(new Error('write failed'));

  await expect(verifySecret(context, 'pin', PIN)).rejects.toThrow('write failed');

  expect(hashSha256).not.toHaveBeenCalled();
});
