import type { ReactNode } from 'react';

import { getRunPeriod } from '@/core/labour/payroll/run-commands';
import type { PayrollRun } from '@/db/tables/labour';
import { ListCard } from '@/ui/card';
import { Column } from '@/ui/stack';
import { SPACING } from '@/ui/theme/metrics';

import { ReportLinkRow } from './report-link-row';

/** The documents of a payroll run, below its workers. */
export function RunReportLinks({ run }: { run: PayrollRun }): ReactNode {
  return (
    <Column style={{ paddingTop: SPACING.md }}>
      <ListCard>
        <ReportLinkRow kind="wageSheet" payrollRunId={run.id} />
        <ReportLinkRow kind="wageSlips" payrollRunId={run.id} />
        <ReportLinkRow kind="musterRoll" range={getRunPeriod(run)} />
      </ListCard>
    </Column>
  );
}
