import type { TFunction } from 'i18next';

import type { CoreContext } from '@/core/common/context';
import { listRecentMasterIds } from '@/core/ledger/recent-masters';
import { listMasters } from '@/core/masters/master-records';
import type { Subcategory } from '@/db/tables/masters';

import { type AnyMaster, type MasterSection, searchMasters } from '../master-items';
import type { QuickAddOptions } from './quick-add-form';

const MAX_RECENT_COUNT = 5;

const REFERENCE_FIELDS = {
  accounts: 'accountId',
  categories: 'categoryId',
  people: 'personId',
  zones: 'zoneId',
  costCentres: 'costCentreId',
  assets: 'assetId',
} as const;

export type PickerFilter = QuickAddOptions & {
  /** Lists archived records too, for a filter. */
  showsArchived?: boolean;
  excludedIds?: string[];
};

export type PickerData = { records: AnyMaster[]; subcategories: Subcategory[]; recentIds: string[] };

export async function loadPickerData(
  context: CoreContext,
  table: PickerFilter['table'],
  hasSubcategories: boolean,
): Promise<PickerData> {
  return {
    records: await listMasters(context, table),
    subcategories: hasSubcategories ? await listMasters(context, 'subcategories') : [],
    recentIds: await listRecentMasterIds(context, REFERENCE_FIELDS[table]),
  };
}

function isSelectable(
  record: AnyMaster,
  { showsArchived, excludedIds, categoryType, role }: PickerFilter,
): boolean {
  if ((record.isArchived && !showsArchived) || excludedIds?.includes(record.id)) return false;
  if (categoryType && 'appliesTo' in record) return record.appliesTo === categoryType;
  if (role && 'isWorker' in record) return record[role];
  return true;
}

/** Returns the recently used records, most recent first, and then the others in name order. */
export function createPickerSections(
  t: TFunction,
  data: PickerData,
  filter: PickerFilter,
  searchText: string,
): MasterSection[] {
  const records = data.records.filter((record) => isSelectable(record, filter));
  const subcategories = data.subcategories.filter((record) => isSelectable(record, filter));
  const recentIds = new Set(data.recentIds);
  const recordsById = new Map(
    records.filter(({ id }) => recentIds.has(id)).map((record) => [record.id, record]),
  );
  const recentRecords = data.recentIds.flatMap((id) => recordsById.get(id) ?? []).slice(0, MAX_RECENT_COUNT);
  const otherRecords = records.filter((record) => !recentRecords.includes(record));

  if (searchText.trim() !== '' || recentRecords.length === 0 || records.length <= MAX_RECENT_COUNT) {
    return [{ records: searchMasters([...recentRecords, ...otherRecords], subcategories, searchText) }];
  }
  return [
    { title: t('masters.picker.recent'), records: searchMasters(recentRecords, subcategories, '') },
    { title: t('masters.picker.others'), records: searchMasters(otherRecords, subcategories, '') },
  ];
}
