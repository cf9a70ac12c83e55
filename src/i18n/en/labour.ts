export const labour = {
  title: 'Labour',
  segments: {
    attendance: 'Attendance',
    advances: 'Advances',
    payroll: 'Payroll',
  },
  date: 'Date',
  worker: 'Worker',
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  draftNotStored:
    'The phone could not store your marks. Free some space, and save the day before you close the app.',
  unsavedAttendance: 'Attendance for {{date, shortDate}} is not saved.',
  review: 'Review',
  openRun: 'Open payroll',
  lockedByFinalisedRun: 'Read-only: the payroll for {{period}} is finalised. Reopen it to make changes.',
  lockedByPaidRun:
    'Read-only: the payroll for {{period}} is paid. Correct a mistake with extra pay or an overpayment.',
} as const;
