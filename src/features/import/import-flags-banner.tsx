import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { clearImportFlags, findFlaggedImport, type FlaggedImport } from '@/core/import/import-flags';
import { useConfirm } from '@/features/common/use-confirm';
import { useCoreQuery } from '@/features/common/use-core-query';
import { useProgressCommand } from '@/features/common/use-progress-command';
import { Banner } from '@/ui/banner';
import { ProgressBar } from '@/ui/progress-bar';

/** For Duplicates review: offers to clear all the flags of the import `batchId`, if it has more than one. */
export function ImportFlagsBanner({ batchId }: { batchId: string }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { data: flaggedImport } = useCoreQuery(['flaggedImport', batchId], (context) =>
    findFlaggedImport(context, batchId),
  );
  const clearCommand = useProgressCommand(clearImportFlags, {
    successMessage: (count) => t('import.flags.cleared', { count }),
  });

  async function confirmClear({ fileName, suspectedCount: count }: FlaggedImport): Promise<void> {
    const isConfirmed = await confirm({
      title: t('import.flags.clearTitle', { count }),
      message: t('import.flags.clearMessage', { fileName }),
      confirmLabel: t('import.flags.clearConfirm'),
    });
    if (isConfirmed) await clearCommand.run(batchId);
  }

  if (clearCommand.isPending)
    return <ProgressBar label={t('import.flags.clearing')} fraction={clearCommand.fraction} />;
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
