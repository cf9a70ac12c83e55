import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TransactionFilter } from '@/core/ledger/transaction-filter';
import { Chip } from '@/ui/chip';

import { ExportPartsSheet } from './export-parts-sheet';
import { useTransactionExport } from './use-transaction-export';

export function HistoryExportButton({ filter }: { filter: TransactionFilter }): ReactNode {
  const { t } = useTranslation();
  const transactionExport = useTransactionExport(filter);
  const { startExport, isPending } = transactionExport;
  return (
    <>
      <Chip label={t('export.title')} icon={Share} isDisabled={isPending} onPress={startExport} />
      <ExportPartsSheet transactionExport={transactionExport} />
    </>
  );
}
