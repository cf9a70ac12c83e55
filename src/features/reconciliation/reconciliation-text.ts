import type { TFunction } from 'i18next';

import type { CalendarDate } from '@/core/common/calendar-date';
import { isCountedAccount } from '@/core/reconciliation/account-entries';
import type { Account } from '@/db/tables/masters';

/** The key of the texts that differ between a passbook and a cash count. */
export function getMethodKey(account: Account): 'cash' | 'passbook' {
  return isCountedAccount(account) ? 'cash' : 'passbook';
}

export function describeLastReconciliation(t: TFunction, date: CalendarDate | null | undefined): string {
  return date ? t('reconciliation.lastReconciled', { date }) : t('reconciliation.neverReconciled');
}
