// Usage: npm run -s preview-import -- FILE [--target TARGET | --statement]
// Prints the app's import preview of FILE against the masters of the April cash book.
import { readFileSync } from 'node:fs';
import { basename, resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { DEFAULT_CURRENCY } from '@/core/common/currency';
import type { AppError } from '@/core/common/result';
import { TARGET_COLUMNS } from '@/core/import/columns';
import { previewImport } from '@/core/import/preview-import';
import { readImportFile } from '@/core/import/read-import-file';
import { previewStatement, readStatementFile } from '@/core/import/statement/preview-statement';
import type { FormatQuestion } from '@/core/import/table/file-format';
import { listMasters } from '@/core/masters/master-records';
import { IMPORT_TARGETS, type ImportTarget } from '@/db/tables/import';
import { describeFormatOption, describeRowError, describeRowNotice } from '@/features/import/describe-row';
import { describeStatementError } from '@/features/reconciliation/statement/describe-statement-error';
import { createI18n } from '@/i18n/create-i18n';
import { createFormatter } from '@/i18n/formatter';
import { translateErrors } from '@/i18n/translate-error';
import { createAprilMasters } from '@test/support/april-farm';

const { t } = createI18n('en');

function exitWithMessage(message: string): never {
  console.log(message);
  process.exit(1);
}

function exitWithErrors(errors: AppError[]): never {
  exitWithMessage(translateErrors(t, errors));
}

function exitWithQuestion({ kind, options }: FormatQuestion): never {
  const formatter = createFormatter('en', DEFAULT_CURRENCY);
  const optionLines = options.map(
    (option) =>
      `- ${t(`import.question.answers.${option.answer}`)}: ${describeFormatOption(t, formatter, kind, option)}`,
  );
  exitWithMessage([t(`import.question.${kind}.title`), ...optionLines].join('\n'));
}

async function previewRows(target: ImportTarget, fileName: string, bytes: Uint8Array): Promise<object[]> {
  const file = await readImportFile(target, fileName, bytes);
  if (!file.ok) exitWithErrors(file.errors);
  const context = await createAprilMasters();
  context.clock.setTime(new Date().toISOString());
  const outcome = await previewImport(context, file.value, { createsMissingParties: true });
  if (outcome.status === 'question') exitWithQuestion(outcome.question);

  return outcome.preview.rows.map(({ status, values, errors, notices }) => {
    const noticeTexts = notices.map((notice) => describeRowNotice(t, notice));
    return {
      status,
      ...Object.fromEntries(TARGET_COLUMNS[target].map((column) => [column, values[column] ?? null])),
      reasons: status === 'duplicate' ? noticeTexts : errors.map((error) => describeRowError(t, error)),
      notices: status === 'valid' ? noticeTexts : [],
    };
  });
}

/** Reads `bytes` as a statement of Bank. The ledger is empty, so a row is new unless it precedes the account. */
async function previewStatementRows(bytes: Uint8Array): Promise<object[]> {
  const context = await createAprilMasters();
  context.clock.setTime(new Date().toISOString());
  const file = await readStatementFile(context, context.getId('Bank'), bytes);
  if (!file.ok) exitWithErrors(file.errors);
  const preview = await previewStatement(context, file.value);
  if (preview.status === 'question') exitWithQuestion(preview.question);
  if (preview.status === 'unreadable') exitWithMessage(describeStatementError(t, preview.error));
  if (preview.status === 'columnsMissing') {
    exitWithMessage(`${t('statement.columns.missingTitle')} ${t('statement.columns.missingMessage')}`);
  }

  const categories = await listMasters(context, 'categories');
  return preview.rows.map(({ status, date, netAmount, classification, reference, narration, balance }) => ({
    status: status === 'new' ? 'valid' : 'invalid',
    date,
    type: netAmount > 0 ? 'income' : 'expense',
    amount: Math.abs(netAmount),
    account: 'Bank',
    category: categories.find(({ id }) => id === classification.categoryId)?.name,
    party: null,
    reference,
    note: narration || null,
    balance,
    reasons: status === 'new' ? [] : [t('statement.preview.beforeOpening')],
  }));
}

function readBytes(path: string): Uint8Array {
  try {
    // npm runs scripts in the repository root, and INIT_CWD is where it was called.
    return readFileSync(resolve(process.env.INIT_CWD ?? '.', path));
  } catch (error) {
    exitWithMessage(`FILE must be a readable file: ${(error as Error).message}`);
  }
}

async function printPreview(): Promise<void> {
  const { values: options, positionals } = parseArgs({
    allowPositionals: true,
    options: { target: { type: 'string', default: 'transactions' }, statement: { type: 'boolean' } },
  });
  const [path] = positionals;
  const target = IMPORT_TARGETS.find((candidate) => candidate === options.target);
  if (!path || !target)
    exitWithMessage(`usage: preview-import FILE [--target ${IMPORT_TARGETS.join('|')} | --statement]`);
  const bytes = readBytes(path);
  const rows = options.statement
    ? await previewStatementRows(bytes)
    : await previewRows(target, basename(path), bytes);
  console.log(JSON.stringify({ rows }, null, 2));
}

void printPreview();
