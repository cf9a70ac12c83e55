import { formatDecimal } from '@/core/common/decimal';
import { formatMoney } from '@/core/common/money';
import { formatHours } from '@/core/labour/format-work';
import { formatQuantity } from '@/core/ledger/quantity';
import { ACRE_DECIMALS } from '@/core/masters/zones';
import type { AttendanceStatus } from '@/db/tables/labour';

import type { CellValue, ReportFigure } from '../report';
import type { ValueType } from '../report-fields';
import type { ReportLocale } from '../report-locale';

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
      return formatHours(value);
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
