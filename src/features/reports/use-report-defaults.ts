import type { UseQueryResult } from '@tanstack/react-query';

import { getToday } from '@/core/common/calendar-date';
import type { CoreContext } from '@/core/common/context';
import { getPresetRange } from '@/core/common/date-range';
import { listPayrollRuns } from '@/core/labour/payroll/run-list';
import { listMasters } from '@/core/masters/master-records';
import { REPORT_OPTIONS, type ReportRequest } from '@/core/reports/report-request';
import { requireOrganisation } from '@/core/settings/organisation';
import type { PayrollRun } from '@/db/tables/labour';
import { useCoreQuery } from '@/features/common/use-core-query';

import type { ReportLink } from './report-href';

export type ReportDefaults = {
  request: ReportRequest;
  /** Latest first. Empty unless the report is on one payroll run. */
  runs: PayrollRun[];
};

/** Completes `link` with the report's default period, the default account and the latest finalised payroll run. */
async function loadReportDefaults(context: CoreContext, link: ReportLink): Promise<ReportDefaults> {
  const { period, subject, defaultPreset = 'thisMonth' } = REPORT_OPTIONS[link.kind];
  const { fyStartMonth, defaultAccountId } = await requireOrganisation(context);
  const runs = period === 'payrollRun' ? await listPayrollRuns(context) : [];
  const defaultRun = runs.find(({ status }) => status !== 'draft') ?? runs[0];
  const filters = { ...link.filters };
  if (subject === 'accountId') {
    filters.accountId ??= defaultAccountId ?? (await listMasters(context, 'accounts'))[0]?.id;
  }
  const range = getPresetRange(defaultPreset, getToday(context.clock), fyStartMonth);
  return { request: { range, payrollRunId: defaultRun?.id, ...link, filters }, runs };
}

export function useReportDefaults(link: ReportLink): UseQueryResult<ReportDefaults> {
  return useCoreQuery(['reportDefaults', link], (context) => loadReportDefaults(context, link));
}
