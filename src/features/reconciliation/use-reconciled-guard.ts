import { useTranslation } from 'react-i18next';

import { listReconciliationStatuses } from '@/core/reconciliation/reconciliation-status';
import { type ConfirmOptions, useConfirm } from '@/features/common/use-confirm';
import { useServices } from '@/services/services-context';

type ReconciledGuard = {
  /** Resolves to true without asking unless the transaction is reconciled. */
  confirmEdit: (transactionId: string | null) => Promise<boolean>;
  /** Asks `request`, with a further warning if the transaction is reconciled. */
  confirmVoid: (transactionId: string | null, request: ConfirmOptions) => Promise<boolean>;
};

/** The questions that precede a change to a transaction. A null id is a record without a transaction. */
export function useReconciledGuard(): ReconciledGuard {
  const { t } = useTranslation();
  const services = useServices();
  const confirm = useConfirm();

  async function findWarning(transactionId: string | null, action: 'edit' | 'void'): Promise<string | null> {
    if (transactionId === null) return null;
    const sides = await listReconciliationStatuses(services, transactionId);
    const side = sides.find(({ reconciliationStatus }) => reconciliationStatus === 'reconciled');
    if (!side?.reconciledDate) return null;
    const params = { account: side.accountName, date: side.reconciledDate };
    return `${t('reconciliation.warning.message', params)} ${t(`reconciliation.warning.${action}`)}`;
  }

  return {
    async confirmEdit(transactionId) {
      const message = await findWarning(transactionId, 'edit');
      if (message === null) return true;
      return confirm({
        title: t('reconciliation.warning.title'),
        message,
        confirmLabel: t('reconciliation.warning.confirm'),
      });
    },
    async confirmVoid(transactionId, request) {
      const warning = await findWarning(transactionId, 'void');
      return confirm(
        warning === null ? request : { ...request, message: `${warning}\n\n${request.message}` },
      );
    },
  };
}
