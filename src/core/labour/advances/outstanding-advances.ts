import { type RawBuilder, sql } from 'kysely';

import type { CalendarDate } from '@/core/common/calendar-date';
import type { CoreContext } from '@/core/common/context';
import { type Money, sumMoney } from '@/core/common/money';
import type { Advance } from '@/db/tables/labour';

export interface OutstandingAdvance extends Pick<Advance, 'id' | 'personId' | 'date' | 'instalment'> {
  outstandingAmount: Money;
}

export interface OutstandingFilter {
  personId?: string;
  /** Leaves out advances dated after it. Recoveries count whatever their date. */
  latestDate?: CalendarDate;
  /** Ignores the recoveries of this repayment or write-off, which is being edited. */
  excludedSettlementId?: string;
}

/** The total of the active recoveries of the `advances` row of the enclosing query. */
export function selectRecoveredAmount(excludedSettlementId?: string): RawBuilder<Money> {
  const exclusion = excludedSettlementId ? sql`and settlementId is not ${excludedSettlementId}` : sql``;
  return sql`(select total(amount) from advanceRecoveries
    where advanceId = advances.id and status = 'active' ${exclusion})`;
}

/** Returns the active advances that are not fully recovered, oldest first. */
export function listOutstandingAdvances(
  context: CoreContext,
  { personId, latestDate, excludedSettlementId }: OutstandingFilter = {},
): Promise<OutstandingAdvance[]> {
  let query = context.database
    .selectFrom('advances')
    .select(['id', 'personId', 'date', 'instalment'])
    .select(
      sql<Money>`advances.amount - ${selectRecoveredAmount(excludedSettlementId)}`.as('outstandingAmount'),
    )
    .where('status', '=', 'active')
    .where(sql<boolean>`outstandingAmount > 0`)
    .orderBy('date')
    .orderBy(sql`rowid`);
  if (personId) query = query.where('personId', '=', personId);
  if (latestDate) query = query.where('date', '<=', latestDate);
  return query.execute();
}

export function sumOutstanding(advances: { outstandingAmount: Money }[]): Money {
  return sumMoney(advances.map(({ outstandingAmount }) => outstandingAmount));
}

export async function getOutstandingAmount(context: CoreContext, filter?: OutstandingFilter): Promise<Money> {
  return sumOutstanding(await listOutstandingAdvances(context, filter));
}

export async function getRecoveredAmount(context: CoreContext, advanceId: string): Promise<Money> {
  const { recoveredAmount } = await context.database
    .selectFrom('advances')
    .select(selectRecoveredAmount().as('recoveredAmount'))
    .where('id', '=', advanceId)
    .executeTakeFirstOrThrow();
  return recoveredAmount;
}
