import { unwrapResult } from '@/core/common/result';
import { insertAttendance, insertExtraPay, insertWorker } from '@test/support/labour-factories';
import {
  insertAdvance,
  insertDraftRun,
  insertFinalisedRun,
  insertPaidRun,
} from '@test/support/payroll-factories';
import {
  createPayrollFarm,
  createRefusal,
  FIRST_WEEK,
  SECOND_WEEK,
  THIRD_WEEK,
} from '@test/support/payroll-farm';

import { deletePayrollRun, finalisePayrollRun, reopenPayrollRun, savePayrollRun } from './run-commands';
import { getNextPeriod, listPayrollRuns, listUncoveredPeriods, listUnmarkedDays } from './run-list';

let farm;

beforeEach(async () => {
  farm = await createPayrollFarm(FIRST_WEEK, SECOND_WEEK, THIRD_WEEK);
});

async function finalisePeriod(period) {
  return finalisePayrollRun(farm, (await insertDraftRun(farm, period)).run.id);
}

describe('a period', () => {
  test.each([
    ['2026-04-12', '2026-04-18', 'periodOverlaps'],
    ['2026-04-01', '2026-04-06', 'periodOverlaps'],
    ['2026-04-01', '2026-04-30', 'periodOverlaps'],
    ['2026-04-14', '2026-04-13', 'periodReversed'],
    ['2026-05-01', '2027-05-02', 'periodTooLong'],
  ])(
    'from %s to %s is refused with %s beside a run of 6 to 12 April',
    async (periodStart, periodEnd, code) => {
      await insertDraftRun(farm, FIRST_WEEK);

      expect(await savePayrollRun(farm, { periodStart, periodEnd })).toMatchObject(createRefusal(code));
    },
  );

  test.each([
    ['2026-04-13', '2026-04-13'],
    ['2026-05-01', '2027-05-01'],
  ])('from %s to %s is accepted beside a run of 6 to 12 April', async (periodStart, periodEnd) => {
    await insertDraftRun(farm, FIRST_WEEK);

    expect(await savePayrollRun(farm, { periodStart, periodEnd })).toMatchObject({ ok: true });
  });

  test('of a draft can change to one that overlaps its old period', async () => {
    const { run } = await insertDraftRun(farm, FIRST_WEEK);

    unwrapResult(await savePayrollRun(farm, { ...run, periodEnd: '2026-04-19' }));

    expect(await listPayrollRuns(farm)).toMatchObject([{ periodEnd: '2026-04-19' }]);
  });

  test('defaults to a week from the first attendance', async () => {
    expect(await getNextPeriod(farm)).toEqual(FIRST_WEEK);
  });

  test('defaults to the day after the last run, with its length', async () => {
    await insertDraftRun(farm, { start: '2026-04-01', end: '2026-04-10' });

    expect(await getNextPeriod(farm)).toEqual({ start: '2026-04-11', end: '2026-04-20' });
  });
});

describe('finalising', () => {
  test('is accepted for a period that ends tomorrow', async () => {
    expect(await finalisePeriod({ start: '2026-04-20', end: '2026-05-01' })).toMatchObject({ ok: true });
  });

  test('is refused for a period that ends after tomorrow', async () => {
    expect(await finalisePeriod({ start: '2026-04-20', end: '2026-05-02' })).toMatchObject(
      createRefusal('periodNotOver'),
    );
  });

  test('is refused for a period with no work', async () => {
    expect(await finalisePeriod({ start: '2026-03-01', end: '2026-03-07' })).toMatchObject(
      createRefusal('runEmpty'),
    );
  });

  test.each([
    ['attendance', (personId) => insertAttendance(farm, personId, '2026-04-07')],
    ['extra pay', (personId) => insertExtraPay(farm, { personId, date: '2026-04-07' })],
  ])('names a worker who has %s and no wage', async (_description, insertWork) => {
    await insertWork((await insertWorker(farm, { name: 'Kavita', dailyWage: null })).id);

    expect((await finalisePeriod(FIRST_WEEK)).errors).toEqual([
      { code: 'wageMissing', params: { name: 'Kavita' } },
    ]);
  });

  test('is refused for a gross above the largest amount', async () => {
    await insertExtraPay(farm, { personId: farm.personId, date: '2026-04-07', amount: 1e12 });

    expect(await finalisePeriod(FIRST_WEEK)).toMatchObject(createRefusal('amountTooLarge'));
  });

  test('is refused a second time', async () => {
    const { run } = await insertFinalisedRun(farm, FIRST_WEEK);

    expect(await finalisePayrollRun(farm, run.id)).toMatchObject(createRefusal('runNotDraft'));
  });
});

describe('reopening', () => {
  test('makes the recovered advances outstanding again', async () => {
    await insertAdvance(farm, { personId: farm.personId, date: '2026-04-06', amount: 5_000_00 });
    const { run } = await insertFinalisedRun(farm, FIRST_WEEK);

    unwrapResult(await reopenPayrollRun(farm, run.id));

    expect(await farm.getAmountOwed()).toBe(5_000_00);
  });

  test('is refused for a paid run', async () => {
    const { run } = await insertPaidRun(farm, FIRST_WEEK);

    expect(await reopenPayrollRun(farm, run.id)).toMatchObject(createRefusal('runPaid'));
  });

  test('is refused after another run was finalised, even one with an earlier period', async () => {
    const { run } = await insertFinalisedRun(farm, SECOND_WEEK);
    await insertFinalisedRun(farm, FIRST_WEEK);

    expect(await reopenPayrollRun(farm, run.id)).toMatchObject(createRefusal('laterRunFinalised'));
  });

  test('is accepted once the later run has been reopened', async () => {
    const { run } = await insertFinalisedRun(farm, FIRST_WEEK);
    await reopenPayrollRun(farm, (await insertFinalisedRun(farm, SECOND_WEEK)).run.id);

    expect(await reopenPayrollRun(farm, run.id)).toMatchObject({ ok: true });
  });
});

test('deletes a draft', async () => {
  unwrapResult(await deletePayrollRun(farm, (await insertDraftRun(farm, FIRST_WEEK)).run.id));

  expect(await listPayrollRuns(farm)).toEqual([]);
});

test('refuses to delete a finalised run', async () => {
  const { run } = await insertFinalisedRun(farm, FIRST_WEEK);

  expect(await deletePayrollRun(farm, run.id)).toMatchObject(createRefusal('runNotDraft'));
});

test('finds the attendance and extra pay before and after a run', async () => {
  await insertDraftRun(farm, SECOND_WEEK);
  await insertExtraPay(farm, { personId: farm.personId, date: '2026-04-29' });

  expect(await listUncoveredPeriods(farm)).toEqual([
    { start: '2026-04-06', end: '2026-04-11' },
    { start: '2026-04-20', end: '2026-04-29' },
  ]);
});

test('lists the unmarked days of each worker from their joining date', async () => {
  await insertWorker(farm, { name: 'Kavita', joinDate: '2026-04-11' });

  expect(await listUnmarkedDays(farm, FIRST_WEEK)).toEqual([
    { date: '2026-04-11', workerCount: 1, workerNames: 'Kavita' },
    { date: '2026-04-12', workerCount: 2, workerNames: 'Kavita, Ramesh' },
  ]);
});
