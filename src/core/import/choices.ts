import type { RecordStatus, TransactionType } from '@/db/tables/ledger';
import type { AccountKind, CategoryType } from '@/db/tables/masters';

/** Maps each allowed value of a column to the other words that mean it, as name keys. */
export type Choices<Value extends string> = Record<Value, string[]>;

export const CATEGORY_TYPE_CHOICES: Choices<CategoryType> = {
  expense: ['expenses', 'expenditure', 'खर्च', 'ख़र्च', 'व्यय'],
  income: ['आमदनी', 'आय'],
  investment: ['investments', 'निवेश'],
};

export const TRANSACTION_TYPE_CHOICES: Choices<TransactionType> = {
  ...CATEGORY_TYPE_CHOICES,
  transfer: ['ट्रांसफ़र', 'ट्रांसफर'],
};

export const STATUS_CHOICES: Choices<RecordStatus> = { active: [], void: ['voided', 'cancelled', 'रद्द'] };

export const ACCOUNT_KIND_CHOICES: Choices<AccountKind> = {
  cash: ['नकद'],
  bank: ['बैंक'],
  wallet: ['वॉलेट'],
  card: ['credit card', 'कार्ड'],
};

export const ROLE_CHOICES: Choices<'customer' | 'supplier' | 'worker' | 'other'> = {
  customer: ['buyer', 'ग्राहक'],
  supplier: ['vendor', 'सप्लायर'],
  worker: ['labour', 'labourer', 'मज़दूर', 'मजदूर'],
  other: ['अन्य'],
};

export const FLAG_CHOICES: Choices<'yes' | 'no'> = {
  yes: ['y', 'true', '1', 'हाँ', 'हां'],
  no: ['n', 'false', '0', 'नहीं'],
};
