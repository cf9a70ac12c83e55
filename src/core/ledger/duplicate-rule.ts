import { countDaysBetween } from '@/core/common/calendar-date';
import type { Transaction } from '@/db/tables/ledger';

export const DUPLICATE_WINDOW_DAYS = 1;

const COMPARED_COLUMNS = ['type', 'accountId', 'amount', 'date', 'personId', 'referenceKey'] as const;

export type DuplicateSubject = Pick<Transaction, (typeof COMPARED_COLUMNS)[number] | 'id' | 'source'>;

/** Two transactions can be duplicates only if this key is equal. */
export function getDuplicateGroupKey({ type, accountId, amount }: DuplicateSubject): string {
  return `${type} ${accountId} ${amount}`;
}

export function isDuplicatePair(first: DuplicateSubject, second: DuplicateSubject): boolean {
  const hasSameParty = first.personId !== null && first.personId === second.personId;
  const hasSameReference = first.referenceKey !== null && first.referenceKey === second.referenceKey;
  // A payroll line has at most one active payment, so two payments always belong to different lines.
  const areWagePayments = first.source === 'payroll' && second.source === 'payroll';
  return (
    (hasSameParty || hasSameReference) &&
    !areWagePayments &&
    first.id !== second.id &&
    first.type === second.type &&
    first.accountId === second.accountId &&
    first.amount === second.amount &&
    Math.abs(countDaysBetween(first.date, second.date)) <= DUPLICATE_WINDOW_DAYS
  );
}

const COPIED_COLUMNS = [...COMPARED_COLUMNS, 'toAccountId', 'categoryId', 'noteKey'] as const;

export type FlagSubject = DuplicateSubject & Pick<Transaction, (typeof COPIED_COLUMNS)[number]>;

/**
 * True when one of the two justifies a flag on the other. Besides the duplicate rule, this covers an exact copy
 * with no party or reference, which "Import anyway" flags.
 */
export function isFlaggablePair(first: FlagSubject, second: FlagSubject): boolean {
  if (first.personId !== null || first.referenceKey !== null) return isDuplicatePair(first, second);
  return first.id !== second.id && COPIED_COLUMNS.every((column) => first[column] === second[column]);
}

export function hasComparedChange(before: DuplicateSubject, after: DuplicateSubject): boolean {
  return COMPARED_COLUMNS.some((column) => before[column] !== after[column]);
}
