import type { ErrorCode } from '@/core/common/error-codes';

import { commonErrors } from './errors/common';
import { ledgerErrors } from './errors/ledger';
import { masterErrors } from './errors/masters';
import { settingsErrors } from './errors/settings';

export const errors: Record<ErrorCode, string> = {
  ...commonErrors,
  ...ledgerErrors,
  ...masterErrors,
  ...settingsErrors,
};
