import { type CalendarDate, countDaysBetween } from '@/core/common/calendar-date';
import { groupBy } from '@/core/common/group-by';
import type { Money } from '@/core/common/money';
import { createNameKey } from '@/core/common/name-key';
import { processInChunks } from '@/core/common/progress';

import type { Movement } from './read-movements';

/** A transaction may be entered this many days after the bank's date. */
export const LATE_ENTRY_DAYS = 7;
/** The bank's date may follow the transaction's by this many days. */
export const CLEARING_DAYS = 30;
/** An Indian cheque is valid for three months. */
export const CHEQUE_CLEARING_DAYS = 92;

/** A transaction that no statement row has claimed. */
export interface MatchCandidate {
  sequence: number;
  date: CalendarDate;
  netAmount: Money;
  referenceKey: string | null;
  noteKey: string | null;
  personKey: string | null;
  /** A reconciled transaction had cleared by this date, so no later row can be its own. */
  reconciledDate: CalendarDate | null;
}

interface Pair {
  movement: Movement;
  candidate: MatchCandidate;
}

const CHEQUE_PATTERN = /\b(chq|cheque|clg|clearing|cts|micr)|चेक/;
const MIN_REFERENCE_NUMBER_LENGTH = 3;
const AMOUNT_CHUNK_SIZE = 100;

/** The days by which the bank's date may follow the transaction's, closest first: 0, 1, -1, 2, -2 and so on. */
const DAY_GAPS = Array.from({ length: CHEQUE_CLEARING_DAYS + 1 }, (_, gap) =>
  gap > 0 && gap <= LATE_ENTRY_DAYS ? [gap, -gap] : [gap],
).flat();

function listReferenceNumbers(text: string): string[] {
  return (text.match(/\d+/g) ?? [])
    .filter((digits) => digits.length >= MIN_REFERENCE_NUMBER_LENGTH)
    .map((digits) => digits.replace(/^0+/, ''));
}

/** True when `movementText` names the candidate's party or has a number of its reference. */
function isNamedIn(movementText: string, { personKey, referenceKey }: MatchCandidate): boolean {
  if (personKey !== null && movementText.includes(personKey)) return true;
  if (referenceKey === null) return false;
  const movementNumbers = listReferenceNumbers(movementText);
  return listReferenceNumbers(referenceKey).some(
    (digits) => digits !== '' && movementNumbers.includes(digits),
  );
}

function canMatch({ movement, candidate }: Pair, movementText: string, dayGap: number): boolean {
  if (candidate.reconciledDate !== null && movement.date > candidate.reconciledDate) return false;
  if (dayGap <= CLEARING_DAYS) return true;
  const { referenceKey, noteKey } = candidate;
  return (
    CHEQUE_PATTERN.test(`${movementText} ${referenceKey ?? ''} ${noteKey ?? ''}`) ||
    isNamedIn(movementText, { ...candidate, personKey: null })
  );
}

function getDayIndex({ date }: { date: CalendarDate }): number {
  return countDaysBetween('1970-01-01', date);
}

/** Pairs `movements` with `candidates`, which all have one net amount. */
function pairByDate(movements: Movement[], candidates: MatchCandidate[]): Pair[] {
  const candidatesByDay = groupBy(candidates, getDayIndex);
  const unpaired = new Set(
    movements.map((movement) => ({
      movement,
      dayIndex: getDayIndex(movement),
      text: createNameKey(`${movement.narration} ${movement.reference ?? ''}`),
    })),
  );
  const pairs: Pair[] = [];
  for (const dayGap of DAY_GAPS) {
    // Among equally close transactions, one that the row names goes first.
    for (const mustBeNamed of [true, false]) {
      for (const entry of unpaired) {
        const { movement, dayIndex, text } = entry;
        const dayCandidates = candidatesByDay.get(dayIndex - dayGap);
        const candidate = dayCandidates?.find(
          (other) =>
            canMatch({ movement, candidate: other }, text, dayGap) &&
            (!mustBeNamed || isNamedIn(text, other)),
        );
        if (!dayCandidates || !candidate) continue;
        dayCandidates.splice(dayCandidates.indexOf(candidate), 1);
        unpaired.delete(entry);
        pairs.push({ movement, candidate });
      }
    }
    if (unpaired.size === 0 || pairs.length === candidates.length) break;
  }
  return pairs;
}

/** Matches each movement to at most one candidate of the same net amount, the closest dates of the file first. */
export async function matchMovements(
  movements: Movement[],
  candidates: MatchCandidate[],
): Promise<Map<Movement, MatchCandidate>> {
  const candidatesByAmount = groupBy(candidates, ({ netAmount }) => netAmount);
  const movementsByAmount = [...groupBy(movements, ({ netAmount }) => netAmount)].filter(([netAmount]) =>
    candidatesByAmount.has(netAmount),
  );
  const matches = new Map<Movement, MatchCandidate>();
  await processInChunks(movementsByAmount, AMOUNT_CHUNK_SIZE, (chunk) => {
    for (const [netAmount, group] of chunk) {
      for (const { movement, candidate } of pairByDate(group, candidatesByAmount.get(netAmount) ?? [])) {
        matches.set(movement, candidate);
      }
    }
  });
  return matches;
}
