import { sql } from 'kysely';

// SQLite uses a partial index only when the query states its condition with a literal.

export const IS_ACTIVE = sql<boolean>`transactions.status = 'active'`;
export const IS_SUSPECTED = sql<boolean>`transactions.duplicateFlag = 'suspected'`;

/** `total` is exact below 2^53 and, unlike `sum`, is 0 for no rows. Pass it to `requireSafeTotal`. */
export const TOTAL_AMOUNT = sql<number>`total(transactions.amount)`;
