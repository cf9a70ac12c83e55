import { useWatch } from 'react-hook-form';

import { type Money, parseMoney } from '@/core/common/money';
import { getBalanceEffect } from '@/core/ledger/balance-effect';
import type { Transaction } from '@/db/tables/ledger';
import { useCurrency } from '@/ui/locale';

import { useAccountBalances } from './editor-queries';
import type { EditorProps } from './editor-values';

export type BalanceProps = EditorProps & { editedTransaction: Transaction | null };

/** The balance that the account in `field` would have after saving. Null while unknown. */
export function useBalanceAfter(
  { form, editedTransaction }: BalanceProps,
  field: 'accountId' | 'toAccountId',
): { accountName: string; balance: Money } | null {
  const currency = useCurrency();
  const [type, date, amountText, accountId, toAccountId] = useWatch({
    control: form.control,
    name: ['type', 'date', 'amount', 'accountId', 'toAccountId'],
  });
  const { data: accounts } = useAccountBalances();
  const selectedId = field === 'accountId' ? accountId : toAccountId;
  const account = accounts?.find(({ id }) => id === selectedId);
  if (!account) return null;

  const parsedAmount = parseMoney(amountText, currency);
  const amount = parsedAmount.ok ? parsedAmount.value : 0;
  const storedEffect = editedTransaction ? getBalanceEffect(editedTransaction, account) : 0;
  const newEffect = getBalanceEffect({ type, date, amount, accountId, toAccountId }, account);
  return { accountName: account.name, balance: account.balance - storedEffect + newEffect };
}
