import Ban from 'lucide-react-native/icons/ban';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CoreContext } from '@/core/common/context';
import type { Result } from '@/core/common/result';
import type { RecordStatus } from '@/db/tables/ledger';
import { useCommand } from '@/features/common/use-command';
import { useReconciledGuard } from '@/features/reconciliation/use-reconciled-guard';
import { Button } from '@/ui/button';

type StatusCommand = (context: CoreContext, id: string) => Promise<Result<void>>;

type EntryStatusButtonProps = {
  entry: { id: string; status: RecordStatus; transactionId: string | null };
  voidRecord: StatusCommand;
  restoreRecord: StatusCommand;
  voidConfirmation: { title: string; message: string };
};

/** Voids an active entry after a confirmation, and restores a void one. */
export function EntryStatusButton(props: EntryStatusButtonProps): ReactNode {
  const { t } = useTranslation();
  const { confirmVoid } = useReconciledGuard();
  const { entry, voidRecord, restoreRecord, voidConfirmation } = props;
  const voidCommand = useCommand(voidRecord, { successMessage: t('advances.voided') });
  const restoreCommand = useCommand(restoreRecord, { successMessage: t('advances.restored') });

  async function voidEntry(): Promise<void> {
    const isConfirmed = await confirmVoid(entry.transactionId, {
      ...voidConfirmation,
      confirmLabel: t('transactions.void.action'),
      isDestructive: true,
    });
    if (isConfirmed) await voidCommand.run(entry.id);
  }

  if (entry.status === 'void') {
    return (
      <Button
        icon={RotateCcw}
        label={t('transactions.restore.action')}
        isLoading={restoreCommand.isPending}
        onPress={() => restoreCommand.run(entry.id)}
      />
    );
  }
  return (
    <Button
      variant="danger"
      icon={Ban}
      label={t('transactions.void.action')}
      isLoading={voidCommand.isPending}
      onPress={voidEntry}
    />
  );
}
