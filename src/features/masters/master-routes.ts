import { type Href, useLocalSearchParams } from 'expo-router';

import type { RoleColumn } from '@/core/masters/people';
import type { MasterTable } from '@/db/tables/masters';

import type { ListedTable } from './master-items';

export const LISTED_TABLES: ListedTable[] = [
  'accounts',
  'categories',
  'people',
  'zones',
  'costCentres',
  'assets',
];
const MASTER_TABLES: MasterTable[] = [...LISTED_TABLES, 'subcategories'];

export type MasterEditorParams = {
  /** Omitted for a new record. */
  id?: string;
  /** The name of a new record. */
  name?: string;
  /** The role of a new person. */
  role?: RoleColumn;
  /** The parent of a new subcategory. */
  categoryId?: string;
};

export function getMastersHref(table: ListedTable): Href {
  return { pathname: '/masters', params: { table } };
}

export function getMasterDetailHref(table: MasterTable, id: string): Href {
  return { pathname: '/masters/detail', params: { table, id } };
}

export function getMasterEditorHref(table: MasterTable, params: MasterEditorParams = {}): Href {
  return { pathname: '/masters/edit', params: { table, ...params } };
}

/** An unknown `table` becomes `accounts`. */
export function useMasterParams(): MasterEditorParams & { table: MasterTable } {
  const params = useLocalSearchParams<MasterEditorParams & { table?: string }>();
  return { ...params, table: MASTER_TABLES.find((table) => table === params.table) ?? 'accounts' };
}
