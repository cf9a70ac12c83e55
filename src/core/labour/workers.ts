import { addDays, type CalendarDate, getToday } from '@/core/common/calendar-date';
import type { CoreContext, WriteContext } from '@/core/common/context';
import { rejectInput, type Result } from '@/core/common/result';
import { runWrite } from '@/core/common/run-write';
import { requireMaster } from '@/core/masters/master-records';
import { type PersonInput, writePerson } from '@/core/masters/people';
import type { WageRate } from '@/db/tables/labour';
import type { Person } from '@/db/tables/masters';

import {
  findRateOnDate,
  listWageRates,
  replaceWageRates,
  validateWageRate,
  type WageRateInput,
} from './wage-rates';

/** An absent `effectiveFrom` is today, or the joining date for a worker's first rate. */
export type WageInput = Pick<WageRateInput, 'dailyWage' | 'overtimeRate' | 'effectiveFrom'>;

/** Without `dailyWage` and `overtimeRate`, the wage history is left unchanged. */
export type WorkerInput = PersonInput & WageInput;

/** Rejects the input at the field `personId` unless the person has the worker role. */
export async function requireWorker(context: CoreContext, personId: string): Promise<Person> {
  const person = await requireMaster(context, 'people', personId, 'personId');
  return person.isWorker ? person : rejectInput({ code: 'notWorker', field: 'personId' });
}

async function findFirstAttendanceDate(context: CoreContext, personId: string): Promise<CalendarDate | null> {
  const query = context.database.selectFrom('attendance').select('date').where('personId', '=', personId);
  return (await query.orderBy('date').limit(1).executeTakeFirst())?.date ?? null;
}

/**
 * Returns `rates` such that the dates before `newRate` keep their rate. The first rate covers those dates
 * only while it is first, so it moves before `newRate`. With the same date and no earlier attendance,
 * `newRate` is a correction of it instead.
 */
async function preserveEarlierRate(
  context: CoreContext,
  rates: WageRate[],
  newRate: WageRate,
): Promise<WageRate[]> {
  const [firstRate, ...laterRates] = rates;
  if (!firstRate || firstRate.effectiveFrom < newRate.effectiveFrom) return rates;
  const attendanceDate = await findFirstAttendanceDate(context, newRate.personId);
  if (attendanceDate && attendanceDate < newRate.effectiveFrom) {
    return [{ ...firstRate, effectiveFrom: attendanceDate }, ...laterRates];
  }
  if (firstRate.effectiveFrom === newRate.effectiveFrom) return rates;
  return [{ ...firstRate, effectiveFrom: addDays(newRate.effectiveFrom, -1) }, ...laterRates];
}

/** Makes `input` the wage of `person` from `input.effectiveFrom`. Earlier dates keep their rate. */
export async function writeWage(context: WriteContext, person: Person, input: WageInput): Promise<void> {
  const oldRates = await listWageRates(context, person.id);
  const defaultDate = (oldRates.length === 0 ? person.joinDate : null) ?? getToday(context.clock);
  const rate = await validateWageRate(context, {
    personId: person.id,
    effectiveFrom: input.effectiveFrom ?? defaultDate,
    dailyWage: input.dailyWage,
    overtimeRate: input.overtimeRate,
  });
  const currentRate = findRateOnDate(oldRates, rate.effectiveFrom);
  if (currentRate?.dailyWage === rate.dailyWage && currentRate.overtimeRate === rate.overtimeRate) return;

  const existingRates = await preserveEarlierRate(context, oldRates, rate);
  const replacedRate = existingRates.find(({ effectiveFrom }) => effectiveFrom === rate.effectiveFrom);
  const otherRates = existingRates.filter((existingRate) => existingRate !== replacedRate);
  const newRates = [...otherRates, { ...rate, id: replacedRate?.id ?? rate.id }];
  await replaceWageRates(context, person.id, oldRates, newRates);
}

export function changeWage(context: CoreContext, personId: string, input: WageInput): Promise<Result<void>> {
  return runWrite(context, async (writeContext) => {
    await writeWage(writeContext, await requireMaster(writeContext, 'people', personId), input);
  });
}

/** Saves a person and, for a worker, their wage, in one database transaction. */
export function saveWorker(context: CoreContext, input: WorkerInput): Promise<Result<Person>> {
  return runWrite(context, async (writeContext) => {
    const person = await writePerson(writeContext, { isWorker: true, ...input });
    const hasWage = (input.dailyWage ?? input.overtimeRate ?? null) !== null;
    if (person.isWorker && hasWage) await writeWage(writeContext, person, input);
    return person;
  });
}
