import { type CalendarDate, getEpochDay } from '@/core/common/calendar-date';
import { groupBy } from '@/core/common/group-by';
import type { Money } from '@/core/common/money';
import { createNameKey } from '@/core/common/name-key';
import { processInChunks } from '@/core/common/progress';

import type { Movement } from './read-movements';

/** A transaction may be entered this many days after the bank's date. */
export const LATE_ENTRY_DAYS = 7;
/** The bank's date may follow the transaction's by this many days. */
const CLEARING_DAYS = 30;
/** An Indian cheque is valid for three months. */
export const CHEQUE_CLEARING_DAYS = 92;

/** A transaction that no statement row has matched. */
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

/** A movement or a candidate with the values that matching compares many times. */
interface Comparable {
  dayIndex: number;
  text: string;
  referenceNumbers: string[];
}
type ComparedMovement = Comparable & { movement: Movement };
type ComparedCandidate = Comparable & { candidate: MatchCandidate };

const CHEQUE_PATTERN = /\b(chq|cheque|clg|clearing|cts|micr)|चेक/;
const MIN_REFERENCE_NUMBER_LENGTH = 3;
const CHUNK_SIZE = 100;
const PREPARATION_CHUNK_SIZE = 1000;

/** The days by which the bank's date may follow the transaction's, closest first: 0, 1, -1, 2, -2 and so on. */
const DAY_GAPS = Array.from({ length: CHEQUE_CLEARING_DAYS + 1 }, (_, gap) =>
  gap > 0 && gap <= LATE_ENTRY_DAYS ? [gap, -gap] : [gap],
).flat();

function createComparable(date: CalendarDate, text: string, referenceText: string): Comparable {
  const referenceNumbers = (referenceText.match(/\d+/g) ?? [])
    .filter((digits) => digits.length >= MIN_REFERENCE_NUMBER_LENGTH)
    .map((digits) => digits.replace(/^0+/, ''))
    .filter((digits) => digits !== '');
  return { dayIndex: getEpochDay(date), text, referenceNumbers };
}

function prepareMovement(movement: Movement): ComparedMovement {
  const text = createNameKey(`${movement.narration} ${movement.reference ?? ''}`);
  return { movement, ...createComparable(movement.date, text, text) };
}

function prepareCandidate(candidate: MatchCandidate): ComparedCandidate {
  const { date, referenceKey, noteKey } = candidate;
  return {
    candidate,
    ...createComparable(date, `${referenceKey ?? ''} ${noteKey ?? ''}`, referenceKey ?? ''),
  };
}

function hasSharedNumber(row: ComparedMovement, entry: ComparedCandidate): boolean {
  return entry.referenceNumbers.some((digits) => row.referenceNumbers.includes(digits));
}

/** True when the row names the entry's party or has a number of its reference. */
function isIdentifiedBy(row: ComparedMovement, entry: ComparedCandidate): boolean {
  const { personKey } = entry.candidate;
  return (personKey !== null && row.text.includes(personKey)) || hasSharedNumber(row, entry);
}

function canMatch(row: ComparedMovement, entry: ComparedCandidate): boolean {
  const { reconciledDate } = entry.candidate;
  if (reconciledDate !== null && row.movement.date > reconciledDate) return false;
  if (row.dayIndex - entry.dayIndex <= CLEARING_DAYS) return true;
  return CHEQUE_PATTERN.test(row.text) || CHEQUE_PATTERN.test(entry.text) || hasSharedNumber(row, entry);
}

/** Adds to `matches` the pairs among `movements` and `candidates`, which all have one net amount. */
async function pairByDate(
  movements: Movement[],
  candidates: MatchCandidate[],
  matches: Map<Movement, MatchCandidate>,
): Promise<void> {
  const entriesByDay = groupBy(candidates.map(prepareCandidate), ({ dayIndex }) => dayIndex);
  let rows: ComparedMovement[] = [];
  await processInChunks(
    movements,
    PREPARATION_CHUNK_SIZE,
    (chunk) => void rows.push(...chunk.map(prepareMovement)),
  );

  function pairRow(row: ComparedMovement, dayGap: number, mustBeIdentified: boolean): void {
    const entries = entriesByDay.get(row.dayIndex - dayGap) ?? [];
    const entry = entries.find(
      (other) => (!mustBeIdentified || isIdentifiedBy(row, other)) && canMatch(row, other),
    );
    if (!entry) return;
    matches.set(row.movement, entry.candidate);
    entries.splice(entries.indexOf(entry), 1);
    if (entries.length === 0) entriesByDay.delete(entry.dayIndex);
  }

  for (const dayGap of DAY_GAPS) {
    // Among equally close transactions, one that the row names goes first.
    for (const mustBeIdentified of [true, false]) {
      const pairableRows = rows.filter(({ dayIndex }) => entriesByDay.has(dayIndex - dayGap));
      if (pairableRows.length === 0) break;
      await processInChunks(pairableRows, CHUNK_SIZE, (chunk) =>
        chunk.forEach((row) => pairRow(row, dayGap, mustBeIdentified)),
      );
      rows = rows.filter(({ movement }) => !matches.has(movement));
    }
    if (rows.length === 0 || entriesByDay.size === 0) return;
  }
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
  await processInChunks(movementsByAmount, CHUNK_SIZE, async (chunk) => {
    for (const [netAmount, group] of chunk)
      await pairByDate(group, candidatesByAmount.get(netAmount) ?? [], matches);
  });
  return matches;
}
