import type { Money } from '@/core/common/money';

/** Parses a route parameter in minor units. Returns undefined for any other text. */
export function parseAmountParam(text = ''): Money | undefined {
  return /^\d{1,13}$/.test(text) ? Number(text) : undefined;
}
