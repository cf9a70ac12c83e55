import type { DateRange } from '@/core/common/date-range';
import { divideRounded } from '@/core/common/decimal';
import { type Money, requireSafeTotal } from '@/core/common/money';
import type { TransactionFilter } from '@/core/ledger/transaction-filter';

import type { ColumnRole, ReportCells, ReportColumn, ReportFigure, ReportRow, ReportTarget } from './report';
import { FIELD_TYPES, type ReportField } from './report-fields';
import type { ReportLocale, ReportPhrase } from './report-locale';
import type { ReportFilters, ReportRequest } from './report-request';

/** The role `phrase` is a `caption` that uses the phrase named like its field. */
export type ColumnRoles = {
  [Field in ReportField]?: ColumnRole | (Field extends ReportPhrase ? 'phrase' : never);
};

/** Returns the columns in the order of the properties of `roles`. */
export function createColumns(locale: ReportLocale, roles: ColumnRoles): ReportColumn[] {
  return (Object.entries(roles) as [ReportField, ColumnRole | 'phrase'][]).map(([key, role]) => ({
    key,
    label: locale.translate(`fields.${key}`),
    type: FIELD_TYPES[key],
    ...(role === 'phrase' ? { role: 'caption', phrase: key as ReportPhrase } : { role }),
  }));
}

export function createFigure(
  locale: ReportLocale,
  field: ReportField,
  value: number,
  target?: ReportTarget,
): ReportFigure {
  return { label: locale.translate(`fields.${field}`), type: FIELD_TYPES[field], value, target };
}

export function sumColumn(rows: ReportRow[], field: ReportField): number {
  let total = 0;
  for (const { cells, parentTitle } of rows) {
    if (parentTitle !== undefined) continue;
    total += Number(cells[field] ?? 0);
    if (FIELD_TYPES[field] === 'money') requireSafeTotal(total);
  }
  return total;
}

export function sumColumns(rows: ReportRow[], fields: readonly ReportField[]): ReportCells {
  return Object.fromEntries(fields.map((field) => [field, sumColumn(rows, field)]));
}

/** A row that is titled "Total" in `titleField` and holds the sums of `fields`. */
export function createTotalRow(
  locale: ReportLocale,
  rows: ReportRow[],
  titleField: ReportField,
  fields: readonly ReportField[],
  target?: ReportTarget,
): ReportRow {
  return { cells: { [titleField]: locale.translate('labels.total'), ...sumColumns(rows, fields) }, target };
}

export function calculateShare(amount: Money, total: Money): number {
  return divideRounded(BigInt(amount) * 100n, BigInt(total));
}

/** The price of one whole unit of a `scaledQuantity` that has `decimals` decimals. */
export function calculateUnitAmount(amount: Money, scaledQuantity: number, decimals: number): Money {
  return requireSafeTotal(divideRounded(BigInt(amount) * BigInt(10 ** decimals), BigInt(scaledQuantity)));
}

export function createTransactionFilter(
  range: DateRange,
  { accountId, ...filters }: ReportFilters = {},
): TransactionFilter {
  return {
    ...filters,
    ...(accountId && { accountIds: [accountId] }),
    startDate: range.start,
    endDate: range.end,
  };
}

export function createHistoryTarget(filter: TransactionFilter): ReportTarget {
  return { type: 'history', filter };
}

export function createReportTarget(request: ReportRequest): ReportTarget {
  return { type: 'report', request };
}

export function createMissingWageWarning(locale: ReportLocale, workerCount: number): string | undefined {
  return workerCount > 0 ? locale.translate('notes.missingWage', { count: workerCount }) : undefined;
}
