import type { NumberSchema } from 'yup';

import { formatDecimal } from '@/core/common/decimal';
import { defineRange } from '@/core/common/validation';

export const QUANTITY_DECIMALS = 3;
export const MAX_UNIT_LENGTH = 20;
const MAX_QUANTITY_THOUSANDTHS = 1e12;

export function defineQuantity(): NumberSchema<number> {
  return defineRange(1, MAX_QUANTITY_THOUSANDTHS, QUANTITY_DECIMALS);
}

/** `formatQuantity(1500)` is `1.5`. An absent quantity is empty text. */
export function formatQuantity(quantityThousandths: number | null | undefined): string {
  return typeof quantityThousandths === 'number' ? formatDecimal(quantityThousandths, QUANTITY_DECIMALS) : '';
}
