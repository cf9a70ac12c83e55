import { type CalendarDate, getWeekday } from '@/core/common/calendar-date';
import { listDates } from '@/core/common/date-range';
import { unwrapResult } from '@/core/common/result';
import { saveExtraPay } from '@/core/labour/extra-pay';
import { type AttendanceEntry, saveAttendance } from '@/core/labour/save-attendance';
import { saveWageRate } from '@/core/labour/wage-rates';
import { saveWorker } from '@/core/labour/workers';
import type { AttendanceStatus } from '@/db/tables/labour';

import type { SampleMasters } from './masters';
import { type SampleContext, saveNamedRecords } from './sample-context';

export const ATTENDANCE_DAY_COUNT = 30;
/** Its length is coprime with 7, so that a worker's absences fall on different weekdays. */
const STATUS_CYCLE: AttendanceStatus[] = [
  ...Array<'present'>(6).fill('present'),
  'half',
  ...Array<'present'>(5).fill('present'),
  'absent',
  ...Array<'present'>(3).fill('present'),
  'leave',
];

/** The ids of the sample workers. `kavita` joined today and has no wage and no attendance. */
export type SampleWorkers = Record<
  | 'ramesh'
  | 'sita'
  | 'gopal'
  | 'lata'
  | 'vitthal'
  | 'anita'
  | 'sunilWadgaon'
  | 'sunilKhed'
  | 'meena'
  | 'kavita',
  string
>;

function createWorkers(context: SampleContext, { zones }: SampleMasters): Promise<SampleWorkers> {
  const north = { zoneId: zones.north, joinDate: context.startDate, dailyWage: 400_00 };
  const river = { ...north, zoneId: zones.river };
  return saveNamedRecords(context, saveWorker, {
    ramesh: { ...north, name: 'Ramesh Pawar' },
    sita: { ...north, name: 'Sita More' },
    gopal: { ...north, name: 'Gopal Jadhav' },
    lata: { ...north, name: 'Lata Kale', dailyWage: 380_00 },
    vitthal: { ...river, name: 'Vitthal Shinde', dailyWage: 500_00, overtimeRate: 80_00 },
    anita: { ...river, name: 'Anita Gaikwad', dailyWage: 380_00 },
    sunilWadgaon: { ...river, name: 'Sunil Kamble', disambiguationLabel: 'Wadgaon' },
    sunilKhed: { ...river, name: 'Sunil Kamble', disambiguationLabel: 'Khed' },
    meena: { ...north, name: 'Meena Bhosale', zoneId: zones.shed, dailyWage: 420_00 },
    kavita: { name: 'Kavita Salve', zoneId: zones.shed, joinDate: context.today },
  });
}

async function createWageChanges(context: SampleContext, workers: SampleWorkers): Promise<void> {
  const rates = [
    { personId: workers.sita, effectiveFrom: context.getDateBefore(19), dailyWage: 450_00 },
    { personId: workers.ramesh, effectiveFrom: context.today, dailyWage: context.getAmount(425_00) },
    { personId: workers.lata, effectiveFrom: context.getDateBefore(-10), dailyWage: 400_00 },
  ];
  for (const rate of rates) unwrapResult(await saveWageRate(context, rate));
}

function createEntries(personIds: string[], date: CalendarDate, dayIndex: number): AttendanceEntry[] {
  return personIds.map((personId, workerIndex) => {
    const cycleIndex = (dayIndex + 5 * workerIndex) % STATUS_CYCLE.length;
    const status = getWeekday(date) === 0 ? 'leave' : (STATUS_CYCLE[cycleIndex] ?? null);
    return { personId, status, overtimeMinutes: status === 'present' && cycleIndex % 7 === 3 ? 120 : 0 };
  });
}

async function createExtraPay(context: SampleContext, workers: SampleWorkers): Promise<void> {
  const piecework = { kind: 'piecework', unit: 'kg', unitRate: 5_00, reason: 'Picking chillies' } as const;
  const inputs = [
    { ...piecework, personId: workers.ramesh, date: context.getDateBefore(12), quantityThousandths: 120_000 },
    { ...piecework, personId: workers.lata, date: context.getDateBefore(5), quantityThousandths: 84_500 },
    {
      kind: 'bonus',
      personId: workers.ramesh,
      date: context.today,
      amount: context.getAmount(500_00),
      reason: context.getName('Night watering'),
    } as const,
  ];
  for (const input of inputs) unwrapResult(await saveExtraPay(context, input));
}

/** Ten workers, extra pay, and attendance for the 30 days before today. Today is unmarked. */
export async function createSampleAttendance(
  context: SampleContext,
  masters: SampleMasters,
): Promise<SampleWorkers> {
  const workers = await createWorkers(context, masters);
  await createWageChanges(context, workers);
  const personIds = Object.values(workers).filter((id) => id !== workers.kavita);
  const dates = listDates({
    start: context.getDateBefore(ATTENDANCE_DAY_COUNT),
    end: context.getDateBefore(1),
  });
  for (const [dayIndex, date] of dates.entries()) {
    unwrapResult(await saveAttendance(context, { date, entries: createEntries(personIds, date, dayIndex) }));
  }
  await createExtraPay(context, workers);
  return workers;
}
