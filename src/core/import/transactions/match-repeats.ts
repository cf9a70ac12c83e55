import { groupBy } from '@/core/common/group-by';
import { yieldToEventLoop } from '@/core/common/progress';
import { getDuplicateGroupKey, isDuplicatePair } from '@/core/ledger/duplicate-rule';
import type { NewTransaction } from '@/core/ledger/write-transactions';

/** A row repeats a stored record under a test when both have the same non-null key and `isRepeat` holds. */
interface RepeatTest {
  getKey(transaction: NewTransaction): string | null;
  isRepeat(row: NewTransaction, record: NewTransaction): boolean;
}

const FILE_COLUMNS = [
  'type',
  'date',
  'amount',
  'accountId',
  'toAccountId',
  'categoryId',
  'subcategoryId',
  'personId',
  'costCentreId',
  'zoneId',
  'assetId',
  'referenceKey',
  'noteKey',
  'quantityThousandths',
  'unit',
] as const;

function createKey(transaction: NewTransaction, value: string | null, date = ''): string | null {
  return value && `${getDuplicateGroupKey(transaction)} ${date} ${value}`;
}

/** Strictest first, so that a record goes to the row that is most like it. */
const REPEAT_TESTS: RepeatTest[] = [
  {
    getKey: (transaction) => JSON.stringify(FILE_COLUMNS.map((column) => transaction[column])),
    isRepeat: () => true,
  },
  {
    getKey: (transaction) => createKey(transaction, transaction.referenceKey, transaction.date),
    isRepeat: isDuplicatePair,
  },
  {
    getKey: (transaction) => createKey(transaction, transaction.personId, transaction.date),
    // Equal references have matched by now, so two references that remain differ.
    isRepeat: (row, record) => row.referenceKey === null || record.referenceKey === null,
  },
  { getKey: (transaction) => createKey(transaction, transaction.referenceKey), isRepeat: isDuplicatePair },
];

/** Maps each of `rows` that repeats one of the active `records` to it. A record matches at most one row. */
export async function matchRepeats(
  rows: NewTransaction[],
  records: NewTransaction[],
): Promise<Map<NewTransaction, NewTransaction>> {
  const matches = new Map<NewTransaction, NewTransaction>();
  const unmatchedRecords = new Set(records);
  const groupKeys = new Set(records.map(getDuplicateGroupKey));
  const comparableRows = rows.filter((row) => groupKeys.has(getDuplicateGroupKey(row)));
  for (const { getKey, isRepeat } of REPEAT_TESTS) {
    if (unmatchedRecords.size === 0) break;
    await yieldToEventLoop();
    const recordsByKey = groupBy([...unmatchedRecords], getKey);
    recordsByKey.delete(null);
    await yieldToEventLoop();
    for (const row of comparableRows.filter((candidate) => !matches.has(candidate))) {
      const candidates = recordsByKey.get(getKey(row)) ?? [];
      const record = candidates.find((candidate) => isRepeat(row, candidate));
      if (!record) continue;
      candidates.splice(candidates.indexOf(record), 1);
      unmatchedRecords.delete(record);
      matches.set(row, record);
    }
  }
  return matches;
}
