export const ACCOUNT_KINDS = ['cash', 'bank', 'wallet', 'card'] as const;
export const CATEGORY_TYPES = ['expense', 'income', 'investment'] as const;
export const ASSET_STATUSES = ['in-use', 'idle', 'disposed'] as const;
export const SYSTEM_CATEGORY_KEYS = [
  'wages',
  'labourAdvance',
  'advanceRepaid',
  'uncategorisedIncome',
  'uncategorisedExpense',
  'adjustmentIncome',
  'adjustmentExpense',
] as const;

export type AccountKind = (typeof ACCOUNT_KINDS)[number];
export type CategoryType = (typeof CATEGORY_TYPES)[number];
export type AssetStatus = (typeof ASSET_STATUSES)[number];
export type SystemCategoryKey = (typeof SYSTEM_CATEGORY_KEYS)[number];

/** Columns that end in `Key` hold `createNameKey` of their source column. */
export interface Master {
  id: string;
  name: string;
  nameKey: string;
  isArchived: boolean;
  createdAt: string;
  updatedAt: string;
}

export interface Account extends Master {
  kind: AccountKind;
  openingBalance: number;
  openingDate: string;
}

export interface Category extends Master {
  appliesTo: CategoryType;
  icon: string;
  colour: string;
  isOperating: boolean;
  isFarmInput: boolean;
  systemKey: SystemCategoryKey | null;
}

export interface Subcategory extends Master {
  categoryId: string;
}

export interface CostCentre extends Master {
  code: string;
  codeKey: string;
}

export interface Zone extends Master {
  description: string | null;
  acreHundredths: number | null;
  currentCostCentreId: string | null;
}

export interface Asset extends Master {
  tag: string;
  tagKey: string;
  categoryText: string | null;
  purchaseDate: string;
  cost: number;
  zoneId: string | null;
  status: AssetStatus;
  disposedDate: string | null;
  notes: string | null;
}

export interface Person extends Master {
  disambiguationLabel: string | null;
  isCustomer: boolean;
  isSupplier: boolean;
  isWorker: boolean;
  isOther: boolean;
  phone: string | null;
  taxId: string | null;
  zoneId: string | null;
  joinDate: string | null;
}

export interface MasterTables {
  accounts: Account;
  categories: Category;
  subcategories: Subcategory;
  costCentres: CostCentre;
  zones: Zone;
  assets: Asset;
  people: Person;
}

export type MasterTable = keyof MasterTables;
