import type { WriteContext } from '@/core/common/context';
import { processInChunks } from '@/core/common/progress';

import { type ImportPlan, type PlanRequest, readRows, WRITE_CHUNK_SIZE } from '../import-plan';
import { createLookupKey } from '../name-index';
import type { RowReader } from '../row-reader';

export interface MasterImporter<Values> {
  /** The identities of the stored records, archived ones included. They are compared as lookup keys. */
  storedIdentities: string[];
  /** Returns null for an invalid row. */
  readRow(reader: RowReader): Values | null;
  /** The identity of the row's record, followed by those of the records that the row also implies. */
  listIdentities(values: Values): [string, ...string[]];
  insertRecords(context: WriteContext, valuesList: Values[]): Promise<unknown>;
}

/** Plans the insertion of new masters. A row whose record is stored, or is in an earlier row, is a duplicate. */
export async function planMasters<Values>(
  request: PlanRequest,
  importer: MasterImporter<Values>,
): Promise<ImportPlan> {
  const storedKeys = new Set(importer.storedIdentities.map(createLookupKey));
  const rowNumbersByKey = new Map<string, number>();

  const { previews, plannedRows } = await readRows(request, (reader) => {
    const values = importer.readRow(reader);
    if (values === null) return null;
    const { preview } = reader;
    const identities = importer.listIdentities(values);
    const key = createLookupKey(identities[0]);
    const rowNumber = rowNumbersByKey.get(key);
    if (storedKeys.has(key)) preview.notices.push({ code: 'masterExists' });
    else if (rowNumber) preview.notices.push({ code: 'repeatsRow', params: { rowNumber } });
    else {
      for (const identity of identities) rowNumbersByKey.set(createLookupKey(identity), preview.rowNumber);
      return values;
    }
    preview.status = 'duplicate';
    return null;
  });

  return {
    rows: previews,
    writeRows: (context, { onProgress }) =>
      processInChunks(
        plannedRows.map(({ data }) => data),
        WRITE_CHUNK_SIZE,
        async (chunk) => {
          await importer.insertRecords(context, chunk);
        },
        onProgress,
      ),
  };
}
