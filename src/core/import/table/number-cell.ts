import type { Currency } from '@/core/common/currency';
import { convertDevanagariDigits, parseDecimal } from '@/core/common/decimal';
import type { Money } from '@/core/common/money';
import { createFailure, type Result } from '@/core/common/result';

export const DECIMAL_MARKS = ['point', 'comma'] as const;
export type DecimalMark = (typeof DECIMAL_MARKS)[number];

const RUPEE_CODES = ['INR', 'NPR', 'LKR'];
const RUPEE_SYMBOLS = ['rupees', 'rs.', 'rs', '₨', 'रुपये', 'रु.', 'रु', 'रू.', 'रू'];

/** Sign, whole digits (ungrouped, or grouped by thousands or lakhs) and fraction digits. */
const NUMBER_PATTERN = /^(-?)(\d*|[1-9]\d{0,2}(?:,\d{3})+|[1-9]\d?(?:,\d{2})+,\d{3})(?:\.(\d+))?$/;

const DIGITS_AND_MARKS_PATTERN = /^[\d.,]*$/;

/** Removes the symbol or code of `currency` and a final `/-`. Another currency's symbol stays, and fails. */
export function removeCurrency(text: string, { code, symbol }: Currency): string {
  if (DIGITS_AND_MARKS_PATTERN.test(text)) return text;
  const lowerCaseText = text.toLowerCase().replace(/\/[-=]$/, '');
  const symbols = [code, ...(RUPEE_CODES.includes(code) ? RUPEE_SYMBOLS : []), symbol];
  const presentSymbol = symbols
    .map((name) => name.toLowerCase())
    .find((name) => lowerCaseText.includes(name));
  if (!presentSymbol) return lowerCaseText.trim();
  const [before = '', ...rest] = lowerCaseText.split(presentSymbol);
  const after = rest.join(presentSymbol);
  // In `5 Rs 50` the symbol separates rupees from paise; joining the digits would read 550.
  return /\d/.test(before) && /\d/.test(after) ? text : before.trim() + after.trim();
}

/**
 * Returns `text` as ungrouped digits with a decimal point, or null when it is not a number under `mark`.
 * Parentheses mean a negative number.
 */
export function normaliseNumber(text: string, mark: DecimalMark): string | null {
  const signedText = convertDevanagariDigits(text)
    .replace(/^\(\s*(.*?)\s*\)$/, '-$1')
    .replace(/^[-−–]\s*/, '-')
    .replace(/^\+\s*(?=\d)/, '');
  const pointText =
    mark === 'point' ? signedText : signedText.replace(/[.,]/g, (found) => (found === '.' ? ',' : '.'));
  const [, sign, whole = '', fraction = ''] = NUMBER_PATTERN.exec(pointText.replace(/[\s'’]/g, ',')) ?? [];
  if (whole === '' && fraction === '') return null;
  return `${sign}${whole.replaceAll(',', '') || '0'}${fraction && `.${fraction}`}`;
}

/** Returns the signed value of `numberText` scaled by 10^`decimals`. Errors quote `cellText`. */
function parseNumber(
  numberText: string,
  cellText: string,
  mark: DecimalMark,
  decimals: number,
): Result<number> {
  const params = { value: cellText, decimals };
  const number = normaliseNumber(numberText, mark);
  if (number === null) {
    const hasOtherMark = normaliseNumber(numberText, mark === 'point' ? 'comma' : 'point') !== null;
    return createFailure({ code: hasOtherMark ? 'decimalMarkDiffers' : 'numberUnreadable', params });
  }
  // `12.5000` is 12.50, but `12.000` may mean twelve thousand, so exactly three decimals keep their zeros.
  const result = parseDecimal(
    /\.\d{3}$/.test(number) ? number : number.replace(/(\.\d*?)0+$/, '$1'),
    decimals,
  );
  if (result.ok) return result;
  const hasTooManyDecimals = result.errors[0]?.code === 'tooManyDecimals';
  return createFailure({ code: hasTooManyDecimals ? 'cellHasTooManyDecimals' : 'numberUnreadable', params });
}

/** Returns the signed value of `text` scaled by 10^`decimals`. */
export function parseNumberCell(text: string, mark: DecimalMark, decimals: number): Result<number> {
  return parseNumber(text, text, mark, decimals);
}

/** Returns the signed amount of `text`, which may name `currency`. */
export function parseAmountCell(text: string, mark: DecimalMark, currency: Currency): Result<Money> {
  return parseNumber(removeCurrency(text, currency), text, mark, currency.decimals);
}
