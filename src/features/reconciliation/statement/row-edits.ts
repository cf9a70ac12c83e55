import { createNarrationKey } from '@/core/import/statement/narration-key';
import type { StatementRow } from '@/core/import/statement/preview-statement';
import type { Classification } from '@/core/import/statement/suggest-classifications';

export type RowEdit = { isMatchUndone?: boolean; classification?: Classification };

/** The user's changes to the preview, by row number. */
export type RowEdits = ReadonlyMap<number, RowEdit>;

export function applyRowEdits(rows: StatementRow[], edits: RowEdits): StatementRow[] {
  return rows.map((row) => {
    const edit = edits.get(row.rowNumber);
    if (!edit) return row;
    const { isMatchUndone, classification = row.classification } = edit;
    return { ...row, classification, status: isMatchUndone && row.status === 'matched' ? 'new' : row.status };
  });
}

export function addRowEdit(edits: RowEdits, rows: StatementRow[], edit: RowEdit): RowEdits {
  const nextEdits = new Map(edits);
  for (const { rowNumber } of rows) nextEdits.set(rowNumber, { ...edits.get(rowNumber), ...edit });
  return nextEdits;
}

/** The other new rows with the direction of `row` and a similar narration, which the user has not classified. */
export function listSimilarRows(row: StatementRow, rows: StatementRow[], edits: RowEdits): StatementRow[] {
  const narrationKey = createNarrationKey(row.narration);
  if (narrationKey === '') return [];
  return rows.filter(
    (other) =>
      other.rowNumber !== row.rowNumber &&
      other.status === 'new' &&
      other.netAmount > 0 === row.netAmount > 0 &&
      !edits.get(other.rowNumber)?.classification &&
      createNarrationKey(other.narration) === narrationKey,
  );
}
