import type { LockContext } from './lock-context';
import { DEFAULT_LOCK_TIMEOUT_MINUTES, setLockTimeout } from './lock-timeout';
import { deletePinRecord } from './pin-record';

/** For an install with no organisation. The iOS keychain outlives an uninstall and would keep the old PIN. */
export async function resetLock(context: LockContext): Promise<void> {
  await deletePinRecord(context);
  await setLockTimeout(context, DEFAULT_LOCK_TIMEOUT_MINUTES);
}
