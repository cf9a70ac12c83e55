import { memoise } from '@/core/common/memoise';
import { createNameKey } from '@/core/common/name-key';
import type { CostCentre, Master } from '@/db/tables/masters';

export interface NameIndex<Item extends Master> {
  findRecords(text: string): Item[];
  /** The text that tells `record` from others of the same name. */
  getLabel(record: Item): string;
}

/** `createNameKey`, with the apostrophes and dashes that keyboards and word processors substitute folded too. */
export function createLookupKey(text: string): string {
  return createNameKey(text)
    .replace(/[‘’]/g, "'")
    .replace(/[–—]/g, '-')
    .replace(/ ?\( ?/g, '(')
    .replace(/ \)/g, ')');
}

/** Indexes each of `records` under its label and, unless `listOtherNames` says otherwise, its name. */
export function createNameIndex<Item extends Master>(
  records: Item[],
  getLabel: (record: Item) => string = (record) => record.name,
  listOtherNames: (record: Item) => string[] = (record) => [record.name],
): NameIndex<Item> {
  const recordsByKey = new Map<string, Item[]>();
  for (const record of records) {
    const names = new Set([getLabel(record), ...listOtherNames(record)]);
    for (const key of new Set([...names].map(createLookupKey))) {
      recordsByKey.set(key, [...(recordsByKey.get(key) ?? []), record]);
    }
  }
  // A file repeats few names many times, and Unicode normalisation is slow without a JIT.
  const findRecords = memoise((text: string) => recordsByKey.get(createLookupKey(text)) ?? []);
  return { findRecords, getLabel };
}

/** Only the code of a cost centre is unique, so it is found by `Name (code)`, by its name and by its code. */
export function createCostCentreIndex(costCentres: CostCentre[]): NameIndex<CostCentre> {
  return createNameIndex(
    costCentres,
    ({ name, code }) => `${name} (${code})`,
    ({ name, code }) => [name, code],
  );
}
