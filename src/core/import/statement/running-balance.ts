import { type Money, sumMoney } from '@/core/common/money';
import type { AccountKind } from '@/db/tables/masters';

import { type Movement, rejectRow } from './read-movements';

export interface CheckedStatement {
  /** Oldest first. */
  movements: Movement[];
  /** Null when the file has no running balance. */
  closingBalance: Money | null;
}

interface BalanceCheck extends CheckedStatement {
  mismatches: { rowNumber: number; expected: Money; actual: Money }[];
}

/** Some banks print the balance on the last row of each day only. */
function checkBalances(movements: Movement[]): BalanceCheck {
  const mismatches: BalanceCheck['mismatches'] = [];
  let runningBalance: Money | null = null;
  for (const { rowNumber, netAmount, balance } of movements) {
    const expected: Money | null = runningBalance === null ? null : sumMoney([runningBalance, netAmount]);
    if (expected !== null && balance !== null && balance !== expected) {
      mismatches.push({ rowNumber, expected, actual: balance });
    }
    runningBalance = balance ?? expected;
  }
  return { movements, closingBalance: runningBalance, mismatches };
}

/** Hermes does not guarantee a stable sort, so the index breaks ties. */
function sortByDate(movements: Movement[]): Movement[] {
  return movements
    .map((movement, index) => ({ movement, index, time: Date.parse(movement.date) }))
    .sort((first, second) => first.time - second.time || first.index - second.index)
    .map(({ movement }) => movement);
}

/** Returns the orders in which the bank may have applied `movements`, the likeliest first. */
function listPossibleOrders(movements: Movement[]): Movement[][] {
  const reversed = [...movements].reverse();
  const isNewestFirst = (movements[0]?.date ?? '') > (reversed[0]?.date ?? '');
  const [oldestFirst, newestFirst] = isNewestFirst ? [reversed, movements] : [movements, reversed];
  // The rows of one day can run against the order of the days.
  return [oldestFirst, sortByDate(oldestFirst), sortByDate(newestFirst)];
}

function negateBalances(movements: Movement[]): Movement[] {
  return movements.map((movement) => ({ ...movement, balance: movement.balance && -movement.balance }));
}

/** Orders `movements` and checks each against the running balance, or rejects the input at the first mismatch. */
export function checkRunningBalance(movements: Movement[], accountKind: AccountKind): CheckedStatement {
  // A card statement prints what is owed as a positive balance. For any other account, a balance that runs the
  // wrong way means that the withdrawal and deposit columns are swapped.
  const readings = accountKind === 'card' ? [negateBalances(movements), movements] : [movements];
  const checks = readings.flatMap(listPossibleOrders).map(checkBalances);
  const { mismatches, ...statement } = checks.reduce((best, check) =>
    check.mismatches.length < best.mismatches.length ? check : best,
  );
  if (mismatches[0]) {
    const { rowNumber, ...params } = mismatches[0];
    rejectRow(rowNumber, { code: 'balanceMismatch', params });
  }
  return statement;
}
