import type { AttendanceErrorCode } from '@/core/common/error-codes';

export const attendanceErrors: Record<AttendanceErrorCode, string> = {
  notWorker: 'This person is not a worker. Give them the Worker role first.',
  dateFinalised:
    'Payroll for {{start, shortDate}} to {{end, shortDate}} is finalised, so nothing in those dates can change.',
  overtimeWithoutWork: 'Overtime needs Present or Half day.',
  wageRateDateTaken: 'Another wage already starts on this date. Edit that one, or choose another date.',
  repricesFinalisedPay:
    'This would change pay that is already finalised, up to {{date, date}}. Add a new wage that starts after that date.',
};
