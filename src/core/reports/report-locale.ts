import type { CalendarDate } from '@/core/common/calendar-date';
import type { Currency } from '@/core/common/currency';
import type { DateRange } from '@/core/common/date-range';
import type { CashFlow } from '@/core/ledger/category-totals';
import type { AdvanceKind, AttendanceStatus, RecoveryKind } from '@/db/tables/labour';
import type { AssetStatus } from '@/db/tables/masters';

import type { ReportField } from './report-fields';
import type { ReportKind } from './report-request';
import type { ProgressContext } from './report-steps';

/** A cell inside a caption, such as `312 transactions`. It receives `value`, `count` and the row's `unit`. */
export type ReportPhrase =
  | 'absentDays'
  | 'acres'
  | 'advancesDeducted'
  | 'averagePrice'
  | 'daysWorked'
  | 'disposedDate'
  | 'extraPay'
  | 'gross'
  | 'halfDays'
  | 'lastMonth'
  | 'leaveDays'
  | 'overpayments'
  | 'overtime'
  | 'presentDays'
  | 'price'
  | 'profitPerAcre'
  | 'purchaseDate'
  | 'quantity'
  | 'transactionCount'
  | 'unpaid'
  | 'writeOffs';

export type ReportLabel =
  | 'advances'
  | 'advancesOwed'
  | 'allSales'
  | 'assetsDisposed'
  | 'assetsHeld'
  | 'attendance'
  | 'balances'
  | 'broughtForward'
  | 'byCrop'
  | 'byProduct'
  | 'byWorker'
  | 'byZone'
  | 'createdOn' // date
  | 'currency'
  | 'dailyRate' // amount
  | 'daysAtRate' // count, amount
  | 'hoursAtRate' // hours, amount
  | 'defaultUnit'
  | 'draft'
  | 'expenseAndLabour'
  | 'noCostCentre'
  | 'noCrop'
  | 'noQuantity'
  | 'noSubcategory'
  | 'noZone'
  | 'none'
  | 'nothingToPay'
  | 'notPaid'
  | 'openingBalance'
  | 'others' // count
  | 'paidFrom' // account
  | 'profitAgainstLastMonth'
  | 'topExpenses'
  | 'topIncome'
  | 'total'
  | 'transactions'
  | 'transferFrom' // account
  | 'transferTo' // account
  | 'wagesEarned';

type ReportNote =
  | 'draftRun'
  | 'filteredStatement'
  | 'labourCost'
  | 'marks'
  | 'missingWage'
  | 'payrollRegister'
  | 'profit'
  | 'summary';

export type ReportMessageKey =
  | `titles.${ReportKind}`
  | `fields.${ReportField}`
  | `phrases.${ReportPhrase}`
  | `labels.${ReportLabel}`
  | `notes.${ReportNote}`
  | `cashFlow.${keyof CashFlow}`
  | `assetStatuses.${Exclude<AssetStatus, 'disposed'>}`
  | `marks.${AttendanceStatus}`
  | `advanceMovements.${AdvanceKind | RecoveryKind}`;

export interface ReportLocale {
  language: string;
  currency: Currency;
  translate(key: ReportMessageKey, params?: Record<string, string | number>): string;
  formatDate(date: CalendarDate): string;
  formatShortDate(date: CalendarDate): string;
  formatShortMonth(date: CalendarDate): string;
  formatDateRange(range: DateRange): string;
}

export interface ReportContext extends ProgressContext {
  locale: ReportLocale;
}
