import { listAuditEntries } from '@/core/common/audit';
import { unwrapResult } from '@/core/common/result';
import { getSystemCategory } from '@/core/masters/system-categories';
import { insertAccount, insertCostCentre, insertPerson, insertZone } from '@test/support/factories';
import { insertWorker } from '@test/support/labour-factories';
import {
  insertAdvance,
  insertDraftRun,
  insertFinalisedRun,
  insertPaidRun,
  insertSettlement,
} from '@test/support/payroll-factories';
import { createPayrollFarm, createRefusal, FIRST_WEEK } from '@test/support/payroll-farm';

import { restoreLabourTransaction } from '../labour-transactions';
import { listWorkerDebts, requireAdvanceView } from './advance-details';
import { cancelAdvance, restoreAdvance, voidAdvance } from './advance-lifecycle';
import { saveAdvance } from './save-advance';

let farm;
let personId;

beforeEach(async () => {
  farm = await createPayrollFarm(FIRST_WEEK);
  ({ personId } = farm);
});

function createInput(overrides = {}) {
  return {
    kind: 'cash',
    personId,
    date: '2026-04-06',
    amount: 5_000_00,
    accountId: farm.cash.id,
    ...overrides,
  };
}

describe('a new advance', () => {
  test('of cash creates one Labour advance expense that names it', async () => {
    const advance = await insertAdvance(farm, createInput());

    const { id: categoryId } = await getSystemCategory(farm, 'labourAdvance');
    expect(await farm.listTransactions()).toMatchObject([
      { type: 'expense', amount: 5_000_00, categoryId, personId, source: 'advance', sourceRef: advance.id },
    ]);
  });

  test.each(['opening', 'overpayment'])('of kind %s is owed and creates no transaction', async (kind) => {
    await insertAdvance(farm, createInput({ kind }));

    expect(await farm.getAmountOwed()).toBe(5_000_00);
    expect(await farm.listTransactions()).toEqual([]);
  });

  test("defaults to the worker's zone and its cost centre", async () => {
    const { id: costCentreId } = await insertCostCentre(farm);
    const { id: zoneId } = await insertZone(farm, { currentCostCentreId: costCentreId });
    const worker = await insertWorker(farm, { zoneId });

    expect(await insertAdvance(farm, { personId: worker.id })).toMatchObject({ zoneId, costCentreId });
  });

  test.each([
    [{ accountId: null }, 'required', 'accountId'],
    [{ amount: 0 }, 'amountNotPositive', 'amount'],
    [{ amount: 1e12 + 1 }, 'amountTooLarge', 'amount'],
    [{ instalment: 0 }, 'amountNotPositive', 'instalment'],
    [{ date: '2026-05-02' }, 'dateInFuture', 'date'],
  ])('with %j is refused', async (overrides, code, field) => {
    expect(await saveAdvance(farm, createInput(overrides))).toMatchObject(createRefusal(code, field));
  });

  test('is refused for a person who is not a worker', async () => {
    const supplier = await insertPerson(farm);

    expect(await saveAdvance(farm, createInput({ personId: supplier.id }))).toMatchObject(
      createRefusal('notWorker'),
    );
  });

  test('that repeats another returns the match and writes nothing', async () => {
    const first = await insertAdvance(farm, createInput());

    const outcome = unwrapResult(await saveAdvance(farm, createInput()));

    expect(outcome).toMatchObject({ status: 'duplicate', matches: [{ id: first.transactionId }] });
    expect(await farm.getAmountOwed()).toBe(5_000_00);
  });
});

describe('an advance with no recovery', () => {
  let advance;

  beforeEach(async () => {
    advance = await insertAdvance(farm, createInput());
  });

  test('propagates an edit to its transaction', async () => {
    const changes = {
      personId: (await insertWorker(farm)).id,
      accountId: (await insertAccount(farm)).id,
      date: '2026-04-07',
      amount: 500_00,
    };

    unwrapResult(await saveAdvance(farm, { id: advance.id, ...changes }));

    expect(await farm.listTransactions()).toMatchObject([changes]);
  });

  test('cannot change its kind', async () => {
    const result = await saveAdvance(farm, { id: advance.id, kind: 'opening' });

    expect(result).toMatchObject(createRefusal('invalidValue', 'kind'));
  });

  test('is voided with its transaction', async () => {
    unwrapResult(await voidAdvance(farm, advance.id));

    expect([await farm.getAmountOwed(), await farm.getCashBalance()]).toEqual([0, 50_000_00]);
  });

  test('is restored with its transaction', async () => {
    await voidAdvance(farm, advance.id);

    unwrapResult(await restoreAdvance(farm, advance.id));

    expect([await farm.getAmountOwed(), await farm.getCashBalance()]).toEqual([5_000_00, 45_000_00]);
  });

  test('cannot be edited while void', async () => {
    await voidAdvance(farm, advance.id);

    expect(await saveAdvance(farm, { id: advance.id, amount: 1_00 })).toMatchObject(
      createRefusal('recordVoid'),
    );
  });

  test('has an audit entry for each change', async () => {
    await saveAdvance(farm, { id: advance.id, instalment: 500_00 });
    await voidAdvance(farm, advance.id);

    expect(await listAuditEntries(farm, advance.id)).toMatchObject([
      { action: 'void' },
      { action: 'update', changes: { instalment: [null, 500_00] } },
      { action: 'create' },
    ]);
  });

  test('cannot be cancelled while only an unpaid run deducts it', async () => {
    await insertFinalisedRun(farm, FIRST_WEEK);

    expect(await cancelAdvance(farm, { id: advance.id, reason: 'Refund' })).toMatchObject(
      createRefusal('noPaidRecovery'),
    );
  });
});

