import { sql } from 'kysely';

import type { CalendarDate } from '@/core/common/calendar-date';
import type { CoreContext } from '@/core/common/context';
import type { Money } from '@/core/common/money';
import { selectPersonLabel } from '@/core/masters/person-label-sql';
import type { AdvanceKind, RecoveryKind } from '@/db/tables/labour';

export interface AdvanceMovement {
  date: CalendarDate;
  kind: AdvanceKind | RecoveryKind;
  /** Positive for an advance and negative for a recovery. */
  amount: Money;
  note: string | null;
}

export interface AdvanceBalance {
  personId: string;
  worker: string;
  amount: Money;
}

/** A cancelled advance is dated after its recoveries. It counts from the first, so that no balance is negative. */
const ADVANCE_DATE = sql`iif(refundId is null, date, min(date, (
  select min(date) from advanceRecoveries where advanceId = advances.id and status = 'active'
)))`;

const MOVEMENTS = sql`(
  select personId, ${ADVANCE_DATE} as date, kind, amount, note from advances where status = 'active'
  union all
  select personId, date, kind, -amount, note from advanceRecoveries where status = 'active'
)`;

/** Returns a worker's advances and recoveries up to `endDate`, oldest first and advances before recoveries. */
export async function listAdvanceMovements(
  context: CoreContext,
  personId: string,
  endDate: CalendarDate,
): Promise<AdvanceMovement[]> {
  const { rows } = await sql<AdvanceMovement>`
    select date, kind, amount, note from ${MOVEMENTS}
    where personId = ${personId} and date <= ${endDate}
    order by date, amount < 0
  `.execute(context.database);
  return rows;
}

/** Returns what each worker owed at the end of `date`, largest first. */
export async function listAdvanceBalances(
  context: CoreContext,
  date: CalendarDate,
): Promise<AdvanceBalance[]> {
  const { rows } = await sql<AdvanceBalance>`
    select personId, ${selectPersonLabel()} as worker, total(amount) as amount
    from ${MOVEMENTS} as movements join people on people.id = personId
    where date <= ${date}
    group by personId having total(amount) != 0
    order by total(amount) desc, nameKey
  `.execute(context.database);
  return rows;
}
