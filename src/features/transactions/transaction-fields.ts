import type { TFunction } from 'i18next';

import { formatQuantity } from '@/core/ledger/quantity';
import type { TransactionDetail } from '@/core/ledger/transaction-detail';
import type { Formatter } from '@/i18n/formatter';

export type DisplayField = { label: string; value: string | null };

function describeQuantity({ quantityThousandths, unit }: TransactionDetail): string | null {
  if (quantityThousandths === null) return null;
  return `${formatQuantity(quantityThousandths)} ${unit ?? ''}`.trim();
}

/** The fields other than the type, category and amount, in display order. An empty field has a null value. */
export function listDisplayFields(
  t: TFunction,
  formatter: Formatter,
  transaction: TransactionDetail,
): DisplayField[] {
  return [
    { label: t('transactions.fields.date'), value: formatter.formatDate(transaction.date) },
    { label: t('transactions.fields.accountId'), value: transaction.accountName },
    { label: t('transactions.fields.toAccountId'), value: transaction.toAccountName },
    { label: t('transactions.fields.subcategoryId'), value: transaction.subcategoryName },
    { label: t('transactions.fields.personId'), value: transaction.personName },
    { label: t('transactions.fields.quantityThousandths'), value: describeQuantity(transaction) },
    { label: t('transactions.fields.zoneId'), value: transaction.zoneName },
    { label: t('transactions.fields.costCentreId'), value: transaction.costCentreName },
    { label: t('transactions.fields.assetId'), value: transaction.assetName },
    { label: t('transactions.fields.reference'), value: transaction.reference },
    { label: t('transactions.fields.note'), value: transaction.note },
  ];
}
