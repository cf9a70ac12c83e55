import { sql } from 'kysely';

import type { CoreContext } from '@/core/common/context';
import type { DateRange } from '@/core/common/date-range';
import { groupBy } from '@/core/common/group-by';
import { selectPersonLabel } from '@/core/masters/person-label-sql';
import { selectValues } from '@/db/select-values';
import type { ExtraPay } from '@/db/tables/labour';

import { listOutstandingAdvances } from '../advances/outstanding-advances';
import { listEarnings } from '../earnings';
import { type CalculatedLine, calculateLine } from './calculate-line';

export interface DraftLine extends CalculatedLine {
  personId: string;
  personName: string;
  hasWage: boolean;
}

/** Returns the active extra pay in `period`, of all workers or of `personId`, oldest first. */
export function listPeriodExtraPay(
  context: CoreContext,
  period: DateRange,
  personId?: string,
): Promise<ExtraPay[]> {
  const query = context.database
    .selectFrom('extraPay')
    .selectAll()
    .where('status', '=', 'active')
    .where('date', '>=', period.start)
    .where('date', '<=', period.end)
    .orderBy('date');
  return (personId ? query.where('personId', '=', personId) : query).execute();
}

/** Calculates a line for every worker with attendance or extra pay in `period`, or only for `personId`, in name order. */
export async function calculateDraftLines(
  context: CoreContext,
  period: DateRange,
  personId?: string,
): Promise<DraftLine[]> {
  const getPersonId = (record: { personId: string }): string => record.personId;
  const personIds = personId ? [personId] : undefined;
  const work = groupBy(await listEarnings(context, { range: period, personIds }), getPersonId);
  const extraPay = groupBy(await listPeriodExtraPay(context, period, personId), getPersonId);
  const advances = groupBy(
    await listOutstandingAdvances(context, { personId, latestDate: period.end }),
    getPersonId,
  );
  const workers = await context.database
    .selectFrom('people')
    .select([
      'id as personId',
      selectPersonLabel().as('personName'),
      sql<boolean>`exists (select 1 from wageRates where personId = people.id)`.as('hasWage'),
    ])
    .where('id', 'in', selectValues([...work.keys(), ...extraPay.keys()]))
    .orderBy('nameKey')
    .execute();
  return workers.map((worker) => ({
    ...worker,
    ...calculateLine({
      work: work.get(worker.personId) ?? [],
      extraPayAmounts: extraPay.get(worker.personId)?.map(({ amount }) => amount) ?? [],
      outstandingAdvances: advances.get(worker.personId) ?? [],
    }),
  }));
}
