import { sql } from 'kysely';

import type { CoreContext } from '@/core/common/context';
import { selectValues } from '@/db/select-values';
import type { Transaction } from '@/db/tables/ledger';

import { isFlaggablePair } from './duplicate-rule';
import { findDuplicates } from './find-duplicates';
import { IS_ACTIVE, IS_SUSPECTED } from './transaction-sql';

// "Import anyway" can save a row that shares nothing with its original but the exported id. The copy gets a new
// id, so its audit entry holds that of the original, as the change `originalId`.

const ORIGINAL_ID = sql`auditEntries.changes ->> '$.originalId[1]'`;

async function findActiveOriginals(
  context: CoreContext,
  copyIds: string[],
): Promise<Map<string, Transaction>> {
  if (copyIds.length === 0) return new Map();
  const { rows } = await sql<Transaction & { copyId: string }>`
    select entityId as copyId, transactions.* from auditEntries
      cross join transactions on transactions.id = ${ORIGINAL_ID}
    where entityId in ${selectValues(copyIds)} and ${IS_ACTIVE}
  `.execute(context.database);
  return new Map(rows.map(({ copyId, ...original }) => [copyId, original]));
}

/** Returns the suspected records that were imported as copies of `originalIds`. */
export async function listSuspectedCopies(
  context: CoreContext,
  originalIds: string[],
): Promise<Transaction[]> {
  const { rows } = await sql<Transaction>`
    select * from transactions where ${IS_SUSPECTED} and source = 'import' and exists (
      select 1 from auditEntries where entityId = transactions.id and ${ORIGINAL_ID} in ${selectValues(originalIds)})
  `.execute(context.database);
  return rows;
}

/** Returns the active records that justify the flag of each of `suspects`, at the same index. */
export async function findFlagMatches(
  context: CoreContext,
  suspects: Transaction[],
): Promise<Transaction[][]> {
  const matches = await findDuplicates(context, suspects, isFlaggablePair);
  const unmatchedIds = suspects.filter((_, index) => matches[index]?.length === 0).map(({ id }) => id);
  const originals = await findActiveOriginals(context, unmatchedIds);
  return suspects.map(({ id }, index) => {
    const original = originals.get(id);
    return original ? [original] : (matches[index] ?? []);
  });
}
