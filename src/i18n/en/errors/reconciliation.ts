import type { ReconciliationErrorCode } from '@/core/common/error-codes';

export const reconciliationErrors: Record<ReconciliationErrorCode, string> = {
  dateBeforeOpening: 'This account opens on {{date, date}}. Choose that day or a later one.',
  dateBeforeReconciliation:
    'This account is reconciled up to {{date, date}}. Choose that day or a later one.',
  differenceChanged: 'The difference is now {{amount, money}}. Check it before you finish.',
  statementRowHasNoDate: 'This row has an amount but no date.',
  statementRowHasNoAmount: 'This row has a date but no amount.',
  statementRowHasTwoAmounts:
    'This row has both a withdrawal and a deposit. Check that the columns are right.',
  directionUnreadable: '“{{value}}” does not say whether money came in or went out. It should be Dr or Cr.',
  directionUnknown:
    'The amounts in this file do not say whether money came in or went out. Choose its Dr/Cr column, or download the statement in another format.',
  balanceMismatch:
    'The balance after this row should be {{expected, money}}, but the file says {{actual, money}}. A row may be missing or changed. Download the statement again, or check the columns.',
  statementHasNoMovements: 'No withdrawals or deposits were found in this file.',
};
