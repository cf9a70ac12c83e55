import { memo, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Money } from '@/core/common/money';
import { getOutstandingAmount } from '@/core/labour/advances/outstanding-advances';
import { resolveCostAllocation } from '@/core/labour/cost-allocation';
import { FormDateField } from '@/features/common/form/form-choice-fields';
import { FormTextField } from '@/features/common/form/form-text-fields';
import type { FormHandle } from '@/features/common/form/use-command-form';
import { useCoreQuery } from '@/features/common/use-core-query';
import { FormMasterField } from '@/features/masters/pickers/master-picker';
import { AllocationFields } from '@/features/transactions/shared-fields';
import { useServices } from '@/services/services-context';
import { EqualColumns } from '@/ui/stack';

import type { EntryValues } from './entry-values';

type EntryFormProps = { form: FormHandle<EntryValues> };

/** What the form's worker owes, without the repayment or write-off that is being edited. */
export function useOutstandingAmount({ form }: EntryFormProps, excludedSettlementId?: string): Money {
  const personId = useWatch({ control: form.control, name: 'personId' });
  const query = useCoreQuery(['outstandingAmount', personId, excludedSettlementId], async (context) =>
    personId ? getOutstandingAmount(context, { personId, excludedSettlementId }) : 0,
  );
  return query.data ?? 0;
}

type WorkerFieldProps = EntryFormProps & {
  hint?: string;
  isReadOnly?: boolean;
  showsArchived?: boolean;
  keepsAllocation?: boolean;
};

/** Choosing a worker also fills in their zone and cost centre, unless `keepsAllocation` is true. */
export const WorkerField = memo(function WorkerField({
  form,
  keepsAllocation,
  ...props
}: WorkerFieldProps): ReactNode {
  const { t } = useTranslation();
  const services = useServices();

  async function fillAllocation(personId: string | null): Promise<void> {
    if (!personId || keepsAllocation) return;
    const { zoneId, costCentreId } = await resolveCostAllocation(services, personId);
    form.setValue('zoneId', zoneId);
    form.setValue('costCentreId', costCentreId);
  }

  return (
    <FormMasterField
      {...props}
      form={form}
      name="personId"
      table="people"
      role="isWorker"
      label={t('advances.fields.worker')}
      onChange={fillAllocation}
    />
  );
});

type DateAndAccountFieldsProps = EntryFormProps & {
  /** Null for an entry that moves no money. */
  accountLabel: string | null;
  isDateReadOnly?: boolean;
};

export function DateAndAccountFields({
  form,
  accountLabel,
  isDateReadOnly,
}: DateAndAccountFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EqualColumns>
      <FormDateField form={form} name="date" label={t('advances.fields.date')} isReadOnly={isDateReadOnly} />
      {accountLabel && <FormMasterField form={form} name="accountId" table="accounts" label={accountLabel} />}
    </EqualColumns>
  );
}

export const AllocationAndNoteFields = memo(function AllocationAndNoteFields({
  form,
}: EntryFormProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <AllocationFields
        form={form}
        onZoneChange={(zone) => form.setValue('costCentreId', zone?.currentCostCentreId ?? null)}
      />
      <FormTextField
        form={form}
        name="note"
        label={t('advances.fields.note')}
        placeholder={t('common.optional')}
      />
    </>
  );
});
