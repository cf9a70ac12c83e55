import { unwrapResult } from '@/core/common/result';
import { insertAccount, insertCategory } from '@test/support/factories';
import { insertWorker } from '@test/support/labour-factories';
import { insertAdvance, insertPaidRun, insertSettlement } from '@test/support/payroll-factories';
import { createPayrollFarm, createRefusal, FIRST_WEEK } from '@test/support/payroll-farm';

import {
  restoreLabourTransaction,
  updateLabourTransaction,
  voidLabourTransaction,
} from './labour-transactions';

let farm;
let personId;

beforeEach(async () => {
  farm = await createPayrollFarm(FIRST_WEEK);
  ({ personId } = farm);
});

describe('a wage payment', () => {
  let id;

  beforeEach(async () => {
    id = (await insertPaidRun(farm, FIRST_WEEK)).lines[0].transactionId;
  });

  test.each([
    ['amount', async () => 1_00],
    ['personId', async () => (await insertWorker(farm)).id],
    ['categoryId', async () => (await insertCategory(farm)).id],
  ])('keeps its %s', async (field, createValue) => {
    const result = await updateLabourTransaction(farm, { id, [field]: await createValue() });

    expect(result).toMatchObject(createRefusal('fixedByLabour', field));
  });

  test('can change its account, date and reference', async () => {
    const changes = { accountId: (await insertAccount(farm)).id, date: '2026-04-14', reference: 'UPI 41' };

    unwrapResult(await updateLabourTransaction(farm, { id, ...changes }));

    expect(await farm.listTransactions()).toMatchObject([changes]);
  });
});

describe('the transaction of an advance of 1,000', () => {
  let id;

  beforeEach(async () => {
    id = (await insertAdvance(farm, { personId, date: '2026-04-06' })).transactionId;
  });

  test('propagates a new amount to the advance', async () => {
    unwrapResult(await updateLabourTransaction(farm, { id, amount: 700_00 }));

    expect([await farm.getAmountOwed(), await farm.getCashBalance()]).toEqual([700_00, 49_300_00]);
  });

  test('voids the advance', async () => {
    unwrapResult(await voidLabourTransaction(farm, id));

    expect(await farm.getAmountOwed()).toBe(0);
  });

  test('restores the advance', async () => {
    await voidLabourTransaction(farm, id);

    unwrapResult(await restoreLabourTransaction(farm, id));

    expect(await farm.getAmountOwed()).toBe(1_000_00);
  });

  test('cannot be voided once the advance has a recovery', async () => {
    await insertSettlement(farm, { personId, amount: 1_00 });

    expect(await voidLabourTransaction(farm, id)).toMatchObject(createRefusal('advanceRecovered'));
  });

  test('keeps its date once the advance has a recovery', async () => {
    await insertSettlement(farm, { personId, amount: 1_00 });

    expect(await updateLabourTransaction(farm, { id, date: '2026-04-07' })).toMatchObject(
      createRefusal('fixedByLabour', 'date'),
    );
  });
});

describe('the transaction of a repayment of 400 on 1,000', () => {
  let id;

  beforeEach(async () => {
    await insertAdvance(farm, { personId });
    id = (await insertSettlement(farm, { personId, amount: 400_00 })).transactionId;
  });

  test('propagates a new amount to the repayment', async () => {
    unwrapResult(await updateLabourTransaction(farm, { id, amount: 900_00 }));

    expect(await farm.getAmountOwed()).toBe(100_00);
  });

  test('cannot exceed the advance', async () => {
    expect(await updateLabourTransaction(farm, { id, amount: 1_000_01 })).toMatchObject(
      createRefusal('exceedsOutstanding'),
    );
  });

  test('restores the outstanding amount when voided', async () => {
    unwrapResult(await voidLabourTransaction(farm, id));

    expect(await farm.getAmountOwed()).toBe(1_000_00);
  });
});
