import type { Href } from 'expo-router';

import type { ReportTarget } from '@/core/reports/report';
import { getHistoryHref } from '@/features/history/history-href';
import { getWorkerHref } from '@/features/labour/labour-href';
import { getMasterDetailHref } from '@/features/masters/master-routes';
import { getLineHref, getRunHref } from '@/features/payroll/payroll-hrefs';
import { getTransactionHref } from '@/features/transactions/transaction-hrefs';
import { pushScreen } from '@/ui/navigation';

import { getReportHref } from './report-href';

function getTargetHref(target: ReportTarget, title: string): Href {
  switch (target.type) {
    case 'history':
      return getHistoryHref(target.filter, title);
    case 'report':
      return getReportHref(target.request);
    case 'transaction':
      return getTransactionHref(target.id);
    case 'asset':
      return getMasterDetailHref('assets', target.id);
    case 'worker':
      return getWorkerHref(target.id);
    case 'payrollRun':
      return getRunHref(target.id);
    case 'payrollLine':
      return getLineHref(target.payrollRunId, target.personId);
  }
}

/** Returns the press handler of a figure called `title`, or undefined if it has no `target`. */
export function createTargetHandler(
  target: ReportTarget | undefined,
  title: string,
): (() => void) | undefined {
  return target && (() => pushScreen(getTargetHref(target, title)));
}
