import { sql } from 'kysely';

import { rejectInput } from '@/core/common/result';
import type { Database } from '@/db/tables';

import { BACKUP_FORMAT } from './format';
import { listTableSchemas } from './table-schemas';

/**
 * Rejects the loaded tables if a row refers to a missing one. Three references of `clearances` are not foreign keys:
 * its transaction, its account, and its reconciliation, which is a finished one or the account's next.
 */
export async function checkReferences(database: Database): Promise<void> {
  const tables = await listTableSchemas(database, BACKUP_FORMAT);
  const { rows } = await sql<{ table: string; parent: string }>`
    select violations."table", violations.parent
    from json_each(${JSON.stringify(tables.map(({ name }) => name))}) as tableNames,
      pragma_foreign_key_check(tableNames.value) as violations
    union all
    select 'clearances', 'transactions' from clearances
    where transactionSequence not in (select sequence from transactions)
    union all
    select 'clearances', 'accounts' from clearances where accountId not in (select id from accounts)
    union all
    select 'clearances', 'reconciliations'
    from (select distinct accountId, reconciliationNumber from clearances) as counted
    where reconciliationNumber not in (
      select number from reconciliations where accountId = counted.accountId
      union all
      select coalesce(max(number), 0) + 1 from reconciliations where accountId = counted.accountId
    )
    limit 1`.execute(database);
  if (rows[0]) rejectInput({ code: 'backupReferenceDangling', params: { ...rows[0] } });
}
