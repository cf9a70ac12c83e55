import { divideRounded, formatDecimal } from '@/core/common/decimal';
import { formatMoney } from '@/core/common/money';
import { MINUTES_PER_HOUR } from '@/core/labour/calculate-pay';
import { formatQuantity } from '@/core/ledger/quantity';
import { ACRE_DECIMALS } from '@/core/masters/zones';
import type { AttendanceStatus } from '@/db/tables/labour';

import type { CellValue, ReportFigure } from '../report';
import type { ValueType } from '../report-fields';
import type { ReportLocale } from '../report-locale';

const HOUR_DECIMALS = 2;

export function isNumericType(type: ValueType): boolean {
  return !['text', 'date', 'mark', 'signature'].includes(type);
}

/** Returns a number of any type but `money` as ungrouped decimal text, with a duration in hours. */
export function formatNumber(type: ValueType, value: number): string {
  switch (type) {
    case 'quantity':
      return formatQuantity(value);
    case 'area':
      return formatDecimal(value, ACRE_DECIMALS);
    case 'duration':
      return formatDecimal(
        divideRounded(BigInt(value * 10 ** HOUR_DECIMALS), BigInt(MINUTES_PER_HOUR)),
        HOUR_DECIMALS,
      );
    default:
      return String(value);
  }
}

/** Returns `value` as the screen and the PDF show it. */
export function formatValue(locale: ReportLocale, type: ValueType, value: CellValue): string {
  if (value === null || value === undefined) return '';
  if (typeof value === 'string') {
    if (type === 'mark') return locale.translate(`marks.${value as AttendanceStatus}`);
    return type === 'date' ? locale.formatDate(value) : value;
  }
  if (type === 'money') return formatMoney(value, locale.currency);
  return type === 'percent' ? `${value}%` : formatNumber(type, value);
}

export function formatFigure(locale: ReportLocale, { type, value, isSigned }: ReportFigure): string {
  return type === 'money'
    ? formatMoney(value, locale.currency, { hasPlusSign: isSigned })
    : formatValue(locale, type, value);
}
