import { unwrapResult } from '@/core/common/result';
import { archiveMaster } from '@/core/masters/master-lifecycle';
import { insertPerson, insertZone } from '@test/support/factories';
import { insertAttendance, insertWageRate, insertWorker } from '@test/support/labour-factories';
import { createTestContext } from '@test/support/test-context';

import { getAttendanceDay } from './attendance-day';
import {
  applyMarkChanges,
  applyOvertime,
  applyStatus,
  fillUnmarked,
  listSheetWorkers,
  summariseSheet,
} from './attendance-sheet';

const date = '2026-04-28';
const noDraft = new Map();

async function createFarm() {
  const context = await createTestContext();
  const north = await insertZone(context);
  const river = await insertZone(context);
  const ramesh = await insertWorker(context, { name: 'Ramesh', zoneId: north.id });
  const sita = await insertWorker(context, { name: 'Sita', zoneId: river.id });
  async function loadSheet(zoneId, draft = noDraft) {
    return listSheetWorkers((await getAttendanceDay(context, date)).workers, draft, zoneId);
  }
  async function listLabels(zoneId, draft = noDraft) {
    return (await loadSheet(zoneId, draft)).map(({ label }) => label);
  }
  return { context, north, river, ramesh, sita, loadSheet, listLabels };
}

describe('rows', () => {
  test('a zone lists its own unmarked workers', async () => {
    const { north, listLabels } = await createFarm();

    expect(await listLabels(north.id)).toEqual(['Ramesh']);
  });

  test('all zones include a worker with no zone and no other person', async () => {
    const { context, listLabels } = await createFarm();
    await insertWorker(context, { name: 'Gopal' });
    await insertPerson(context);

    expect(await listLabels(null)).toEqual(['Gopal', 'Ramesh', 'Sita']);
  });

  test('a worker saved in another zone is listed in both zones', async () => {
    const { context, north, river, sita, listLabels } = await createFarm();
    await insertAttendance(context, sita.id, date, { zoneId: north.id });

    expect([await listLabels(north.id), await listLabels(river.id)]).toEqual([['Ramesh', 'Sita'], ['Sita']]);
  });

  test('an unsaved mark adds a worker to the zone', async () => {
    const { north, sita, listLabels } = await createFarm();
    const draft = new Map([[sita.id, { status: 'present', overtimeMinutes: 0, zoneId: north.id }]]);

    expect(await listLabels(north.id, draft)).toEqual(['Ramesh', 'Sita']);
  });

  test('an archived worker is listed only when marked', async () => {
    const { context, ramesh, sita, listLabels } = await createFarm();
    await insertAttendance(context, sita.id, date);
    for (const { id } of [ramesh, sita]) unwrapResult(await archiveMaster(context, { table: 'people', id }));

    expect(await listLabels(null)).toEqual(['Sita']);
  });

  test('a worker is listed from the joining date', async () => {
    const { context, north, listLabels } = await createFarm();
    await insertWorker(context, { name: 'Joined', zoneId: north.id, joinDate: date });
    await insertWorker(context, { name: 'Later', zoneId: north.id, joinDate: '2026-04-29' });

    expect(await listLabels(north.id)).toEqual(['Joined', 'Ramesh']);
  });

  test('a row has the rate of the date', async () => {
    const { context, north, ramesh, loadSheet } = await createFarm();
    await insertWageRate(context, { personId: ramesh.id, effectiveFrom: date, dailyWage: 450_00 });
    await insertWageRate(context, { personId: ramesh.id, effectiveFrom: '2026-04-29', dailyWage: 500_00 });

    expect(await loadSheet(north.id)).toMatchObject([{ rate: { dailyWage: 450_00 } }]);
  });
});

describe('fillUnmarked', () => {
  test('leaves saved and unsaved marks unchanged', async () => {
    const { context, ramesh, sita, loadSheet } = await createFarm();
    await insertWorker(context, { name: 'Gopal' });
    await insertAttendance(context, ramesh.id, date, { status: 'absent' });
    const draft = new Map([[sita.id, { status: 'leave', overtimeMinutes: 0, zoneId: null }]]);

    const changes = fillUnmarked(await loadSheet(null), draft, null, () => 'present');

    expect(changes).toMatchObject([[{ label: 'Gopal' }, { status: 'present' }]]);
  });

  test('does not move a worker who is marked in another zone', async () => {
    const { context, north, river, ramesh, loadSheet } = await createFarm();
    await insertAttendance(context, ramesh.id, date, { zoneId: river.id });

    expect(fillUnmarked(await loadSheet(north.id), noDraft, north.id, () => 'present')).toEqual([]);
  });

  test('copies the status of the previous day without its overtime', async () => {
    const { context, north, ramesh, loadSheet } = await createFarm();
    await insertAttendance(context, ramesh.id, '2026-04-27', { status: 'half', overtimeMinutes: 60 });

    const changes = fillUnmarked(await loadSheet(null), noDraft, null, (worker) => worker.previousDayStatus);

    expect(changes).toMatchObject([
      [{ label: 'Ramesh' }, { status: 'half', overtimeMinutes: 0, zoneId: north.id }],
    ]);
  });
});

test('marking a worker absent removes the overtime', () => {
  const mark = applyStatus({ status: 'present', overtimeMinutes: 120, zoneId: null }, 'absent', null);

  expect(mark.overtimeMinutes).toBe(0);
});

test.each([
  ['absent', 'present'],
  ['half', 'half'],
])('overtime for a worker marked %s gives the status %s', (status, expectedStatus) => {
  const mark = applyOvertime({ status, overtimeMinutes: 0, zoneId: null }, 60, null);

  expect(mark).toMatchObject({ status: expectedStatus, overtimeMinutes: 60 });
});

test('a mark that returns to its saved value leaves the draft', async () => {
  const { context, north, ramesh, loadSheet } = await createFarm();
  await insertAttendance(context, ramesh.id, date);
  const [worker] = await loadSheet(north.id);
  const draft = applyMarkChanges(noDraft, [[worker, { ...worker.savedMark, status: 'absent' }]]);

  expect([draft.size, applyMarkChanges(draft, [[worker, worker.savedMark]]).size]).toEqual([1, 0]);
});

test('the summary counts a worker marked in another zone, but not their pay', async () => {
  const { context, north, river, ramesh, sita, loadSheet } = await createFarm();
  await insertWorker(context, { zoneId: north.id });
  await insertAttendance(context, ramesh.id, date, { zoneId: river.id });
  await insertAttendance(context, sita.id, date, { zoneId: north.id, status: 'half', overtimeMinutes: 60 });

  expect(summariseSheet(await loadSheet(north.id), noDraft, north.id)).toEqual({
    workerCount: 3,
    markedCount: 2,
    earnedAmount: 300_00,
  });
});
