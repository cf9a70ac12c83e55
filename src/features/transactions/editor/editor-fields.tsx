import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormDateField } from '@/features/common/form/form-choice-fields';
import { useMaster } from '@/features/masters/master-queries';
import { FormMasterField } from '@/features/masters/pickers/master-picker';
import { Banner } from '@/ui/banner';
import { Column, EqualColumns } from '@/ui/stack';

import { CategoryChips } from './category-chips';
import type { EditorProps } from './editor-values';
import { MoreDetailsField } from './more-details-field';
import { type BalanceProps, useBalanceAfter } from './use-balance-after';

function TransferAccountField({
  name,
  ...props
}: BalanceProps & { name: 'accountId' | 'toAccountId' }): ReactNode {
  const { t } = useTranslation();
  const balanceAfter = useBalanceAfter(props, name);
  return (
    <FormMasterField
      form={props.form}
      name={name}
      table="accounts"
      label={t(name === 'accountId' ? 'transactions.editor.from' : 'transactions.editor.to')}
      hint={balanceAfter ? t('transactions.editor.after', { amount: balanceAfter.balance }) : undefined}
    />
  );
}

function WorkerWagesWarning({ form }: EditorProps): ReactNode {
  const { t } = useTranslation();
  const [categoryId, personId] = useWatch({ control: form.control, name: ['categoryId', 'personId'] });
  const category = useMaster('categories', categoryId);
  const person = useMaster('people', personId);
  if (category?.systemKey !== 'wages' || !person?.isWorker) return null;
  return <Banner message={t('transactions.editor.workerWages', { name: person.name })} />;
}

export function EditorFields({ isCompact, ...props }: BalanceProps & { isCompact: boolean }): ReactNode {
  const { t } = useTranslation();
  const { form } = props;
  const type = useWatch({ control: form.control, name: 'type' });
  const dateField = (
    <FormDateField form={form} name="date" label={t('transactions.fields.date')} icon={null} />
  );
  const partyField = (
    <FormMasterField
      form={form}
      name="personId"
      table="people"
      label={t('transactions.fields.personId')}
      defaultRole={type === 'income' ? 'isCustomer' : 'isSupplier'}
      icon={null}
      isOptional
    />
  );

  if (type === 'transfer') {
    return (
      <Column gap="sm">
        <EqualColumns>
          <TransferAccountField {...props} name="accountId" />
          <TransferAccountField {...props} name="toAccountId" />
        </EqualColumns>
        <EqualColumns>
          {dateField}
          {partyField}
        </EqualColumns>
        <MoreDetailsField form={form} />
      </Column>
    );
  }
  return (
    <>
      <WorkerWagesWarning form={form} />
      <CategoryChips form={form} categoryType={type} isCompact={isCompact} />
      <Column gap="sm">
        <EqualColumns>
          <FormMasterField form={form} name="accountId" table="accounts" icon={null} />
          {dateField}
        </EqualColumns>
        <EqualColumns>
          {partyField}
          <MoreDetailsField form={form} />
        </EqualColumns>
      </Column>
    </>
  );
}
