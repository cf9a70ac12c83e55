import { readFileSync } from 'node:fs';

import * as fc from 'fast-check';

import { inspectConfiguration } from '@/core/backup/inspect-backup';
import { loadConfiguration } from '@/core/backup/load-configuration';
import { createFailure } from '@/core/common/result';
import { createTemplateCsv } from '@/core/import/columns';
import { commitImport } from '@/core/import/commit-import';
import { previewImport } from '@/core/import/preview-import';
import { readImportFile } from '@/core/import/read-import-file';
import { commitStatement } from '@/core/import/statement/commit-statement';
import { previewStatement, readStatementFile } from '@/core/import/statement/preview-statement';
import { createAprilMasters } from '@test/support/april-farm';
import {
  createBackupText,
  createConfigurationText,
  readAllTables,
  restoreContent,
} from '@test/support/backup-fixtures';
import { createReadableFile } from '@test/support/fake-files';
import { createBankContext } from '@test/support/reconciliation-factories';
import { readSampleStatement, SAMPLE_STATEMENT_NAMES } from '@test/support/statement-factories';
import { createEmptyContext, createTestContext } from '@test/support/test-context';

const ANSWERS = { dateOrder: 'dayFirst', decimalMark: '.' };
const INSERTED_TEXTS = [
  '',
  '0',
  '9'.repeat(20),
  '-',
  '.',
  ',',
  ';',
  '\t',
  '"',
  '\n',
  '\r',
  '\0',
  '{',
  ']',
  'खाद',
];

const MASTER_ROWS_BY_TARGET = {
  people: 'Ramesh,Wadi,worker,98765,,,400,100,2026-04-01\nSita,,supplier,,,,,,',
  categories: 'Seeds,expense,Onion,yes,no\nMilk,income,,,',
  accounts: 'HDFC,bank,1200.50,2026-04-01\nWallet,wallet,,',
  costCentres: 'ON,Onion\nTOM,Tomato',
  zones: 'Hill,Terraces,2.5,\nRiver,,,',
};

/** Random bytes, or one of `contents` with up to three ranges replaced. */
function createDamagedFileArbitrary(contents) {
  const editArbitrary = fc.record({
    position: fc.nat(),
    deletedCount: fc.constantFrom(0, 0, 1, 1, 7, 60),
    inserted: fc.constantFrom(...INSERTED_TEXTS),
  });
  function applyEdit(bytes, { position, deletedCount, inserted }) {
    const offset = position % (bytes.length + 1);
    return Buffer.concat([
      bytes.subarray(0, offset),
      Buffer.from(inserted),
      bytes.subarray(offset + deletedCount),
    ]);
  }
  const editedFileArbitrary = fc
    .tuple(fc.constantFrom(...contents), fc.array(editArbitrary, { minLength: 1, maxLength: 3 }))
    .map(([content, edits]) => edits.reduce(applyEdit, Buffer.from(content)));
  return fc.noBias(
    fc.oneof({ arbitrary: editedFileArbitrary, weight: 4 }, fc.uint8Array({ size: 'medium' })),
  );
}

/** `loadFile` must not throw. If it refuses a file, it must name the cause and leave every table unchanged. */
async function expectTypedRefusals(createContext, contents, loadFile) {
  let context = await createContext();
  let refusalCount = 0;
  const property = fc.asyncProperty(createDamagedFileArbitrary(contents), async (bytes) => {
    const tablesBefore = JSON.stringify(await readAllTables(context));

    const result = await loadFile(context, bytes);

    if (result.ok) {
      context = await createContext();
      return;
    }
    refusalCount += 1;
    // This code would mean that a constraint of the schema caught what the reader should have.
    expect(result.errors).not.toContainEqual({ code: 'saveFailed' });
    expect(JSON.stringify(await readAllTables(context))).toBe(tablesBefore);
  });
  await fc.assert(property, { seed: 1, numRuns: 20, endOnFailure: true });
  expect(refusalCount).toBeGreaterThan(0);
}

async function importBytes(context, target, bytes) {
  const file = await readImportFile(target, 'damaged.csv', bytes);
  if (!file.ok) return file;
  const { preview } = await previewImport(context, file.value, {
    answers: ANSWERS,
    createsMissingParties: true,
  });
  return commitImport(context, { preview });
}

async function importStatementBytes(context, bytes) {
  const file = await readStatementFile(context, context.accountId, bytes);
  if (!file.ok) return file;
  const statement = await previewStatement(context, file.value, ANSWERS);
  if (statement.status !== 'ready') return createFailure(statement.error ?? { code: statement.status });
  return commitStatement(context, { fileName: 'damaged.csv', file: file.value, statement });
}

async function loadConfigurationBytes(context, bytes) {
  const inspection = await inspectConfiguration(context, createReadableFile(bytes));
  return inspection.ok ? loadConfiguration(context, inspection.value) : inspection;
}

test('imports or refuses a damaged cash book', async () => {
  const paths = ['april-cash-book.csv', 'cash-books/excel-india.csv', 'cash-books/typed-tab-separated.csv'];
  const contents = paths.map((path) => readFileSync(`test/fixtures/${path}`));

  await expectTypedRefusals(createAprilMasters, contents, (context, bytes) =>
    importBytes(context, 'transactions', bytes),
  );
});

test.each(Object.entries(MASTER_ROWS_BY_TARGET))(
  'imports or refuses a damaged file of %s',
  async (target, rows) => {
    const content = `${createTemplateCsv(target).trimEnd()}\r\n${rows}`;

    await expectTypedRefusals(createTestContext, [content], (context, bytes) =>
      importBytes(context, target, bytes),
    );
  },
);

test('imports or refuses a damaged bank statement', async () => {
  const contents = SAMPLE_STATEMENT_NAMES.map(readSampleStatement);

  await expectTypedRefusals(createBankContext, contents, importStatementBytes);
});

test('loads or refuses a damaged configuration', async () => {
  const content = await createConfigurationText(await createTestContext());

  await expectTypedRefusals(createEmptyContext, [content], loadConfigurationBytes);
});

test('restores or refuses a damaged backup', async () => {
  const content = await createBackupText(await createTestContext());

  await expectTypedRefusals(createTestContext, [content], restoreContent);
});
