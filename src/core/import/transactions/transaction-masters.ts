import type { CoreContext } from '@/core/common/context';
import type { MastersById } from '@/core/ledger/transaction-references';
import { listMasters } from '@/core/masters/master-records';
import { getPersonLabel } from '@/core/masters/people';
import type { Account, Asset, Category, CostCentre, Person, Subcategory, Zone } from '@/db/tables/masters';

import { listCategoryNames } from '../category-names';
import { createCostCentreIndex, createNameIndex, type NameIndex } from '../name-index';

/** Every master that a transaction row can name. */
export interface TransactionMasters {
  accounts: NameIndex<Account>;
  categories: NameIndex<Category>;
  subcategories: NameIndex<Subcategory>;
  people: NameIndex<Person>;
  costCentres: NameIndex<CostCentre>;
  zones: NameIndex<Zone>;
  assets: NameIndex<Asset>;
  /** Investments have no such category. */
  uncategorised: { income?: Category; expense?: Category };
  byId: MastersById;
}

export async function loadTransactionMasters(context: CoreContext): Promise<TransactionMasters> {
  const accounts = await listMasters(context, 'accounts');
  const categories = await listMasters(context, 'categories');
  const subcategories = await listMasters(context, 'subcategories');
  const people = await listMasters(context, 'people');
  const costCentres = await listMasters(context, 'costCentres');
  const zones = await listMasters(context, 'zones');
  const assets = await listMasters(context, 'assets');
  const allMasters = [accounts, categories, subcategories, people, costCentres, zones, assets].flat();
  return {
    accounts: createNameIndex(accounts),
    categories: createNameIndex(
      categories,
      ({ name }) => name,
      (category) => listCategoryNames(category, categories),
    ),
    subcategories: createNameIndex(subcategories),
    people: createNameIndex(people, getPersonLabel),
    costCentres: createCostCentreIndex(costCentres),
    zones: createNameIndex(zones),
    assets: createNameIndex(
      assets,
      ({ tag }) => tag,
      () => [],
    ),
    uncategorised: {
      income: categories.find(({ systemKey }) => systemKey === 'uncategorisedIncome'),
      expense: categories.find(({ systemKey }) => systemKey === 'uncategorisedExpense'),
    },
    byId: new Map(allMasters.map((master) => [master.id, master])),
  };
}
