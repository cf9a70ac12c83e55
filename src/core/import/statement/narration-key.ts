import { createNameKey } from '@/core/common/name-key';

/** Words that name the channel or the month, and so say nothing about the other party. */
const GENERIC_WORDS = new Set(
  `upi neft imps rtgs ach nach ecs inb ib mb pos dr cr chq cheque clg clearing cts micr inward outward inw brn
  paid payment pay sent received dep deposit transfer trf tfr txn ref no to by from for of
  jan feb mar apr may jun jul aug sep sept oct nov dec
  january february march april june july august september october november december`.split(/\s+/),
);

/**
 * Two narrations are similar when their keys are equal and not empty. The key omits references and dates, which
 * are the words with a digit, but keeps a UPI address.
 */
export function createNarrationKey(narration: string): string {
  return createNameKey(narration)
    .split(/[^a-z\d@\u0900-\u097F]+/)
    .filter((word) => word.includes('@') || (word.length > 1 && !/\d/.test(word) && !GENERIC_WORDS.has(word)))
    .join(' ');
}
