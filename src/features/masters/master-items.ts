import type { TFunction } from 'i18next';

import { formatDecimal } from '@/core/common/decimal';
import { createNameKey } from '@/core/common/name-key';
import { ROLE_COLUMNS } from '@/core/masters/people';
import { ACRE_DECIMALS } from '@/core/masters/zones';
import type { MasterTable, MasterTables, Person, Subcategory } from '@/db/tables/masters';
import { getRowPosition, type RowPosition } from '@/ui/card';

export type AnyMaster = MasterTables[MasterTable];
/** The tables that have a list of their own. Subcategories are listed under their category. */
export type ListedTable = Exclude<MasterTable, 'subcategories'>;

type MasterRowItem = { type: 'row'; key: string; record: AnyMaster; position: RowPosition };
export type MasterListItem = MasterRowItem | { type: 'header'; key: string; title: string };
export type MasterSection = { title?: string; records: AnyMaster[] };

export function isSubcategory(record: AnyMaster): record is Subcategory {
  return 'categoryId' in record;
}

function describeRoles(t: TFunction, person: Person): string {
  const roles = ROLE_COLUMNS.filter((role) => person[role]);
  return roles.map((role) => t(`masters.roles.${role}`)).join(', ');
}

/** The second line of the row of `record`. */
export function describeMaster(t: TFunction, record: AnyMaster): string | null {
  if ('kind' in record) {
    const kindName = t(`masters.accountKinds.${record.kind}`);
    return kindName === record.name ? null : kindName;
  }
  if ('isWorker' in record) return [describeRoles(t, record), record.phone].filter(Boolean).join(' · ');
  if ('code' in record) return record.code;
  if ('tag' in record) return `${record.tag} · ${t(`masters.assetStatuses.${record.status}`)}`;
  if ('isOperating' in record) return record.isOperating ? null : t('masters.notOperating');
  if ('acreHundredths' in record && record.acreHundredths !== null) {
    const area = formatDecimal(record.acreHundredths, ACRE_DECIMALS);
    return t('masters.acres', { area, count: Number(area) });
  }
  return null;
}

function matchesSearch(record: AnyMaster, searchKey: string): boolean {
  if (record.nameKey.includes(searchKey)) return true;
  if ('codeKey' in record) return record.codeKey.includes(searchKey);
  if ('tagKey' in record) return record.tagKey.includes(searchKey);
  if (!('isWorker' in record)) return false;
  return [record.disambiguationLabel, record.phone].some(
    (text) => text && createNameKey(text).includes(searchKey),
  );
}

/** Returns the records that match `searchText`, each category followed by its matching `subcategories`. */
export function searchMasters(
  records: AnyMaster[],
  subcategories: Subcategory[],
  searchText: string,
): AnyMaster[] {
  const searchKey = createNameKey(searchText);
  if (subcategories.length === 0) return records.filter((record) => matchesSearch(record, searchKey));
  return records.flatMap((record) => {
    const children = subcategories.filter(({ categoryId }) => categoryId === record.id);
    if (matchesSearch(record, searchKey)) return [record, ...children];
    const matchingChildren = children.filter((child) => matchesSearch(child, searchKey));
    return matchingChildren.length > 0 ? [record, ...matchingChildren] : [];
  });
}

/** Flattens `sections` for a virtualised list, without the empty ones. */
export function createListItems(sections: MasterSection[]): MasterListItem[] {
  return sections.flatMap(({ title, records }): MasterListItem[] => {
    const rows = records.map((record, index): MasterRowItem => {
      return { type: 'row', key: record.id, record, position: getRowPosition(index, records.length) };
    });
    return title && rows.length > 0 ? [{ type: 'header', key: title, title }, ...rows] : rows;
  });
}
