import type { ReactNode } from 'react';

import { formatMoneyInput } from '@/core/common/money';
import { createSuccess, type Result } from '@/core/common/result';
import { saveAccount } from '@/core/masters/accounts';
import type { Account } from '@/db/tables/masters';
import { FormScreen } from '@/features/common/form/form-containers';
import { useCommandForm } from '@/features/common/form/use-command-form';
import { useToday } from '@/services/today';
import { useCurrency } from '@/ui/locale';

import { AccountKindField, NameField, OpeningBalanceField, OpeningDateField } from '../master-fields';
import { type EditorProps, useSaveFeedback } from './editor-props';
import { useOpeningDateConfirmation } from './use-opening-date-confirmation';

export function AccountEditor({ title, record, initialName }: EditorProps<'accounts'>): ReactNode {
  const today = useToday();
  const currency = useCurrency();
  const confirmOpeningDate = useOpeningDateConfirmation();
  const { successMessage, onSuccess } = useSaveFeedback();
  const form = useCommandForm({
    defaultValues: {
      name: initialName,
      kind: record?.kind ?? 'bank',
      openingBalance: formatMoneyInput(record?.openingBalance, currency),
      openingDate: record?.openingDate ?? today,
    },
    async command(context, values, { parseMoney }): Promise<Result<Account | null>> {
      const openingBalance = parseMoney('openingBalance') ?? 0;
      if (record && !(await confirmOpeningDate(record, values.openingDate))) return createSuccess(null);
      return saveAccount(context, { ...values, id: record?.id, openingBalance });
    },
    isSaved: (account) => account !== null,
    successMessage: (account) => (account ? successMessage(account) : undefined),
    onSuccess: (account) => account && onSuccess(),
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
