import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getRunPeriod } from '@/core/labour/payroll/run-commands';
import {
  FILTER_TABLES,
  getFilterField,
  REPORT_OPTIONS,
  type ReportRequest,
} from '@/core/reports/report-request';
import type { PayrollRun } from '@/db/tables/labour';
import { MonthStepper } from '@/features/common/month-stepper';
import { PeriodStepper } from '@/features/common/period-stepper';
import { MasterField } from '@/features/masters/pickers/master-picker';
import { useToday } from '@/services/today';
import { useFormatter } from '@/ui/locale';
import { OptionSheet } from '@/ui/select-field';
import { Stepper } from '@/ui/stepper';

export type RequestProps = { request: ReportRequest; onChange: (changes: Partial<ReportRequest>) => void };

type RunStepperProps = { runs: PayrollRun[]; value?: string; onChange: (payrollRunId: string) => void };

function RunStepper({ runs, value, onChange }: RunStepperProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const describeRun = (run: PayrollRun): string => formatDateRange(getRunPeriod(run));
  const index = runs.findIndex(({ id }) => id === value);
  const [laterRun, selectedRun, earlierRun] = [runs[index - 1], runs[index], runs[index + 1]];
  return (
    <>
      <Stepper
        label={selectedRun ? describeRun(selectedRun) : t('common.choose')}
        previousLabel={t('common.period.previous')}
        nextLabel={t('common.period.next')}
        onPrevious={earlierRun && (() => onChange(earlierRun.id))}
        onNext={laterRun && (() => onChange(laterRun.id))}
        onPressLabel={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('reports.payrollRun')}
          options={runs.map((run) => ({ value: run.id, label: describeRun(run) }))}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** The controls that stay above the report: its subject and its period. */
export function ReportToolbar({ request, runs, onChange }: RequestProps & { runs: PayrollRun[] }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { kind, range, filters, payrollRunId } = request;
  const { period, subject } = REPORT_OPTIONS[kind];
  return (
    <>
      {subject && (
        <MasterField
          table={FILTER_TABLES[subject]}
          label={t(`reports.fields.${getFilterField(kind, subject)}`)}
          isLabelHidden
          placeholder={t(`reports.fields.${getFilterField(kind, subject)}`)}
          showsArchived
          value={filters?.[subject]}
          onChange={(id) => onChange({ filters: { ...filters, [subject]: id } })}
        />
      )}
      {period === 'range' && <PeriodStepper value={range} onChange={(value) => onChange({ range: value })} />}
      {period === 'month' && (
        <MonthStepper month={range} latestDate={today} onChange={(value) => onChange({ range: value })} />
      )}
      {period === 'payrollRun' && (
        <RunStepper runs={runs} value={payrollRunId} onChange={(id) => onChange({ payrollRunId: id })} />
      )}
    </>
  );
}
