import type { ErrorCode } from '@/core/common/error-codes';

import { attendanceErrors } from './errors/attendance';
import { backupErrors } from './errors/backup';
import { commonErrors } from './errors/common';
import { importErrors } from './errors/import';
import { ledgerErrors } from './errors/ledger';
import { masterErrors } from './errors/masters';
import { payrollErrors } from './errors/payroll';
import { reconciliationErrors } from './errors/reconciliation';
import { settingsErrors } from './errors/settings';

export const errors: Record<ErrorCode, string> = {
  ...attendanceErrors,
  ...backupErrors,
  ...commonErrors,
  ...importErrors,
  ...ledgerErrors,
  ...masterErrors,
  ...payrollErrors,
  ...reconciliationErrors,
  ...settingsErrors,
};
