import type { ReactNode } from 'react';

import { formatMoneyInput } from '@/core/common/money';
import { saveAccount } from '@/core/masters/accounts';
import { FormScreen } from '@/features/common/form/form-containers';
import { useCommandForm } from '@/features/common/form/use-command-form';
import { useToday } from '@/services/today';
import { useCurrency } from '@/ui/locale';

import { AccountKindField, NameField, OpeningBalanceField, OpeningDateField } from '../master-fields';
import { type EditorProps, useSaveFeedback } from './editor-props';

export function AccountEditor({ title, record, initialName }: EditorProps<'accounts'>): ReactNode {
  const today = useToday();
  const currency = useCurrency();
  const form = useCommandForm({
    defaultValues: {
      name: initialName,
      kind: record?.kind ?? 'bank',
      openingBalance: formatMoneyInput(record?.openingBalance, currency),
      openingDate: record?.openingDate ?? today,
    },
    command: (context, values, { parseMoney }) =>
      saveAccount(context, { ...values, id: record?.id, openingBalance: parseMoney('openingBalance') ?? 0 }),
    ...useSaveFeedback(),
  });
  return (
    <FormScreen form={form} title={title}>
      <NameField form={form} name="name" autoFocus={!record} />
      <AccountKindField form={form} name="kind" />
      <OpeningBalanceField form={form} name="openingBalance" />
      <OpeningDateField form={form} name="openingDate" />
    </FormScreen>
  );
}
