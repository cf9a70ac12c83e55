import { insertAttendance, insertExtraPay, insertWorker } from '@test/support/labour-factories';
import {
  insertAdvance,
  insertDraftRun,
  insertFinalisedRun,
  insertPaidRun,
  insertSettlement,
} from '@test/support/payroll-factories';
import { createTestContext } from '@test/support/test-context';

import { getWorkerBalance } from './worker-balance';
import { getWorkerStatement } from './worker-statement';

const april = { start: '2026-04-01', end: '2026-04-30' };
const week = { start: '2026-04-06', end: '2026-04-12' };

/** A worker who earns 2,400 and 100 of extra pay in `week`, and takes an advance of 1,000. */
async function createWorker() {
  const context = await createTestContext();
  const { id: personId } = await insertWorker(context, { dailyWage: 400_00 });
  await insertAttendance(context, personId, { start: week.start, end: '2026-04-11' });
  await insertExtraPay(context, { personId, date: week.start, amount: 100_00 });
  await insertAdvance(context, { personId, date: week.start, amount: 1_000_00 });
  return { context, personId };
}

describe('getWorkerBalance', () => {
  test('counts the period of a draft run as open earnings', async () => {
    const { context, personId } = await createWorker();
    await insertDraftRun(context, week);

    expect(await getWorkerBalance(context, personId)).toEqual({
      unpaidNet: 0,
      openEarnings: 2_500_00,
      wagesDue: 2_500_00,
      outstandingAdvances: 1_000_00,
    });
  });

  test('adds the net of a finalised run to the earnings before and after it', async () => {
    const { context, personId } = await createWorker();
    await insertFinalisedRun(context, week);
    await insertAttendance(context, personId, '2026-04-05');
    await insertAttendance(context, personId, '2026-04-13');

    expect(await getWorkerBalance(context, personId)).toEqual({
      unpaidNet: 1_500_00,
      openEarnings: 800_00,
      wagesDue: 2_300_00,
      outstandingAdvances: 0,
    });
  });

  test('is zero once the run is paid', async () => {
    const { context, personId } = await createWorker();
    await insertPaidRun(context, week);

    expect(await getWorkerBalance(context, personId)).toMatchObject({ wagesDue: 0, outstandingAdvances: 0 });
  });
});

describe('getWorkerStatement', () => {
  test('totals attendance and extra pay', async () => {
    const { context, personId } = await createWorker();

    expect(await getWorkerStatement(context, personId, april)).toMatchObject({ earnedAmount: 2_500_00 });
  });

  test('lists payments, payroll, repayments and advances, newest first', async () => {
    const { context, personId } = await createWorker();
    await insertSettlement(context, { personId, date: '2026-04-08', amount: 300_00 });
    await insertPaidRun(context, week);

    expect((await getWorkerStatement(context, personId, april)).entries).toMatchObject([
      { kind: 'payment', amount: 1_800_00 },
      { kind: 'payroll', amount: 1_800_00, line: { gross: 2_500_00, advances: 700_00 } },
      { kind: 'repayment', amount: 300_00 },
      { kind: 'cash', amount: 1_000_00 },
    ]);
  });

  test('lists a payment in the month in which it was made', async () => {
    const { context, personId } = await createWorker();
    await insertPaidRun(context, week, { date: '2026-05-01' });

    const statement = await getWorkerStatement(context, personId, { start: '2026-05-01', end: '2026-05-31' });

    expect(statement.entries).toMatchObject([{ kind: 'payment' }]);
  });
});
