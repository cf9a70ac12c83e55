import type { TFunction } from 'i18next';

import type { ErrorCode } from '@/core/common/error-codes';
import type { AppError } from '@/core/common/result';
import type { ImportColumn } from '@/core/import/columns';
import type { RowNotice } from '@/core/import/preview-row';
import type { FormatQuestion } from '@/core/import/table/file-format';
import type { importMessages } from '@/i18n/en/import';
import type { Formatter } from '@/i18n/formatter';
import { translateError } from '@/i18n/translate-error';

type NameColumn = keyof typeof importMessages.nouns;

const MAX_QUOTED_LENGTH = 80;
const NAME_CODES: ErrorCode[] = ['nameUnknown', 'nameIndistinct'];
/** Their messages make the column clear without its label. */
const UNLABELLED_CODES: ErrorCode[] = [
  'nameAmbiguous',
  'amountSigned',
  'dateDoesNotExist',
  'rowVoid',
  'investmentCategoryMissing',
];

export function truncateText(text: string): string {
  return text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;
}

export function describeRowError(t: TFunction, { code, field, params }: AppError): string {
  const value = truncateText(String(params?.value ?? ''));
  if (NAME_CODES.includes(code)) {
    return translateError(t, { code, params: { value, noun: t(`import.nouns.${field as NameColumn}`) } });
  }
  const message = translateError(t, { code, params: { ...params, value } });
  if (!field || UNLABELLED_CODES.includes(code)) return message;
  const column = t(`import.columns.${field as ImportColumn}.label`);
  return code === 'required'
    ? t('import.preview.columnEmpty', { column })
    : t('import.preview.columnError', { column, message });
}

export function describeRowNotice(t: TFunction, { code, params }: RowNotice): string {
  return t(`import.notices.${code}`, { date: '', name: '', rowNumber: 0, ...params });
}

/** Says what the example cell of `option` means under that answer. */
export function describeFormatOption(
  t: TFunction,
  formatter: Formatter,
  kind: FormatQuestion['kind'],
  { text, rowNumber, reading }: FormatQuestion['options'][number],
): string {
  return t('import.question.example', {
    text,
    rowNumber,
    reading: kind === 'dateOrder' ? formatter.formatDate(reading) : reading,
  });
}
