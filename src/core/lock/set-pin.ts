import type { Cryptography } from '@/core/common/devices/cryptography';

import type { LockContext } from './lock-context';
import { hashSecret, writePinRecord } from './pin-record';

export const PIN_LENGTH = 6;
export const RECOVERY_CODE_LENGTH = 12;
const SALT_LENGTH = 40;
/** The largest multiple of 10 that a byte can hold. Bytes from here up would favour the digits 0 to 5. */
const UNBIASED_BYTE_LIMIT = 250;

function generateDigits(cryptography: Cryptography, digitCount: number): string {
  let digits = '';
  while (digits.length < digitCount) {
    for (const byte of cryptography.getRandomBytes(digitCount - digits.length)) {
      if (byte < UNBIASED_BYTE_LIMIT) digits += byte % 10;
    }
  }
  return digits;
}

/** Replaces any PIN and recovery code. Returns the new recovery code, of which only a hash is stored. */
export async function setPin(context: LockContext, pin: string): Promise<string> {
  if (pin.length !== PIN_LENGTH || !/^\d+$/.test(pin)) {
    throw new RangeError(`pin must be ${PIN_LENGTH} ASCII digits, received ${pin.length} characters`);
  }
  const salt = generateDigits(context.cryptography, SALT_LENGTH);
  const recoveryCode = generateDigits(context.cryptography, RECOVERY_CODE_LENGTH);
  await writePinRecord(context, {
    salt,
    pinHash: await hashSecret(context, salt, pin),
    recoveryCodeHash: await hashSecret(context, salt, recoveryCode),
    isDeviceLockTrusted: await context.authenticator.isEnrolled(),
    failedAttemptCount: 0,
    waitStartedAt: null,
  });
  return recoveryCode;
}
