import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { IconBadge } from '@/ui/icon-badge';
import { useFormatter } from '@/ui/locale';
import { ProgressBar } from '@/ui/progress-bar';
import { Skeleton } from '@/ui/skeleton';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { createStyles } from '@/ui/theme/create-styles';

import { describeBackupAge } from './describe-backup-age';
import { useBackup, useBackupStatus } from './use-backup';

const BADGE_SIZE = 48;

function StatusLine(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatter();
  const { data: status, isPending } = useBackupStatus();
  if (isPending) return <Skeleton height={BADGE_SIZE} />;

  const isCurrent = Boolean(status?.lastBackupAt) && !status?.isOverdue;
  return (
    <Row gap="md">
      <IconBadge
        icon={isCurrent ? ShieldCheck : ShieldAlert}
        tint={isCurrent ? 'green' : 'amber'}
        size={BADGE_SIZE}
      />
      <View style={styles.statusText}>
        <Text variant="section" role="heading">
          {status ? describeBackupAge(t, status) : t('backup.age.unknown')}
        </Text>
        {status?.lastBackupAt && <Text variant="secondary">{formatTimestamp(status.lastBackupAt)}</Text>}
      </View>
    </Row>
  );
}

/** The button does not depend on the status query, so a backup is possible even when that fails. */
export function BackupStatusCard(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { startBackup, isPending, fraction } = useBackup();
  return (
    <Card>
      <Column>
        <StatusLine />
        <Text variant="secondary">{t('backup.explanation')}</Text>
        <View style={styles.action}>
          {isPending ? (
            <ProgressBar label={t('backup.writing')} fraction={fraction} />
          ) : (
            <Button label={t('backup.backUpNow')} onPress={startBackup} />
          )}
        </View>
      </Column>
    </Card>
  );
}

const useStyles = createStyles(() => ({
  statusText: { flex: 1 },
  action: { minHeight: 52, justifyContent: 'center' },
}));
