import type { UseQueryResult } from '@tanstack/react-query';

import { findMaster, listMasters } from '@/core/masters/master-records';
import { getPersonLabel } from '@/core/masters/people';
import type { Master, MasterTable, MasterTables } from '@/db/tables/masters';
import { useCoreQuery } from '@/features/common/use-core-query';

/** Every record of `table` in name order, archived ones included. */
export function useMasters<Table extends MasterTable>(table: Table): UseQueryResult<MasterTables[Table][]> {
  return useCoreQuery(['masters', table], (context) => listMasters(context, table));
}

/** The record `id`, archived or not. Undefined while it loads and when there is none. */
export function useMaster<Table extends MasterTable>(
  table: Table,
  id: string | null | undefined,
): MasterTables[Table] | undefined {
  const { data } = useCoreQuery(
    ['master', table, id],
    async (context) => (id ? findMaster(context, table, id) : null),
    { isEnabled: Boolean(id) },
  );
  return data ?? undefined;
}

export function getMasterLabel(record: Master & { disambiguationLabel?: string | null }): string {
  return getPersonLabel({ name: record.name, disambiguationLabel: record.disambiguationLabel ?? null });
}

export function useMasterLabel(table: MasterTable, id: string | null | undefined): string | undefined {
  const record = useMaster(table, id);
  return record && getMasterLabel(record);
}
