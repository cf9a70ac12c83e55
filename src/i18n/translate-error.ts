import type { TFunction } from 'i18next';

import type { AppError } from '@/core/common/result';

export function translateError(t: TFunction, error: AppError): string {
  return t(`errors.${error.code}`, { ...error.params });
}

/** The messages of `errors` as one paragraph. */
export function translateErrors(t: TFunction, errors: AppError[]): string {
  return errors.map((error) => translateError(t, error)).join(' ');
}