describe('an advance of 5,000 with 2,400 recovered by a paid run', () => {
  let advance;
  const cancel = () => cancelAdvance(farm, { id: advance.id, reason: 'Refund' });

  beforeEach(async () => {
    advance = await insertAdvance(farm, createInput({ zoneId: (await insertZone(farm)).id }));
    await insertPaidRun(farm, FIRST_WEEK);
  });

  test('keeps its worker', async () => {
    const result = await saveAdvance(farm, { id: advance.id, personId: (await insertWorker(farm)).id });

    expect(result).toMatchObject(createRefusal('fixedByRecovery', 'personId'));
  });

  test('keeps its date', async () => {
    const result = await saveAdvance(farm, { id: advance.id, date: '2026-04-07' });

    expect(result).toMatchObject(createRefusal('fixedByRecovery', 'date'));
  });

  test('can be reduced to 2,400.00 and not to 2,399.99', async () => {
    expect(await saveAdvance(farm, { id: advance.id, amount: 2_399_99 })).toMatchObject(
      createRefusal('amountBelowRecovered'),
    );
    expect(await saveAdvance(farm, { id: advance.id, amount: 2_400_00 })).toMatchObject({ ok: true });
  });

  test('cannot be voided', async () => {
    expect(await voidAdvance(farm, advance.id)).toMatchObject(createRefusal('advanceRecovered'));
  });

  test('returns 5,000 to Cash when cancelled', async () => {
    unwrapResult(await cancel());

    expect(await farm.getCashBalance()).toBe(50_000_00);
  });

  test('becomes a recovered overpayment of 2,400 when cancelled', async () => {
    await cancel();

    expect(await requireAdvanceView(farm, advance.id)).toMatchObject({
      kind: 'overpayment',
      amount: 2_400_00,
      recoveredAmount: 2_400_00,
      transactionId: null,
    });
  });

  test('is offset by a refund with the same amount, date and zone, so that labour cost is unchanged', async () => {
    const refund = unwrapResult(await cancel());

    const { amount, date } = await requireAdvanceView(farm, advance.id);
    expect(refund).toMatchObject({ amount, date, zoneId: advance.zoneId });
  });

  test('gives the worker 2,400 back in the next run when cancelled', async () => {
    await cancel();

    const { totals } = await insertDraftRun(farm, { start: '2026-04-13', end: '2026-04-30' });

    expect(totals.net).toBe(2_400_00);
  });

  test('dates the refund after a finalised period that includes today', async () => {
    farm.clock.setTime('2026-04-11T10:00');

    expect(unwrapResult(await cancel()).date).toBe('2026-04-13');
  });

  test('cannot be cancelled twice', async () => {
    await cancel();

    expect(await cancel()).toMatchObject(createRefusal('advanceCancelled'));
  });

  test('cannot have its transaction restored once cancelled', async () => {
    await cancel();

    expect(await restoreLabourTransaction(farm, advance.transactionId)).toMatchObject(
      createRefusal('advanceCancelled'),
    );
  });

  test('cannot be cancelled while it has an active repayment', async () => {
    await insertSettlement(farm, { personId });

    expect(await cancel()).toMatchObject(createRefusal('advanceSettled'));
  });
});

test('lists the largest debt first, and a worker with only a void advance as owing nothing', async () => {
  const sita = await insertWorker(farm, { name: 'Sita' });
  const gopal = await insertWorker(farm, { name: 'Gopal' });
  await insertAdvance(farm, { personId, amount: 100_00 });
  await insertAdvance(farm, { personId: sita.id, amount: 300_00, date: '2026-04-02' });
  await insertAdvance(farm, { personId: sita.id, amount: 200_00 });
  await voidAdvance(farm, (await insertAdvance(farm, { personId: gopal.id })).id);

  expect(await listWorkerDebts(farm)).toMatchObject([
    { personName: 'Sita', outstandingAmount: 500_00, outstandingCount: 2, oldestDate: '2026-04-02' },
    { personName: 'Ramesh', outstandingAmount: 100_00 },
    { personName: 'Gopal', outstandingAmount: 0, oldestDate: null },
  ]);
});
