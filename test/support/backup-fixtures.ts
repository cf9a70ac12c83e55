import { sql } from 'kysely';

import { inspectBackup, inspectReplacedData } from '@/core/backup/inspect-backup';
import { restoreBackup } from '@/core/backup/restore-backup';
import { writeBackup, writeConfiguration } from '@/core/backup/write-backup';
import type { CoreContext } from '@/core/common/context';
import { unwrapResult } from '@/core/common/result';
import { runWrite } from '@/core/common/run-write';
import { insertImportBatch } from '@/core/import/import-batches';
import { storeAttendanceDraft } from '@/core/labour/attendance-draft';

import { createAprilFarmWithLabour } from './april-labour';
import { insertAccount, insertAsset, insertExpense } from './factories';
import { createReadableFile, createWritableFile } from './fake-files';
import { insertExtraPay } from './labour-factories';
import { reconcileAll, startDraft } from './reconciliation-factories';

export async function createBackupText(context: CoreContext) {
  const file = createWritableFile();
  await writeBackup(context, file);
  return file.text;
}

export async function createConfigurationText(context: CoreContext) {
  const file = createWritableFile();
  await writeConfiguration(context, file);
  return file.text;
}

export async function restoreContent(context: CoreContext, content: string | Uint8Array) {
  const inspection = await inspectBackup(context, createReadableFile(content));
  return inspection.ok ? restoreBackup(context, inspection.value) : inspection;
}

export async function undoRestore(context: CoreContext) {
  return restoreBackup(context, unwrapResult(await inspectReplacedData(context)));
}

/** Every row of every table that SQLite lists, by table name. */
export async function readAllTables({ database }: CoreContext) {
  const tables: Record<string, unknown[]> = {};
  const { rows } = await sql<{ name: string }>`select name from sqlite_schema where type = 'table'`.execute(
    database,
  );
  for (const { name } of rows)
    tables[name] = (await sql`select * from ${sql.id(name)}`.execute(database)).rows;
  return tables;
}

/** `readAllTables` without the data that a restore has replaced. */
export async function readDataTables(context: CoreContext) {
  const entries = Object.entries(await readAllTables(context));
  return Object.fromEntries(entries.filter(([name]) => !name.startsWith('replaced')));
}

/** A farm with at least one row in every table. */
export async function createFullFarm() {
  const farm = await createAprilFarmWithLabour();
  const asset = await insertAsset(farm, { name: 'पंप', tag: 'Pump 1' });
  await insertExtraPay(farm, { personId: farm.sita.id });
  const marks = new Map([[farm.sita.id, { status: 'half', overtimeMinutes: 0, zoneId: null } as const]]);
  unwrapResult(await storeAttendanceDraft(farm, { date: '2026-05-01', marks }));

  const { id: accountId } = await insertAccount(farm, { openingBalance: 500_00 });
  const note = 'a,"b"\n\\ खाद 🌱';
  const { sequence, date } = await insertExpense(farm, {
    accountId,
    assetId: asset.id,
    amount: 100_00,
    note,
  });
  await reconcileAll({ ...farm, accountId }, 400_00);
  await startDraft({ ...farm, accountId: farm.cash.id }, 0);

  const result = await runWrite(farm, async (context) => {
    const batch = await insertImportBatch(context, {
      target: 'statement',
      fileName: 'bank.csv',
      rowsTotal: 1,
      rowsImported: 1,
    });
    const line = { date, netAmount: -100_00, narrationKey: 'pump' };
    await context.database
      .insertInto('statementLines')
      .values({ ...line, accountId, importBatchId: batch.id, transactionSequence: sequence })
      .execute();
    await context.database
      .insertInto('statementMappings')
      .values({ accountId, headerSignature: 'date', columnIndexes: '{"date":0}' })
      .execute();
  });
  unwrapResult(result);
  return farm;
}
