import { isCalendarDate } from '@/core/common/calendar-date';
import { memoise } from '@/core/common/memoise';
import { rejectInput } from '@/core/common/result';

import { isJsonObject, isTimestamp, type JsonObject } from './format';
import type { Column, TableSchema } from './table-schemas';

const TIMESTAMP_COLUMN_PATTERN = /^at$|At$/;

/** Consecutive rows of one table. */
export interface RowBatch<Row = JsonObject> {
  table: TableSchema;
  rows: Row[];
  /** The 1-based number of the first row within its table. */
  firstRowNumber: number;
}

function isText(value: unknown): boolean {
  return typeof value === 'string';
}

// A STRICT table would convert `5` to `'5'`, and has no timestamp type.
function getTypeCheck({ name, type }: Column): (value: unknown) => boolean {
  if (type === 'INTEGER') return Number.isSafeInteger;
  // The one date column that has no CHECK constraint.
  if (name === 'clearedDate') return memoise((value) => typeof value === 'string' && isCalendarDate(value));
  return TIMESTAMP_COLUMN_PATTERN.test(name) ? isTimestamp : isText;
}

/** Rejects a row that lacks a column, has an unknown one or has a value of the wrong type. */
export function checkRows(batch: RowBatch<unknown>): asserts batch is RowBatch {
  const { table, rows, firstRowNumber } = batch;
  const checks = table.columns.map((column) => ({ ...column, hasType: getTypeCheck(column) }));

  rows.forEach((row, index) => {
    const params = { table: table.name, rowNumber: firstRowNumber + index };
    if (!isJsonObject(row)) rejectInput({ code: 'backupRowInvalid', params });
    for (const { name, isNullable, hasType } of checks) {
      const value = row[name];
      if (value === null ? isNullable : hasType(value)) continue;
      const code = value === undefined ? 'backupFieldMissing' : 'backupFieldWrongType';
      rejectInput({ code, params: { ...params, column: name } });
    }
    const names = Object.keys(row);
    if (names.length > checks.length) {
      const unknownName = names.find((name) => !checks.some((column) => column.name === name));
      rejectInput({ code: 'backupContentUnknown', params: { name: `${table.name}.${unknownName}` } });
    }
  });
}
