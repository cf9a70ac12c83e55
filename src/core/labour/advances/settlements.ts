import type { CoreContext } from '@/core/common/context';
import { groupBy } from '@/core/common/group-by';
import { sumAmounts } from '@/core/common/money';
import { rejectInput } from '@/core/common/result';
import type { AdvanceRecovery } from '@/db/tables/labour';

export const SETTLEMENT_KINDS = ['repayment', 'writeOff'] as const;
export type SettlementKind = (typeof SETTLEMENT_KINDS)[number];

/** A repayment or a write-off. It is stored as one `advanceRecoveries` row for each of `advanceIds`. */
export interface Settlement extends Omit<AdvanceRecovery, 'advanceId' | 'settlementId' | 'payrollLineId'> {
  kind: SettlementKind;
  advanceIds: string[];
}

async function querySettlements(
  context: CoreContext,
  column: 'settlementId' | 'personId',
  value: string,
): Promise<Settlement[]> {
  const rows = await context.database
    .selectFrom('advanceRecoveries')
    .select(['settlementId', 'advanceId', 'kind', 'personId', 'date', 'amount', 'transactionId'])
    .select(['zoneId', 'costCentreId', 'note', 'status', 'createdAt'])
    .where(column, '=', value)
    .where('kind', 'in', SETTLEMENT_KINDS)
    .orderBy('date', 'desc')
    .orderBy('createdAt', 'desc')
    .$narrowType<{ settlementId: string; kind: SettlementKind }>()
    .execute();
  return [...groupBy(rows, (row) => row.settlementId).values()].map((parts) => {
    const { settlementId: id, advanceId: _advanceId, ...fields } = parts[0] as (typeof rows)[number];
    const amount = sumAmounts(parts);
    return { ...fields, id, amount, advanceIds: parts.map(({ advanceId }) => advanceId) };
  });
}

/** Returns the repayments and write-offs of `personId`, void ones included, newest first. */
export function listSettlements(context: CoreContext, personId: string): Promise<Settlement[]> {
  return querySettlements(context, 'personId', personId);
}

export async function requireSettlement(context: CoreContext, id: string): Promise<Settlement> {
  const [settlement] = await querySettlements(context, 'settlementId', id);
  return settlement ?? rejectInput({ code: 'notFound' });
}
