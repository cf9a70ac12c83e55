import type { Currency } from '@/core/common/currency';
import { groupDigits } from '@/core/common/decimal';
import { MAX_AMOUNT } from '@/core/common/money';
import type { KeypadKey } from '@/ui/keypad';

/** Returns `text` after one key press. A key that would exceed the decimals or the digit limit is ignored. */
export function applyKeypadKey(text: string, key: KeypadKey, { decimals }: Currency): string {
  if (key === 'delete') return text.slice(0, -1);
  const [whole = '', fraction] = text.split('.');
  if (key === '.') return fraction === undefined && decimals > 0 ? `${whole || '0'}.` : text;
  if (fraction !== undefined) return fraction.length < decimals ? text + key : text;
  if (whole === '0') return key;
  return whole.length < String(MAX_AMOUNT).length - decimals ? text + key : text;
}

/** Groups the whole digits of `text` and keeps its fraction as typed. */
export function formatAmountInput(text: string, { grouping }: Currency): string {
  return (text || '0').replace(/^\d+/, (whole) => groupDigits(whole, grouping));
}
