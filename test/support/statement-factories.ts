import { readFileSync } from 'node:fs';

import type { CoreContext } from '@/core/common/context';
import { unwrapResult } from '@/core/common/result';
import { commitStatement } from '@/core/import/statement/commit-statement';
import {
  previewStatement,
  readStatementFile,
  type StatementRow,
} from '@/core/import/statement/preview-statement';

type AccountContext = CoreContext & { accountId: string };

export const SAMPLE_STATEMENT_NAMES = ['axis-layout.csv', 'hdfc-layout.txt', 'sbi-layout.xls'];

export function readSampleStatement(fileName: string): string {
  return readFileSync(`test/fixtures/statements/${fileName}`, 'utf8');
}

/** A statement whose `lines` are `date,narration,signed amount` and optionally `,balance`. */
export function createStatementText(...lines: string[]): string {
  return ['Date,Narration,Amount,Balance', ...lines].join('\n');
}

export async function readStatementText(context: AccountContext, text: string) {
  return unwrapResult(await readStatementFile(context, context.accountId, new TextEncoder().encode(text)));
}

export async function previewStatementText(context: AccountContext, text: string) {
  return previewStatement(context, await readStatementText(context, text));
}

export async function requireReadyStatement(context: AccountContext, text: string) {
  const preview = await previewStatementText(context, text);
  if (preview.status !== 'ready')
    throw new Error(`expected status ready, received ${JSON.stringify(preview)}`);
  return preview;
}

/** Previews and commits `text`. `editRow` applies the user's changes to each row of the preview. */
export async function importStatementText(
  context: AccountContext,
  text: string,
  editRow = (row: StatementRow) => row,
) {
  const file = await readStatementText(context, text);
  const preview = await requireReadyStatement(context, text);
  const statement = { ...preview, rows: preview.rows.map(editRow) };
  return unwrapResult(await commitStatement(context, { fileName: 'statement.csv', file, statement }));
}
