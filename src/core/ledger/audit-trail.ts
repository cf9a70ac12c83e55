import { type AuditEntry, type AuditValue, listAuditEntries } from '@/core/common/audit';
import type { CoreContext } from '@/core/common/context';
import { findMaster } from '@/core/masters/master-records';
import { getPersonLabel } from '@/core/masters/people';
import type { MasterTable } from '@/db/tables/masters';

import { REFERENCE_FIELDS, REFERENCE_TABLES } from './transaction-references';

/** A master that was deleted after the transaction stopped using it keeps its name in its own audit trail. */
async function getMasterName(context: CoreContext, table: MasterTable, id: string): Promise<AuditValue> {
  const master = await findMaster(context, table, id);
  if (master) return 'disambiguationLabel' in master ? getPersonLabel(master) : master.name;
  const [deletion] = await listAuditEntries(context, id);
  return deletion?.changes.name?.[0] ?? null;
}

/**
 * Returns the audit entries of a transaction, newest first, with the id of each master replaced by its name. A
 * single entry has no `changes`, because they equal the transaction's current values.
 */
export async function getAuditTrail(context: CoreContext, transactionId: string): Promise<AuditEntry[]> {
  const entries = await listAuditEntries(context, transactionId);
  if (entries.length === 1) return entries.map((entry) => ({ ...entry, changes: {} }));
  const namesById = new Map<string, AuditValue>();

  async function resolveName(table: MasterTable, id: AuditValue): Promise<AuditValue> {
    if (typeof id !== 'string') return null;
    if (!namesById.has(id)) namesById.set(id, await getMasterName(context, table, id));
    return namesById.get(id) ?? null;
  }

  for (const { changes } of entries) {
    for (const field of REFERENCE_FIELDS) {
      if (!changes[field]) continue;
      const [oldId, newId] = changes[field];
      const table = REFERENCE_TABLES[field];
      changes[field] = [await resolveName(table, oldId), await resolveName(table, newId)];
    }
  }
  return entries;
}
