import type { CalendarDate } from '@/core/common/calendar-date';
import type { DateRange } from '@/core/common/date-range';
import type { Money } from '@/core/common/money';
import type { TransactionFilter } from '@/core/ledger/transaction-filter';
import type { AccountKind } from '@/db/tables/masters';
import type { Organisation } from '@/db/tables/settings';

import type { ReportField, ValueType } from './report-fields';
import type { ReportPhrase } from './report-locale';
import type { ReportKind, ReportRequest } from './report-request';

// The one structure that the screen, the CSV file and the PDF render. Cells hold unformatted values.

/** The records behind a figure. */
export type ReportTarget =
  | { type: 'history'; filter: TransactionFilter }
  | { type: 'report'; request: ReportRequest }
  | { type: 'transaction' | 'asset' | 'worker' | 'payrollRun'; id: string }
  | { type: 'payrollLine'; payrollRunId: string; personId: string };

export type CellValue = string | number | null | undefined;
/** A muster roll has a column for each day of a month. */
export type ColumnKey = ReportField | `day${number}`;
export type ReportCells = Partial<Record<ColumnKey, CellValue>>;

/**
 * Where the screen shows a column. The files show every column.
 *
 * - `title`: the row's name.
 * - `caption`: the line below the title, as the bare value or inside the column's `phrase`.
 * - `value`: the row's main figure. `inflow` and `outflow` are the same, with a sign.
 * - `balance`: below the main figure.
 * - `figure`: a labelled figure below the row, with its own target.
 * - `mark`: a square of the row's calendar.
 * - `fileOnly`: nowhere.
 */
export type ColumnRole =
  'title' | 'caption' | 'value' | 'inflow' | 'outflow' | 'balance' | 'figure' | 'mark' | 'fileOnly';

export interface ReportColumn {
  key: ColumnKey;
  label: string;
  type: ValueType;
  role: ColumnRole;
  phrase?: ReportPhrase;
}

export interface ReportRow {
  cells: ReportCells;
  target?: ReportTarget;
  cellTargets?: Partial<Record<ColumnKey, ReportTarget>>;
  /** Set for a row that itemises the preceding row of that title, and so is not part of the section's total. */
  parentTitle?: string;
  /** The icon and colour of the row's category. */
  icon?: string | null;
  colour?: string | null;
  accountKind?: AccountKind;
}

export interface ReportSection {
  title: string;
  /** `ranking` draws a bar for each row, and `slips` prints each row as a slip to cut out. */
  layout: 'list' | 'ranking' | 'slips';
  columns: ReportColumn[];
  rows: ReportRow[];
  total?: ReportRow;
}

export interface ReportFigure {
  label: string;
  type: ValueType;
  value: number;
  /** True for a difference, which shows `+` when it is positive. */
  isSigned?: boolean;
  target?: ReportTarget;
}

export interface ReportChart {
  /** Money in, then money out. */
  series: { label: string; total: Money }[];
  /** `amounts` has one entry for each series. */
  groups: { label: string; amounts: Money[]; target: ReportTarget }[];
}

/** The part of a report that differs by kind. */
export interface ReportContent {
  headline: ReportFigure;
  figures: ReportFigure[];
  chart?: ReportChart;
  sections: ReportSection[];
  /** Explains how the figures are defined. */
  note?: string;
  /** Says why the figures may be misread or may still change. */
  warning?: string;
  /** Replaces the requested range in the heading. */
  range?: DateRange;
  /** The default is `portrait`. `twoColumns` prints the sections side by side. */
  pageLayout?: 'portrait' | 'landscape' | 'twoColumns';
}

export interface AppliedFilter {
  label: string;
  value: string;
}

export interface Report extends ReportContent {
  kind: ReportKind;
  title: string;
  organisation: Pick<Organisation, 'name' | 'address' | 'phone' | 'taxId'>;
  range: DateRange;
  filters: AppliedFilter[];
  createdDate: CalendarDate;
}

export function countReportRows({ sections }: Report): number {
  return sections.reduce((rowCount, { rows }) => rowCount + rows.length, 0);
}
