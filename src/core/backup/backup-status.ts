import { listAuditEntries } from '@/core/common/audit';
import {
  convertToCalendarDate,
  countDaysBetween,
  getToday,
  MILLISECONDS_PER_DAY,
} from '@/core/common/calendar-date';
import type { CoreContext } from '@/core/common/context';
import type { KeyValueStorage } from '@/core/common/devices/key-value-storage';
import { requireOrganisation } from '@/core/settings/organisation';

const REMINDER_DAY_COUNT = 7;

const STORAGE_KEY = 'lastBackupAt';

export interface BackupContext extends CoreContext {
  preferenceStorage: KeyValueStorage;
}

export interface BackupStatus {
  /** The time of the last backup that the user confirmed as saved. */
  lastBackupAt: string | null;
  /** Calendar days since `lastBackupAt`. */
  ageDayCount: number | null;
  isOverdue: boolean;
}

/** A null `timestamp` records that the current data has no backup. */
export function setLastBackupTime(
  { preferenceStorage }: BackupContext,
  timestamp: string | null,
): Promise<void> {
  return timestamp
    ? preferenceStorage.setItem(STORAGE_KEY, timestamp)
    : preferenceStorage.removeItem(STORAGE_KEY);
}

async function hasEntries({ database }: CoreContext): Promise<boolean> {
  const row = await database
    .selectNoFrom(({ or, exists, selectFrom }) =>
      or([exists(selectFrom('transactions').select('id')), exists(selectFrom('attendance').select('id'))]).as(
        'hasEntries',
      ),
    )
    .executeTakeFirstOrThrow();
  return Boolean(row.hasEntries);
}

export async function getBackupStatus(context: BackupContext): Promise<BackupStatus> {
  const lastBackupAt = await context.preferenceStorage.getItem(STORAGE_KEY);
  const startTime = new Date(lastBackupAt ?? (await requireOrganisation(context)).createdAt);
  const isOld =
    context.clock.now().getTime() - startTime.getTime() > REMINDER_DAY_COUNT * MILLISECONDS_PER_DAY;
  if (lastBackupAt === null) {
    return { lastBackupAt, ageDayCount: null, isOverdue: isOld && (await hasEntries(context)) };
  }
  const ageDayCount = countDaysBetween(convertToCalendarDate(startTime), getToday(context.clock));
  // A backup dated in the future, by a wrong clock, must not silence the reminder until that date.
  return { lastBackupAt, ageDayCount, isOverdue: isOld || ageDayCount < 0 };
}

/** True when the record `entityId` has an audit entry that no backup holds. */
export async function hasChangedSinceBackup(context: BackupContext, entityId: string): Promise<boolean> {
  const lastBackupAt = (await context.preferenceStorage.getItem(STORAGE_KEY)) ?? '';
  return (await listAuditEntries(context, entityId)).some(({ at }) => at > lastBackupAt);
}
