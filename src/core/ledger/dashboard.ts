import type { CalendarDate } from '@/core/common/calendar-date';
import type { CoreContext } from '@/core/common/context';
import { type DateRange, getMonthRange } from '@/core/common/date-range';
import { type Money, sumMoney } from '@/core/common/money';

import { type AccountWithBalance, listAccountBalances } from './balances';
import {
  calculateCashFlow,
  type CashFlow,
  type CategoryTotal,
  getCashFlowKey,
  listCategoryTotals,
} from './category-totals';
import { countSuspectedDuplicates } from './duplicate-review';

const TOP_CATEGORY_COUNT = 5;

interface AccountGroup {
  accounts: AccountWithBalance[];
  total: Money;
}

export interface Dashboard {
  activeAccounts: AccountGroup;
  archivedAccounts: AccountGroup;
  month: DateRange;
  cashFlow: CashFlow;
  topExpenses: CategoryTotal[];
  duplicateCount: number;
  /** Counts void transactions too. */
  hasTransactions: boolean;
}

function createAccountGroup(accounts: AccountWithBalance[]): AccountGroup {
  return { accounts, total: sumMoney(accounts.map(({ balance }) => balance)) };
}

async function hasTransactions(context: CoreContext): Promise<boolean> {
  return (await context.database.selectFrom('transactions').select('sequence').limit(1).execute()).length > 0;
}

export async function getDashboard(context: CoreContext, today: CalendarDate): Promise<Dashboard> {
  const month = getMonthRange(today);
  const accounts = await listAccountBalances(context);
  const categoryTotals = await listCategoryTotals(context, month);
  return {
    activeAccounts: createAccountGroup(accounts.filter(({ isArchived }) => !isArchived)),
    archivedAccounts: createAccountGroup(accounts.filter(({ isArchived }) => isArchived)),
    month,
    cashFlow: calculateCashFlow(categoryTotals),
    topExpenses: categoryTotals
      .filter((category) => getCashFlowKey(category) === 'expense')
      .slice(0, TOP_CATEGORY_COUNT),
    duplicateCount: await countSuspectedDuplicates(context),
    hasTransactions: await hasTransactions(context),
  };
}
