import type { RawBuilder } from 'kysely';

import type { CoreContext, WriteContext } from '@/core/common/context';
import type { ProgressListener } from '@/core/common/progress';
import type { Database } from '@/db/tables';

import { BACKUP_FORMAT, checkHeader, type DocumentVisitor } from './document/format';
import { createLineParser, parseHeaderLine } from './document/line-parser';
import { writeDocument } from './document/write-document';

/** Returns 0 when no data is kept. */
export async function getLastChunkSequence({ database }: CoreContext): Promise<number> {
  const { sequence } = await database
    .selectFrom('replacedDataChunks')
    .select(({ fn }) => fn.max<number | null>('sequence').as('sequence'))
    .executeTakeFirstOrThrow();
  return sequence ?? 0;
}

/** Writes a backup of the current data after the chunks that are already kept. */
export async function appendReplacedData(
  context: WriteContext,
  onProgress?: ProgressListener,
): Promise<void> {
  async function insertChunk(text: RawBuilder<string>): Promise<void> {
    await context.database.insertInto('replacedDataChunks').values({ text }).execute();
  }
  await writeDocument(context, BACKUP_FORMAT, insertChunk, onProgress);
}

export async function deleteReplacedData(context: WriteContext, lastSequence: number): Promise<void> {
  await context.database.deleteFrom('replacedDataChunks').where('sequence', '<=', lastSequence).execute();
}

/** Parses the chunks up to and including `lastSequence`. */
export async function parseReplacedData(
  database: Database,
  lastSequence: number,
  visitor: DocumentVisitor,
  onProgress?: ProgressListener,
): Promise<void> {
  const parser = createLineParser(visitor);
  const chunks = database.selectFrom('replacedDataChunks').where('sequence', '<=', lastSequence);
  const keys = await chunks.select('sequence').orderBy('sequence').execute();
  for (const [index, { sequence }] of keys.entries()) {
    const { text } = await chunks.select('text').where('sequence', '=', sequence).executeTakeFirstOrThrow();
    await parser.parseLines(text);
    onProgress?.({ completedCount: index + 1, totalCount: keys.length });
  }
  parser.finishParsing();
}

/** Returns the time of the restore that can be undone, or null. */
export async function getLastRestoreTime({ database }: CoreContext): Promise<string | null> {
  const firstChunk = await database
    .selectFrom('replacedDataChunks')
    .select('text')
    .orderBy('sequence')
    .limit(1)
    .executeTakeFirst();
  return firstChunk ? checkHeader(parseHeaderLine(firstChunk.text.trim()), BACKUP_FORMAT).exportedAt : null;
}
