import type { TFunction } from 'i18next';

import type { BackupStatus } from '@/core/backup/backup-status';

export function describeBackupAge(t: TFunction, { ageDayCount }: BackupStatus): string {
  if (ageDayCount === null) return t('backup.age.never');
  if (ageDayCount < 0) return t('backup.age.future');
  return ageDayCount === 0 ? t('backup.age.today') : t('backup.age.days', { count: ageDayCount });
}
