import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { restoreTransaction, voidTransaction } from '@/core/ledger/transaction-commands';
import type { TransactionView } from '@/core/ledger/transaction-views';
import { useCommand } from '@/features/common/use-command';
import { useConfirm } from '@/features/common/use-confirm';

import { getTransactionTitle } from './transaction-row';

type TransactionActions = {
  openEditor: (transaction: TransactionView) => void;
  confirmAndVoid: (transaction: TransactionView) => Promise<void>;
  restore: (transaction: TransactionView) => Promise<unknown>;
  isPending: boolean;
};

export function openTransaction(id: string): void {
  router.push({ pathname: '/transactions/[id]', params: { id } });
}

/** The edit, void and restore actions of every screen that lists transactions. */
export function useTransactionActions(): TransactionActions {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const voidCommand = useCommand((context, { id }: TransactionView) => voidTransaction(context, id), {
    successMessage: t('transactions.void.done'),
  });
  const restoreCommand = useCommand((context, { id }: TransactionView) => restoreTransaction(context, id), {
    successMessage: t('transactions.restore.done'),
  });

  function openEditor({ id }: TransactionView): void {
    router.push({ pathname: '/transactions/edit', params: { id } });
  }

  async function confirmAndVoid(transaction: TransactionView): Promise<void> {
    const isConfirmed = await confirm({
      title: t('transactions.void.title'),
      message: t('transactions.void.message', {
        title: getTransactionTitle(t, transaction),
        amount: transaction.amount,
      }),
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
