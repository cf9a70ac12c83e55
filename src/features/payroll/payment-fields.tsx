import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PayrollRun } from '@/db/tables/labour';
import { FormDateField } from '@/features/common/form/form-choice-fields';
import type { FormHandle } from '@/features/common/form/use-command-form';
import { FormMasterField } from '@/features/masters/pickers/master-picker';

import type { PaymentValues } from './use-payment-form';

export function PaymentFields({
  form,
  run,
}: {
  form: FormHandle<PaymentValues>;
  run: PayrollRun;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <FormMasterField form={form} name="accountId" table="accounts" label={t('payroll.payment.account')} />
      <FormDateField
        form={form}
        name="date"
        label={t('payroll.payment.date')}
        minimumDate={run.periodStart}
      />
    </>
  );
}
