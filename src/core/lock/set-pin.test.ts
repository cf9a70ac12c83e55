import { createLockContext } from '@test/support/fake-lock-context';

import { readPinRecord } from './pin-record';
import { setPin } from './set-pin';
import { verifySecret } from './verify-secret';

test('stores neither the PIN nor the recovery code', async () => {
  const context = createLockContext();

  const recoveryCode = await setPin(context, '482913');

  const storedText = [...context.secureStorage.values.values()].join();
  expect(storedText).not.toContain('482913');
  expect(storedText).not.toContain(recoveryCode);
});

test('stores a different hash each time the same PIN is set', async () => {
  const context = createLockContext();
  await setPin(context, '482913');
  const firstRecord = await readPinRecord(context);

  await setPin(context, '482913');

  expect((await readPinRecord(context)).pinHash).not.toBe(firstRecord.pinHash);
});

test('invalidates the previous PIN and recovery code', async () => {
  const context = createLockContext();
  const previousCode = await setPin(context, '111111');

  await setPin(context, '222222');

  expect(await verifySecret(context, 'pin', '111111')).toBe(false);
  expect(await verifySecret(context, 'recoveryCode', previousCode)).toBe(false);
});

test('builds a 12-digit recovery code from bytes below 250 only', async () => {
  const context = createLockContext();
  let callCount = 0;
  context.cryptography.getRandomBytes = (byteCount) =>
    new Uint8Array(byteCount).fill(callCount++ % 2 ? 249 : 250);

  expect(await setPin(context, '482913')).toBe('999999999999');
});

test.each(['12345', '1234567', '12345a', '१२३४५६', ''])('rejects the PIN %j', async (pin) => {
  await expect(setPin(createLockContext(), pin)).rejects.toThrow(RangeError);
});
