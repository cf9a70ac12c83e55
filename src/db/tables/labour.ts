import type { RecordStatus } from './ledger';

export const ATTENDANCE_STATUSES = ['present', 'half', 'absent', 'leave'] as const;
export const EXTRA_PAY_KINDS = ['piecework', 'bonus', 'correction'] as const;
export const ADVANCE_KINDS = ['cash', 'opening', 'overpayment'] as const;
export const RECOVERY_KINDS = ['payroll', 'repayment', 'writeOff'] as const;
export const PAYROLL_STATUSES = ['draft', 'finalised', 'paid'] as const;

export type AttendanceStatus = (typeof ATTENDANCE_STATUSES)[number];
export type ExtraPayKind = (typeof EXTRA_PAY_KINDS)[number];
export type AdvanceKind = (typeof ADVANCE_KINDS)[number];
export type RecoveryKind = (typeof RECOVERY_KINDS)[number];
export type PayrollStatus = (typeof PAYROLL_STATUSES)[number];

/** Where a labour record counts in the profit reports. */
export interface CostAllocation {
  zoneId: string | null;
  costCentreId: string | null;
}

export interface WageRate {
  id: string;
  personId: string;
  effectiveFrom: string;
  dailyWage: number;
  /** Per hour. */
  overtimeRate: number;
}

export interface Attendance extends CostAllocation {
  id: string;
  personId: string;
  date: string;
  status: AttendanceStatus;
  overtimeMinutes: number;
}

/** A mark on the attendance sheet that is not saved yet. All rows have the same date. */
export interface AttendanceDraftMark extends Pick<
  Attendance,
  'personId' | 'date' | 'overtimeMinutes' | 'zoneId'
> {
  /** Null removes the saved mark. */
  status: AttendanceStatus | null;
}

export interface ExtraPay extends CostAllocation {
  id: string;
  personId: string;
  date: string;
  kind: ExtraPayKind;
  amount: number;
  quantityThousandths: number | null;
  unit: string | null;
  unitRate: number | null;
  reason: string;
  status: RecordStatus;
  createdAt: string;
}

export interface Advance extends CostAllocation {
  id: string;
  personId: string;
  date: string;
  kind: AdvanceKind;
  amount: number;
  instalment: number | null;
  /** Set for kind `cash`; the transaction holds the account. */
  transactionId: string | null;
  /** Set for a cancelled advance: the extra pay that returns what payroll deducted. */
  refundId: string | null;
  note: string | null;
  status: RecordStatus;
  createdAt: string;
}

export interface AdvanceRecovery extends CostAllocation {
  id: string;
  advanceId: string;
  personId: string;
  /** Shared by the rows of one repayment or write-off, which has a row for each advance that it reduces. */
  settlementId: string | null;
  kind: RecoveryKind;
  date: string;
  amount: number;
  /** Set for kind `payroll`. */
  payrollLineId: string | null;
  /** Set for kind `repayment`. */
  transactionId: string | null;
  note: string | null;
  status: RecordStatus;
  createdAt: string;
}

export interface PayrollRun {
  id: string;
  periodStart: string;
  periodEnd: string;
  status: PayrollStatus;
  /** Increases with each finalisation; null for a draft. */
  finalisationIndex: number | null;
  paidDate: string | null;
  accountId: string | null;
  createdAt: string;
}

export interface PayrollLine {
  id: string;
  payrollRunId: string;
  personId: string;
  presentDayCount: number;
  halfDayCount: number;
  overtimeMinutes: number;
  extraPay: number;
  /** Includes `extraPay`. */
  gross: number;
  advances: number;
  net: number;
  /** What the worker still owed on advances dated up to the period end, at finalisation. */
  carriedAdvances: number;
  /** The active payment; null while the line is unpaid. */
  transactionId: string | null;
}

export interface LabourTables {
  wageRates: WageRate;
  attendance: Attendance;
  attendanceDraftMarks: AttendanceDraftMark;
  extraPay: ExtraPay;
  advances: Advance;
  advanceRecoveries: AdvanceRecovery;
  payrollRuns: PayrollRun;
  payrollLines: PayrollLine;
}
