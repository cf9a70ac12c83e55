import { listAuditEntries } from '@/core/common/audit';
import { unwrapResult } from '@/core/common/result';
import { deleteMaster } from '@/core/masters/master-lifecycle';
import { listMasters } from '@/core/masters/master-records';
import { insertAttendance, insertWageRate, insertWorker } from '@test/support/labour-factories';
import { insertFinalisedRun } from '@test/support/payroll-factories';
import { createTestContext } from '@test/support/test-context';

import { deleteWageRate, findRateOnDate, listWageRates, saveWageRate } from './wage-rates';
import { changeWage, saveWorker } from './workers';

async function createWorker(input = {}) {
  const context = await createTestContext();
  const worker = await insertWorker(context, input);
  const listRates = () => listWageRates(context, worker.id);
  async function listWages(...dates) {
    const rates = await listRates();
    return dates.map((date) => findRateOnDate(rates, date).dailyWage);
  }
  return { context, worker, personId: worker.id, listRates, listWages };
}

describe('saveWorker', () => {
  test('derives an absent overtime rate from the overtime rules', async () => {
    const { listRates } = await createWorker({ dailyWage: 400_00 });

    expect(await listRates()).toMatchObject([{ overtimeRate: 100_00 }]);
  });

  test('keeps an overtime rate of zero', async () => {
    const { listRates } = await createWorker({ overtimeRate: 0 });

    expect(await listRates()).toMatchObject([{ overtimeRate: 0 }]);
  });

  test('adds no rate when the wage is unchanged', async () => {
    const { context, worker, listRates } = await createWorker();

    unwrapResult(await saveWorker(context, { ...worker, dailyWage: 400_00 }));

    expect(await listRates()).toHaveLength(1);
  });

  test('saves no person when the wage is invalid', async () => {
    const context = await createTestContext();

    const result = await saveWorker(context, { name: 'Sita', dailyWage: 0 });

    expect(result).toMatchObject({ errors: [{ code: 'amountNotPositive', field: 'dailyWage' }] });
    expect(await listMasters(context, 'people')).toEqual([]);
  });

  test('requires a daily wage with an overtime rate', async () => {
    const result = await saveWorker(await createTestContext(), { name: 'Sita', overtimeRate: 60_00 });

    expect(result).toMatchObject({ errors: [{ code: 'required', field: 'dailyWage' }] });
  });
});

describe('changeWage', () => {
  test('applies a future wage from its date only', async () => {
    const { context, personId, listWages } = await createWorker();

    await changeWage(context, personId, { dailyWage: 450_00, effectiveFrom: '2026-06-01' });

    expect(await listWages('2026-05-31', '2026-06-01')).toEqual([400_00, 450_00]);
  });

  test('keeps the old wage before a date that precedes the first rate', async () => {
    const { context, personId, listWages } = await createWorker({ effectiveFrom: '2026-04-30' });

    await changeWage(context, personId, { dailyWage: 450_00, effectiveFrom: '2026-04-09' });

    expect(await listWages('2026-04-08', '2026-04-09', '2026-04-30')).toEqual([400_00, 450_00, 450_00]);
  });

  test('keeps the old wage of attendance before the date of the first rate', async () => {
    const { context, personId, listWages } = await createWorker({ effectiveFrom: '2026-04-30' });
    await insertAttendance(context, personId, '2026-04-20');

    await changeWage(context, personId, { dailyWage: 450_00, effectiveFrom: '2026-04-30' });

    expect(await listWages('2026-04-20', '2026-04-30')).toEqual([400_00, 450_00]);
  });

  test('corrects a rate that starts on the same date, and audits it', async () => {
    const { context, personId, listRates } = await createWorker({ dailyWage: 4_000_00 });

    await changeWage(context, personId, { dailyWage: 400_00, effectiveFrom: '2026-01-01' });

    const rates = await listRates();
    expect(rates).toMatchObject([{ dailyWage: 400_00 }]);
    expect(await listAuditEntries(context, rates[0].id)).toMatchObject([
      { action: 'update', changes: { dailyWage: [4_000_00, 400_00] } },
      { action: 'create' },
    ]);
  });
});

