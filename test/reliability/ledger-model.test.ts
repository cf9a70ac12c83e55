import * as fc from 'fast-check';

import { listAccountBalances } from '@/core/ledger/balances';
import { clearDuplicateFlag } from '@/core/ledger/duplicate-review';
import { getHistorySummary } from '@/core/ledger/history';
import { restoreTransaction, updateTransaction, voidTransaction } from '@/core/ledger/transaction-commands';
import { TRANSACTION_TYPES } from '@/db/tables/ledger';
import { insertAccount, insertCategory, insertPerson, insertTransaction } from '@test/support/factories';
import { createTestContext } from '@test/support/test-context';

import { LedgerModel } from './ledger-model';

// The value sets are small, so that most sequences contain duplicates.
const stepArbitrary = fc.record({
  operation: fc.constantFrom('create', 'create', 'create', 'edit', 'editNote', 'void', 'restore', 'clear'),
  recordIndex: fc.nat(),
  type: fc.constantFrom('expense', 'expense', 'expense', ...TRANSACTION_TYPES),
  accountIndex: fc.nat(1),
  amount: fc.constantFrom(300_00, 300_00, 300_01),
  date: fc.constantFrom('2026-03-01', '2026-03-02', '2026-03-03'),
  hasParty: fc.boolean(),
  reference: fc.constantFrom(null, 'A', 'B'),
  note: fc.constantFrom(null, 'Tea'),
});

async function createFarm() {
  const context = await createTestContext({ openingBalance: 1_000_00 });
  const accounts = [
    context.cash,
    await insertAccount(context, { openingBalance: -50_00, openingDate: '2026-03-02' }),
  ];
  const categoryIds = { transfer: null };
  for (const appliesTo of ['income', 'expense', 'investment']) {
    categoryIds[appliesTo] = (await insertCategory(context, { appliesTo })).id;
  }
  return { context, accounts, categoryIds, personId: (await insertPerson(context)).id };
}

function createFields(farm, { type, accountIndex, amount, date, hasParty, reference, note }) {
  return {
    type,
    amount,
    date,
    reference,
    note,
    accountId: farm.accounts[accountIndex].id,
    toAccountId: type === 'transfer' ? farm.accounts[1 - accountIndex].id : null,
    categoryId: farm.categoryIds[type],
    personId: hasParty ? farm.personId : null,
  };
}

async function applyStep(farm, model, step) {
  const { context } = farm;
  const record = model.records[step.recordIndex % model.records.length];
  const fields = step.operation === 'editNote' && record ? { note: step.note } : createFields(farm, step);
  switch (record ? step.operation : 'create') {
    case 'create':
      return model.createRecord((await insertTransaction(context, fields)).id, fields);
    case 'void':
      await voidTransaction(context, record.id);
      return model.voidRecord(record);
    case 'restore':
      await restoreTransaction(context, record.id);
      return model.restoreRecord(record);
    case 'clear':
      await clearDuplicateFlag(context, record.id);
      return model.clearFlag(record);
    default:
      await updateTransaction(context, { ...fields, id: record.id, allowsDuplicate: true });
      return model.editRecord(record, fields);
  }
}

async function readState({ context, accounts }) {
  const { database } = context;
  const records = await database
    .selectFrom('transactions')
    .select(['id', 'status', 'duplicateFlag'])
    .orderBy('sequence')
    .execute();
  const entries = await database
    .selectFrom('auditEntries')
    .select(['entityId', 'action'])
    .orderBy('sequence')
    .execute();
  const summary = await getHistorySummary(context, {
    accountIds: accounts.map(({ id }) => id),
    isBalance: true,
  });
  return {
    balances: (await listAccountBalances(context)).map(({ balance }) => balance),
    historyTotal: summary.total,
    records: records.map((record) => ({
      ...record,
      auditActions: entries.filter(({ entityId }) => entityId === record.id).map(({ action }) => action),
    })),
  };
}

test('agrees with the model on balances, duplicate flags and the audit trail after every step', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 25, maxLength: 40 }), async (steps) => {
      const farm = await createFarm();
      const model = new LedgerModel(farm.accounts);
      for (const step of steps) {
        await applyStep(farm, model, step);
        expect(await readState(farm)).toEqual(model.getState());
      }
    }),
    { seed: 20260430, numRuns: 25 },
  );
}, 120_000);
