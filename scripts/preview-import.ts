// Usage: npm run -s preview-import -- FILE [--target TARGET]
// Prints the app's import preview of FILE against the masters of the April cash book.
import { readFileSync } from 'node:fs';
import { basename, resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { DEFAULT_CURRENCY } from '@/core/common/currency';
import type { AppError } from '@/core/common/result';
import { TARGET_COLUMNS } from '@/core/import/columns';
import { previewImport } from '@/core/import/preview-import';
import { readImportFile } from '@/core/import/read-import-file';
import type { FormatQuestion } from '@/core/import/table/file-format';
import { IMPORT_TARGETS, type ImportTarget } from '@/db/tables/import';
import { describeFormatOption, describeRowError, describeRowNotice } from '@/features/import/describe-row';
import { createI18n } from '@/i18n/create-i18n';
import { createFormatter } from '@/i18n/formatter';
import { translateError } from '@/i18n/translate-error';
import { createAprilMasters } from '@test/support/april-farm';

const { t } = createI18n('en');

function exitWithMessage(message: string): never {
  console.log(message);
  process.exit(1);
}

function exitWithErrors(errors: AppError[]): never {
  exitWithMessage(errors.map((error) => translateError(t, error)).join(' '));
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
    options: { target: { type: 'string', default: 'transactions' } },
  });
  const [path] = positionals;
  const target = IMPORT_TARGETS.find((candidate) => candidate === options.target);
  if (!path || !target) exitWithMessage(`usage: preview-import FILE [--target ${IMPORT_TARGETS.join('|')}]`);
  console.log(JSON.stringify({ rows: await previewRows(target, basename(path), readBytes(path)) }, null, 2));
}

void printPreview();
