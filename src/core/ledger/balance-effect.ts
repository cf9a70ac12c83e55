import type { Money } from '@/core/common/money';
import type { TransactionFields } from '@/db/tables/ledger';
import type { Account } from '@/db/tables/masters';

export type Movement = Pick<TransactionFields, 'type' | 'date' | 'amount' | 'toAccountId'> & {
  accountId: string | null;
};

export type DatedAccounts = Pick<Movement, 'date' | 'accountId'> & Partial<Pick<Movement, 'toAccountId'>>;

/** What an active `movement` adds to the balance of `account`. The editor previews an unsaved one with it. */
export function getBalanceEffect(movement: Movement, account: Pick<Account, 'id' | 'openingDate'>): Money {
  if (movement.date < account.openingDate) return 0;
  const inflow = movement.toAccountId === account.id ? movement.amount : 0;
  if (movement.accountId !== account.id) return inflow;
  return movement.type === 'income' ? movement.amount : inflow - movement.amount;
}

/** Returns an account of `movement` whose balance omits it, because it opens after the movement's date. */
export function findAccountOpenedAfter(movement: DatedAccounts, accounts: Account[]): Account | undefined {
  return accounts.find(
    ({ id, openingDate }) =>
      (id === movement.accountId || id === movement.toAccountId) && movement.date < openingDate,
  );
}
