import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CalendarDate } from '@/core/common/calendar-date';
import { formatMoneyInput } from '@/core/common/money';
import { isCountedAccount } from '@/core/reconciliation/account-entries';
import { discardReconciliation, startReconciliation } from '@/core/reconciliation/drafts';
import type { Account } from '@/db/tables/masters';
import type { StatedBalance } from '@/db/tables/reconciliation';
import { FormDateField } from '@/features/common/form/form-choice-fields';
import { FormSheet } from '@/features/common/form/form-containers';
import { FormMoneyField } from '@/features/common/form/form-text-fields';
import { type CommandForm, useCommandForm } from '@/features/common/form/use-command-form';
import { useCommand } from '@/features/common/use-command';
import { useConfirm } from '@/features/common/use-confirm';
import { useToday } from '@/services/today';
import { Button } from '@/ui/button';
import { useCurrency } from '@/ui/locale';

import { getMethodKey } from './reconciliation-text';

type StatedBalanceForm = CommandForm<{ date: CalendarDate; balance: string }>;

export function useStatedBalanceForm(
  account: Account,
  draft?: StatedBalance,
  onSuccess?: () => void,
): StatedBalanceForm {
  const today = useToday();
  const currency = useCurrency();
  return useCommandForm({
    defaultValues: { date: draft?.date ?? today, balance: formatMoneyInput(draft?.balance, currency) },
    command: (context, { date }, { parseMoney }) =>
      startReconciliation(context, { accountId: account.id, date, balance: parseMoney('balance') }),
    onSuccess,
  });
}

export function StatedBalanceFields({
  form,
  account,
}: {
  form: StatedBalanceForm;
  account: Account;
}): ReactNode {
  const { t } = useTranslation();
  const method = getMethodKey(account);
  return (
    <>
      <FormMoneyField
        form={form}
        name="balance"
        label={t(`reconciliation.start.balance.${method}`)}
        hint={account.kind === 'card' ? t('reconciliation.start.cardHint') : undefined}
        allowsNegative={!isCountedAccount(account)}
      />
      <FormDateField form={form} name="date" label={t(`reconciliation.start.date.${method}`)} />
    </>
  );
}

type StatedBalanceSheetProps = { account: Account; draft: StatedBalance; onClose: () => void };

/** Changes the date and balance of the unfinished reconciliation, or discards it. */
export function StatedBalanceSheet({ account, draft, onClose }: StatedBalanceSheetProps): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const form = useStatedBalanceForm(account, draft, onClose);
  const discardCommand = useCommand((context) => discardReconciliation(context, account.id), {
    onSuccess: onClose,
  });

  async function confirmAndDiscard(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('reconciliation.start.discardTitle'),
      message: t('reconciliation.start.discardMessage'),
      confirmLabel: t('reconciliation.start.discardConfirm'),
      cancelLabel: t('reconciliation.start.discardCancel'),
      isDestructive: true,
    });
    if (isConfirmed) await discardCommand.run();
  }

  return (
    <FormSheet form={form} title={t('reconciliation.start.changeTitle')} onClose={onClose}>
      <StatedBalanceFields form={form} account={account} />
      <Button
        variant="danger"
        label={t('reconciliation.start.discard')}
        isLoading={discardCommand.isPending}
        onPress={confirmAndDiscard}
      />
    </FormSheet>
  );
}
