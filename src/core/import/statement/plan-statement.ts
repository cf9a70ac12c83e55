import { sql } from 'kysely';

import { addDays } from '@/core/common/calendar-date';
import type { CoreContext } from '@/core/common/context';
import type { DateRange } from '@/core/common/date-range';
import { RECONCILIATION_JOIN, selectEntriesWithClearances } from '@/core/reconciliation/account-entries';
import { selectValues } from '@/db/select-values';
import type { Account } from '@/db/tables/masters';

import { findImportedMovements } from './imported-movements';
import {
  CHEQUE_CLEARING_DAYS,
  LATE_ENTRY_DAYS,
  type MatchCandidate,
  matchMovements,
} from './match-movements';
import type { Movement } from './read-movements';

/** `beforeOpening` rows are part of the account's opening balance. They and `imported` rows are left out. */
type MovementStatus = 'matched' | 'new' | 'imported' | 'beforeOpening';

export interface PlannedMovement extends Movement {
  status: MovementStatus;
  /** `transactions.sequence` of the match; null unless `status` is `matched`. */
  matchedSequence: number | null;
}

/** `movements` must not be empty. */
export function getMovementRange(movements: Movement[]): DateRange {
  const dates = movements.map(({ date }) => date);
  return {
    start: dates.reduce((earliest, date) => (date < earliest ? date : earliest)),
    end: dates.reduce((latest, date) => (date > latest ? date : latest)),
  };
}

async function listMatchCandidates(
  context: CoreContext,
  account: Account,
  movements: Movement[],
  { start, end }: DateRange,
): Promise<MatchCandidate[]> {
  const { rows } = await sql<MatchCandidate>`
    select entries.sequence, entries.date, entries.netAmount, transactions.referenceKey, transactions.noteKey,
      people.nameKey as personKey, reconciliations.date as reconciledDate
    from ${selectEntriesWithClearances(account)}
    cross join transactions on transactions.sequence = entries.sequence
    left join people on people.id = transactions.personId
    ${RECONCILIATION_JOIN}
    where entries.date between ${addDays(start, -CHEQUE_CLEARING_DAYS)} and ${addDays(end, LATE_ENTRY_DAYS)}
      and +entries.netAmount in ${selectValues(movements.map(({ netAmount }) => netAmount))}
      and not exists (select 1 from statementLines where statementLines.transactionSequence = entries.sequence
        and statementLines.accountId = ${account.id} and statementLines.netAmount = entries.netAmount)
    order by entries.sequence
  `.execute(context.database);
  return rows;
}

/** Decides what importing each of `movements` into `account` does. The preview and the commit both call it. */
export async function planStatement(
  context: CoreContext,
  account: Account,
  movements: Movement[],
): Promise<PlannedMovement[]> {
  const range = getMovementRange(movements);
  const importedMovements = await findImportedMovements(context, account.id, movements, range);
  const openMovements = movements.filter(
    (movement) => movement.date >= account.openingDate && !importedMovements.has(movement),
  );
  const matches = await matchMovements(
    openMovements,
    await listMatchCandidates(context, account, openMovements, range),
  );

  function getStatus(movement: Movement): MovementStatus {
    if (importedMovements.has(movement)) return 'imported';
    if (movement.date < account.openingDate) return 'beforeOpening';
    return matches.has(movement) ? 'matched' : 'new';
  }
  return movements.map((movement) => ({
    ...movement,
    status: getStatus(movement),
    matchedSequence: matches.get(movement)?.sequence ?? null,
  }));
}
