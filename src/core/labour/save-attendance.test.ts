import { listAuditEntries } from '@/core/common/audit';
import { unwrapResult } from '@/core/common/result';
import { saveZone } from '@/core/masters/zones';
import { insertCostCentre, insertPerson, insertZone } from '@test/support/factories';
import { insertAttendance, insertWorker } from '@test/support/labour-factories';
import { insertDraftRun, insertFinalisedRun } from '@test/support/payroll-factories';
import { createTestContext } from '@test/support/test-context';

import { saveAttendance } from './save-attendance';

const date = '2026-04-28';
const week = { start: '2026-04-20', end: '2026-04-26' };

async function createFarm() {
  const context = await createTestContext();
  const crop = await insertCostCentre(context);
  const zone = await insertZone(context, { currentCostCentreId: crop.id });
  const worker = await insertWorker(context, { zoneId: zone.id });
  return {
    context,
    crop,
    zone,
    worker,
    listMarks: () => context.database.selectFrom('attendance').selectAll().execute(),
    saveMark: (mark, markDate = date) =>
      saveAttendance(context, {
        date: markDate,
        entries: [{ personId: worker.id, status: 'present', ...mark }],
      }),
  };
}

test('defaults to the zone of the worker and its current cost centre', async () => {
  const { crop, zone, saveMark, listMarks } = await createFarm();

  await saveMark({});

  expect(await listMarks()).toMatchObject([{ zoneId: zone.id, costCentreId: crop.id }]);
});

test('keeps one mark for a worker and date when the zone changes', async () => {
  const { context, saveMark, listMarks } = await createFarm();
  const otherZone = await insertZone(context);
  await saveMark({});

  await saveMark({ status: 'half', zoneId: otherZone.id });

  expect(await listMarks()).toMatchObject([{ status: 'half', zoneId: otherZone.id, costCentreId: null }]);
});

test('keeps the cost centre of a mark that is edited after the crop changed', async () => {
  const { context, crop, zone, saveMark, listMarks } = await createFarm();
  await saveMark({});
  unwrapResult(await saveZone(context, { ...zone, currentCostCentreId: null }));

  await saveMark({ status: 'half', zoneId: zone.id });

  expect(await listMarks()).toMatchObject([{ status: 'half', costCentreId: crop.id }]);
});

test('a null status removes only that worker’s mark', async () => {
  const { context, saveMark, listMarks } = await createFarm();
  const otherWorker = await insertWorker(context);
  await insertAttendance(context, otherWorker.id, date);
  await saveMark({});

  await saveMark({ status: null });

  expect(await listMarks()).toMatchObject([{ personId: otherWorker.id }]);
});

test('audits each change of a mark, and no unchanged save', async () => {
  const { context, saveMark, listMarks } = await createFarm();
  await saveMark({});
  const [{ id }] = await listMarks();

  for (const status of ['present', 'absent', null]) await saveMark({ status });

  expect(await listAuditEntries(context, id)).toMatchObject([
    { action: 'delete' },
    { action: 'update', changes: { status: ['present', 'absent'] } },
    { action: 'create' },
  ]);
});

test.each([
  [{ overtimeMinutes: 720 }, date],
  [{ status: 'half', overtimeMinutes: 15 }, date],
  [{}, '2026-05-01'],
])('accepts %j on %s', async (mark, markDate) => {
  const { saveMark } = await createFarm();

  expect(await saveMark(mark, markDate)).toMatchObject({ ok: true });
});

test.each([
  [{ overtimeMinutes: 721 }, date, 'numberOutOfRange'],
  [{ overtimeMinutes: -1 }, date, 'numberOutOfRange'],
  [{ status: 'absent', overtimeMinutes: 60 }, date, 'overtimeWithoutWork'],
  [{ status: 'leave', overtimeMinutes: 60 }, date, 'overtimeWithoutWork'],
  [{ status: 'late' }, date, 'invalidValue'],
  [{ zoneId: 'missing' }, date, 'notFound'],
  [{ personId: 'missing' }, date, 'notFound'],
  [{}, '2026-05-02', 'dateInFuture'],
  [{}, '2026-02-30', 'invalidDate'],
])('rejects %j on %s with %s', async (mark, markDate, code) => {
  const { saveMark } = await createFarm();

  expect(await saveMark(mark, markDate)).toMatchObject({ errors: [{ code }] });
});

test('saves nothing when one entry is not a worker', async () => {
  const { context, worker, listMarks } = await createFarm();
  const supplier = await insertPerson(context);
  const entries = [worker, supplier].map(({ id }) => ({ personId: id, status: 'present' }));

  expect(await saveAttendance(context, { date, entries })).toMatchObject({ errors: [{ code: 'notWorker' }] });
  expect(await listMarks()).toEqual([]);
});

test.each([
  ['2026-04-19', true],
  ['2026-04-20', false],
  ['2026-04-26', false],
  ['2026-04-27', true],
])('beside a run finalised for 20 to 26 April, saving %s gives ok: %s', async (markDate, isOk) => {
  const { context, saveMark } = await createFarm();
  await saveMark({}, '2026-04-22');
  await insertFinalisedRun(context, week);

  expect((await saveMark({}, markDate)).ok).toBe(isOk);
});

test('a draft run does not lock its dates', async () => {
  const { context, saveMark } = await createFarm();
  await insertDraftRun(context, week);

  expect(await saveMark({}, week.start)).toMatchObject({ ok: true });
});
