import type { SettingsErrorCode } from '@/core/common/error-codes';

export const settingsErrors: Record<SettingsErrorCode, string> = {
  alreadySetUp: 'This phone is already set up.',
  accountRequired: 'Add at least one account.',
  currencyDecimalsDiffer:
    'Amounts are already recorded, so choose a currency with the same number of decimals.',
};
