import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { clearImportFlags, type FlaggedImport, listFlaggedImports } from '@/core/import/import-flags';
import { useCommand } from '@/features/common/use-command';
import { useConfirm } from '@/features/common/use-confirm';
import { useCoreQuery } from '@/features/common/use-core-query';
import { useProgress } from '@/features/common/use-progress';
import { Banner } from '@/ui/banner';
import { ProgressBar } from '@/ui/progress-bar';

/** For Duplicates review: offers to clear all the flags of each import that has more than one. */
export function FlaggedImports(): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { data: flaggedImports = [] } = useCoreQuery(['flaggedImports'], listFlaggedImports);
  const { fraction, onProgress, resetProgress } = useProgress();
  const clear = useCommand((context, batchId: string) => clearImportFlags(context, batchId, onProgress), {
    successMessage: (count) => t('import.flags.cleared', { count }),
  });

  async function confirmClear({ id, fileName, suspectedCount: count }: FlaggedImport): Promise<void> {
    const isConfirmed = await confirm({
      title: t('import.flags.clearTitle', { count }),
      message: t('import.flags.clearMessage', { fileName }),
      confirmLabel: t('import.flags.clearConfirm'),
    });
    if (!isConfirmed) return;
    resetProgress();
    await clear.run(id);
  }

  if (clear.isPending) return <ProgressBar label={t('import.flags.clearing')} fraction={fraction} />;
  return flaggedImports
    .filter(({ suspectedCount }) => suspectedCount > 1)
    .map((flaggedImport) => (
      <Banner
        key={flaggedImport.id}
        tone="info"
        icon={FileSpreadsheet}
        title={flaggedImport.fileName}
        message={t('import.flags.message', { count: flaggedImport.suspectedCount })}
        action={{ label: t('import.flags.clear'), onPress: () => confirmClear(flaggedImport) }}
      />
    ));
}
