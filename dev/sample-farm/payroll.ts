import { addDays, getWeekStart } from '@/core/common/calendar-date';
import type { DateRange } from '@/core/common/date-range';
import { unwrapResult } from '@/core/common/result';
import { type AdvanceInput, saveAdvance } from '@/core/labour/advances/save-advance';
import { saveSettlement } from '@/core/labour/advances/settlement-commands';
import { payPayrollRun } from '@/core/labour/payroll/payments';
import { finalisePayrollRun, savePayrollRun } from '@/core/labour/payroll/run-commands';

import type { SampleWorkers } from './attendance';
import type { SampleMasters } from './masters';
import type { SampleContext } from './sample-context';

/** The week from Monday to Sunday that is `weekOffset` weeks after the current one. */
function getWeek({ today }: SampleContext, weekOffset: number): DateRange {
  const start = addDays(getWeekStart(today), 7 * weekOffset);
  return { start, end: addDays(start, 6) };
}

async function createAdvances(
  context: SampleContext,
  accountId: string,
  workers: SampleWorkers,
): Promise<void> {
  const getMonday = (weekOffset: number): string => getWeek(context, weekOffset).start;
  const inputs: AdvanceInput[] = [
    {
      personId: workers.gopal,
      kind: 'opening',
      date: context.startDate,
      amount: 4_000_00,
      instalment: 500_00,
    },
    { personId: workers.anita, date: getMonday(-3), amount: 800_00 },
    { personId: workers.ramesh, date: getMonday(-2), amount: 6_000_00, note: 'School fees' },
    { personId: workers.lata, date: getMonday(-1), amount: 1_000_00 },
    {
      personId: workers.sita,
      kind: 'overpayment',
      date: getMonday(-1),
      amount: 450_00,
      note: 'Absent one day',
    },
    { personId: workers.vitthal, date: getMonday(0), amount: 3_000_00, note: 'Medicine' },
    {
      personId: workers.meena,
      kind: 'opening',
      date: context.today,
      amount: context.getAmount(1_500_00),
      instalment: 200_00,
    },
  ];
  for (const input of inputs) unwrapResult(await saveAdvance(context, { kind: 'cash', accountId, ...input }));
}

async function createRun(context: SampleContext, weekOffset: number): Promise<string> {
  const { start, end } = getWeek(context, weekOffset);
  return unwrapResult(await savePayrollRun(context, { periodStart: start, periodEnd: end })).id;
}

/** Advances of each kind, three paid weeks, last week finalised, and this week as a draft. */
export async function createSamplePayroll(
  context: SampleContext,
  { accounts }: SampleMasters,
  workers: SampleWorkers,
): Promise<void> {
  await createAdvances(context, accounts.cash, workers);
  for (const weekOffset of [-4, -3, -2]) {
    const payrollRunId = await createRun(context, weekOffset);
    unwrapResult(await finalisePayrollRun(context, payrollRunId));
    const date = getWeek(context, weekOffset).end;
    unwrapResult(await payPayrollRun(context, { payrollRunId, date, accountId: accounts.cash }));
  }
  const settlement = { personId: workers.gopal, date: getWeek(context, -1).start, accountId: accounts.cash };
  unwrapResult(await saveSettlement(context, { ...settlement, kind: 'repayment', amount: 700_00 }));
  unwrapResult(
    await saveSettlement(context, { ...settlement, kind: 'writeOff', amount: 300_00, note: 'Festival gift' }),
  );
  unwrapResult(await finalisePayrollRun(context, await createRun(context, -1)));
  await createRun(context, 0);
}
