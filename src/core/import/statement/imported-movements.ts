import type { CoreContext } from '@/core/common/context';
import type { DateRange } from '@/core/common/date-range';
import { groupBy } from '@/core/common/group-by';
import { yieldToEventLoop } from '@/core/common/progress';
import type { StatementLine } from '@/db/tables/reconciliation';

import { createNarrationKey } from './narration-key';
import type { Movement } from './read-movements';

type ComparedLine = Pick<StatementLine, 'date' | 'netAmount' | 'balance' | 'narrationKey'>;

// The narration and the order within a day differ between a bank's download formats, so the date and amount
// identify a row. The stricter keys decide which of several equal rows are the imported ones.
const PAIRING_KEYS: ((line: ComparedLine) => string)[] = [
  ({ date, netAmount, balance, narrationKey }) => `${date} ${netAmount} ${balance} ${narrationKey}`,
  ({ date, netAmount, narrationKey }) => `${date} ${netAmount} ${narrationKey}`,
  ({ date, netAmount, balance }) => `${date} ${netAmount} ${balance}`,
  ({ date, netAmount }) => `${date} ${netAmount}`,
];

/** True when the file starts in the middle of a day, with the row that follows the imported rows of that day. */
function continuesImportedDay(movements: Movement[], dayLines: ComparedLine[]): boolean {
  const [first] = movements;
  if (!first || first.balance === null) return false;
  const openingBalance = first.balance - first.netAmount;
  const isInFile = (line: ComparedLine): boolean =>
    movements.some(
      ({ date, netAmount, balance }) =>
        date === line.date && netAmount === line.netAmount && balance === line.balance,
    );
  return dayLines.some(({ balance }) => balance === openingBalance) && !dayLines.some(isInFile);
}

/** Returns those of `movements` that an earlier statement has imported. Each stored line accounts for one. */
export async function findImportedMovements(
  context: CoreContext,
  accountId: string,
  movements: Movement[],
  { start, end }: DateRange,
): Promise<Set<Movement>> {
  let lines = await context.database
    .selectFrom('statementLines')
    .select(['date', 'netAmount', 'balance', 'narrationKey'])
    .where('accountId', '=', accountId)
    .where('date', '>=', start)
    .where('date', '<=', end)
    .execute();
  const firstDayLines = lines.filter(({ date }) => date === start);
  if (continuesImportedDay(movements, firstDayLines)) lines = lines.filter(({ date }) => date !== start);

  const importedMovements = new Set<Movement>();
  for (const getKey of PAIRING_KEYS) {
    if (lines.length === 0) break;
    await yieldToEventLoop();
    const linesByKey = groupBy(lines, getKey);
    for (const movement of movements) {
      if (importedMovements.has(movement)) continue;
      const key = getKey({ ...movement, narrationKey: createNarrationKey(movement.narration) });
      if (linesByKey.get(key)?.pop()) importedMovements.add(movement);
    }
    lines = [...linesByKey.values()].flat();
  }
  return importedMovements;
}
