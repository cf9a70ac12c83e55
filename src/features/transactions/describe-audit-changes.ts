import type { TFunction } from 'i18next';

import type { AuditEntry, AuditValue } from '@/core/common/audit';
import { formatQuantity } from '@/core/ledger/quantity';
import { REFERENCE_FIELDS } from '@/core/ledger/transaction-references';
import type { DuplicateFlag, TransactionType } from '@/db/tables/ledger';
import type { Formatter } from '@/i18n/formatter';

const DISPLAYED_COLUMNS = [
  'type',
  'amount',
  'date',
  ...REFERENCE_FIELDS,
  'quantityThousandths',
  'unit',
  'reference',
  'note',
  'duplicateFlag',
] as const;

/** `oldValue` is null for the entry that created the record. */
export type AuditLine = { label: string; oldValue: string | null; newValue: string };

/** Returns the changes of `entry` in the user's words. Its master ids must already be names. */
export function describeAuditChanges(t: TFunction, formatter: Formatter, entry: AuditEntry): AuditLine[] {
  const isCreation = entry.action === 'create' || entry.action === 'import';

  function formatValue(column: (typeof DISPLAYED_COLUMNS)[number], value: AuditValue): string {
    if (value === null) return t('common.none');
    switch (column) {
      case 'type':
        return t(`transactions.types.${value as TransactionType}`);
      case 'amount':
        return formatter.formatMoney(Number(value));
      case 'date':
        return formatter.formatDate(String(value));
      case 'quantityThousandths':
        return formatQuantity(Number(value));
      case 'duplicateFlag':
        return t(`transactions.duplicateFlags.${value as DuplicateFlag}`);
      default:
        return String(value);
    }
  }

  return DISPLAYED_COLUMNS.flatMap((column) => {
    const change = entry.changes[column];
    if (!change) return [];
    const [oldValue, newValue] = change;
    // Creating or voiding a record sets this flag without a decision by the user.
    if (column === 'duplicateFlag' && newValue === 'none' && entry.action !== 'update') return [];
    return {
      label: t(`transactions.fields.${column}`),
      oldValue: isCreation ? null : formatValue(column, oldValue),
      newValue: formatValue(column, newValue),
    };
  });
}
