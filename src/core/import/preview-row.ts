import type { AppError } from '@/core/common/result';

import type { ImportColumn } from './columns';

export const ROW_STATUSES = ['valid', 'invalid', 'duplicate'] as const;
export type RowStatus = (typeof ROW_STATUSES)[number];

// A comment after a code lists the `params` of its message.
export type NoticeCode =
  | 'repeatsRecord' // date
  | 'repeatsRow' // rowNumber
  | 'masterExists'
  | 'resemblesRecord' // date
  | 'resemblesRow' // rowNumber
  | 'beforeOpening' // name, date
  | 'advanceHistory'
  | 'newParty'; // name

/** Why a row is a duplicate, or what to know about a valid one. */
export interface RowNotice {
  code: NoticeCode;
  params?: AppError['params'];
}

export interface PreviewRow {
  rowNumber: number;
  status: RowStatus;
  /** The cells as they were understood: calendar dates, scaled integers, and the stored spelling of names. */
  values: Partial<Record<ImportColumn, string | number>>;
  /** `field` is the column, and `params.value` is the text of its cell. */
  errors: AppError[];
  notices: RowNotice[];
}
