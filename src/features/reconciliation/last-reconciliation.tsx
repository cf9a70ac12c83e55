import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { undoLastReconciliation } from '@/core/reconciliation/finish-reconciliation';
import type { ReconciliationSummary } from '@/core/reconciliation/reconciliation-summary';
import type { Reconciliation } from '@/db/tables/reconciliation';
import { useCommand } from '@/features/common/use-command';
import { useConfirm } from '@/features/common/use-confirm';
import { Amount } from '@/ui/amount';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { KeyValueRow } from '@/ui/key-value-row';
import { useFormatter } from '@/ui/locale';
import { SectionHeader } from '@/ui/section-header';

/** Shown while the reconciled transactions no longer add up to the last reconciled balance. */
export function ChangedBalanceBanner({ summary }: { summary: ReconciliationSummary }): ReactNode {
  const { t } = useTranslation();
  const { lastReconciliation, changeSinceReconciliation: change } = summary;
  if (!lastReconciliation || change === 0) return null;
  return (
    <Banner
      title={t('reconciliation.last.changedTitle', { date: lastReconciliation.date })}
      message={t(change > 0 ? 'reconciliation.last.changedUp' : 'reconciliation.last.changedDown', {
        amount: Math.abs(change),
      })}
    />
  );
}

export function LastReconciliationSection({ reconciliation }: { reconciliation: Reconciliation }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const confirm = useConfirm();
  const { accountId, date, balance } = reconciliation;
  const undoCommand = useCommand((context) => undoLastReconciliation(context, accountId), {
    successMessage: t('reconciliation.last.undone'),
  });

  async function confirmAndUndo(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('reconciliation.last.undoTitle', { date }),
      message: t('reconciliation.last.undoMessage'),
      confirmLabel: t('common.undo'),
      isDestructive: true,
    });
    if (isConfirmed) await undoCommand.run();
  }

  return (
    <>
      <SectionHeader title={t('reconciliation.last.title')} />
      <Card>
        <KeyValueRow label={t('reconciliation.last.date')} value={formatDate(date)} />
        <KeyValueRow label={t('reconciliation.last.balance')} value={<Amount amount={balance} />} />
        <Button
          variant="danger"
          icon={Undo2}
          label={t('reconciliation.last.undo')}
          isLoading={undoCommand.isPending}
          onPress={confirmAndUndo}
        />
      </Card>
    </>
  );
}
