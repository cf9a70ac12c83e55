import { type RawBuilder, sql } from 'kysely';

import type { CalendarDate } from '@/core/common/calendar-date';
import type { CoreContext } from '@/core/common/context';
import type { DateRange } from '@/core/common/date-range';
import type { Money } from '@/core/common/money';
import { processInChunks } from '@/core/common/progress';
import { buildFilterCondition, type TransactionFilter } from '@/core/ledger/transaction-filter';
import { listMasters } from '@/core/masters/master-records';

import { loadPersonLabels } from './master-names';
import type { ReportCells, ReportRow } from './report';
import { listLedgerPeriods, processSteps, type ProgressContext } from './report-steps';
import { MAX_REPORT_ROW_COUNT, requireRowCountWithinLimit } from './row-limit';

export const TRANSACTIONS_PER_STEP = 4000;

/** What every report that lists transactions shows of one. */
export interface TransactionEntry {
  id: string;
  date: CalendarDate;
  amount: Money;
  categoryId: string | null;
  subcategoryId: string | null;
  /** `Category` or `Category › Subcategory`; null for a transfer. */
  category: string | null;
  icon: string | null;
  colour: string | null;
  party: string | null;
  reference: string | null;
  note: string | null;
}

type StoredEntry<Extra> = [
  id: string,
  date: CalendarDate,
  amount: Money,
  categoryId: string | null,
  subcategoryId: string | null,
  personId: string | null,
  reference: string | null,
  note: string | null,
  extra: Extra,
];

const EXTRA_INDEX = 8;

interface EntryQuery<Extra extends unknown[]> {
  range: DateRange;
  /** Its dates are ignored. */
  filter: TransactionFilter;
  /** Narrows `filter` to the entries that become rows, if not all do. */
  rowFilter?: TransactionFilter;
  /** The SQL of the further values that the report needs. */
  columns: readonly [...{ [Index in keyof Extra]: RawBuilder<Extra[Index]> }];
}

function buildPeriodCondition(filter: TransactionFilter, { start, end }: DateRange): RawBuilder<boolean> {
  return buildFilterCondition({ ...filter, startDate: start, endDate: end });
}

/** Stops counting at the first transaction past the limit of a report. */
async function countEntries(
  context: CoreContext,
  range: DateRange,
  filter: TransactionFilter,
): Promise<number> {
  const { rows } = await sql<{ count: number }>`
    select count(*) as count from (
      select 1 from transactions where ${buildPeriodCondition(filter, range)} limit ${MAX_REPORT_ROW_COUNT + 1}
    )
  `.execute(context.database);
  return rows[0]?.count ?? 0;
}

async function requireEntryCountWithinLimit(
  context: CoreContext,
  { range, filter, rowFilter }: EntryQuery<unknown[]>,
): Promise<void> {
  // Counting a whole period reads only an index, whereas a filter reads each row.
  if ((await countEntries(context, range, { status: 'all' })) <= MAX_REPORT_ROW_COUNT) return;
  requireRowCountWithinLimit(await countEntries(context, range, { ...filter, ...rowFilter }));
}

/** Names are looked up here and not joined in SQL, so that the rows of a report share one copy of each. */
async function createEntryConverter(
  context: CoreContext,
): Promise<(stored: StoredEntry<unknown>) => TransactionEntry> {
  const indexById = <Master extends { id: string }>(masters: Master[]): Map<string | null, Master> =>
    new Map(masters.map((master) => [master.id, master]));
  const categories = indexById(await listMasters(context, 'categories'));
  const subcategories = indexById(await listMasters(context, 'subcategories'));
  const personLabels: Map<string | null, string> = await loadPersonLabels(context);
  return ([id, date, amount, categoryId, subcategoryId, personId, reference, note]) => {
    const { name = null, icon = null, colour = null } = categories.get(categoryId) ?? {};
    const subcategory = subcategories.get(subcategoryId);
    const category = subcategory ? `${name} › ${subcategory.name}` : name;
    const party = personLabels.get(personId) ?? null;
    return { id, date, amount, categoryId, subcategoryId, category, icon, colour, party, reference, note };
  };
}

/** One JSON text of arrays crosses from SQLite to JavaScript faster than rows or objects do. */
async function readEntries<Extra extends unknown[]>(
  context: CoreContext,
  { filter, columns }: EntryQuery<Extra>,
  period: DateRange,
): Promise<StoredEntry<Extra>[]> {
  const { rows } = await sql<{ json: string }>`
    select '[' || coalesce(group_concat(entry), '') || ']' as json from (
      select json_array(id, date, amount, categoryId, subcategoryId, personId, reference, note,
        json_array(${sql.join(columns)})) as entry
      from transactions where ${buildPeriodCondition(filter, period)} order by date, sequence
    )
  `.execute(context.database);
  return JSON.parse(rows[0]?.json ?? '[]') as StoredEntry<Extra>[];
}

/**
 * Calls `visitEntry` on each transaction of `query`, oldest first, with the values of `query.columns`. Throws
 * `ReportTooLongError` if too many would become rows.
 */
export async function visitEntries<Extra extends unknown[]>(
  context: ProgressContext,
  query: EntryQuery<Extra>,
  visitEntry: (entry: TransactionEntry, extra: Extra) => void,
): Promise<void> {
  await requireEntryCountWithinLimit(context, query);
  const convertEntry = await createEntryConverter(context);
  const periods = await listLedgerPeriods(context, query.range, TRANSACTIONS_PER_STEP);
  await processSteps(context, periods, async (period) => {
    // A period is never shorter than a day, which can hold any number of transactions.
    await processInChunks(await readEntries(context, query, period), TRANSACTIONS_PER_STEP, (chunk) => {
      for (const stored of chunk) visitEntry(convertEntry(stored), stored[EXTRA_INDEX]);
    });
  });
}

export const QUANTITY_COLUMNS = [sql<number | null>`quantityThousandths`, sql<string | null>`unit`] as const;

export function createEntryRow({ id, icon, colour }: TransactionEntry, cells: ReportCells): ReportRow {
  return { cells, icon, colour, target: { type: 'transaction', id } };
}
