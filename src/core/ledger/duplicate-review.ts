import { sql } from 'kysely';

import type { CoreContext } from '@/core/common/context';
import type { Result } from '@/core/common/result';
import { runWrite } from '@/core/common/run-write';

import { isFlaggablePair } from './duplicate-rule';
import { findFlagMatches } from './flag-matches';
import { findTransactionDetail, type TransactionDetail } from './transaction-detail';
import { IS_SUSPECTED } from './transaction-sql';
import { requireTransaction, updateTransactions } from './write-transactions';

export interface DuplicatePair {
  /** The flagged record. */
  suspect: TransactionDetail;
  /** Its match with the closest date. */
  match: TransactionDetail;
  reason: 'sameParty' | 'sameReference' | 'exactCopy' | 'sameExportedId';
}

function getMatchReason(suspect: TransactionDetail, match: TransactionDetail): DuplicatePair['reason'] {
  if (!isFlaggablePair(suspect, match)) return 'sameExportedId';
  if (suspect.personId !== null && suspect.personId === match.personId) return 'sameParty';
  return suspect.referenceKey === null ? 'exactCopy' : 'sameReference';
}

export async function countSuspectedDuplicates(context: CoreContext): Promise<number> {
  const query = context.database
    .selectFrom('transactions')
    .select(sql<number>`count(*)`.as('count'))
    .where(IS_SUSPECTED);
  return (await query.executeTakeFirstOrThrow()).count;
}

/** Returns the ids of the flagged records, newest first. */
export async function listSuspectedIds(context: CoreContext): Promise<string[]> {
  const rows = await context.database
    .selectFrom('transactions')
    .select('id')
    .where(IS_SUSPECTED)
    .orderBy('date', 'desc')
    .orderBy('sequence', 'desc')
    .execute();
  return rows.map(({ id }) => id);
}

/** Returns null once the record `suspectId` is no longer flagged. */
export async function findDuplicatePair(
  context: CoreContext,
  suspectId: string,
): Promise<DuplicatePair | null> {
  const suspect = await findTransactionDetail(context, suspectId);
  if (suspect?.duplicateFlag !== 'suspected') return null;
  const matches = (await findFlagMatches(context, [suspect])).flat();
  const closestMatch = matches.find(({ date }) => date === suspect.date) ?? matches[0];
  const match = closestMatch && (await findTransactionDetail(context, closestMatch.id));
  return match ? { suspect, match, reason: getMatchReason(suspect, match) } : null;
}

/** Selects the pair of `suspectId` while that record is flagged, and otherwise the pair at `index`. */
export interface ReviewPosition {
  index: number;
  suspectId?: string;
}

export interface ReviewStep extends DuplicatePair {
  index: number;
  pairCount: number;
}

/** Returns null when no record is flagged. An index past the end selects the last pair. */
export async function findReviewStep(
  context: CoreContext,
  position: ReviewPosition,
): Promise<ReviewStep | null> {
  const ids = await listSuspectedIds(context);
  const suspectIndex = ids.indexOf(position.suspectId ?? '');
  const index = suspectIndex >= 0 ? suspectIndex : Math.min(position.index, ids.length - 1);
  const suspectId = ids[index];
  const pair = suspectId ? await findDuplicatePair(context, suspectId) : null;
  return pair && { ...pair, index, pairCount: ids.length };
}

/** Records the user's decision that the flagged record `id` is not a duplicate. */
export function clearDuplicateFlag(context: CoreContext, id: string): Promise<Result<void>> {
  return runWrite(context, async (writeContext) => {
    const record = await requireTransaction(writeContext, id);
    if (record.duplicateFlag !== 'suspected') return;
    await updateTransactions(writeContext, [record], { duplicateFlag: 'cleared' });
  });
}
