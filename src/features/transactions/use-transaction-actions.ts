import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { CoreContext } from '@/core/common/context';
import type { Result } from '@/core/common/result';
import { restoreLabourTransaction, voidLabourTransaction } from '@/core/labour/labour-transactions';
import { isOwnedByLabour, restoreTransaction, voidTransaction } from '@/core/ledger/transaction-commands';
import { findTransactionDetail } from '@/core/ledger/transaction-detail';
import type { TransactionView } from '@/core/ledger/transaction-views';
import { useCommand } from '@/features/common/use-command';
import { useReconciledGuard } from '@/features/reconciliation/use-reconciled-guard';
import { useServices } from '@/services/services-context';

import { getTransactionEditorHref, getTransactionHref } from './transaction-hrefs';
import { getTransactionTitle } from './transaction-row';

type TransactionActions = {
  openEditor: (transaction: TransactionView) => Promise<void>;
  confirmAndVoid: (transaction: TransactionView) => Promise<void>;
  restore: (transaction: TransactionView) => Promise<unknown>;
  isPending: boolean;
};

export function openTransaction(id: string): void {
  router.navigate(getTransactionHref(id));
}

function voidBySource(context: CoreContext, transaction: TransactionView): Promise<Result<void>> {
  const command = isOwnedByLabour(transaction) ? voidLabourTransaction : voidTransaction;
  return command(context, transaction.id);
}

function restoreBySource(context: CoreContext, transaction: TransactionView): Promise<Result<void>> {
  const command = isOwnedByLabour(transaction) ? restoreLabourTransaction : restoreTransaction;
  return command(context, transaction.id);
}

/** The edit, void and restore actions of every screen that lists transactions. */
export function useTransactionActions(): TransactionActions {
  const { t } = useTranslation();
  const services = useServices();
  const { confirmEdit, confirmVoid } = useReconciledGuard();
  const voidCommand = useCommand(voidBySource, {
    successMessage: t('transactions.void.done'),
  });
  const restoreCommand = useCommand(restoreBySource, {
    successMessage: t('transactions.restore.done'),
  });

  async function openEditor({ id }: TransactionView): Promise<void> {
    if (await confirmEdit(id)) router.navigate(getTransactionEditorHref({ id }));
  }

  async function confirmAndVoid(shownTransaction: TransactionView): Promise<void> {
    // Directly after an edit, the screen still shows the previous amount.
    const transaction = (await findTransactionDetail(services, shownTransaction.id)) ?? shownTransaction;
    const isConfirmed = await confirmVoid(transaction.id, {
      title: t('transactions.void.title'),
      message: t(
        transaction.source === 'payroll' ? 'transactions.void.wageMessage' : 'transactions.void.message',
        {
          name: transaction.personName ?? '',
          title: getTransactionTitle(t, transaction),
          amount: transaction.amount,
        },
      ),
      confirmLabel: t('transactions.void.action'),
      isDestructive: true,
    });
    if (isConfirmed) await voidCommand.run(transaction);
  }

  return {
    openEditor,
    confirmAndVoid,
    restore: restoreCommand.run,
    isPending: voidCommand.isPending || restoreCommand.isPending,
  };
}
