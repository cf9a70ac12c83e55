import type { CalendarDate } from '@/core/common/calendar-date';
import { QUANTITY_DECIMALS } from '@/core/ledger/quantity';
import { checkReferences } from '@/core/ledger/transaction-references';
import type { TransactionValidator } from '@/core/ledger/transaction-schema';
import { isAdvanceCategory } from '@/core/masters/system-categories';
import type { TransactionFields, TransactionType } from '@/db/tables/ledger';
import type { Account, Category } from '@/db/tables/masters';

import { STATUS_CHOICES, TRANSACTION_TYPE_CHOICES } from '../choices';
import type { ImportColumn } from '../columns';
import type { RowReader } from '../row-reader';
import type { MissingParties } from './missing-parties';
import type { TransactionMasters } from './transaction-masters';

const FIELD_COLUMNS: Record<keyof TransactionFields, ImportColumn> = {
  type: 'type',
  date: 'date',
  amount: 'amount',
  accountId: 'account',
  toAccountId: 'to_account',
  categoryId: 'category',
  subcategoryId: 'subcategory',
  personId: 'party',
  costCentreId: 'cost_centre',
  zoneId: 'zone',
  assetId: 'asset_tag',
  reference: 'reference',
  note: 'note',
  quantityThousandths: 'quantity',
  unit: 'unit',
};

export interface TransactionRowContext {
  masters: TransactionMasters;
  validateFields: TransactionValidator;
  /** Null when an unknown party makes its row invalid. */
  missingParties: MissingParties | null;
}

function readPositiveAmount(reader: RowReader): number | null {
  const amount = reader.readAmount('amount');
  return amount !== null && amount < 0 ? reader.addError('amount', { code: 'amountSigned' }) : amount;
}

function readCategory(
  reader: RowReader,
  type: TransactionType | null,
  masters: TransactionMasters,
): Category | null {
  if (reader.readText('category') !== null) {
    return reader.readMaster('category', masters.categories, ({ appliesTo }) => appliesTo === type);
  }
  if (type === 'investment') return reader.addError('category', { code: 'investmentCategoryMissing' });
  const category = type === 'income' || type === 'expense' ? masters.uncategorised[type] : undefined;
  if (category) reader.setValue('category', category.name);
  return category ?? null;
}

function readPartyId(reader: RowReader, { masters, missingParties }: TransactionRowContext): string | null {
  const text = reader.readText('party');
  const isMissing = text !== null && masters.people.findRecords(text).length === 0;
  return isMissing && missingParties
    ? missingParties.reserveId(reader, text)
    : (reader.readMaster('party', masters.people)?.id ?? null);
}

function addNotices(
  reader: RowReader,
  date: CalendarDate,
  accounts: (Account | null)[],
  category: Category | null,
): void {
  const { notices } = reader.preview;
  for (const account of accounts) {
    if (account && date < account.openingDate) {
      notices.push({ code: 'beforeOpening', params: { name: account.name, date: account.openingDate } });
    }
  }
  if (category && isAdvanceCategory(category)) notices.push({ code: 'advanceHistory' });
}

/** Resolves the names of a row and applies the transaction editor's validation. Returns null for an invalid row. */
export function readTransactionRow(
  reader: RowReader,
  context: TransactionRowContext,
): TransactionFields | null {
  const { masters, validateFields } = context;
  if (reader.readChoice('status', STATUS_CHOICES) === 'void') reader.addError('status', { code: 'rowVoid' });
  const date = reader.readDate('date');
  const type = reader.readChoice('type', TRANSACTION_TYPE_CHOICES);
  const amount = readPositiveAmount(reader);
  const account = reader.readMaster('account', masters.accounts);
  const toAccount = reader.readMaster('to_account', masters.accounts);
  const category = readCategory(reader, type, masters);
  const input = {
    date,
    type,
    amount,
    accountId: account?.id,
    toAccountId: toAccount?.id,
    categoryId: category?.id,
    subcategoryId: reader.readMaster(
      'subcategory',
      masters.subcategories,
      ({ categoryId }) => categoryId === category?.id,
    )?.id,
    personId: readPartyId(reader, context),
    costCentreId: reader.readMaster('cost_centre', masters.costCentres)?.id,
    zoneId: reader.readMaster('zone', masters.zones)?.id,
    assetId: reader.readMaster('asset_tag', masters.assets)?.id,
    reference: reader.readText('reference'),
    note: reader.readText('note'),
    quantityThousandths: reader.readNumber('quantity', QUANTITY_DECIMALS),
    unit: reader.readText('unit'),
  };

  const result = validateFields(input);
  if (!result.ok) {
    // Without a type, it is unknown whether the row needs a category or a second account.
    const errors = result.errors.filter(
      ({ field }) => type || (field !== 'categoryId' && field !== 'toAccountId'),
    );
    reader.addFieldErrors(errors, FIELD_COLUMNS);
    return null;
  }
  reader.addFieldErrors(checkReferences(result.value, masters.byId), FIELD_COLUMNS);
  if (!reader.isValid()) return null;
  addNotices(reader, result.value.date, [account, toAccount], category);
  return result.value;
}
