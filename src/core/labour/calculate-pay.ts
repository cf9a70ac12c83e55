import { divideRounded } from '@/core/common/decimal';
import { type Money, requireSafeTotal } from '@/core/common/money';
import { QUANTITY_DECIMALS } from '@/core/ledger/quantity';
import type { WageRate } from '@/db/tables/labour';
import type { Organisation } from '@/db/tables/settings';

export const MINUTES_PER_HOUR = 60;

/** Exact pay counts sixtieths of a minor unit, in which a half day and an overtime minute are whole. */
export const EXACT_PAY_SCALE = BigInt(MINUTES_PER_HOUR);

export type PayRate = Pick<WageRate, 'dailyWage' | 'overtimeRate'>;

/** Attendance at one rate. */
export interface RatedWork {
  /** Null for a worker with no wage, whose work is priced at 0. */
  rate: PayRate | null;
  presentDayCount: number;
  halfDayCount: number;
  overtimeMinutes: number;
}

/** Returns the unrounded pay of `work`, multiplied by `EXACT_PAY_SCALE`. */
export function calculateExactPay({
  rate,
  presentDayCount,
  halfDayCount,
  overtimeMinutes,
}: RatedWork): bigint {
  if (!rate) return 0n;
  const dayPay = (BigInt(2 * presentDayCount + halfDayCount) * BigInt(rate.dailyWage) * EXACT_PAY_SCALE) / 2n;
  return dayPay + BigInt(overtimeMinutes) * BigInt(rate.overtimeRate);
}

/** Returns days × daily wage + overtime × overtime rate over all of `workList`, rounded half up once. */
export function calculateAttendancePay(workList: readonly RatedWork[]): Money {
  const exactPay = workList.reduce((total, work) => total + calculateExactPay(work), 0n);
  return requireSafeTotal(divideRounded(exactPay, EXACT_PAY_SCALE));
}

export type OvertimeRules = Pick<Organisation, 'workingDayMinutes' | 'overtimePercent'>;

/** Returns the hourly overtime rate that `rules` give for `dailyWage`. */
export function calculateOvertimeRate(dailyWage: Money, rules: OvertimeRules): Money {
  const numerator = BigInt(dailyWage) * BigInt(MINUTES_PER_HOUR * rules.overtimePercent);
  return divideRounded(numerator, BigInt(rules.workingDayMinutes * 100));
}

export function calculatePieceworkPay(quantityThousandths: number, unitRate: Money): Money {
  return divideRounded(BigInt(quantityThousandths) * BigInt(unitRate), BigInt(10 ** QUANTITY_DECIMALS));
}
