import { type Money, sumAmounts, sumMoney } from '@/core/common/money';
import type { PayrollLine } from '@/db/tables/labour';

import { allocateRecoveries, type Allocation } from '../advances/allocate-recoveries';
import { type OutstandingAdvance, sumOutstanding } from '../advances/outstanding-advances';
import { calculateAttendancePay, type RatedWork } from '../calculate-pay';

export type LineFigures = Omit<PayrollLine, 'id' | 'payrollRunId' | 'personId' | 'transactionId'>;

export interface LineSources {
  work: RatedWork[];
  extraPayAmounts: Money[];
  /** Oldest first. */
  outstandingAdvances: OutstandingAdvance[];
}

export interface CalculatedLine {
  figures: LineFigures;
  recoveries: Allocation[];
}

function sumWork(work: RatedWork[], key: Exclude<keyof RatedWork, 'rate'>): number {
  return work.reduce((total, item) => total + item[key], 0);
}

export function calculateLine({ work, extraPayAmounts, outstandingAdvances }: LineSources): CalculatedLine {
  const extraPay = sumMoney(extraPayAmounts);
  const gross = sumMoney([calculateAttendancePay(work), extraPay]);
  const recoveries = allocateRecoveries(gross, outstandingAdvances);
  const advances = sumAmounts(recoveries);
  const figures = {
    presentDayCount: sumWork(work, 'presentDayCount'),
    halfDayCount: sumWork(work, 'halfDayCount'),
    overtimeMinutes: sumWork(work, 'overtimeMinutes'),
    extraPay,
    gross,
    advances,
    net: gross - advances,
    carriedAdvances: sumOutstanding(outstandingAdvances) - advances,
  };
  return { figures, recoveries };
}

export function countDaysWorked(work: Pick<RatedWork, 'presentDayCount' | 'halfDayCount'>): number {
  return work.presentDayCount + work.halfDayCount / 2;
}

/** India's Code on Wages caps deductions at half of the wages. The app gives a notice and does not enforce it. */
export function isDeductionOverHalf({ gross, advances }: Pick<LineFigures, 'gross' | 'advances'>): boolean {
  return 2 * advances > gross;
}

/** The instalment that keeps `advanceCount` advances within half of `gross`, in whole units of the currency. */
export function suggestInstalment(gross: Money, advanceCount: number, currencyDecimals: number): Money {
  const unit = 10 ** currencyDecimals;
  return Math.max(Math.floor(gross / (2 * advanceCount * unit)), 1) * unit;
}
