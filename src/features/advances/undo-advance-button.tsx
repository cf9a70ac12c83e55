import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AdvanceView, RecoveryView } from '@/core/labour/advances/advance-details';
import {
  cancelAdvance,
  findCancellationError,
  restoreAdvance,
  voidAdvance,
} from '@/core/labour/advances/advance-lifecycle';
import { useCommand } from '@/features/common/use-command';
import { useReconciledGuard } from '@/features/reconciliation/use-reconciled-guard';
import { translateError } from '@/i18n/translate-error';
import { Button } from '@/ui/button';
import { Text } from '@/ui/text';

import { EntryStatusButton } from './entry-status-button';

type UndoAdvanceButtonProps = { advance: AdvanceView; recoveries: RecoveryView[] };

/** Void or Restore for an advance with no recovery, and otherwise "Cancel advance" or the reason against it. */
export function UndoAdvanceButton({ advance, recoveries }: UndoAdvanceButtonProps): ReactNode {
  const { t } = useTranslation();
  const { confirmVoid } = useReconciledGuard();
  const cancelCommand = useCommand(cancelAdvance, { successMessage: t('advances.detail.cancelled') });

  async function confirmCancellation(): Promise<void> {
    const isConfirmed = await confirmVoid(advance.transactionId, {
      title: t('advances.detail.cancelTitle'),
      message: t('advances.detail.cancelMessage', { amount: advance.recoveredAmount }),
      confirmLabel: t('advances.detail.cancel'),
      cancelLabel: t('common.no'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await cancelCommand.run({
      id: advance.id,
      reason: t('advances.detail.refundReason', { date: advance.date }),
    });
  }

  if (recoveries.length === 0) {
    return (
      <EntryStatusButton
        entry={advance}
        voidRecord={voidAdvance}
        restoreRecord={restoreAdvance}
        voidConfirmation={{
          title: t('advances.detail.voidTitle'),
          message: t('advances.detail.voidMessage'),
        }}
      />
    );
  }
  const error = findCancellationError(recoveries);
  if (error)
    return <Text variant="secondary">{`${t('advances.detail.mistake')} ${translateError(t, error)}`}</Text>;
  return (
    <Button
      variant="danger"
      label={t('advances.detail.cancel')}
      isLoading={cancelCommand.isPending}
      onPress={confirmCancellation}
    />
  );
}
