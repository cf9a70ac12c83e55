import { type FieldPath, type FieldValues, get } from 'react-hook-form';

import type { Currency } from '@/core/common/currency';
import { parseDecimal } from '@/core/common/decimal';
import type { Money } from '@/core/common/money';
import { rejectInput } from '@/core/common/result';

/** Each parser returns null for blank text, and rejects the input at the field `name` for invalid text. */
export type FieldParsers<Values extends FieldValues> = {
  parseMoney: (name: FieldPath<Values>) => Money | null;
  parseDecimal: (name: FieldPath<Values>, decimals: number) => number | null;
};

export function createFieldParsers<Values extends FieldValues>(
  values: Values,
  currency: Currency,
): FieldParsers<Values> {
  function parseField(name: FieldPath<Values>, decimals: number): number | null {
    const text: string = get(values, name) ?? '';
    if (text.trim() === '') return null;
    const result = parseDecimal(text, decimals);
    return result.ok
      ? result.value
      : rejectInput(...result.errors.map((error) => ({ ...error, field: name })));
  }
  return { parseMoney: (name) => parseField(name, currency.decimals), parseDecimal: parseField };
}
