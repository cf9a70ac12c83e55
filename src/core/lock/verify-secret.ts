import type { LockContext } from './lock-context';
import { hashSecret, type PinRecord, readPinRecord, writePinRecord } from './pin-record';

const MAX_ATTEMPT_COUNT = 5;
const WAIT_MILLISECONDS = 60_000;

export type SecretKind = 'pin' | 'recoveryCode';

export interface AttemptStatus {
  remainingAttemptCount: number;
  /** 0 when an attempt is allowed now. */
  remainingWaitSeconds: number;
}

/** Reads the record with an elapsed wait cleared. */
async function readCurrentRecord(context: LockContext): Promise<PinRecord> {
  const record = await readPinRecord(context);
  if (record === null) throw new Error('secureStorage holds no PIN record to verify against');
  if (record.waitStartedAt === null) return record;

  const now = context.clock.now().getTime();
  if (now < record.waitStartedAt) {
    // The clock moved back. Restarting the wait neither skips it nor stretches it until the clock catches up.
    const restartedRecord = { ...record, waitStartedAt: now };
    await writePinRecord(context, restartedRecord);
    return restartedRecord;
  }
  const hasWaitElapsed = now - record.waitStartedAt >= WAIT_MILLISECONDS;
  return hasWaitElapsed ? { ...record, failedAttemptCount: 0, waitStartedAt: null } : record;
}

export async function getAttemptStatus(context: LockContext): Promise<AttemptStatus> {
  const { failedAttemptCount, waitStartedAt } = await readCurrentRecord(context);
  const remainingWaitMilliseconds =
    waitStartedAt === null ? 0 : waitStartedAt + WAIT_MILLISECONDS - context.clock.now().getTime();
  return {
    remainingAttemptCount: MAX_ATTEMPT_COUNT - failedAttemptCount,
    remainingWaitSeconds: Math.ceil(remainingWaitMilliseconds / 1000),
  };
}

/** The PIN and the recovery code share one attempt limit. During the wait, every `secret` is refused. */
export async function verifySecret(context: LockContext, kind: SecretKind, secret: string): Promise<boolean> {
  const record = await readCurrentRecord(context);
  if (record.waitStartedAt !== null) return false;

  // The attempt is stored as failed before the comparison, so that ending the process does not undo it.
  const failedAttemptCount = record.failedAttemptCount + 1;
  const waitStartedAt = failedAttemptCount >= MAX_ATTEMPT_COUNT ? context.clock.now().getTime() : null;
  await writePinRecord(context, { ...record, failedAttemptCount, waitStartedAt });

  const expectedHash = kind === 'pin' ? record.pinHash : record.recoveryCodeHash;
  if ((await hashSecret(context, record.salt, secret)) !== expectedHash) return false;

  const isDeviceLockTrusted = await context.authenticator.isEnrolled();
  await writePinRecord(context, { ...record, failedAttemptCount: 0, isDeviceLockTrusted });
  return true;
}
