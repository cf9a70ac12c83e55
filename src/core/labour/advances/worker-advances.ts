import { countDaysBetween } from '@/core/common/calendar-date';
import type { CoreContext } from '@/core/common/context';
import type { Money } from '@/core/common/money';
import { requireMaster } from '@/core/masters/master-records';
import { getPersonLabel } from '@/core/masters/people';

import { type AdvanceView, listAdvanceViews } from './advance-details';
import { getOutstandingAmount } from './outstanding-advances';
import { listSettlements, type Settlement } from './settlements';

export interface WorkerAdvances {
  personName: string;
  outstandingAmount: Money;
  /** Void ones included, newest first. */
  entries: (AdvanceView | Settlement)[];
}

export async function getWorkerAdvances(context: CoreContext, personId: string): Promise<WorkerAdvances> {
  const entries = [
    ...(await listSettlements(context, personId)),
    ...(await listAdvanceViews(context, personId)),
  ];
  return {
    personName: getPersonLabel(await requireMaster(context, 'people', personId)),
    outstandingAmount: await getOutstandingAmount(context, { personId }),
    entries: entries.sort((first, second) => countDaysBetween(first.date, second.date)),
  };
}
