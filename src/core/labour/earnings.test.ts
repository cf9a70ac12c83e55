import { insertCostCentre, insertZone } from '@test/support/factories';
import { insertAttendance, insertWageRate, insertWorker } from '@test/support/labour-factories';
import { createTestContext } from '@test/support/test-context';

import { calculateAttendancePay } from './calculate-pay';
import { listAllocatedEarnings, listEarnings } from './earnings';

const range = { start: '2026-04-06', end: '2026-04-12' };

test('pays 2,550 for three days at 400 and three at 450', async () => {
  const context = await createTestContext();
  const worker = await insertWorker(context, { dailyWage: 400_00 });
  await insertWageRate(context, { personId: worker.id, effectiveFrom: '2026-04-09', dailyWage: 450_00 });
  await insertAttendance(context, worker.id, { start: '2026-04-06', end: '2026-04-11' });

  expect(calculateAttendancePay(await listEarnings(context, { range }))).toBe(2_550_00);
});

test('applies the first rate to earlier dates', async () => {
  const context = await createTestContext();
  const worker = await insertWorker(context, { dailyWage: 400_00, effectiveFrom: '2026-04-20' });
  await insertAttendance(context, worker.id, '2026-04-06');

  expect(calculateAttendancePay(await listEarnings(context, { range }))).toBe(400_00);
});

test('includes both ends of the range and no other date', async () => {
  const context = await createTestContext();
  const worker = await insertWorker(context);
  await insertAttendance(context, worker.id, { start: '2026-04-05', end: '2026-04-13' });

  expect(await listEarnings(context, { range })).toMatchObject([{ presentDayCount: 7 }]);
});

test('counts each status and the overtime', async () => {
  const context = await createTestContext();
  const { id } = await insertWorker(context);
  await insertAttendance(context, id, '2026-04-06', { overtimeMinutes: 90 });
  await insertAttendance(context, id, '2026-04-07', { status: 'half', overtimeMinutes: 30 });
  await insertAttendance(context, id, { start: '2026-04-08', end: '2026-04-09' }, { status: 'absent' });
  await insertAttendance(context, id, { start: '2026-04-10', end: '2026-04-12' }, { status: 'leave' });

  expect(await listEarnings(context, { range })).toMatchObject([
    { presentDayCount: 1, halfDayCount: 1, overtimeMinutes: 120 },
  ]);
});

test('lists a worker with no wage with a null rate', async () => {
  const context = await createTestContext();
  const worker = await insertWorker(context, { dailyWage: null });
  await insertAttendance(context, worker.id, '2026-04-06');

  expect(await listEarnings(context, { range })).toMatchObject([{ personId: worker.id, rate: null }]);
});

test('filters by worker', async () => {
  const context = await createTestContext();
  const worker = await insertWorker(context);
  await insertAttendance(context, worker.id, '2026-04-06');
  await insertAttendance(context, (await insertWorker(context)).id, '2026-04-06');

  expect(await listEarnings(context, { range, personIds: [worker.id] })).toMatchObject([
    { personId: worker.id },
  ]);
});

test('splits allocated earnings by zone and cost centre', async () => {
  const context = await createTestContext();
  const crop = await insertCostCentre(context);
  const zone = await insertZone(context, { currentCostCentreId: crop.id });
  const worker = await insertWorker(context);
  await insertAttendance(context, worker.id, '2026-04-06');
  await insertAttendance(context, worker.id, { start: '2026-04-07', end: '2026-04-08' }, { zoneId: zone.id });

  expect(await listAllocatedEarnings(context, { range })).toMatchObject([
    { zoneId: null, costCentreId: null, presentDayCount: 1 },
    { zoneId: zone.id, costCentreId: crop.id, presentDayCount: 2 },
  ]);
});
