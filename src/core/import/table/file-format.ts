import type { Currency } from '@/core/common/currency';

import { DATE_ORDERS, type DateOrder, parseDateCell } from './date-cell';
import { DECIMAL_MARKS, type DecimalMark, normaliseNumber, removeCurrency } from './number-cell';

/** The conventions that hold for every row of one file. */
export interface FileFormat {
  dateOrder: DateOrder;
  decimalMark: DecimalMark;
}

export interface CellSample {
  rowNumber: number;
  text: string;
}

export interface FormatSamples {
  dates: CellSample[];
  amounts: CellSample[];
  /** Numbers without a currency, which may have three decimals. */
  quantities?: CellSample[];
}

/** One possible answer, with a cell of the file and its value under that answer. */
interface FormatOption<Answer> extends CellSample {
  answer: Answer;
  /** A `CalendarDate`, or ungrouped digits with a decimal point. */
  reading: string;
}

export type FormatQuestion =
  | { kind: 'dateOrder'; options: FormatOption<DateOrder>[] }
  | { kind: 'decimalMark'; options: FormatOption<DecimalMark>[] };

export type FormatDecision =
  { status: 'decided'; format: FileFormat } | { status: 'question'; question: FormatQuestion };

type CellReader<Answer> = (text: string, answer: Answer) => string | null;

/** Returns the readings of each of `samples` whose value depends on the answer. */
function listReadings<Answer>(
  samples: CellSample[],
  answers: readonly Answer[],
  readCell: CellReader<Answer>,
): FormatOption<Answer>[][] {
  const distinctSamples = new Map<string, CellSample>();
  for (const sample of samples) {
    if (!distinctSamples.has(sample.text)) distinctSamples.set(sample.text, sample);
  }
  return [...distinctSamples.values()]
    .map((sample) =>
      answers.flatMap((answer) => {
        const reading = readCell(sample.text, answer);
        return reading === null ? [] : { ...sample, answer, reading };
      }),
    )
    .filter(([first, second]) => first?.reading !== second?.reading);
}

/**
 * Returns the options that the file leaves open. A cell with a single reading is evidence for that answer.
 * Two options mean that the evidence conflicts, or that there is none and some cell is ambiguous.
 */
function listOpenOptions<Answer>(
  readings: FormatOption<Answer>[][],
  answers: readonly Answer[],
): FormatOption<Answer>[] {
  const evidence = readings.filter((options) => options.length === 1).flat();
  if (evidence.length === 0) return readings[0] ?? [];
  return answers.flatMap((answer) => evidence.find((option) => option.answer === answer) ?? []);
}

function readDate(text: string, order: DateOrder): string | null {
  const result = parseDateCell(text, order);
  return result.ok ? result.value : null;
}

function readAmount(text: string, mark: DecimalMark, currency: Currency): string | null {
  const numberText = removeCurrency(text, currency);
  // `1,200` is grouped unless the currency has three decimals. `1.200` stays ambiguous: reading a mistyped
  // decimal as grouped would multiply the amount by 1,000.
  const isGrouped = mark === 'comma' && currency.decimals < 3 && /,\d{3}\)?$/.test(numberText);
  return isGrouped ? null : normaliseNumber(numberText, mark);
}

/** Decides the format from the file's cells and the user's `answers`, or returns the next question. */
export function decideFileFormat(
  { dates, amounts, quantities = [] }: FormatSamples,
  currency: Currency,
  answers: Partial<FileFormat> = {},
): FormatDecision {
  const orders = listOpenOptions(listReadings(dates, DATE_ORDERS, readDate), DATE_ORDERS);
  if (!answers.dateOrder && orders.length > 1) {
    return { status: 'question', question: { kind: 'dateOrder', options: orders } };
  }
  const numberReadings = [
    ...listReadings(amounts, DECIMAL_MARKS, (text, mark) => readAmount(text, mark, currency)),
    ...listReadings(quantities, DECIMAL_MARKS, normaliseNumber),
  ];
  const marks = listOpenOptions(numberReadings, DECIMAL_MARKS);
  if (!answers.decimalMark && marks.length > 1) {
    return { status: 'question', question: { kind: 'decimalMark', options: marks } };
  }
  const dateOrder = answers.dateOrder ?? orders[0]?.answer ?? 'dayFirst';
  const decimalMark = answers.decimalMark ?? marks[0]?.answer ?? 'point';
  return { status: 'decided', format: { dateOrder, decimalMark } };
}
