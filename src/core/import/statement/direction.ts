import { createNameKey } from '@/core/common/name-key';

/** The sign of a movement in the balance: -1 for a debit and 1 for a credit. */
export type Direction = -1 | 1;

const DEBIT_PATTERN = /^(dr?|db|debit(ed)?|withdrawal|out|od|नामे|निकासी)\.?$/;
const CREDIT_PATTERN = /^(cr?|credit(ed)?|deposit|in|जमा)\.?$/;
const MARKER = String.raw`\(?(dr|cr|db|od|debit|credit|d|c)\.?\)?`;
const MARKER_SUFFIX_PATTERN = new RegExp(String.raw`^(.*[\d)-])\s*${MARKER}$`, 'i');
const MARKER_PREFIX_PATTERN = new RegExp(String.raw`^${MARKER}\s*(\d.*)$`, 'i');

export function parseDirection(text: string): Direction | null {
  const key = createNameKey(text);
  if (DEBIT_PATTERN.test(key)) return -1;
  return CREDIT_PATTERN.test(key) ? 1 : null;
}

/** Splits `1,200.00 Dr` into its number and its marker, and moves the sign of `1,200.00-` to the front. */
export function splitDirectionMarker(text: string): { numberText: string; marker: string } {
  const [, textBeforeMarker, suffix] = MARKER_SUFFIX_PATTERN.exec(text) ?? [];
  const [, prefix, textAfterMarker] = MARKER_PREFIX_PATTERN.exec(text) ?? [];
  const numberText = textBeforeMarker ?? textAfterMarker ?? text;
  return { numberText: numberText.replace(/^(.*\d)\s*-$/, '-$1'), marker: suffix ?? prefix ?? '' };
}
