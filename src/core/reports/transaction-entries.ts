import { type SelectQueryBuilder, sql } from 'kysely';

import type { CalendarDate } from '@/core/common/calendar-date';
import type { CoreContext } from '@/core/common/context';
import { groupBy } from '@/core/common/group-by';
import type { Money } from '@/core/common/money';
import { processInChunks } from '@/core/common/progress';
import { buildFilterCondition, type TransactionFilter } from '@/core/ledger/transaction-filter';
import { selectPersonLabel } from '@/core/masters/person-label-sql';
import type { Tables } from '@/db/tables';

import type { ReportCells, ReportRow } from './report';

const ENTRIES_PER_CHUNK = 2500;

/** What every report that lists transactions shows of one. */
export interface TransactionEntry {
  id: string;
  date: CalendarDate;
  amount: Money;
  /** `Category` or `Category › Subcategory`; null for a transfer. */
  category: string | null;
  icon: string | null;
  colour: string | null;
  party: string | null;
  reference: string | null;
  note: string | null;
}

type EntryQuery = SelectQueryBuilder<Tables, 'transactions', TransactionEntry>;

/** Selects the transactions of `filter`, oldest first. Qualify further columns with `transactions.`. */
export function selectTransactionEntries(context: CoreContext, filter: TransactionFilter): EntryQuery {
  return context.database
    .selectFrom('transactions')
    .leftJoin('categories', 'categories.id', 'transactions.categoryId')
    .leftJoin('subcategories', 'subcategories.id', 'transactions.subcategoryId')
    .leftJoin('people', 'people.id', 'transactions.personId')
    .select(['transactions.id', 'date', 'amount', 'icon', 'colour', 'reference', 'note'])
    .select([
      sql`categories.name || coalesce(' › ' || subcategories.name, '')`.as('category'),
      selectPersonLabel<string | null>().as('party'),
    ])
    .where(buildFilterCondition(filter))
    .orderBy('transactions.date')
    .orderBy('transactions.sequence') as unknown as EntryQuery;
}

/** Converts `entries` in order, yielding between chunks. */
export async function convertEntries<Entry>(
  entries: Entry[],
  createRow: (entry: Entry) => ReportRow,
): Promise<ReportRow[]> {
  const rows: ReportRow[] = [];
  await processInChunks(entries, ENTRIES_PER_CHUNK, (chunk) => {
    rows.push(...chunk.map(createRow));
  });
  return rows;
}

/** `groupBy`, yielding between chunks. */
export async function groupEntries<Entry, Key>(
  entries: Entry[],
  getKey: (entry: Entry) => Key,
): Promise<Map<Key, Entry[]>> {
  const groups = new Map<Key, Entry[]>();
  await processInChunks(entries, ENTRIES_PER_CHUNK, (chunk) => {
    for (const [key, members] of groupBy(chunk, getKey))
      groups.set(key, groups.get(key)?.concat(members) ?? members);
  });
  return groups;
}

export function createEntryRow({ id, icon, colour }: TransactionEntry, cells: ReportCells): ReportRow {
  return { cells, icon, colour, target: { type: 'transaction', id } };
}
