import type { CoreContext } from '@/core/common/context';
import { unwrapResult } from '@/core/common/result';
import { commitImport } from '@/core/import/commit-import';
import { previewImport, type PreviewOptions } from '@/core/import/preview-import';
import { readImportFile } from '@/core/import/read-import-file';
import type { ImportTarget } from '@/db/tables/import';

interface CsvOptions extends PreviewOptions {
  target?: ImportTarget;
  includedRowNumbers?: number[];
}

type CsvContent = string[] | string | Uint8Array;

/** An array is a list of lines. */
export function encodeCsv(content: CsvContent) {
  return Buffer.from(Array.isArray(content) ? content.join('\n') : content);
}

/** Throws for a refused file or a question. */
export async function previewCsv(context: CoreContext, content: CsvContent, options: CsvOptions = {}) {
  const file = await readImportFile(options.target ?? 'transactions', 'book.csv', encodeCsv(content));
  const outcome = await previewImport(context, unwrapResult(file), options);
  if (outcome.status !== 'ready') throw new Error(`expected status ready, received ${outcome.status}`);
  return outcome.preview;
}

export async function importCsv(context: CoreContext, content: CsvContent, options: CsvOptions = {}) {
  const preview = await previewCsv(context, content, options);
  return unwrapResult(
    await commitImport(context, {
      preview,
      includedDuplicateRowNumbers: new Set(options.includedRowNumbers),
    }),
  );
}

export function listStoredTransactions(context: CoreContext) {
  return context.database.selectFrom('transactions').selectAll().orderBy('sequence').execute();
}
