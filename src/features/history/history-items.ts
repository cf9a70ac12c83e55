import type { InfiniteData } from '@tanstack/react-query';

import type { CalendarDate } from '@/core/common/calendar-date';
import { groupBy } from '@/core/common/group-by';
import type { Money } from '@/core/common/money';
import type { HistoryPage, HistoryRow } from '@/core/ledger/history';
import { getRowPosition, type RowPosition } from '@/ui/card';

export type HistoryItem =
  | { type: 'day'; key: string; date: CalendarDate; total: Money }
  | { type: 'row'; key: string; row: HistoryRow; position: RowPosition };

/** Flattens `pages` into day headers, each followed by its rows. */
export function createHistoryItems({ pages }: InfiniteData<HistoryPage>): HistoryItem[] {
  const dayTotals = new Map(pages.flatMap((page) => Object.entries(page.dayTotals)));
  const rowsByDate = groupBy(
    pages.flatMap((page) => page.rows),
    (row) => row.date,
  );
  return [...rowsByDate].flatMap(([date, rows]): HistoryItem[] => [
    { type: 'day', key: date, date, total: dayTotals.get(date) ?? 0 },
    ...rows.map((row, index): HistoryItem => ({
      type: 'row',
      key: row.id,
      row,
      position: getRowPosition(index, rows.length),
    })),
  ]);
}
