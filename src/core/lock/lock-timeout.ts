import type { LockContext } from './lock-context';

const STORAGE_KEY = 'lock.timeoutMinutes';

/** None is 0: the file picker and the share sheet put the app in the background. */
export const LOCK_TIMEOUT_OPTIONS = [1, 2, 5, 15, 30] as const;
export type LockTimeoutMinutes = (typeof LOCK_TIMEOUT_OPTIONS)[number];
export const DEFAULT_LOCK_TIMEOUT_MINUTES: LockTimeoutMinutes = 5;

export async function getLockTimeout(context: LockContext): Promise<LockTimeoutMinutes> {
  const storedMinutes = Number(await context.secureStorage.getItem(STORAGE_KEY));
  return LOCK_TIMEOUT_OPTIONS.find((minutes) => minutes === storedMinutes) ?? DEFAULT_LOCK_TIMEOUT_MINUTES;
}

export function setLockTimeout(context: LockContext, minutes: LockTimeoutMinutes): Promise<void> {
  return context.secureStorage.setItem(STORAGE_KEY, String(minutes));
}
