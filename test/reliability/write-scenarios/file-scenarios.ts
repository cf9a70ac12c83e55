import { inspectBackup, inspectConfiguration, inspectReplacedData } from '@/core/backup/inspect-backup';
import { loadConfiguration } from '@/core/backup/load-configuration';
import { restoreBackup } from '@/core/backup/restore-backup';
import { unwrapResult } from '@/core/common/result';
import { commitImport } from '@/core/import/commit-import';
import { undoImport } from '@/core/import/import-batches';
import { clearImportFlags } from '@/core/import/import-flags';
import { commitStatement } from '@/core/import/statement/commit-statement';
import { createBackupText, createConfigurationText, restoreContent } from '@test/support/backup-fixtures';
import { insertAccount, insertExpense } from '@test/support/factories';
import { createReadableFile } from '@test/support/fake-files';
import { importCsv, previewCsv } from '@test/support/import-factories';
import {
  createStatementText,
  readStatementText,
  requireReadyStatement,
} from '@test/support/statement-factories';
import { createTestContext } from '@test/support/test-context';

import type { WriteScenario } from './scenario';

/** The second transaction is imported as a suspected duplicate of the first. */
const CSV_LINES_BY_TARGET = {
  transactions: [
    'date,type,amount,account,party',
    '2026-04-01,expense,50,Cash,Sita',
    '2026-04-02,expense,50,Cash,Sita',
  ],
  people: ['name,roles,daily_wage', 'Ramesh,worker,400', 'Sita,supplier,'],
  categories: ['name,type,subcategory', 'Seeds,expense,Onion'],
  accounts: ['name,kind', 'Bank,bank'],
  costCentres: ['code,name', 'ON,Onion'],
  zones: ['name', 'Hill'],
};

async function importTransactions(context) {
  return (await importCsv(context, CSV_LINES_BY_TARGET.transactions, { createsMissingParties: true })).id;
}

/** The statement has one matched row, one new row and a closing balance. */
async function prepareStatement(context) {
  const { id: accountId } = await insertAccount(context, { openingBalance: 1_000_00 });
  await insertExpense(context, { accountId, date: '2026-04-20', amount: 100_00 });
  const text = createStatementText('2026-04-20,Seeds,-100,900', '2026-04-21,Milk,50,950');
  return {
    fileName: 'statement.csv',
    file: await readStatementText({ ...context, accountId }, text),
    statement: await requireReadyStatement({ ...context, accountId }, text),
  };
}

async function createOtherFarmBackup() {
  return createBackupText(await createTestContext());
}

export const FILE_SCENARIOS: WriteScenario[] = [
  ...Object.entries(CSV_LINES_BY_TARGET).map(([target, lines]) => ({
    command: commitImport,
    variant: target,
    prepareInput: async (context) => ({
      preview: await previewCsv(context, lines, { target, createsMissingParties: true }),
    }),
  })),
  { command: clearImportFlags, prepareInput: importTransactions },
  { command: undoImport, variant: 'transactions', prepareInput: importTransactions },
  { command: commitStatement, prepareInput: prepareStatement },
  {
    command: undoImport,
    variant: 'statement',
    async prepareInput(context) {
      unwrapResult(await commitStatement(context, await prepareStatement(context)));
      return (await context.database.selectFrom('importBatches').select('id').executeTakeFirstOrThrow()).id;
    },
  },
  {
    command: restoreBackup,
    variant: 'file',
    prepareInput: async (context) =>
      unwrapResult(await inspectBackup(context, createReadableFile(await createOtherFarmBackup()))),
  },
  {
    command: restoreBackup,
    variant: 'undo',
    async prepareInput(context) {
      unwrapResult(await restoreContent(context, await createOtherFarmBackup()));
      return unwrapResult(await inspectReplacedData(context));
    },
  },
  {
    command: loadConfiguration,
    isBeforeFirstRun: true,
    async prepareInput(context) {
      const file = createReadableFile(await createConfigurationText(await createTestContext()));
      return unwrapResult(await inspectConfiguration(context, file));
    },
  },
];
