import type { TFunction } from 'i18next';

import { formatDecimal } from '@/core/common/decimal';
import type { TransactionDetail } from '@/core/ledger/transaction-detail';
import { QUANTITY_DECIMALS } from '@/core/ledger/transaction-schema';
import type { Formatter } from '@/i18n/formatter';

export type DisplayField = { label: string; value: string | null };

function formatQuantity({ quantityThousandths, unit }: TransactionDetail): string | null {
  if (quantityThousandths === null) return null;
  return `${formatDecimal(quantityThousandths, QUANTITY_DECIMALS)} ${unit ?? ''}`.trim();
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
    { label: t('transactions.fields.quantityThousandths'), value: formatQuantity(transaction) },
    { label: t('transactions.fields.zoneId'), value: transaction.zoneName },
    { label: t('transactions.fields.costCentreId'), value: transaction.costCentreName },
    { label: t('transactions.fields.assetId'), value: transaction.assetName },
    { label: t('transactions.fields.reference'), value: transaction.reference },
    { label: t('transactions.fields.note'), value: transaction.note },
  ];
}
