import { type RawBuilder, sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/sqlite';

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

interface StoredEntry {
  id: string;
  date: CalendarDate;
  amount: Money;
  categoryId: string | null;
  subcategoryId: string | null;
  personId: string | null;
  reference: string | null;
  note: string | null;
}

interface EntryNames {
  /** `Category` or `Category › Subcategory`; null for a transfer. */
  category: string | null;
  icon: string | null;
  colour: string | null;
  party: string | null;
}

/** What every report that lists transactions shows of one. */
export type TransactionEntry = StoredEntry & EntryNames;

export interface EntryQuery<Extra> {
  range: DateRange;
  /** Its dates are ignored. */
  filter: TransactionFilter;
  /** Narrows `filter` to the entries that become rows, if not all do. */
  rowFilter?: TransactionFilter;
  /** The SQL of each further property of an entry. */
  columns: { [Key in keyof Extra]: RawBuilder<Extra[Key]> };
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

async function requireEntryCountWithinLimit<Extra>(
  context: CoreContext,
  { range, filter, rowFilter }: EntryQuery<Extra>,
): Promise<void> {
  // Counting a whole period reads only an index, whereas a filter reads each row.
  if ((await countEntries(context, range, { status: 'all' })) <= MAX_REPORT_ROW_COUNT) return;
  requireRowCountWithinLimit(await countEntries(context, range, { ...filter, ...rowFilter }));
}

/** Names are looked up here and not joined in SQL, so that the rows of a report share one copy of each. */
async function createNamesLookup(context: CoreContext): Promise<(entry: StoredEntry) => EntryNames> {
  const indexById = <Master extends { id: string }>(masters: Master[]): Map<string | null, Master> =>
    new Map(masters.map((master) => [master.id, master]));
  const categories = indexById(await listMasters(context, 'categories'));
  const subcategories = indexById(await listMasters(context, 'subcategories'));
  const personLabels: Map<string | null, string> = await loadPersonLabels(context);
  return ({ categoryId, subcategoryId, personId }) => {
    const { name = null, icon = null, colour = null } = categories.get(categoryId) ?? {};
    const subcategory = subcategories.get(subcategoryId);
    const category = subcategory ? `${name} › ${subcategory.name}` : name;
    return { category, icon, colour, party: personLabels.get(personId) ?? null };
  };
}

/** One JSON text crosses from SQLite to JavaScript faster than rows do. */
async function readEntries<Extra>(
  context: CoreContext,
  { filter, columns }: EntryQuery<Extra>,
  period: DateRange,
): Promise<(StoredEntry & Extra)[]> {
  const entries = context.database
    .selectFrom('transactions')
    .select(['id', 'date', 'amount', 'categoryId', 'subcategoryId', 'personId', 'reference', 'note'])
    .select(Object.entries<RawBuilder<unknown>>(columns).map(([key, column]) => column.as(key)))
    .where(buildPeriodCondition(filter, period))
    .orderBy('date')
    .orderBy('sequence');
  const { json } = await context.database
    .selectNoFrom(jsonArrayFrom(entries).$castTo<string>().as('json'))
    .executeTakeFirstOrThrow();
  return JSON.parse(json) as (StoredEntry & Extra)[];
}

/** Calls `visitEntry` on each transaction of `query`, oldest first. Throws `ReportTooLongError` for too many. */
export async function visitEntries<Extra>(
  context: ProgressContext,
  query: EntryQuery<Extra>,
  visitEntry: (entry: TransactionEntry & Extra) => void,
): Promise<void> {
  await requireEntryCountWithinLimit(context, query);
  const getNames = await createNamesLookup(context);
  const periods = await listLedgerPeriods(context, query.range, TRANSACTIONS_PER_STEP);
  await processSteps(context, periods, async (period) => {
    // A period is never shorter than a day, which can hold any number of transactions.
    await processInChunks(await readEntries(context, query, period), TRANSACTIONS_PER_STEP, (entries) => {
      for (const entry of entries) visitEntry(Object.assign(entry, getNames(entry)));
    });
  });
}

/** The further columns of a report that shows quantities. */
export const QUANTITY_COLUMNS = {
  quantity: sql<number | null>`quantityThousandths`,
  unit: sql<string | null>`unit`,
};

export function createEntryRow({ id, icon, colour }: TransactionEntry, cells: ReportCells): ReportRow {
  return { cells, icon, colour, target: { type: 'transaction', id } };
}
