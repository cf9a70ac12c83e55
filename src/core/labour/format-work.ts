import { divideRounded, formatDecimal } from '@/core/common/decimal';

import { MINUTES_PER_HOUR } from './calculate-pay';

/** `formatHours(90)` is `1.5`. */
export function formatHours(minutes: number): string {
  return formatDecimal(divideRounded(BigInt(minutes * 100), BigInt(MINUTES_PER_HOUR)), 2);
}
