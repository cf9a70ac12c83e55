import { unwrapResult } from '@/core/common/result';
import { archiveMaster } from '@/core/masters/master-lifecycle';
import { getSystemCategory } from '@/core/masters/system-categories';
import { insertAdvance, insertSettlement } from '@test/support/payroll-factories';
import { createPayrollFarm, createRefusal } from '@test/support/payroll-farm';

import { voidAdvance } from './advance-lifecycle';
import { listOutstandingAdvances } from './outstanding-advances';
import { restoreSettlement, saveSettlement, voidSettlement } from './settlement-commands';

let farm;
let personId;
let olderAdvance;
let newerAdvance;

beforeEach(async () => {
  farm = await createPayrollFarm();
  ({ personId } = farm);
  newerAdvance = await insertAdvance(farm, { personId, date: '2026-04-10', amount: 2_000_00 });
  olderAdvance = await insertAdvance(farm, {
    personId,
    date: '2026-04-01',
    amount: 1_000_00,
    instalment: 100_00,
  });
});

async function listOutstandingAmounts() {
  const advances = await listOutstandingAdvances(farm);
  return Object.fromEntries(advances.map(({ id, outstandingAmount }) => [id, outstandingAmount]));
}

test('creates one Advance repaid income for a repayment that covers two advances', async () => {
  await insertSettlement(farm, { personId, amount: 1_200_00 });

  const { id: categoryId } = await getSystemCategory(farm, 'advanceRepaid');
  expect((await farm.listTransactions()).slice(2)).toMatchObject([
    { type: 'income', amount: 1_200_00, categoryId },
  ]);
});

test('creates no transaction for a write-off', async () => {
  await insertSettlement(farm, { personId, kind: 'writeOff' });

  expect(await farm.listTransactions()).toHaveLength(2);
});

test('reduces the oldest advance first, whatever its instalment', async () => {
  await insertSettlement(farm, { personId, amount: 1_200_00 });

  expect(await listOutstandingAmounts()).toEqual({ [newerAdvance.id]: 1_800_00 });
});

test('reduces a named advance first', async () => {
  await insertSettlement(farm, { personId, amount: 2_000_00, advanceId: newerAdvance.id });

  expect(await listOutstandingAmounts()).toEqual({ [olderAdvance.id]: 1_000_00 });
});

test('accepts a repayment from a worker who has left', async () => {
  await archiveMaster(farm, { table: 'people', id: personId });

  await insertSettlement(farm, { personId, amount: 3_000_00 });

  expect(await farm.getAmountOwed()).toBe(0);
});

describe.each(['repayment', 'writeOff'])('a %s', (kind) => {
  const submitSettlement = (input) =>
    saveSettlement(farm, { kind, personId, date: '2026-04-30', accountId: farm.cash.id, ...input });

  test('can equal the outstanding amount and not exceed it', async () => {
    expect(await submitSettlement({ amount: 3_000_01 })).toMatchObject(
      createRefusal('exceedsOutstanding', 'amount'),
    );
    expect(await submitSettlement({ amount: 3_000_00 })).toMatchObject({ ok: true });
  });

  test('cannot reduce an advance with a later date', async () => {
    expect(await submitSettlement({ amount: 1_000_01, date: '2026-04-09' })).toMatchObject(
      createRefusal('exceedsOutstanding'),
    );
  });

  test('can be edited up to the amount that was outstanding without it', async () => {
    const { id } = await insertSettlement(farm, { kind, personId, amount: 500_00 });

    expect(await submitSettlement({ id, amount: 3_000_01 })).toMatchObject(
      createRefusal('exceedsOutstanding'),
    );
    unwrapResult(await submitSettlement({ id, amount: 3_000_00 }));
    expect(await farm.getAmountOwed()).toBe(0);
  });

  test('restores the outstanding amount and the balance when voided', async () => {
    const { id } = await insertSettlement(farm, { kind, personId, amount: 1_200_00 });

    unwrapResult(await voidSettlement(farm, id));

    expect([await farm.getAmountOwed(), await farm.getCashBalance()]).toEqual([3_000_00, 47_000_00]);
  });

  test('cannot be restored above the outstanding amount', async () => {
    const { id } = await insertSettlement(farm, { kind, personId, amount: 1_200_00 });
    await voidSettlement(farm, id);
    await insertSettlement(farm, { personId, amount: 2_000_00 });

    expect(await restoreSettlement(farm, id)).toMatchObject(createRefusal('exceedsOutstanding'));
  });

  test('moves to another advance on restore when its own was voided', async () => {
    const { id } = await insertSettlement(farm, { kind, personId, amount: 500_00 });
    await voidSettlement(farm, id);
    unwrapResult(await voidAdvance(farm, olderAdvance.id));

    unwrapResult(await restoreSettlement(farm, id));

    expect(await listOutstandingAmounts()).toEqual({ [newerAdvance.id]: 1_500_00 });
  });
});
