import { useTranslation } from 'react-i18next';

import type { CalendarDate } from '@/core/common/calendar-date';
import type { CoreContext } from '@/core/common/context';
import { createSuccess, type Result } from '@/core/common/result';
import { type CommandForm, useCommandForm } from '@/features/common/form/use-command-form';
import { useEarlyDateConfirmation } from '@/features/transactions/editor/use-early-date-confirmation';
import { useToday } from '@/services/today';

export type PaymentValues = {
  date: CalendarDate;
  accountId: string | null;
  /** The account of each worker who is not paid from `accountId`. */
  accountIdsByPersonId: Record<string, string>;
};

type PaymentFormOptions = {
  defaultAccountId: string | null;
  command: (context: CoreContext, values: PaymentValues) => Promise<Result<void>>;
  onPaid: () => void;
};

export function usePaymentForm({
  defaultAccountId,
  command,
  onPaid,
}: PaymentFormOptions): CommandForm<PaymentValues> {
  const { t } = useTranslation();
  const confirmEarlyDate = useEarlyDateConfirmation();
  return useCommandForm<PaymentValues, boolean>({
    defaultValues: { date: useToday(), accountId: defaultAccountId, accountIdsByPersonId: {} },
    async command(context, values) {
      const movements = [values.accountId, ...Object.values(values.accountIdsByPersonId)].map(
        (accountId) => ({
          date: values.date,
          accountId,
        }),
      );
      if (!(await confirmEarlyDate(movements))) return createSuccess(false);
      const result = await command(context, values);
      return result.ok ? createSuccess(true) : result;
    },
    isSaved: (isPaid) => isPaid,
    successMessage: t('payroll.payment.paid'),
    onSuccess: (isPaid) => isPaid && onPaid(),
  });
}
