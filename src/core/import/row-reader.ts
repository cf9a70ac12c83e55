import type { CalendarDate } from '@/core/common/calendar-date';
import type { Money } from '@/core/common/money';
import { createNameKey } from '@/core/common/name-key';
import type { AppError, Result } from '@/core/common/result';
import type { Master } from '@/db/tables/masters';

import type { Choices } from './choices';
import type { ImportColumn } from './columns';
import { createLookupKey, type NameIndex } from './name-index';
import type { PreviewRow } from './preview-row';
import type { FileRow } from './read-import-file';
import type { CellParsers } from './table/cell-parsers';

/** Maps the fields of a validation schema to the columns that they are read from. */
export type FieldColumns = Partial<Record<string, ImportColumn>>;

/**
 * Interprets the cells of one row and collects its preview. Each `read` method returns null for an empty cell,
 * and also for an invalid one, whose error it records.
 */
export class RowReader {
  readonly preview: PreviewRow;
  private readonly cells: FileRow['cells'];
  private readonly parsers: CellParsers;

  constructor({ rowNumber, cells, errors }: FileRow, parsers: CellParsers) {
    const status = errors.length > 0 ? 'invalid' : 'valid';
    this.preview = { rowNumber, status, values: {}, errors: [...errors], notices: [] };
    this.cells = cells;
    this.parsers = parsers;
  }

  isValid(): boolean {
    return this.preview.status !== 'invalid';
  }

  hasError(column: ImportColumn): boolean {
    return this.preview.errors.some(({ field }) => field === column);
  }

  /** Keeps only the first error of a column, since the later ones follow from it. */
  addError(column: ImportColumn, { code, params }: AppError): null {
    this.preview.status = 'invalid';
    if (!this.hasError(column)) {
      this.preview.errors.push({
        code,
        field: column,
        params: { value: this.cells[column] ?? '', ...params },
      });
    }
    return null;
  }

  addFieldErrors(errors: AppError[], fieldColumns: FieldColumns): void {
    for (const error of errors) {
      const column = fieldColumns[error.field ?? ''];
      if (!column) throw new RangeError(`fieldColumns must map the field ${error.field}`);
      this.addError(column, error);
    }
  }

  /** Returns the value of a validation `result` if the whole row is valid. */
  acceptResult<Value>(result: Result<Value>, fieldColumns: FieldColumns): Value | null {
    if (!result.ok) this.addFieldErrors(result.errors, fieldColumns);
    return result.ok && this.isValid() ? result.value : null;
  }

  /** Sets what the preview shows for `column`. */
  setValue<Value extends string | number>(column: ImportColumn, value: Value): Value {
    this.preview.values[column] = value;
    return value;
  }

  readText(column: ImportColumn): string | null {
    const text = this.cells[column];
    return text === undefined ? null : this.setValue(column, text);
  }

  readDate(column: ImportColumn): CalendarDate | null {
    return this.parseCell(column, this.parsers.parseDate);
  }

  readAmount(column: ImportColumn): Money | null {
    return this.parseCell(column, this.parsers.parseAmount);
  }

  readNumber(column: ImportColumn, decimals: number): number | null {
    return this.parseCell(column, (text) => this.parsers.parseNumber(text, decimals));
  }

  /** `text` is for a cell that lists several choices. */
  readChoice<Value extends string>(
    column: ImportColumn,
    choices: Choices<Value>,
    text = this.cells[column],
  ): Value | null {
    if (text === undefined) return null;
    const key = createNameKey(text);
    const values = Object.keys(choices) as Value[];
    const value = values.find((candidate) => candidate === key || choices[candidate].includes(key));
    if (value) return this.setValue(column, value);
    return this.addError(column, {
      code: 'choiceUnknown',
      params: { value: text, choices: values.join(', ') },
    });
  }

  /**
   * Returns the one record that the cell names. Records that pass `isPreferred` hide the others, which are
   * returned only so that validation can say why they do not fit.
   */
  readMaster<Item extends Master>(
    column: ImportColumn,
    index: NameIndex<Item>,
    isPreferred?: (record: Item) => boolean,
  ): Item | null {
    const text = this.readText(column);
    if (text === null) return null;
    const matches = index.findRecords(text);
    const record = (isPreferred && matches.find(isPreferred)) ?? matches[0];
    if (!record) return this.addError(column, { code: 'nameUnknown' });
    if (!isPreferred && matches.length > 1) {
      return this.addError(column, createAmbiguityError(text, matches.map(index.getLabel)));
    }
    if (record.isArchived)
      return this.addError(column, { code: 'masterArchived', params: { name: record.name } });
    this.setValue(column, index.getLabel(record));
    return record;
  }

  private parseCell<Value extends string | number>(
    column: ImportColumn,
    parseText: (text: string) => Result<Value>,
  ): Value | null {
    const text = this.cells[column];
    if (text === undefined) return null;
    const result = parseText(text);
    if (result.ok) return this.setValue(column, result.value);
    for (const error of result.errors) this.addError(column, error);
    return null;
  }
}

/** The labels help only when each differs from the others and from the ambiguous `text`. */
function createAmbiguityError(text: string, labels: string[]): AppError {
  const areLabelsDistinct = new Set([text, ...labels].map(createLookupKey)).size > labels.length;
  return areLabelsDistinct
    ? { code: 'nameAmbiguous', params: { candidates: labels.join(', ') } }
    : { code: 'nameIndistinct' };
}
