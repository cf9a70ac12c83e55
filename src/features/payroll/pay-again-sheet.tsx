import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { payLineAgain } from '@/core/labour/payroll/payments';
import type { RunLine } from '@/core/labour/payroll/run-details';
import type { PayrollRun } from '@/db/tables/labour';
import { FormSheet } from '@/features/common/form/form-containers';

import { PaymentFields } from './payment-fields';
import { usePaymentForm } from './use-payment-form';

type PayAgainSheetProps = { run: PayrollRun; line: RunLine & { id: string }; onClose: () => void };

export function PayAgainSheet({ run, line, onClose }: PayAgainSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = usePaymentForm({
    defaultAccountId: run.accountId,
    command: (context, values) => payLineAgain(context, { payrollLineId: line.id, ...values }),
    onPaid: onClose,
  });
  return (
    <FormSheet
      form={form}
      title={t('payroll.line.payAgain')}
      subtitle={line.personName}
      submitLabel={t('payroll.run.pay', { amount: line.net })}
      onClose={onClose}
    >
      <PaymentFields form={form} run={run} />
    </FormSheet>
  );
}
