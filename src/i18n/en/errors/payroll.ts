import type { PayrollErrorCode } from '@/core/common/error-codes';

export const payrollErrors: Record<PayrollErrorCode, string> = {
  recordVoid: 'This record is void. Restore it first.',
  fixedByLabour: 'This comes from a labour record and cannot be changed.',
  fixedByRecovery: 'This cannot change, because part of the advance has been recovered.',
  amountBelowRecovered: 'The amount cannot be less than the {{amount, shortMoney}} already recovered.',
  advanceRecovered:
    '{{amount, shortMoney}} of this advance has been recovered, so it cannot be voided. Open the advance to correct it.',
  advanceCancelled: 'This advance was cancelled and cannot be changed.',
  refundFixed: 'This gives back what was deducted for a cancelled advance, so it cannot be changed.',
  noPaidRecovery:
    'No paid payroll has deducted this advance. Reopen any payroll that deducts it, then void it.',
  advanceSettled: 'Void the repayments and write-offs of this advance first.',
  exceedsOutstanding:
    'The worker owes {{amount, shortMoney}} on advances given up to {{date, shortDate}}. The amount cannot be more.',
  periodReversed: 'The last day cannot be before the first day.',
  periodTooLong: 'A period can be at most {{maximum}} days long.',
  periodOverlaps: 'Another payroll already covers {{start, shortDate}} to {{end, date}}.',
  periodNotOver: 'This period is not over yet. Finalise it on its last day or the day before.',
  runEmpty: 'No one has attendance or extra pay in this period.',
  wageMissing: 'Set a daily wage for {{name}} first.',
  runNotDraft: 'This payroll is already finalised.',
  runNotFinalised: 'Finalise this payroll before paying it.',
  runNotPaid: 'This payroll has not been paid yet.',
  runPaid: 'A paid payroll cannot be reopened. You can void a payment and pay it again.',
  laterRunFinalised: 'Another payroll was finalised after this one, so this one cannot be reopened.',
  paidBeforePeriod: 'The payment cannot be before the period starts on {{date, date}}.',
  linePaidAgain: 'This wage has been paid again. Void the newer payment before restoring this one.',
};
