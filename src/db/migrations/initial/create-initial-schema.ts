import type { SchemaModule } from 'kysely';

import { createAuditTables } from './create-audit-tables';
import { createBackupTables } from './create-backup-tables';
import { createImportTables } from './create-import-tables';
import { createLabourTables } from './create-labour-tables';
import { createLedgerTables } from './create-ledger-tables';
import { createMasterTables } from './create-master-tables';
import { createReconciliationTables } from './create-reconciliation-tables';
import { createSettingsTables } from './create-settings-tables';

/** Creates each table after the tables that it references. */
export async function createInitialSchema(schema: SchemaModule): Promise<void> {
  await createMasterTables(schema);
  await createSettingsTables(schema);
  await createLedgerTables(schema);
  await createImportTables(schema);
  await createLabourTables(schema);
  await createReconciliationTables(schema);
  await createAuditTables(schema);
  await createBackupTables(schema);
}
