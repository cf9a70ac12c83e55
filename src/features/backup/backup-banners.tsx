import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { hasChangedSinceBackup } from '@/core/backup/backup-status';
import { useCoreQuery } from '@/features/common/use-core-query';
import { Banner } from '@/ui/banner';
import { Card } from '@/ui/card';
import { ProgressBar } from '@/ui/progress-bar';

import { describeBackupAge } from './describe-backup-age';
import { useBackup, useBackupStatus } from './use-backup';

function BackupBanner({ message, tone }: { message: string; tone: 'warning' | 'info' }): ReactNode {
  const { t } = useTranslation();
  const { startBackup, isPending, fraction } = useBackup();
  if (isPending) {
    return (
      <Card>
        <ProgressBar label={t('backup.writing')} fraction={fraction} />
      </Card>
    );
  }
  const action = { label: t('backup.backUp'), onPress: startBackup };
  return <Banner tone={tone} icon={ShieldAlert} message={message} action={action} />;
}

export function BackupReminder(): ReactNode {
  const { t } = useTranslation();
  const { data: status } = useBackupStatus();
  return status?.isOverdue && <BackupBanner tone="warning" message={describeBackupAge(t, status)} />;
}

/** For a paid run. It stays until a backup holds the payment. */
export function PaydayBackupOffer({ payrollRunId }: { payrollRunId: string }): ReactNode {
  const { t } = useTranslation();
  const { data: isOffered } = useCoreQuery(['backup', 'changed', payrollRunId], (context) =>
    hasChangedSinceBackup(context, payrollRunId),
  );
  return isOffered && <BackupBanner tone="info" message={t('backup.paydayOffer')} />;
}
