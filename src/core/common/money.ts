import type { Currency } from './currency';
import { formatFixedDecimal, groupDigits, parseDecimal, splitDecimal } from './decimal';
import type { Result } from './result';

/** An integer number of minor units (paise for INR). */
export type Money = number;

export const MAX_AMOUNT: Money = 1e12;

export class UnsafeTotalError extends RangeError {
  constructor(total: number) {
    super(`total must be a safe integer, received ${total}`);
    this.name = 'UnsafeTotalError';
  }
}

/** Every total passes through here, because a sum above 2^53 is rounded without an error. */
export function requireSafeTotal(total: number): Money {
  if (!Number.isSafeInteger(total)) throw new UnsafeTotalError(total);
  return total;
}

export function sumMoney(amounts: readonly Money[]): Money {
  let total = 0;
  for (const amount of amounts) total = requireSafeTotal(total + requireSafeTotal(amount));
  return total;
}

export function sumAmounts(items: readonly { amount: Money }[]): Money {
  return sumMoney(items.map(({ amount }) => amount));
}

export function parseMoney(text: string, currency: Currency): Result<Money> {
  return parseDecimal(text, currency.decimals);
}

/** The text of a money field: the inverse of `parseMoney`, and empty for an absent amount. */
export function formatMoneyInput(amount: Money | null | undefined, currency: Currency): string {
  if (typeof amount !== 'number') return '';
  return formatFixedDecimal(amount, currency.decimals).replace(/\.0+$/, '');
}

export interface MoneyFormatOptions {
  /** Prefixes a positive amount with `+`. */
  hasPlusSign?: boolean;
  /** Omits a fraction of zeros, for amounts inside a sentence. */
  omitsZeroFraction?: boolean;
}

export interface MoneyParts {
  sign: string;
  symbol: string;
  whole: string;
  /** Includes the decimal point; empty when there is no fraction to show. */
  fraction: string;
}

export function getMoneyParts(
  amount: Money,
  currency: Currency,
  options: MoneyFormatOptions = {},
): MoneyParts {
  const { whole, fraction } = splitDecimal(requireSafeTotal(amount), currency.decimals);
  const positiveSign = options.hasPlusSign && amount > 0 ? '+' : '';
  const isFractionHidden = fraction === '' || (options.omitsZeroFraction && Number(fraction) === 0);
  return {
    sign: amount < 0 ? '−' : positiveSign,
    symbol: currency.symbol,
    whole: groupDigits(whole, currency.grouping),
    fraction: isFractionHidden ? '' : `.${fraction}`,
  };
}

export function formatMoney(amount: Money, currency: Currency, options?: MoneyFormatOptions): string {
  const { sign, symbol, whole, fraction } = getMoneyParts(amount, currency, options);
  return sign + symbol + whole + fraction;
}
