import type { TFunction } from 'i18next';

import type { CalendarDate } from '@/core/common/calendar-date';
import type { Money } from '@/core/common/money';
import type { TransactionView } from '@/core/ledger/transaction-views';
import { isCountedAccount } from '@/core/reconciliation/account-entries';
import type { Account } from '@/db/tables/masters';

/** The key of the texts that differ between a passbook and a cash count. */
export function getMethodKey(account: Account): 'cash' | 'passbook' {
  return isCountedAccount(account) ? 'cash' : 'passbook';
}

export function describeLastReconciliation(t: TFunction, date: CalendarDate | null | undefined): string {
  return date ? t('reconciliation.lastReconciled', { date }) : t('reconciliation.neverReconciled');
}

/** The party, or the other account of a transfer that changes this account's balance by `netAmount`. */
export function getCounterpartyName(transaction: TransactionView, netAmount: Money): string | null {
  if (transaction.type !== 'transfer') return transaction.personName;
  return netAmount < 0 ? transaction.toAccountName : transaction.accountName;
}
