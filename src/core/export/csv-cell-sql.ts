import { FORMULA_CHARACTERS } from '@/core/common/csv-text';

// Each function returns the SQL text of one cell. The expression is null where `column` is null.

/** Always quoted, which costs less than testing for the characters that need it. `%w` doubles quotes. */
export function buildTextCell(column: string): string {
  // The apostrophe and each of FORMULA_CHARACTERS sort before `A`, so the comparison spares most text the GLOB.
  const isFormula = `${column} < 'A' and ltrim(${column}, '''') glob '[${FORMULA_CHARACTERS}]*'`;
  return `case when ${isFormula} then format('"''%w"', ${column}) when ${column} is not null then format('"%w"', ${column}) end`;
}

/** The text of `formatFixedDecimal` for a `column` that is not negative. */
export function buildFixedDecimalCell(column: string, decimals: number): string {
  if (decimals === 0) return column;
  const scale = 10 ** decimals;
  return `(${column} / ${scale}) || '.' || substr(${scale} + ${column} % ${scale}, 2)`;
}

/** The text of `formatDecimal` for a `column` that is not negative. `decimals` must be positive. */
export function buildDecimalCell(column: string, decimals: number): string {
  const trimmedText = `rtrim(rtrim(${buildFixedDecimalCell(column, decimals)}, '0'), '.')`;
  return `case when ${column} is not null then ${trimmedText} end`;
}
