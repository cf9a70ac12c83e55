import { getEpochDay } from '@/core/common/calendar-date';
import { memoise } from '@/core/common/memoise';
import {
  DUPLICATE_WINDOW_DAYS,
  type DuplicateSubject,
  getDuplicateGroupKey,
  isDuplicatePair,
} from '@/core/ledger/duplicate-rule';

/** Applies the duplicate rule in constant time, however many transactions have the same amount and date. */
export interface DuplicateIndex {
  /** Adds `transaction`, and returns a duplicate of it among those added before, or null. */
  addTransaction(transaction: DuplicateSubject): DuplicateSubject | null;
}

type TransactionsByDay = Map<number, DuplicateSubject>;

function listKeys(transaction: DuplicateSubject): string[] {
  const groupKey = getDuplicateGroupKey(transaction);
  const keys = [];
  if (transaction.personId) keys.push(`${groupKey} party ${transaction.personId}`);
  if (transaction.referenceKey) keys.push(`${groupKey} reference ${transaction.referenceKey}`);
  return keys;
}

function findInWindow(
  transactionsByDay: TransactionsByDay,
  subject: DuplicateSubject,
  dayNumber: number,
): DuplicateSubject | null {
  for (let offset = -DUPLICATE_WINDOW_DAYS; offset <= DUPLICATE_WINDOW_DAYS; offset += 1) {
    const candidate = transactionsByDay.get(dayNumber + offset);
    if (candidate && isDuplicatePair(subject, candidate)) return candidate;
  }
  return null;
}

export function createDuplicateIndex(): DuplicateIndex {
  const getTransactionsByDay = memoise<string, TransactionsByDay>(() => new Map());
  return {
    addTransaction(transaction) {
      const dayNumber = getEpochDay(transaction.date);
      let duplicate: DuplicateSubject | null = null;
      for (const transactionsByDay of listKeys(transaction).map(getTransactionsByDay)) {
        duplicate ??= findInWindow(transactionsByDay, transaction, dayNumber);
        transactionsByDay.set(dayNumber, transaction);
      }
      return duplicate;
    },
  };
}
