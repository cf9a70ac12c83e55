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

/** Each day of the window around `subject.date`. */
const WINDOW_DATES = sql.raw(
  Array.from(
    { length: 2 * DUPLICATE_WINDOW_DAYS + 1 },
    (_, index) => `date(subject.date, '${index - DUPLICATE_WINDOW_DAYS} days')`,
  ).join(', '),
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
    with subject (accountId, type, date, amount) as materialized (
      select value ->> 0, value ->> 1, value ->> 2, value ->> 3 from json_each(${`[${[...keys].join(',')}]`})
    )
    select * from transactions where sequence in (
      select transactions.sequence from subject cross join transactions using (accountId, type, amount)
      where ${IS_ACTIVE} and transactions.date in (${WINDOW_DATES})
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
