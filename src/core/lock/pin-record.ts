import type { LockContext } from './lock-context';

const STORAGE_KEY = 'lock.pin';

/** Stored as one value, so that an interrupted write cannot pair a hash with another salt. */
export interface PinRecord {
  salt: string;
  pinHash: string;
  recoveryCodeHash: string;
  /** False while a device lock may have been added by someone who does not know the PIN. */
  isDeviceLockTrusted: boolean;
  failedAttemptCount: number;
  /** Epoch milliseconds at which the last allowed attempt failed. */
  waitStartedAt: number | null;
}

export async function readPinRecord(context: LockContext): Promise<PinRecord | null> {
  const json = await context.secureStorage.getItem(STORAGE_KEY);
  return json === null ? null : (JSON.parse(json) as PinRecord);
}

export function writePinRecord(context: LockContext, record: PinRecord): Promise<void> {
  return context.secureStorage.setItem(STORAGE_KEY, JSON.stringify(record));
}

export function deletePinRecord(context: LockContext): Promise<void> {
  return context.secureStorage.removeItem(STORAGE_KEY);
}

export function hashSecret(context: LockContext, salt: string, secret: string): Promise<string> {
  return context.cryptography.hashSha256(`${salt}:${secret}`);
}
