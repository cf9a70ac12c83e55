import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createSuccess } from '@/core/common/result';
import { type ExportPart, listExportParts } from '@/core/export/export-parts';
import { writeTransactionsCsv } from '@/core/export/transactions-csv';
import { IMPORT_LIMITS } from '@/core/import/limits';
import type { TransactionFilter } from '@/core/ledger/transaction-filter';
import { useCommand } from '@/features/common/use-command';
import { useShareFile } from '@/features/common/use-share-file';
import { useServices } from '@/services/services-context';
import { useToast } from '@/ui/toast';

const BASE_NAME = 'farm-transactions';

export type TransactionExport = {
  /** Shares the file, or sets `parts` if it would exceed the import limit. */
  startExport: () => void;
  parts: ExportPart[] | null;
  /** The indexes of the parts whose share sheet has been opened. */
  sharedIndexes: number[];
  shareAllRows: () => void;
  sharePart: (partIndex: number) => void;
  closeParts: () => void;
  isPending: boolean;
  fraction: number;
};

export function useTransactionExport(filter: TransactionFilter): TransactionExport {
  const services = useServices();
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { shareFile, isPending, fraction } = useShareFile();
  const [parts, setParts] = useState<ExportPart[] | null>(null);
  const [sharedIndexes, setSharedIndexes] = useState<number[]>([]);

  function shareRows(baseName: string, range?: ExportPart): Promise<boolean | undefined> {
    return shareFile({
      baseName,
      extension: 'csv',
      write: (file, onProgress) => writeTransactionsCsv(services, { filter, range }, file, onProgress),
    });
  }

  async function sharePart(partIndex: number): Promise<void> {
    const isShared = await shareRows(
      `${BASE_NAME}-part-${partIndex + 1}-of-${parts?.length}`,
      parts?.[partIndex],
    );
    if (isShared) setSharedIndexes((indexes) => [...indexes, partIndex]);
  }

  function offerParts(newParts: ExportPart[]): void {
    if (newParts.length === 0) return showToast({ tone: 'error', message: t('export.empty') });
    if (newParts.length === 1) return void shareRows(BASE_NAME);
    setSharedIndexes([]);
    setParts(newParts);
  }

  const listPartsCommand = useCommand(
    async (context) => createSuccess(await listExportParts(context, filter, IMPORT_LIMITS)),
    {
      isSaved: () => false,
      onSuccess: offerParts,
      onFailure: () => showToast({ tone: 'error', message: t('errors.fileWriteFailed') }),
    },
  );

  return {
    startExport: () => void listPartsCommand.run(),
    parts,
    sharedIndexes,
    shareAllRows: () => void shareRows(BASE_NAME),
    sharePart: (partIndex) => void sharePart(partIndex),
    closeParts: () => setParts(null),
    isPending,
    fraction,
  };
}
