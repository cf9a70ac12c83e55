import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listFixedFields, updateLabourTransaction } from '@/core/labour/labour-transactions';
import type { Transaction, TransactionFields } from '@/db/tables/ledger';
import { FormMoneyField } from '@/features/common/form/form-text-fields';
import { QueryScreen } from '@/features/common/query-screen';
import { useCoreQuery } from '@/features/common/use-core-query';
import { useMasterLabel } from '@/features/masters/master-queries';
import { useCheckedForm } from '@/features/transactions/editor/use-checked-form';
import { ReferenceField } from '@/features/transactions/shared-fields';
import { Banner } from '@/ui/banner';
import { FieldButton } from '@/ui/field-button';
import { useCurrency } from '@/ui/locale';
import { goBack } from '@/ui/navigation';

import { AllocationAndNoteFields, DateAndAccountFields, WorkerField } from './entry-fields';
import { EntryFormScreen } from './entry-form-screen';
import { type EntryValues, loadSavedEntryValues } from './entry-values';

type EditorProps = { transaction: Transaction; title: string };
type FormProps = EditorProps & { values: EntryValues; fixedFields: (keyof TransactionFields)[] };

/** The transaction editor for a wage payment, an advance or a repayment. */
export function LabourTransactionEditor({ transaction, title }: EditorProps): ReactNode {
  const currency = useCurrency();
  const entry = { ...transaction, personId: transaction.personId as string, transactionId: transaction.id };
  const query = useCoreQuery(['labourTransactionForm', transaction.id], async (context) => ({
    values: await loadSavedEntryValues(context, entry, currency),
    fixedFields: await listFixedFields(context, transaction),
  }));
  return (
    <QueryScreen query={query} variant="modal" title={title}>
      {(state) => <LabourTransactionForm {...state} transaction={transaction} title={title} />}
    </QueryScreen>
  );
}

function LabourTransactionForm({ transaction, title, values, fixedFields }: FormProps): ReactNode {
  const { t } = useTranslation();
  const { id, source, type } = transaction;
  const { form, duplicatePrompt } = useCheckedForm<EntryValues>({
    defaultValues: values,
    isEdit: true,
    getMovement: (movement) => movement,
    command: (context, newValues, { parseMoney }, { allowsDuplicate }) =>
      updateLabourTransaction(context, { ...newValues, id, amount: parseMoney('amount'), allowsDuplicate }),
    successMessage: t('transactions.editor.saved'),
    onSaved: goBack,
  });
  const isDateFixed = fixedFields.includes('date');
  const notices = [
    t(source === 'payroll' ? 'payroll.source.payrollHint' : 'payroll.source.recordHint'),
    isDateFixed && t('payroll.source.recoveredHint'),
  ];
  return (
    <EntryFormScreen form={form} duplicatePrompt={duplicatePrompt} title={title}>
      <Banner tone="info" message={notices.filter(Boolean).join(' ')} />
      <FieldButton
        label={t('masters.tables.categories.singular')}
        value={useMasterLabel('categories', transaction.categoryId)}
        isReadOnly
      />
      <WorkerField form={form} isReadOnly={fixedFields.includes('personId')} />
      <FormMoneyField
        form={form}
        name="amount"
        label={t('advances.fields.amount')}
        isReadOnly={fixedFields.includes('amount')}
      />
      <DateAndAccountFields
        form={form}
        accountLabel={t(type === 'income' ? 'advances.fields.paidInto' : 'advances.fields.paidFrom')}
        isDateReadOnly={isDateFixed}
      />
      <AllocationAndNoteFields form={form} />
      <ReferenceField form={form} />
    </EntryFormScreen>
  );
}
