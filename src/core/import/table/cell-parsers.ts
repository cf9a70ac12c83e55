import type { CalendarDate } from '@/core/common/calendar-date';
import type { Currency } from '@/core/common/currency';
import { memoise } from '@/core/common/memoise';
import type { Money } from '@/core/common/money';
import type { Result } from '@/core/common/result';

import { parseDateCell } from './date-cell';
import type { FileFormat } from './file-format';
import { parseAmountCell, parseNumberCell } from './number-cell';

export interface CellParsers {
  parseDate(text: string): Result<CalendarDate>;
  parseAmount(text: string): Result<Money>;
  parseNumber(text: string, decimals: number): Result<number>;
}

/** Returns the parsers for one file. Its dates and amounts repeat, so each distinct text is parsed once. */
export function createCellParsers({ dateOrder, decimalMark }: FileFormat, currency: Currency): CellParsers {
  return {
    parseDate: memoise((text: string) => parseDateCell(text, dateOrder)),
    parseAmount: memoise((text: string) => parseAmountCell(text, decimalMark, currency)),
    parseNumber: (text, decimals) => parseNumberCell(text, decimalMark, decimals),
  };
}
