import type { TFunction } from 'i18next';

import type { AppError } from '@/core/common/result';
import { translateError } from '@/i18n/translate-error';

/** Prefixes the message with the number of the row that caused `error`, if one did. */
export function describeStatementError(t: TFunction, error: AppError): string {
  const message = translateError(t, error);
  const rowNumber = error.params?.rowNumber;
  return rowNumber === undefined ? message : t('statement.rowError', { rowNumber, message });
}
