import type { DigitGrouping } from './currency';
import { createFailure, createSuccess, type Result } from './result';

// A decimal is stored as an integer scaled by 10^decimals. No function here computes with a fraction.

/** Sign, whole digits (ungrouped, or grouped by thousands or lakhs) and fraction digits. */
const DECIMAL_PATTERN = /^([-−]?)(\d*|[1-9]\d{0,2}(?:,\d{3})+|[1-9]\d?(?:,\d{2})+,\d{3})(?:\.(\d*))?$/;
const GROUP_BOUNDARY_PATTERNS = { lakh: /\B(?=(\d{2})*\d{3}$)/g, thousand: /\B(?=(\d{3})+$)/g };
const DEVANAGARI_ZERO = 0x0966;

export function convertDevanagariDigits(text: string): string {
  return text.replace(/[०-९]/g, (digit) => String(digit.charCodeAt(0) - DEVANAGARI_ZERO));
}

/** Parses text with a decimal point: `parseDecimal('1,200.5', 2)` is 120050. */
export function parseDecimal(text: string, decimals: number): Result<number> {
  const [, sign, whole = '', fraction = ''] =
    DECIMAL_PATTERN.exec(convertDevanagariDigits(text.trim())) ?? [];
  if (whole === '' && fraction === '') return createFailure({ code: 'invalidNumber' });
  if (fraction.length > decimals) return createFailure({ code: 'tooManyDecimals', params: { decimals } });

  const magnitude = Number(whole.replaceAll(',', '') + fraction.padEnd(decimals, '0'));
  if (!Number.isSafeInteger(magnitude)) return createFailure({ code: 'invalidNumber' });
  return createSuccess(sign && magnitude > 0 ? -magnitude : magnitude);
}

/** Returns the digits of the magnitude of `value`, before and after the decimal point. */
export function splitDecimal(value: number, decimals: number): { whole: string; fraction: string } {
  if (!Number.isSafeInteger(value)) throw new RangeError(`value must be a safe integer, received ${value}`);
  const digits = String(Math.abs(value)).padStart(decimals + 1, '0');
  const pointIndex = digits.length - decimals;
  return { whole: digits.slice(0, pointIndex), fraction: digits.slice(pointIndex) };
}

/** Ungrouped text with every decimal, for files: `formatFixedDecimal(120050, 2)` is `1200.50`. */
export function formatFixedDecimal(value: number, decimals: number): string {
  const { whole, fraction } = splitDecimal(value, decimals);
  return `${value < 0 ? '-' : ''}${whole}${fraction && `.${fraction}`}`;
}

/** Ungrouped text without trailing zeros, for inputs and quantities: `formatDecimal(120050, 2)` is `1200.5`. */
export function formatDecimal(value: number, decimals: number): string {
  const text = formatFixedDecimal(value, decimals);
  return decimals > 0 ? text.replace(/\.?0+$/, '') : text;
}

export function groupDigits(digits: string, grouping: DigitGrouping): string {
  return digits.replace(GROUP_BOUNDARY_PATTERNS[grouping], ',');
}

/** Returns `numerator / denominator` rounded half away from zero. `denominator` must be positive. */
export function divideRounded(numerator: bigint, denominator: bigint): number {
  const offset = numerator < 0n ? -denominator : denominator;
  return Number((2n * numerator + offset) / (2n * denominator));
}
