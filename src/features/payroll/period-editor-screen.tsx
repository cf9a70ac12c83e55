import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { countDaysBetween, isCalendarDate } from '@/core/common/calendar-date';
import type { CoreContext } from '@/core/common/context';
import type { DateRange } from '@/core/common/date-range';
import { requireRecord } from '@/core/labour/audited-records';
import { getRunPeriod, savePayrollRun } from '@/core/labour/payroll/run-commands';
import { getNextPeriod } from '@/core/labour/payroll/run-list';
import { FormDateField } from '@/features/common/form/form-choice-fields';
import { FormScreen } from '@/features/common/form/form-containers';
import { useCommandForm } from '@/features/common/form/use-command-form';
import { QueryScreen } from '@/features/common/query-screen';
import { useCoreQuery } from '@/features/common/use-core-query';
import { goBack } from '@/ui/navigation';

import { getRunHref } from './payroll-hrefs';

type PeriodParams = { id?: string; start?: string; end?: string };

async function getInitialPeriod(
  context: CoreContext,
  { id, start = '', end = '' }: PeriodParams,
): Promise<DateRange> {
  if (id) return getRunPeriod(await requireRecord(context, 'payrollRuns', id));
  return isCalendarDate(start) && isCalendarDate(end) ? { start, end } : getNextPeriod(context);
}

export function PeriodEditorScreen(): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams<PeriodParams>();
  const query = useCoreQuery(['initialPeriod', params], (context) => getInitialPeriod(context, params));
  const title = t(params.id ? 'payroll.period.editTitle' : 'payroll.newRun');
  return (
    <QueryScreen query={query} variant="modal" title={title}>
      {(period) => <PeriodForm id={params.id} period={period} title={title} />}
    </QueryScreen>
  );
}

function PeriodForm({ id, period, title }: { id?: string; period: DateRange; title: string }): ReactNode {
  const { t } = useTranslation();
  const form = useCommandForm({
    defaultValues: { periodStart: period.start, periodEnd: period.end },
    command: (context, values) => savePayrollRun(context, { id, ...values }),
    onSuccess: (run) => (id ? goBack() : router.replace(getRunHref(run.id))),
  });
  const [start, end] = useWatch({ control: form.control, name: ['periodStart', 'periodEnd'] });
  const dayCount = countDaysBetween(start, end) + 1;
  return (
    <FormScreen form={form} title={title} submitLabel={t('payroll.period.submit')}>
      <FormDateField form={form} name="periodStart" label={t('payroll.period.start')} maximumDate={null} />
      <FormDateField
        form={form}
        name="periodEnd"
        label={t('payroll.period.end')}
        maximumDate={null}
        hint={dayCount > 0 ? t('payroll.period.dayCount', { count: dayCount }) : undefined}
      />
    </FormScreen>
  );
}
