import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDecimal } from '@/core/common/decimal';
import { DATE_COLUMNS, type ImportColumn } from '@/core/import/columns';
import type { NoticeCode, PreviewRow } from '@/core/import/preview-row';
import { ACRE_DECIMALS } from '@/core/masters/zones';
import type { ImportTarget } from '@/db/tables/import';
import type { AccountKind, CategoryType } from '@/db/tables/masters';
import { useFormatter } from '@/ui/locale';
import { SwitchRow } from '@/ui/switch-row';

import { describeRowError, describeRowNotice, truncateText } from '../describe-row';
import { RowCard, type RowMessage } from './row-card';

const DETAIL_COLUMNS: Record<ImportTarget, ImportColumn[]> = {
  transactions: ['category', 'date', 'account', 'party', 'note'],
  people: ['name', 'label', 'zone', 'phone', 'join_date'],
  categories: ['name', 'subcategory', 'type'],
  accounts: ['name', 'kind', 'opening_date'],
  costCentres: ['name', 'code'],
  zones: ['name', 'acres', 'cost_centre', 'description'],
};

const INFO_CODES: NoticeCode[] = ['newParty', 'advanceHistory'];

type ImportRowProps = {
  target: ImportTarget;
  row: PreviewRow;
  /** Present for a duplicate that can be imported anyway. */
  inclusion?: { isIncluded: boolean; isDisabled: boolean; onChange: (isIncluded: boolean) => void };
};

function getAmount({ values }: PreviewRow): number | undefined {
  const amount = values.amount ?? values.opening_balance ?? values.daily_wage;
  if (typeof amount !== 'number') return undefined;
  return values.type === 'expense' || values.type === 'investment' ? -Math.abs(amount) : amount;
}

export function ImportRow({ target, row, inclusion }: ImportRowProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();

  function formatDetail(column: ImportColumn): string | null {
    const value = row.values[column];
    if (value === undefined) return null;
    if (DATE_COLUMNS.includes(column)) return formatter.formatDate(String(value));
    if (column === 'type') return t(`masters.categoryTypes.${value as CategoryType}`);
    if (column === 'kind') return t(`masters.accountKinds.${value as AccountKind}`);
    if (column === 'account' && row.values.to_account) return `${value} → ${row.values.to_account}`;
    if (column !== 'acres') return truncateText(String(value));
    const area = formatDecimal(Number(value), ACRE_DECIMALS);
    return t('masters.acres', { area, count: Number(area) });
  }

  const messages = [
    ...row.errors.map((error): RowMessage => ({ tone: 'error', text: describeRowError(t, error) })),
    ...row.notices.map((notice): RowMessage => ({
      tone: INFO_CODES.includes(notice.code) ? 'info' : 'warning',
      text: describeRowNotice(t, notice),
    })),
  ];
  return (
    <RowCard
      rowNumber={row.rowNumber}
      details={DETAIL_COLUMNS[target].map(formatDetail)}
      amount={getAmount(row)}
      isSigned={row.values.type === 'income'}
      messages={messages}
    >
      {inclusion && (
        <SwitchRow
          title={t('import.preview.importAnyway')}
          subtitle={t('import.preview.importAnywayHint')}
          value={inclusion.isIncluded}
          isDisabled={inclusion.isDisabled}
          onChange={inclusion.onChange}
        />
      )}
    </RowCard>
  );
}
