import { formatCsvFile } from '@/core/common/csv-text';
import type { ImportTarget } from '@/db/tables/import';

/** The columns of each target, in template order. */
export const TARGET_COLUMNS = {
  transactions: [
    'date',
    'type',
    'amount',
    'account',
    'to_account',
    'category',
    'subcategory',
    'party',
    'cost_centre',
    'zone',
    'reference',
    'note',
    'asset_tag',
    'quantity',
    'unit',
  ],
  people: ['name', 'label', 'roles', 'phone', 'tax_id', 'zone', 'daily_wage', 'overtime_rate', 'join_date'],
  categories: ['name', 'type', 'subcategory', 'operating', 'farm_input'],
  accounts: ['name', 'kind', 'opening_balance', 'opening_date'],
  costCentres: ['code', 'name'],
  zones: ['name', 'description', 'acres', 'cost_centre'],
} as const satisfies Record<ImportTarget, readonly string[]>;

/** Written by the transaction export and read on import, but absent from the template. */
const EXPORT_COLUMNS = ['id', 'status'] as const;

export type TemplateColumn = (typeof TARGET_COLUMNS)[ImportTarget][number];
export type ImportColumn = TemplateColumn | (typeof EXPORT_COLUMNS)[number];

export const REQUIRED_COLUMNS: Record<ImportTarget, ImportColumn[]> = {
  transactions: ['date', 'type', 'amount', 'account'],
  people: ['name'],
  categories: ['name', 'type'],
  accounts: ['name', 'kind'],
  costCentres: ['code', 'name'],
  zones: ['name'],
};

export const DATE_COLUMNS: ImportColumn[] = ['date', 'join_date', 'opening_date'];
export const AMOUNT_COLUMNS: ImportColumn[] = ['amount', 'daily_wage', 'overtime_rate', 'opening_balance'];
export const QUANTITY_COLUMNS: ImportColumn[] = ['quantity', 'acres'];

type ColumnAliases = Partial<Record<ImportColumn, string[]>>;

const COLUMN_ALIASES: ColumnAliases = {
  date: ['transaction date', 'txn date', 'तारीख', 'तारीख़', 'दिनांक'],
  type: ['transaction type', 'category type', 'applies to', 'प्रकार'],
  amount: ['amt', 'रकम', 'राशि'],
  account: ['from account', 'account name', 'खाता'],
  to_account: ['transfer to'],
  category: ['श्रेणी'],
  subcategory: ['उपश्रेणी'],
  party: ['party name', 'payee', 'person', 'पार्टी'],
  cost_centre: ['cost center'],
  zone: ['ज़ोन'],
  reference: ['ref', 'ref no', 'reference no', 'reference number'],
  note: ['notes', 'narration', 'particulars', 'description', 'remarks', 'नोट', 'विवरण'],
  asset_tag: ['asset'],
  quantity: ['qty', 'मात्रा'],
  unit: ['इकाई'],
  label: ['disambiguation label', "father's name", 'village'],
  roles: ['role', 'type'],
  phone: ['phone no', 'phone number', 'mobile', 'mobile no', 'mobile number', 'फ़ोन', 'मोबाइल'],
  tax_id: ['gstin', 'pan'],
  daily_wage: ['wage', 'मज़दूरी', 'दिहाड़ी'],
  join_date: ['joining date', 'date of joining'],
  operating: ['is operating'],
  farm_input: ['is farm input'],
  kind: ['type', 'account type', 'प्रकार'],
  opening_balance: ['balance'],
  code: ['cost centre code', 'कोड'],
  description: ['note', 'notes', 'विवरण'],
  acres: ['एकड़'],
};

const NAME_ALIASES: Record<ImportTarget, string[]> = {
  transactions: [],
  people: ['person', 'party', 'party name', 'worker', 'worker name', 'full name'],
  categories: ['category', 'category name'],
  accounts: ['account', 'account name'],
  costCentres: ['cost centre', 'cost center', 'cost centre name'],
  zones: ['zone', 'zone name'],
};

export function listReadableColumns(target: ImportTarget): readonly ImportColumn[] {
  return target === 'transactions'
    ? [...TARGET_COLUMNS.transactions, ...EXPORT_COLUMNS]
    : TARGET_COLUMNS[target];
}

/** Other header names of `column`. They apply only when the header lacks the column's own name. */
export function listColumnAliases(target: ImportTarget, column: ImportColumn): string[] {
  return column === 'name' ? [...NAME_ALIASES[target], 'नाम'] : (COLUMN_ALIASES[column] ?? []);
}

/** A header row only, because an example row could be imported by mistake. */
export function createTemplateCsv(target: ImportTarget): string {
  return formatCsvFile([TARGET_COLUMNS[target]]);
}
