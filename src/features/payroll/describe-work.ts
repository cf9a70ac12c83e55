import type { TFunction } from 'i18next';

import type { RatedWork } from '@/core/labour/calculate-pay';
import { formatHours } from '@/core/labour/format-work';
import { countDaysWorked, type LineFigures } from '@/core/labour/payroll/calculate-line';

export function describeDays(t: TFunction, work: Omit<RatedWork, 'rate'>): string {
  return t('payroll.line.days', { count: countDaysWorked(work) });
}

export function describeOvertime(t: TFunction, { overtimeMinutes }: Omit<RatedWork, 'rate'>): string {
  return t('payroll.line.overtime', { hours: formatHours(overtimeMinutes) });
}

/** `7 days · 3 h overtime · ₹600 extra` */
export function describeLineWork(t: TFunction, line: LineFigures): string {
  const parts = [describeDays(t, line)];
  if (line.overtimeMinutes > 0) parts.push(describeOvertime(t, line));
  if (line.extraPay > 0) parts.push(t('payroll.line.extra', { amount: line.extraPay }));
  return parts.join(' · ');
}
