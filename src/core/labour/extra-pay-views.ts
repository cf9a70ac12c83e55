import type { CoreContext } from '@/core/common/context';
import { type Money, sumAmounts } from '@/core/common/money';
import { selectPersonLabel } from '@/core/masters/person-label-sql';
import type { ExtraPay } from '@/db/tables/labour';

import type { EarningsFilter } from './earnings';

export interface ExtraPayView extends ExtraPay {
  personName: string;
}

/** Returns the extra pay in `range`, void records included, newest first. */
export function listExtraPayViews(
  context: CoreContext,
  { range, personId }: Pick<EarningsFilter, 'range' | 'personId'>,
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
