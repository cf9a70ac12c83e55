import { readFileSync } from 'node:fs';

import Papa from 'papaparse';

import { parseDecimal } from '@/core/common/decimal';
import { unwrapResult } from '@/core/common/result';
import type { TransactionType } from '@/db/tables/ledger';
import type { CategoryType } from '@/db/tables/masters';

import {
  insertAccount,
  insertCategory,
  insertCostCentre,
  insertPerson,
  insertSubcategory,
  insertTransaction,
  insertZone,
} from './factories';
import { createTestContext, type FarmContext } from './test-context';

export interface AprilFarm extends FarmContext {
  /** Returns the id of the account, category, subcategory, party, cost centre or zone called `name`. */
  getId(name: string): string;
}

type CashBookColumn =
  | 'date'
  | 'amount'
  | 'account'
  | 'to_account'
  | 'category'
  | 'subcategory'
  | 'party'
  | 'cost_centre'
  | 'zone'
  | 'reference'
  | 'note';
type CashBookRow = Record<CashBookColumn, string> & { type: TransactionType };

const NON_OPERATING_CATEGORIES = ['Loan received', "Owner's capital"];

function readCashBook(): CashBookRow[] {
  const text = readFileSync('test/fixtures/april-cash-book.csv', 'utf8');
  return Papa.parse<CashBookRow>(text, { header: true, skipEmptyLines: true }).data;
}

/** The accounts and masters of `april-cash-book.csv`, with no transactions. */
export async function createAprilMasters({ hasParties = true } = {}): Promise<AprilFarm> {
  const context = await createTestContext({ openingBalance: 50_000_00, openingDate: '2026-04-01' });
  const bank = await insertAccount(context, {
    name: 'Bank',
    openingBalance: 2_00_000_00,
    openingDate: '2026-04-01',
  });
  const ids = new Map([
    ['Cash', context.cash.id],
    ['Bank', bank.id],
  ]);

  function getId(name: string): string {
    const id = ids.get(name);
    if (!id) throw new RangeError(`name must be a master of the cash book, received ${name}`);
    return id;
  }
  async function insertOnce(name: string, insertMaster: () => Promise<{ id: string }>): Promise<void> {
    if (name && !ids.has(name)) ids.set(name, (await insertMaster()).id);
  }

  for (const { type, category, subcategory, party, cost_centre: costCentre, zone } of readCashBook()) {
    const isOperating = !NON_OPERATING_CATEGORIES.includes(category);
    await insertOnce(category, () =>
      insertCategory(context, { name: category, appliesTo: type as CategoryType, isOperating }),
    );
    await insertOnce(subcategory, () =>
      insertSubcategory(context, { name: subcategory, categoryId: getId(category) }),
    );
    await insertOnce(costCentre, () => insertCostCentre(context, { name: costCentre }));
    await insertOnce(zone, () => insertZone(context, { name: zone }));
    if (hasParties) await insertOnce(party, () => insertPerson(context, { name: party }));
  }
  return { ...context, getId };
}

/** `createAprilMasters` with the transactions of `april-cash-book.csv`. */
export async function createAprilFarm(): Promise<AprilFarm> {
  const farm = await createAprilMasters();
  const findId = (name: string): string | null => (name ? farm.getId(name) : null);
  for (const row of readCashBook()) {
    await insertTransaction(farm, {
      type: row.type,
      date: row.date,
      amount: unwrapResult(parseDecimal(row.amount, 2)),
      accountId: findId(row.account),
      toAccountId: findId(row.to_account),
      categoryId: findId(row.category),
      subcategoryId: findId(row.subcategory),
      personId: findId(row.party),
      costCentreId: findId(row.cost_centre),
      zoneId: findId(row.zone),
      reference: row.reference,
      note: row.note,
    });
  }
  return farm;
}
