import { useTranslation } from 'react-i18next';

import { type DatedAccounts, findAccountOpenedAfter } from '@/core/ledger/balance-effect';
import { listMasters } from '@/core/masters/master-records';
import { useConfirm } from '@/features/common/use-confirm';
import { useServices } from '@/services/services-context';

/** `savedMovement` is the record being edited, whose early date needs no second warning. */
type ConfirmEarlyDate = (movements: DatedAccounts[], savedMovement?: DatedAccounts) => Promise<boolean>;

/** Returns a function that asks before `movements` are saved with a date before an account's opening date. */
export function useEarlyDateConfirmation(): ConfirmEarlyDate {
  const { t } = useTranslation();
  const services = useServices();
  const confirm = useConfirm();
  return async (movements, savedMovement) => {
    const accounts = await listMasters(services, 'accounts');
    const [account] = movements.flatMap((movement) => findAccountOpenedAfter(movement, accounts) ?? []);
    const wasWarned = savedMovement && findAccountOpenedAfter(savedMovement, accounts) === account;
    if (!account || wasWarned) return true;
    return confirm({
      title: t('transactions.editor.beforeOpening.title'),
      message: t('transactions.editor.beforeOpening.message', {
        account: account.name,
        date: account.openingDate,
      }),
      confirmLabel: t('transactions.editor.saveAnyway'),
    });
  };
}
