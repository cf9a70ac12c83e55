import type { UseQueryResult } from '@tanstack/react-query';

import { getRunPeriod } from '@/core/labour/payroll/run-commands';
import { getRunDetails, type RunDetails } from '@/core/labour/payroll/run-details';
import type { PayrollRun } from '@/db/tables/labour';
import { useCoreQuery } from '@/features/common/use-core-query';
import { useToday } from '@/services/today';
import { useFormatter } from '@/ui/locale';

export function useRunDetails(id: string): UseQueryResult<RunDetails> {
  return useCoreQuery(['payrollRun', id], (context) => getRunDetails(context, id));
}

/** Returns a function that names a run by its period: `20 – 26 April`. */
export function useRunTitle(): (run: Pick<PayrollRun, 'periodStart' | 'periodEnd'>) => string {
  const { formatDateRange } = useFormatter();
  const today = useToday();
  return (run) => formatDateRange(getRunPeriod(run), today);
}
