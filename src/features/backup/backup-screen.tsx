import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileCog from 'lucide-react-native/icons/file-cog';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getLastRestoreTime } from '@/core/backup/replaced-data';
import { writeConfiguration } from '@/core/backup/write-backup';
import { useCoreQuery } from '@/features/common/use-core-query';
import { useShareFile } from '@/features/common/use-share-file';
import { ExportPartsSheet } from '@/features/export/export-parts-sheet';
import { useTransactionExport } from '@/features/export/use-transaction-export';
import { useServices } from '@/services/services-context';
import { ListCard } from '@/ui/card';
import { IconBadge } from '@/ui/icon-badge';
import { ListRow } from '@/ui/list-row';
import { useFormatter } from '@/ui/locale';
import { ProgressBar } from '@/ui/progress-bar';
import { Screen } from '@/ui/screen';
import { SectionHeader } from '@/ui/section-header';

import { BackupStatusCard } from './backup-status-card';

function ExportSection(): ReactNode {
  const services = useServices();
  const { t } = useTranslation();
  const transactionExport = useTransactionExport({ status: 'all' });
  const { shareFile } = useShareFile();

  function shareConfiguration(): void {
    void shareFile({
      baseName: 'farm-configuration',
      extension: 'json',
      write: (file) => writeConfiguration(services, file),
    });
  }

  return (
    <>
      <SectionHeader title={t('export.title')} />
      <ListCard>
        <ListRow
          title={t('export.transactions.title')}
          subtitle={t('export.transactions.subtitle')}
          leading={<IconBadge icon={FileSpreadsheet} tint="green" />}
          hasChevron
          onPress={transactionExport.startExport}
        >
          {transactionExport.isPending && (
            <ProgressBar label={t('export.writing')} fraction={transactionExport.fraction} />
          )}
        </ListRow>
        <ListRow
          title={t('export.configuration.title')}
          subtitle={t('export.configuration.subtitle')}
          leading={<IconBadge icon={FileCog} tint="blue" />}
          hasChevron
          onPress={shareConfiguration}
        />
      </ListCard>
      <ExportPartsSheet transactionExport={transactionExport} />
    </>
  );
}

function RestoreSection(): ReactNode {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatter();
  const { data: lastRestoreAt } = useCoreQuery(['backup', 'lastRestore'], getLastRestoreTime);
  return (
    <>
      <SectionHeader title={t('backup.restoreSection')} />
      <ListCard>
        <ListRow
          title={t('restore.backup.title')}
          subtitle={t('backup.restoreSubtitle')}
          leading={<IconBadge icon={ArchiveRestore} tint="clay" />}
          hasChevron
          onPress={() => router.navigate('/backup/restore')}
        />
        {lastRestoreAt && (
          <ListRow
            title={t('restore.undo.title')}
            subtitle={t('backup.undoSubtitle', { time: formatTimestamp(lastRestoreAt) })}
            leading={<IconBadge icon={Undo2} tint="slate" />}
            hasChevron
            onPress={() => router.navigate('/backup/undo')}
          />
        )}
      </ListCard>
    </>
  );
}

export function BackupScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('backup.title')}>
      <BackupStatusCard />
      <ExportSection />
      <RestoreSection />
    </Screen>
  );
}
