import type { Kysely } from 'kysely';

import type { AuditTables } from './tables/audit';
import type { BackupTables } from './tables/backup';
import type { ImportTables } from './tables/import';
import type { LabourTables } from './tables/labour';
import type { LedgerTables } from './tables/ledger';
import type { MasterTables } from './tables/masters';
import type { ReconciliationTables } from './tables/reconciliation';
import type { SettingsTables } from './tables/settings';

/** Amounts are integers in minor units, dates are `YYYY-MM-DD`, and timestamps are ISO 8601. */
export type Tables = AuditTables &
  BackupTables &
  SettingsTables &
  MasterTables &
  LedgerTables &
  ImportTables &
  LabourTables &
  ReconciliationTables;

export type Database = Kysely<Tables>;
