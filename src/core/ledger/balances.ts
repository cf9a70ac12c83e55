import { type RawBuilder, sql } from 'kysely';

import type { CalendarDate } from '@/core/common/calendar-date';
import type { CoreContext } from '@/core/common/context';
import { type Money, sumMoney } from '@/core/common/money';
import type { Account } from '@/db/tables/masters';

import { IS_ACTIVE, TOTAL_AMOUNT } from './transaction-sql';

export interface AccountWithBalance extends Account {
  balance: Money;
}

export interface BalanceOptions {
  accountId?: string;
  /** Counts transactions up to and including this date. */
  endDate?: CalendarDate;
}

/** Each total is one range scan of a covering index. */
function selectTotal(condition: RawBuilder<unknown>, endDate: CalendarDate): RawBuilder<number> {
  return sql<number>`(select ${TOTAL_AMOUNT} from transactions
    where ${IS_ACTIVE} and ${condition} and transactions.date between accounts.openingDate and ${endDate})`;
}

/** Returns accounts in creation order, archived ones included. */
export async function listAccountBalances(
  context: CoreContext,
  { accountId, endDate = '9999-12-31' }: BalanceOptions = {},
): Promise<AccountWithBalance[]> {
  const rows = await context.database
    .selectFrom('accounts')
    .selectAll()
    .select([
      selectTotal(sql`accountId = accounts.id and type = 'income'`, endDate).as('income'),
      selectTotal(sql`toAccountId = accounts.id`, endDate).as('transfersIn'),
      selectTotal(sql`accountId = accounts.id and type in ('expense', 'investment', 'transfer')`, endDate).as(
        'outflow',
      ),
    ])
    .$if(accountId !== undefined, (query) => query.where('id', '=', accountId as string))
    .orderBy(sql`rowid`)
    .execute();
  return rows.map(({ income, transfersIn, outflow, ...account }) => ({
    ...account,
    balance: sumMoney([account.openingBalance, -outflow, income, transfersIn]),
  }));
}

export async function getAccountBalance(
  context: CoreContext,
  accountId: string,
  endDate?: CalendarDate,
): Promise<Money> {
  const [account] = await listAccountBalances(context, { accountId, endDate });
  if (!account) throw new RangeError(`accountId must name an account, received ${accountId}`);
  return account.balance;
}
