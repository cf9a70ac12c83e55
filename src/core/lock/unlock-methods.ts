import type { LockContext } from './lock-context';
import { deletePinRecord, readPinRecord, writePinRecord } from './pin-record';

/** With neither, the user has to create a PIN. */
export interface UnlockMethods {
  hasPin: boolean;
  hasTrustedDeviceLock: boolean;
}

/** Also records a missing device lock, so that one added later is not trusted before the PIN is entered. */
export async function resolveUnlockMethods(context: LockContext): Promise<UnlockMethods> {
  const [record, isEnrolled] = await Promise.all([
    readPinRecord(context),
    context.authenticator.isEnrolled(),
  ]);
  if (record === null) return { hasPin: false, hasTrustedDeviceLock: isEnrolled };

  if (record.isDeviceLockTrusted && !isEnrolled) {
    await writePinRecord(context, { ...record, isDeviceLockTrusted: false });
  }
  return { hasPin: true, hasTrustedDeviceLock: isEnrolled && record.isDeviceLockTrusted };
}

/** Returns `false`, and keeps the PIN, if no trusted device lock would remain. */
export async function removePin(context: LockContext): Promise<boolean> {
  const { hasTrustedDeviceLock } = await resolveUnlockMethods(context);
  if (hasTrustedDeviceLock) await deletePinRecord(context);
  return hasTrustedDeviceLock;
}

export type AuthenticationOutcome =
  { next: 'authenticated' | 'retryPrompt' | 'createPin' } | { next: 'enterPin'; canRetryPrompt: boolean };

/** Shows the device prompt if the device lock is trusted. A failed prompt never leads to `createPin`. */
export async function startAuthentication(
  context: LockContext,
  promptMessage: string,
): Promise<AuthenticationOutcome> {
  const { hasPin, hasTrustedDeviceLock } = await resolveUnlockMethods(context);
  if (hasTrustedDeviceLock && (await context.authenticator.authenticate(promptMessage)) === 'success') {
    return { next: 'authenticated' };
  }
  if (hasPin) return { next: 'enterPin', canRetryPrompt: hasTrustedDeviceLock };
  return { next: hasTrustedDeviceLock ? 'retryPrompt' : 'createPin' };
}
