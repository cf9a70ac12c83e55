import { type InferType, object } from 'yup';

import type { CalendarDate } from '@/core/common/calendar-date';
import type { CoreContext, WriteContext } from '@/core/common/context';
import { rejectInput, type Result } from '@/core/common/result';
import { runWrite } from '@/core/common/run-write';
import {
  defineAmount,
  defineDate,
  defineNonNegativeAmount,
  defineRequiredId,
  type InputOf,
  requireValidInput,
} from '@/core/common/validation';
import { requireMaster } from '@/core/masters/master-records';
import { requireOrganisation } from '@/core/settings/organisation';
import { insertRows } from '@/db/insert-rows';
import type { WageRate } from '@/db/tables/labour';

import { writeAuditChanges } from './audit-changes';
import { requireRecord } from './audited-records';
import { calculateOvertimeRate } from './calculate-pay';

export const wageRateSchema = object({
  personId: defineRequiredId(),
  effectiveFrom: defineDate(),
  dailyWage: defineAmount(),
  overtimeRate: defineNonNegativeAmount(),
});

/** An absent `overtimeRate` comes from the organisation's overtime rules. */
export type WageRateInput = InputOf<InferType<typeof wageRateSchema>> & { id?: string };

/** Returns the rates of `personId`, oldest first. */
export function listWageRates(context: CoreContext, personId: string): Promise<WageRate[]> {
  const query = context.database.selectFrom('wageRates').selectAll().where('personId', '=', personId);
  return query.orderBy('effectiveFrom').execute();
}

/** Returns the rate for `date` among one worker's `rates`, oldest first. The first also covers earlier dates. */
export function findRateOnDate(rates: readonly WageRate[], date: CalendarDate): WageRate | null {
  return rates.filter((rate) => rate.effectiveFrom <= date).at(-1) ?? rates[0] ?? null;
}

export async function validateWageRate(context: CoreContext, input: WageRateInput): Promise<WageRate> {
  const values = requireValidInput(context, wageRateSchema, {
    ...input,
    overtimeRate: input.overtimeRate ?? 0,
  });
  const overtimeRate =
    input.overtimeRate ?? calculateOvertimeRate(values.dailyWage, await requireOrganisation(context));
  return { id: input.id ?? context.generateId(), ...values, overtimeRate };
}

async function requireSameFinalisedPay(
  context: WriteContext,
  personId: string,
  oldRates: WageRate[],
  newRates: WageRate[],
): Promise<void> {
  const finalisedDays = await context.database
    .selectFrom('payrollRuns')
    .innerJoin('attendance', (join) =>
      join.onRef('date', '>=', 'periodStart').onRef('date', '<=', 'periodEnd'),
    )
    .select(['date', 'overtimeMinutes'])
    .where('payrollRuns.status', '!=', 'draft')
    .where('personId', '=', personId)
    .where('attendance.status', 'in', ['present', 'half'])
    .orderBy('date', 'desc')
    .execute();
  const repricedDay = finalisedDays.find(({ date, overtimeMinutes }) => {
    const oldRate = findRateOnDate(oldRates, date);
    const newRate = findRateOnDate(newRates, date);
    const isOvertimeRepriced = overtimeMinutes > 0 && oldRate?.overtimeRate !== newRate?.overtimeRate;
    return isOvertimeRepriced || oldRate?.dailyWage !== newRate?.dailyWage;
  });
  if (repricedDay) {
    rejectInput({ code: 'repricesFinalisedPay', field: 'effectiveFrom', params: { date: repricedDay.date } });
  }
}

/** Replaces `oldRates`, all the rates of `personId`, with `newRates`, unless that reprices finalised attendance. */
export async function replaceWageRates(
  context: WriteContext,
  personId: string,
  oldRates: WageRate[],
  newRates: WageRate[],
): Promise<void> {
  if (new Set(newRates.map((rate) => rate.effectiveFrom)).size < newRates.length) {
    rejectInput({ code: 'wageRateDateTaken', field: 'effectiveFrom' });
  }
  await context.database.deleteFrom('wageRates').where('personId', '=', personId).execute();
  await insertRows(context.database, 'wageRates', newRates);
  await requireSameFinalisedPay(context, personId, oldRates, await listWageRates(context, personId));

  const rateIds = new Set([...oldRates, ...newRates].map((rate) => rate.id));
  await writeAuditChanges(
    context,
    'wageRates',
    [...rateIds].map((id) => ({
      before: oldRates.find((rate) => rate.id === id),
      after: newRates.find((rate) => rate.id === id),
    })),
  );
}

/** Adds a rate to a worker's wage history, or edits the rate `input.id`. */
export function saveWageRate(context: CoreContext, input: WageRateInput): Promise<Result<void>> {
  return runWrite(context, async (writeContext) => {
    const rate = await validateWageRate(writeContext, input);
    await requireMaster(writeContext, 'people', rate.personId, 'personId');
    const oldRates = await listWageRates(writeContext, rate.personId);
    const otherRates = oldRates.filter(({ id }) => id !== input.id);
    if (input.id && otherRates.length === oldRates.length) rejectInput({ code: 'notFound' });
    await replaceWageRates(writeContext, rate.personId, oldRates, [...otherRates, rate]);
  });
}

export function deleteWageRate(context: CoreContext, id: string): Promise<Result<void>> {
  return runWrite(context, async (writeContext) => {
    const { personId } = await requireRecord(writeContext, 'wageRates', id);
    const oldRates = await listWageRates(writeContext, personId);
    const newRates = oldRates.filter((rate) => rate.id !== id);
    await replaceWageRates(writeContext, personId, oldRates, newRates);
  });
}
