import { unwrapResult } from '@/core/common/result';
import { listAdvanceBalances } from '@/core/reports/advance-movements';
import { insertAdvance, insertPaidRun } from '@test/support/payroll-factories';
import { createPayrollFarm, createRefusal, FIRST_WEEK } from '@test/support/payroll-farm';

import { saveExtraPay, voidExtraPay } from '../extra-pay';
import { cancelAdvance } from './advance-lifecycle';

let farm;
let refund;

beforeEach(async () => {
  farm = await createPayrollFarm(FIRST_WEEK);
  const { id } = await insertAdvance(farm, { personId: farm.personId, amount: 5_000_00, date: '2026-04-06' });
  await insertPaidRun(farm, FIRST_WEEK);
  refund = unwrapResult(await cancelAdvance(farm, { id, reason: 'Refund' }));
});

test('refuses to void the refund', async () => {
  expect(await voidExtraPay(farm, refund.id)).toMatchObject(createRefusal('refundFixed'));
});

test('refuses to edit the refund', async () => {
  expect(await saveExtraPay(farm, { ...refund, amount: 1_00 })).toMatchObject(createRefusal('refundFixed'));
});

test('reports no advance balance between the recovery and the cancellation', async () => {
  expect(await listAdvanceBalances(farm, '2026-04-20')).toEqual([]);
});