test('rejects a second rate on the same date', async () => {
  const { context, personId } = await createWorker();

  const result = await saveWageRate(context, { personId, dailyWage: 450_00, effectiveFrom: '2026-01-01' });

  expect(result).toMatchObject({ errors: [{ code: 'wageRateDateTaken' }] });
});

describe('with attendance finalised for 6 to 11 April', () => {
  const repricingFailure = { errors: [{ code: 'repricesFinalisedPay', params: { date: '2026-04-11' } }] };

  async function createFinalisedWorker({ overtimeMinutes = 0, effectiveFrom = '2026-01-01' } = {}) {
    const farm = await createWorker({ effectiveFrom });
    const workedDays = { start: '2026-04-06', end: '2026-04-11' };
    await insertAttendance(farm.context, farm.personId, workedDays, { overtimeMinutes });
    await insertFinalisedRun(farm.context, { ...workedDays, end: '2026-04-12' });
    return { ...farm, rate: (await farm.listRates())[0] };
  }

  test('rejects a new rate from the last worked day', async () => {
    const { context, personId, listRates, rate } = await createFinalisedWorker();

    const result = await changeWage(context, personId, { dailyWage: 450_00, effectiveFrom: '2026-04-11' });

    expect(result).toMatchObject(repricingFailure);
    expect(await listRates()).toEqual([rate]);
  });

  test('accepts a new rate from the day after it', async () => {
    const { context, personId } = await createFinalisedWorker();

    const result = await changeWage(context, personId, { dailyWage: 450_00, effectiveFrom: '2026-04-12' });

    expect(result).toMatchObject({ ok: true });
  });

  test('rejects a rate that would replace the first rate on earlier dates', async () => {
    const { context, personId } = await createFinalisedWorker({ effectiveFrom: '2026-04-30' });

    const result = await saveWageRate(context, { personId, dailyWage: 450_00, effectiveFrom: '2026-04-20' });

    expect(result).toMatchObject(repricingFailure);
  });

  test('rejects an edit of the daily wage', async () => {
    const { context, rate } = await createFinalisedWorker();

    expect(await saveWageRate(context, { ...rate, dailyWage: 450_00 })).toMatchObject(repricingFailure);
  });

  test.each([
    [60, false],
    [0, true],
  ])('with %i overtime minutes, an edit of the overtime rate gives ok: %s', async (overtimeMinutes, isOk) => {
    const { context, rate } = await createFinalisedWorker({ overtimeMinutes });

    expect((await saveWageRate(context, { ...rate, overtimeRate: 60_00 })).ok).toBe(isOk);
  });

  test('rejects deleting the rate', async () => {
    const { context, rate } = await createFinalisedWorker();

    expect(await deleteWageRate(context, rate.id)).toMatchObject(repricingFailure);
  });

  test('deletes a later rate', async () => {
    const { context, personId, listRates, rate } = await createFinalisedWorker();
    await insertWageRate(context, { personId, dailyWage: 450_00, effectiveFrom: '2026-04-20' });

    unwrapResult(await deleteWageRate(context, (await listRates())[1].id));

    expect(await listRates()).toEqual([rate]);
  });
});

test('audits the deletion of each rate of a deleted worker', async () => {
  const { context, personId, listRates } = await createWorker({ dailyWage: 400_00 });
  await insertWageRate(context, { personId, dailyWage: 450_00, effectiveFrom: '2026-05-20' });
  const rates = await listRates();

  unwrapResult(await deleteMaster(context, { table: 'people', id: personId }));

  const lastEntries = await Promise.all(
    rates.map(async ({ id }) => (await listAuditEntries(context, id))[0]),
  );
  expect(lastEntries).toMatchObject([
    { action: 'delete', changes: { dailyWage: [400_00, null] } },
    { action: 'delete', changes: { dailyWage: [450_00, null] } },
  ]);
});
