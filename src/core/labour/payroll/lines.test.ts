import { archiveMaster } from '@/core/masters/master-lifecycle';
import {
  insertAttendance,
  insertExtraPay,
  insertWageRate,
  insertWorker,
} from '@test/support/labour-factories';
import { insertAdvance, insertDraftRun, insertFinalisedRun } from '@test/support/payroll-factories';
import { createPayrollFarm, FIRST_WEEK, SECOND_WEEK, THIRD_WEEK } from '@test/support/payroll-farm';

import { voidExtraPay } from '../extra-pay';
import { isDeductionOverHalf, suggestInstalment } from './calculate-line';
import { getLineDetails } from './line-details';
import { getRunDetails } from './run-details';

test('recovers 5,000 from a gross of 2,400 a week with nets of 0, 0 and 2,200', async () => {
  const farm = await createPayrollFarm(FIRST_WEEK, SECOND_WEEK, THIRD_WEEK);
  await insertAdvance(farm, { personId: farm.personId, date: FIRST_WEEK.start, amount: 5_000_00 });

  const nets = [];
  for (const week of [FIRST_WEEK, SECOND_WEEK, THIRD_WEEK])
    nets.push((await insertFinalisedRun(farm, week)).totals.net);

  expect(nets).toEqual([0, 0, 2_200_00]);
});

test('leaves a net of 1,900 for 5,000 at 500 a run', async () => {
  const farm = await createPayrollFarm(FIRST_WEEK);
  await insertAdvance(farm, {
    personId: farm.personId,
    date: FIRST_WEEK.start,
    amount: 5_000_00,
    instalment: 500_00,
  });

  const { lines } = await insertFinalisedRun(farm, FIRST_WEEK);

  expect(lines).toMatchObject([{ net: 1_900_00, carriedAdvances: 4_500_00 }]);
});

test('recovers the oldest advance first', async () => {
  const farm = await createPayrollFarm(FIRST_WEEK);
  const newer = await insertAdvance(farm, { personId: farm.personId, date: '2026-04-08', amount: 2_000_00 });
  const older = await insertAdvance(farm, { personId: farm.personId, date: '2026-04-01', amount: 2_000_00 });

  const { lines } = await insertFinalisedRun(farm, FIRST_WEEK);

  expect(lines[0].recoveries).toMatchObject([
    { advanceId: older.id, amount: 2_000_00 },
    { advanceId: newer.id, amount: 400_00 },
  ]);
});

test('deducts an advance dated on the last day and not one dated after it', async () => {
  const farm = await createPayrollFarm(FIRST_WEEK);
  await insertAdvance(farm, { personId: farm.personId, date: '2026-04-12', amount: 100_00 });
  await insertAdvance(farm, { personId: farm.personId, date: '2026-04-13', amount: 700_00 });

  expect((await insertDraftRun(farm, FIRST_WEEK)).totals.advances).toBe(100_00);
});

test('pays 500.00 for three half-days at 333.33', async () => {
  const farm = await createPayrollFarm();
  const worker = await insertWorker(farm, { dailyWage: 333_33 });
  await insertAttendance(farm, worker.id, { start: '2026-04-06', end: '2026-04-08' }, { status: 'half' });

  expect((await insertDraftRun(farm, FIRST_WEEK)).totals.gross).toBe(500_00);
});

test('adds the active extra pay of the period to the gross', async () => {
  const farm = await createPayrollFarm(FIRST_WEEK);
  const { personId } = farm;
  await insertExtraPay(farm, { personId, date: '2026-04-12', amount: 600_00 });
  await insertExtraPay(farm, { personId, date: '2026-04-13', amount: 50_00 });
  await voidExtraPay(farm, (await insertExtraPay(farm, { personId, date: '2026-04-07' })).id);

  expect((await insertDraftRun(farm, FIRST_WEEK)).lines).toMatchObject([
    { extraPay: 600_00, gross: 3_000_00 },
  ]);
});

test('includes an archived worker and one with only extra pay, and no worker without either', async () => {
  const farm = await createPayrollFarm(FIRST_WEEK);
  await archiveMaster(farm, { table: 'people', id: farm.personId });
  await insertExtraPay(farm, {
    personId: (await insertWorker(farm, { name: 'Lata' })).id,
    date: '2026-04-07',
  });
  await insertAdvance(farm, { personId: (await insertWorker(farm)).id, date: '2026-04-07' });

  const { lines } = await insertDraftRun(farm, FIRST_WEEK);

  expect(lines.map(({ personName }) => personName)).toEqual(['Lata', 'Ramesh']);
});

test('recalculates a draft on every read', async () => {
  const farm = await createPayrollFarm(FIRST_WEEK);
  const { run } = await insertDraftRun(farm, FIRST_WEEK);

  await insertAttendance(farm, farm.personId, FIRST_WEEK.end);

  expect((await getRunDetails(farm, run.id)).totals.gross).toBe(2_800_00);
});

test('keeps finalised lines when an advance is later dated inside the period', async () => {
  const farm = await createPayrollFarm(FIRST_WEEK);
  const { run, lines } = await insertFinalisedRun(farm, FIRST_WEEK);

  await insertAdvance(farm, { personId: farm.personId, date: '2026-04-07' });

  expect((await getRunDetails(farm, run.id)).lines).toEqual(lines);
});

test('splits the work of a line by wage rate', async () => {
  const farm = await createPayrollFarm(FIRST_WEEK);
  await insertWageRate(farm, { personId: farm.personId, effectiveFrom: '2026-04-09', dailyWage: 450_00 });
  const { run } = await insertFinalisedRun(farm, FIRST_WEEK);

  expect((await getLineDetails(farm, run.id, farm.personId)).work).toMatchObject([
    { presentDayCount: 3, rate: { dailyWage: 400_00 } },
    { presentDayCount: 3, rate: { dailyWage: 450_00 } },
  ]);
});

test.each([
  [1_200_00, false],
  [1_200_01, true],
])('reports whether a deduction of %i from 2,400.00 is over half', (advances, expected) => {
  expect(isDeductionOverHalf({ gross: 2_400_00, advances })).toBe(expected);
});

test('suggests an instalment in whole rupees that stays within half of the gross', () => {
  expect(suggestInstalment(2_555_00, 2, 2)).toBe(638_00);
});
