import type { TFunction } from 'i18next';

import type { AppError } from '@/core/common/result';

export function translateError(t: TFunction, error: AppError): string {
  return t(`errors.${error.code}`, { ...error.params });
}
