import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { clearImportFlags, type FlaggedImport, findFlaggedImport } from '@/core/import/import-flags';
import { useCommand } from '@/features/common/use-command';
import { useConfirm } from '@/features/common/use-confirm';
import { useCoreQuery } from '@/features/common/use-core-query';
import { useProgress } from '@/features/common/use-progress';
import { Banner } from '@/ui/banner';
import { ProgressBar } from '@/ui/progress-bar';

/** For Duplicates review: offers to clear all the flags of the import `batchId`, if it has more than one. */
export function ImportFlagsBanner({ batchId }: { batchId: string }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { data: flaggedImport } = useCoreQuery(['flaggedImport', batchId], (context) =>
    findFlaggedImport(context, batchId),
  );
  const { fraction, onProgress, resetProgress } = useProgress();
  const clear = useCommand((context) => clearImportFlags(context, batchId, onProgress), {
    successMessage: (count) => t('import.flags.cleared', { count }),
  });

  async function confirmClear({ fileName, suspectedCount: count }: FlaggedImport): Promise<void> {
    const isConfirmed = await confirm({
      title: t('import.flags.clearTitle', { count }),
      message: t('import.flags.clearMessage', { fileName }),
      confirmLabel: t('import.flags.clearConfirm'),
    });
    if (!isConfirmed) return;
    resetProgress();
    await clear.run();
  }

  if (clear.isPending) return <ProgressBar label={t('import.flags.clearing')} fraction={fraction} />;
  if (!flaggedImport || flaggedImport.suspectedCount < 2) return null;
  return (
    <Banner
      tone="info"
      icon={FileSpreadsheet}
      title={flaggedImport.fileName}
      message={t('import.flags.message', { count: flaggedImport.suspectedCount })}
      action={{ label: t('import.flags.clear'), onPress: () => confirmClear(flaggedImport) }}
    />
  );
}
