import { unwrapResult } from '@/core/common/result';
import { archiveMaster } from '@/core/masters/master-lifecycle';
import { getSystemCategory } from '@/core/masters/system-categories';
import { insertAccount } from '@test/support/factories';
import { insertAttendance, insertWorker } from '@test/support/labour-factories';
import {
  insertAdvance,
  insertDraftRun,
  insertFinalisedRun,
  insertPaidRun,
} from '@test/support/payroll-factories';
import { createPayrollFarm, createRefusal, FIRST_WEEK, SECOND_WEEK } from '@test/support/payroll-farm';

import { restoreLabourTransaction, voidLabourTransaction } from '../labour-transactions';
import { payLineAgain, payPayrollRun } from './payments';
import { listPayrollRuns } from './run-list';

let farm;
let personId;

beforeEach(async () => {
  farm = await createPayrollFarm(FIRST_WEEK, SECOND_WEEK);
  ({ personId } = farm);
});

function payRun(run, overrides = {}) {
  return payPayrollRun(farm, {
    payrollRunId: run.id,
    date: '2026-04-20',
    accountId: farm.cash.id,
    ...overrides,
  });
}

test('creates one Wages expense of the net pay for a line', async () => {
  const { lines } = await insertPaidRun(farm, FIRST_WEEK);

  const { id: categoryId } = await getSystemCategory(farm, 'wages');
  expect(await farm.listTransactions()).toMatchObject([
    {
      id: lines[0].transactionId,
      amount: 2_400_00,
      date: '2026-04-12',
      categoryId,
      personId,
      source: 'payroll',
    },
  ]);
});

test('pays once when called twice at the same time', async () => {
  const { run } = await insertFinalisedRun(farm, FIRST_WEEK);

  await Promise.all([payRun(run), payRun(run)]);

  expect(await farm.getCashBalance()).toBe(47_600_00);
});

test('creates no transaction for a net of 0', async () => {
  await insertAdvance(farm, { personId, kind: 'opening', date: '2026-04-01', amount: 2_400_00 });

  const { run } = await insertPaidRun(farm, FIRST_WEEK);

  expect([run.status, await farm.listTransactions()]).toEqual(['paid', []]);
});

test("pays one line from another account than the run's", async () => {
  const bank = await insertAccount(farm, { name: 'Bank' });
  await insertAttendance(farm, (await insertWorker(farm, { name: 'Sita' })).id, '2026-04-06');

  const { lines } = await insertPaidRun(farm, FIRST_WEEK, { accountIdsByPersonId: { [personId]: bank.id } });

  expect(lines.map(({ accountName }) => accountName)).toEqual(['Bank', 'Cash']);
});

test('pays a worker who has left', async () => {
  await archiveMaster(farm, { table: 'people', id: personId });

  await insertPaidRun(farm, FIRST_WEEK);

  expect(await farm.getCashBalance()).toBe(47_600_00);
});

test('does not flag equal wages of two runs paid on one day as duplicates', async () => {
  await insertPaidRun(farm, FIRST_WEEK, { date: '2026-04-20' });
  await insertPaidRun(farm, SECOND_WEEK, { date: '2026-04-20' });

  expect((await farm.listTransactions()).map(({ duplicateFlag }) => duplicateFlag)).toEqual(['none', 'none']);
});

test('refuses to pay a draft', async () => {
  expect(await payRun((await insertDraftRun(farm, FIRST_WEEK)).run)).toMatchObject(
    createRefusal('runNotFinalised'),
  );
});

test.each([
  ['2026-04-05', 'paidBeforePeriod'],
  ['2026-05-02', 'dateInFuture'],
])('refuses a payment dated %s', async (date, code) => {
  const { run } = await insertFinalisedRun(farm, FIRST_WEEK);

  expect(await payRun(run, { date })).toMatchObject(createRefusal(code, 'date'));
});

test('refuses an archived account for a line', async () => {
  const { id } = await insertAccount(farm);
  await archiveMaster(farm, { table: 'accounts', id });
  const { run } = await insertFinalisedRun(farm, FIRST_WEEK);

  expect(await payRun(run, { accountIdsByPersonId: { [personId]: id } })).toMatchObject(
    createRefusal('masterArchived'),
  );
});

describe('after a payment of 1,400 is voided', () => {
  let run;
  let line;
  const payAgain = () =>
    payLineAgain(farm, { payrollLineId: line.id, date: '2026-04-13', accountId: farm.cash.id });

  beforeEach(async () => {
    await insertAdvance(farm, { personId, kind: 'opening', date: '2026-04-01', amount: 1_000_00 });
    ({
      run,
      lines: [line],
    } = await insertPaidRun(farm, FIRST_WEEK));
    unwrapResult(await voidLabourTransaction(farm, line.transactionId));
  });

  test('the line is unpaid and the run stays paid', async () => {
    expect(await listPayrollRuns(farm)).toMatchObject([{ status: 'paid', unpaidCount: 1 }]);
  });

  test('the recovery stays active', async () => {
    expect(await farm.getAmountOwed()).toBe(0);
  });

  test('paying the run again pays nothing', async () => {
    await payRun(run);

    expect(await farm.getCashBalance()).toBe(50_000_00);
  });

  test('paying the line again twice pays once', async () => {
    await payAgain();
    await payAgain();

    expect(await farm.getCashBalance()).toBe(48_600_00);
  });

  test('restoring the payment makes the line paid', async () => {
    unwrapResult(await restoreLabourTransaction(farm, line.transactionId));

    expect(await listPayrollRuns(farm)).toMatchObject([{ unpaidCount: 0 }]);
  });

  test('the payment cannot be restored once the line is paid again', async () => {
    await payAgain();

    expect(await restoreLabourTransaction(farm, line.transactionId)).toMatchObject(
      createRefusal('linePaidAgain'),
    );
  });

  test('voiding it again leaves a newer payment in place', async () => {
    await payAgain();

    await voidLabourTransaction(farm, line.transactionId);

    expect(await listPayrollRuns(farm)).toMatchObject([{ unpaidCount: 0 }]);
  });
});
