import { getEpochDay } from '@/core/common/calendar-date';
import {
  DUPLICATE_WINDOW_DAYS,
  type DuplicateSubject,
  getDuplicateGroupKey,
  isDuplicatePair,
} from '@/core/ledger/duplicate-rule';

/** Applies the duplicate rule in constant time, however many transactions have the same amount and date. */
export interface DuplicateIndex {
  addTransaction(transaction: DuplicateSubject): void;
  findDuplicate(subject: DuplicateSubject): DuplicateSubject | null;
}

function listKeyPrefixes(transaction: DuplicateSubject): string[] {
  const groupKey = getDuplicateGroupKey(transaction);
  const prefixes = [];
  if (transaction.personId) prefixes.push(`${groupKey} party ${transaction.personId}`);
  if (transaction.referenceKey) prefixes.push(`${groupKey} reference ${transaction.referenceKey}`);
  return prefixes;
}

export function createDuplicateIndex(): DuplicateIndex {
  const transactionsByKey = new Map<string, DuplicateSubject>();
  return {
    addTransaction(transaction) {
      const dayNumber = getEpochDay(transaction.date);
      for (const prefix of listKeyPrefixes(transaction))
        transactionsByKey.set(`${prefix} ${dayNumber}`, transaction);
    },
    findDuplicate(subject) {
      const dayNumber = getEpochDay(subject.date);
      for (const prefix of listKeyPrefixes(subject)) {
        for (let offset = -DUPLICATE_WINDOW_DAYS; offset <= DUPLICATE_WINDOW_DAYS; offset += 1) {
          const candidate = transactionsByKey.get(`${prefix} ${dayNumber + offset}`);
          if (candidate && isDuplicatePair(subject, candidate)) return candidate;
        }
      }
      return null;
    },
  };
}
