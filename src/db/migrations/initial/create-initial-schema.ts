import type { Database } from '../../tables';
import { createAuditTables } from './create-audit-tables';
import { createBackupTables } from './create-backup-tables';
import { createImportTables } from './create-import-tables';
import { createLabourTables } from './create-labour-tables';
import { createLedgerTables } from './create-ledger-tables';
import { createMasterTables } from './create-master-tables';
import { createMonthTotals } from './create-month-totals';
import { createReconciliationTables } from './create-reconciliation-tables';
import { createSettingsTables } from './create-settings-tables';

/** Creates each table after the tables that it references. */
export async function createInitialSchema(database: Database): Promise<void> {
  const { schema } = database;
  await createMasterTables(schema);
  await createSettingsTables(schema);
  await createLedgerTables(schema);
  await createMonthTotals(database);
  await createImportTables(schema);
  await createLabourTables(schema);
  await createReconciliationTables(schema);
  await createAuditTables(schema);
  await createBackupTables(schema);
}
