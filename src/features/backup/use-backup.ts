import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { type BackupStatus, getBackupStatus, setLastBackupTime } from '@/core/backup/backup-status';
import { writeBackup } from '@/core/backup/write-backup';
import { createSuccess, type Result } from '@/core/common/result';
import { useCommand } from '@/features/common/use-command';
import { useConfirm } from '@/features/common/use-confirm';
import { useCoreQuery } from '@/features/common/use-core-query';
import { useShareFile } from '@/features/common/use-share-file';
import type { Services } from '@/services/services';
import { useServices } from '@/services/services-context';

export type Backup = { startBackup: () => Promise<void>; isPending: boolean; fraction: number };

export function useBackupStatus(): UseQueryResult<BackupStatus> {
  return useCoreQuery(['backup', 'status'], getBackupStatus);
}

async function recordBackup(context: Services, timestamp: string): Promise<Result<void>> {
  return createSuccess(await setLastBackupTime(context, timestamp));
}

export function useBackup(): Backup {
  const services = useServices();
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { shareFile, isPending, fraction } = useShareFile();
  const recordCommand = useCommand(recordBackup, { successMessage: t('backup.recorded') });

  async function startBackup(): Promise<void> {
    const startedAt = services.clock.now().toISOString();
    const isShared = await shareFile({
      baseName: 'farm-backup',
      extension: 'json',
      write: (file, onProgress) => writeBackup(services, file, onProgress),
    });
    if (!isShared) return;
    // The share sheet does not report whether it was cancelled.
    const isSaved = await confirm({
      title: t('backup.question.title'),
      message: t('backup.question.message'),
      confirmLabel: t('backup.question.confirm'),
      cancelLabel: t('common.no'),
    });
    if (isSaved) await recordCommand.run(startedAt);
  }

  return { startBackup, isPending, fraction };
}
