import type { CoreContext } from '@/core/common/context';
import type { DateRange } from '@/core/common/date-range';
import { type Money, sumAmounts } from '@/core/common/money';
import { selectPersonLabel } from '@/core/masters/person-label-sql';
import type { ExtraPay } from '@/db/tables/labour';

export interface ExtraPayView extends ExtraPay {
  personName: string;
}

/** Returns the extra pay in `range`, void records included, newest first. */
export function listExtraPayViews(
  context: CoreContext,
  { range, personId }: { range: DateRange; personId?: string },
): Promise<ExtraPayView[]> {
  const query = context.database
    .selectFrom('extraPay')
    .innerJoin('people', 'people.id', 'extraPay.personId')
    .selectAll('extraPay')
    .select(selectPersonLabel().as('personName'))
    .where('date', '>=', range.start)
    .where('date', '<=', range.end)
    .orderBy('date', 'desc')
    .orderBy('extraPay.createdAt', 'desc');
  return (personId ? query.where('personId', '=', personId) : query).execute();
}

export function sumActiveExtraPay(records: readonly ExtraPay[]): Money {
  return sumAmounts(records.filter(({ status }) => status === 'active'));
}
