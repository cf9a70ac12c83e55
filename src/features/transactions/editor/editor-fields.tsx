import { Children, memo, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { FormDateField } from '@/features/common/form/form-choice-fields';
import { useMaster } from '@/features/masters/master-queries';
import { FormMasterField } from '@/features/masters/pickers/master-picker';
import { Banner } from '@/ui/banner';
import { ChipBar } from '@/ui/chip-bar';
import { Column, EqualColumns } from '@/ui/stack';

import { CategoryChips } from './category-chips';
import type { EditorProps } from './editor-values';
import { MoreDetailsField } from './more-details-field';
import { type BalanceProps, useBalanceAfter } from './use-balance-after';

/** Leaves part of the third field visible on a 360-point screen. */
const COMPACT_FIELD_WIDTH = 136;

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

/** Four fields in two rows, or in one row that scrolls horizontally where the keypad leaves no room for two. */
function FieldGrid({ isCompact, children }: { isCompact: boolean; children: ReactNode }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const fields = Children.toArray(children);
  if (isCompact) {
    const style = { width: COMPACT_FIELD_WIDTH * fontScale };
    return (
      <ChipBar>
        {Children.map(fields, (field) => (
          <View style={style}>{field}</View>
        ))}
      </ChipBar>
    );
  }
  return (
    <Column gap="sm">
      <EqualColumns>{fields.slice(0, 2)}</EqualColumns>
      <EqualColumns>{fields.slice(2)}</EqualColumns>
    </Column>
  );
}

export const EditorFields = memo(function EditorFields({
  isCompact,
  ...props
}: BalanceProps & { isCompact: boolean }): ReactNode {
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
      <FieldGrid isCompact={isCompact}>
        <FormMasterField form={form} name="accountId" table="accounts" icon={null} />
        {dateField}
        {partyField}
        <MoreDetailsField form={form} />
      </FieldGrid>
    </>
  );
});
