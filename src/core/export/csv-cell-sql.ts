import { FORMULA_CHARACTERS } from '@/core/common/csv-text';

// Each function returns the SQL text of arguments of `concat`: one cell and the comma after it. Where it can, it
// makes them a single argument, because each argument costs time on every row.

export function buildVerbatimCell(column: string): string {
  return `${column}, ','`;
}

/** Always quoted, which costs less than testing for the characters that need it. `%w` doubles quotes. */
export function buildTextCell(column: string): string {
  // The apostrophe and each of FORMULA_CHARACTERS sort before `A`, so the comparison spares most text the GLOB.
  const isFormula = `${column} < 'A' and ltrim(${column}, '''') glob '[${FORMULA_CHARACTERS}]*'`;
  return `case when ${column} is null then ','
    when ${isFormula} then format('"''%w",', ${column})
    else format('"%w",', ${column}) end`;
}

function buildFractionDigits(column: string, scale: number): string {
  return `substr(${scale} + ${column} % ${scale}, 2)`;
}

/** The text of `formatFixedDecimal` for a `column` that is neither negative nor null. */
export function buildFixedDecimalCell(column: string, decimals: number): string {
  if (decimals === 0) return buildVerbatimCell(column);
  const scale = 10 ** decimals;
  return `${column} / ${scale}, case ${column} % ${scale} when 0 then '.${'0'.repeat(decimals)},'
    else '.' || ${buildFractionDigits(column, scale)} || ',' end`;
}

/** The text of `formatDecimal` for a `column` that is not negative. */
export function buildDecimalCell(column: string, decimals: number): string {
  const scale = 10 ** decimals;
  return `case when ${column} is null then ','
    else (${column} / ${scale}) || rtrim('.' || ${buildFractionDigits(column, scale)}, '.0') || ',' end`;
}
