import { getToday } from '@/core/common/calendar-date';
import type { CoreContext } from '@/core/common/context';
import { unwrapResult } from '@/core/common/result';
import { createTransaction } from '@/core/ledger/transaction-commands';
import type { TransactionInput } from '@/core/ledger/transaction-schema';
import { requireTransaction } from '@/core/ledger/write-transactions';
import { type AccountInput, saveAccount } from '@/core/masters/accounts';
import { type AssetInput, saveAsset } from '@/core/masters/assets';
import {
  type CategoryInput,
  saveCategory,
  saveSubcategory,
  type SubcategoryInput,
} from '@/core/masters/categories';
import { type CostCentreInput, saveCostCentre } from '@/core/masters/cost-centres';
import { type PersonInput, savePerson } from '@/core/masters/people';
import { saveZone, type ZoneInput } from '@/core/masters/zones';
import { requireOrganisation } from '@/core/settings/organisation';

// Each factory saves through the core command and fills the fields that a test does not name.

let nameCount = 0;

export function createName(prefix: string) {
  nameCount += 1;
  return `${prefix} ${nameCount}`;
}

export async function insertAccount(context: CoreContext, input: AccountInput = {}) {
  const defaults = {
    name: createName('Account'),
    kind: 'bank',
    openingBalance: 0,
    openingDate: '2026-01-01',
  } as const;
  return unwrapResult(await saveAccount(context, { ...defaults, ...input }));
}

export async function insertCategory(context: CoreContext, input: CategoryInput = {}) {
  return unwrapResult(
    await saveCategory(context, { name: createName('Category'), appliesTo: 'expense', ...input }),
  );
}

export async function insertSubcategory(context: CoreContext, input: SubcategoryInput) {
  return unwrapResult(await saveSubcategory(context, { name: createName('Subcategory'), ...input }));
}

export async function insertCostCentre(context: CoreContext, input: CostCentreInput = {}) {
  return unwrapResult(
    await saveCostCentre(context, { name: createName('Crop'), code: createName('C'), ...input }),
  );
}

export async function insertZone(context: CoreContext, input: ZoneInput = {}) {
  return unwrapResult(await saveZone(context, { name: createName('Zone'), ...input }));
}

export async function insertPerson(context: CoreContext, input: PersonInput = {}) {
  return unwrapResult(
    await savePerson(context, { name: createName('Person'), isSupplier: !input.isWorker, ...input }),
  );
}

export async function insertAsset(context: CoreContext, input: AssetInput = {}) {
  const defaults = {
    name: createName('Asset'),
    tag: createName('A'),
    purchaseDate: '2026-01-01',
    cost: 1_000_00,
  };
  return unwrapResult(await saveAsset(context, { ...defaults, ...input }));
}

/** Defaults to an expense of 100.00 from the default account, today, in a new category. Allows a duplicate. */
export async function insertTransaction(context: CoreContext, input: TransactionInput = {}) {
  const type = input.type ?? 'expense';
  const needsCategory = type !== 'transfer' && !input.categoryId;
  const outcome = unwrapResult(
    await createTransaction(context, {
      type,
      date: getToday(context.clock),
      amount: 100_00,
      accountId: (await requireOrganisation(context)).defaultAccountId,
      ...input,
      categoryId: needsCategory ? (await insertCategory(context, { appliesTo: type })).id : input.categoryId,
      allowsDuplicate: true,
    }),
  );
  if (outcome.status !== 'saved') throw new Error(`expected status saved, received ${outcome.status}`);
  return requireTransaction(context, outcome.id);
}

export function insertExpense(context: CoreContext, input: TransactionInput = {}) {
  return insertTransaction(context, { ...input, type: 'expense' });
}

export function insertIncome(context: CoreContext, input: TransactionInput = {}) {
  return insertTransaction(context, { ...input, type: 'income' });
}

export function insertTransfer(context: CoreContext, input: TransactionInput) {
  return insertTransaction(context, { ...input, type: 'transfer' });
}
