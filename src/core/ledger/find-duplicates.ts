import { sql } from 'kysely';

import type { CoreContext } from '@/core/common/context';
import { groupBy } from '@/core/common/group-by';
import type { Transaction } from '@/db/tables/ledger';

import {
  DUPLICATE_WINDOW_DAYS,
  type DuplicateSubject,
  getDuplicateGroupKey,
  isDuplicatePair,
} from './duplicate-rule';
import { IS_ACTIVE } from './transaction-sql';

/** The modifiers of SQLite's `date` that give each day of the window. */
const DATE_MODIFIERS_JSON = JSON.stringify(
  Array.from(
    { length: 2 * DUPLICATE_WINDOW_DAYS + 1 },
    (_, index) => `${index - DUPLICATE_WINDOW_DAYS} days`,
  ),
);

/**
 * Returns, in one statement, the active transactions that have the type, account and amount of any of
 * `subjects` and a date within the window. They are grouped by `getDuplicateGroupKey`, in entry order.
 */
export async function loadDuplicateCandidates(
  context: CoreContext,
  subjects: DuplicateSubject[],
): Promise<Map<string, Transaction[]>> {
  if (subjects.length === 0) return new Map();
  const keys = new Set(
    subjects.map(({ accountId, type, date, amount }) => JSON.stringify([accountId, type, date, amount])),
  );
  // `cross join` fixes the join order: one index lookup for each key and day. A date range would scan every amount.
  const { rows } = await sql<Transaction>`
    select * from transactions where sequence in (
      select transactions.sequence
      from json_each(${`[${[...keys].join(',')}]`}) as subject
        cross join json_each(${DATE_MODIFIERS_JSON}) as modifier cross join transactions
      where ${IS_ACTIVE}
        and transactions.accountId = subject.value ->> 0
        and transactions.type = subject.value ->> 1
        and transactions.date = date(subject.value ->> 2, modifier.value)
        and transactions.amount = subject.value ->> 3
    ) order by sequence
  `.execute(context.database);
  return groupBy(rows, getDuplicateGroupKey);
}

/** Returns the active duplicates of each of `subjects`, at the same index. */
export async function findDuplicates<Subject extends DuplicateSubject>(
  context: CoreContext,
  subjects: Subject[],
  isMatch: (subject: Subject, candidate: Transaction) => boolean = isDuplicatePair,
): Promise<Transaction[][]> {
  const candidates = await loadDuplicateCandidates(context, subjects);
  return subjects.map((subject) => {
    const group = candidates.get(getDuplicateGroupKey(subject)) ?? [];
    return group.filter((candidate) => isMatch(subject, candidate));
  });
}
