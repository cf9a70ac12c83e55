import type { CommonErrorCode } from '@/core/common/error-codes';

export const commonErrors: Record<CommonErrorCode, string> = {
  saveFailed: 'Could not save; nothing was changed.',
  fileReadFailed:
    'Could not open the file. Save it on this phone, check the free storage and choose it again.',
  fileWriteFailed: 'Could not create the file. Free some storage on this phone and try again.',
  fileShareFailed: 'Could not open the sharing options. Try again.',
  totalTooLarge:
    'The total is too large to show exactly. Choose a shorter period, or correct any amount that was entered wrongly.',
  notFound: 'This record no longer exists.',
  required: 'This is required.',
  invalidValue: 'This value is not allowed.',
  textTooLong: 'Use {{maxLength}} characters or fewer.',
  invalidNumber: 'Enter a number, such as 1200 or 45.50.',
  tooManyDecimals: 'Use at most {{decimals}} digits after the decimal point.',
  numberOutOfRange: 'Enter a number from {{minimum}} to {{maximum}}.',
  amountNotPositive: 'Enter an amount above zero.',
  amountNegative: 'The amount cannot be below zero.',
  amountTooLarge: 'The amount cannot be more than {{amount, shortMoney}}.',
  invalidDate: 'This is not a valid date.',
  dateInFuture: 'The date cannot be later than tomorrow.',
};
