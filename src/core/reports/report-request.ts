import type { DatePreset, DateRange } from '@/core/common/date-range';

export const REPORT_FILTER_KEYS = ['accountId', 'categoryId', 'personId', 'costCentreId', 'zoneId'] as const;
export type ReportFilterKey = (typeof REPORT_FILTER_KEYS)[number];

export const FILTER_TABLES = {
  accountId: 'accounts',
  categoryId: 'categories',
  personId: 'people',
  costCentreId: 'costCentres',
  zoneId: 'zones',
} as const;

/** An absent property does not filter. A null id selects the records that have none. */
export interface ReportFilters {
  accountId?: string;
  categoryId?: string;
  personId?: string;
  costCentreId?: string | null;
  zoneId?: string | null;
}

export type Grouping = 'category' | 'costCentre' | 'zone';

export type ReportKind =
  | 'monthlySummary'
  | 'incomeExpense'
  | 'profit'
  | 'sales'
  | 'inputRegister'
  | 'accountStatement'
  | 'partyStatement'
  | 'assetRegister'
  | 'labourCost'
  | 'attendanceSummary'
  | 'musterRoll'
  | 'payrollRegister'
  | 'wageSheet'
  | 'wageSlips';

export interface ReportRequest {
  kind: ReportKind;
  /** A report on a payroll run ignores it. */
  range: DateRange;
  grouping?: Grouping;
  filters?: ReportFilters;
  payrollRunId?: string;
}

/** The parameters that a report accepts. */
export interface ReportOptions {
  period: 'range' | 'month' | 'payrollRun';
  defaultPreset?: DatePreset;
  /** The filter that the report cannot be built without. */
  subject?: 'accountId' | 'personId';
  /** The first is the default. */
  groupings?: readonly Grouping[];
  filterKeys: readonly ReportFilterKey[];
  /** True when `personId` names a worker. */
  isAboutWorkers?: boolean;
}

const WORKER_OPTIONS = { period: 'range', isAboutWorkers: true } as const;

export const REPORT_OPTIONS: Record<ReportKind, ReportOptions> = {
  monthlySummary: { period: 'month', filterKeys: [] },
  incomeExpense: {
    period: 'range',
    groupings: ['category', 'costCentre', 'zone'],
    filterKeys: ['categoryId', 'zoneId', 'costCentreId', 'accountId', 'personId'],
  },
  profit: {
    period: 'range',
    defaultPreset: 'thisYear',
    groupings: ['zone', 'costCentre'],
    filterKeys: ['zoneId', 'costCentreId'],
  },
  sales: {
    period: 'range',
    defaultPreset: 'thisYear',
    filterKeys: ['categoryId', 'personId', 'zoneId', 'costCentreId'],
  },
  inputRegister: {
    period: 'range',
    defaultPreset: 'thisYear',
    filterKeys: ['zoneId', 'costCentreId', 'categoryId', 'personId'],
  },
  accountStatement: {
    period: 'range',
    subject: 'accountId',
    filterKeys: ['categoryId', 'personId', 'zoneId', 'costCentreId'],
  },
  partyStatement: { period: 'range', defaultPreset: 'thisYear', subject: 'personId', filterKeys: [] },
  assetRegister: { period: 'range', defaultPreset: 'thisYear', filterKeys: ['zoneId'] },
  labourCost: { ...WORKER_OPTIONS, filterKeys: ['zoneId', 'costCentreId', 'personId'] },
  attendanceSummary: { ...WORKER_OPTIONS, filterKeys: ['zoneId', 'costCentreId', 'personId'] },
  musterRoll: { ...WORKER_OPTIONS, filterKeys: ['zoneId', 'costCentreId', 'personId'] },
  payrollRegister: { ...WORKER_OPTIONS, filterKeys: ['personId'] },
  wageSheet: { ...WORKER_OPTIONS, period: 'payrollRun', filterKeys: [] },
  wageSlips: { ...WORKER_OPTIONS, period: 'payrollRun', filterKeys: ['personId'] },
};

export function getGrouping({ kind, grouping }: ReportRequest): Grouping | undefined {
  return grouping ?? REPORT_OPTIONS[kind].groupings?.[0];
}

const FILTER_FIELDS = {
  accountId: 'account',
  categoryId: 'category',
  personId: 'party',
  costCentreId: 'costCentre',
  zoneId: 'zone',
} as const;

type FilterField = (typeof FILTER_FIELDS)[ReportFilterKey] | 'worker';

/** The field whose label names the filter `key` in a report of `kind`. */
export function getFilterField(kind: ReportKind, key: ReportFilterKey): FilterField {
  return key === 'personId' && REPORT_OPTIONS[kind].isAboutWorkers ? 'worker' : FILTER_FIELDS[key];
}
