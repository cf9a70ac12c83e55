import type { Generated, Selectable } from 'kysely';

export const TRANSACTION_TYPES = ['expense', 'income', 'investment', 'transfer'] as const;
export const RECORD_STATUSES = ['active', 'void'] as const;
export const DUPLICATE_FLAGS = ['none', 'suspected', 'cleared'] as const;
export const TRANSACTION_SOURCES = [
  'manual',
  'import',
  'reconciliation',
  'payroll',
  'advance',
  'repayment',
] as const;

export type TransactionType = (typeof TRANSACTION_TYPES)[number];
export type RecordStatus = (typeof RECORD_STATUSES)[number];
export type DuplicateFlag = (typeof DUPLICATE_FLAGS)[number];
export type TransactionSource = (typeof TRANSACTION_SOURCES)[number];

/** The columns that a user enters. */
export interface TransactionFields {
  type: TransactionType;
  date: string;
  amount: number;
  accountId: string;
  toAccountId: string | null;
  categoryId: string | null;
  subcategoryId: string | null;
  personId: string | null;
  costCentreId: string | null;
  zoneId: string | null;
  assetId: string | null;
  reference: string | null;
  note: string | null;
  quantityThousandths: number | null;
  unit: string | null;
}

interface TransactionTable extends TransactionFields {
  /** Entry order; it breaks ties between equal dates. */
  sequence: Generated<number>;
  id: string;
  referenceKey: string | null;
  noteKey: string | null;
  status: RecordStatus;
  duplicateFlag: DuplicateFlag;
  source: TransactionSource;
  /** The id of the import batch, reconciliation, payroll line, advance or repayment. */
  sourceRef: string | null;
  createdAt: string;
  updatedAt: string;
}

export type Transaction = Selectable<TransactionTable>;

export interface LedgerTables {
  transactions: TransactionTable;
  /** The sums of the active transactions, which triggers maintain. A backup omits them and a restore rebuilds them. */
  categoryMonthTotals: { categoryId: string; monthStart: string; amount: number; transactionCount: number };
}
