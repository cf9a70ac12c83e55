import { unwrapResult } from '@/core/common/result';
import { voidLabourTransaction } from '@/core/labour/labour-transactions';
import { payLineAgain } from '@/core/labour/payroll/payments';
import { saveWorker } from '@/core/labour/workers';
import { archiveMaster } from '@/core/masters/master-lifecycle';

import { type AprilFarm, createAprilFarm } from './april-farm';
import { insertAttendance, insertWorker } from './labour-factories';
import { insertAdvance, insertPaidRun, insertSettlement } from './payroll-factories';

/** Records April's labour on `farm`: three workers, their advances, and three paid weekly runs. */
async function recordAprilLabour(farm: AprilFarm) {
  const zoneId = farm.getId('North field');
  const ramesh = await insertWorker(farm, { name: 'Ramesh', zoneId });
  const sita = await insertWorker(farm, { name: 'Sita', zoneId });
  const gopal = await insertWorker(farm, { name: 'Gopal', zoneId });

  await insertAdvance(farm, { personId: gopal.id, kind: 'opening', date: '2026-04-01', amount: 4_000_00 });
  await insertAdvance(farm, { personId: ramesh.id, date: '2026-04-06', amount: 5_000_00 });
  await insertAttendance(farm, ramesh.id, { start: '2026-04-06', end: '2026-04-11' });
  await insertAttendance(farm, gopal.id, { start: '2026-04-06', end: '2026-04-10' });
  await insertAttendance(farm, sita.id, { start: '2026-04-06', end: '2026-04-08' });
  const promotion = { zoneId: farm.getId('River field'), dailyWage: 450_00, effectiveFrom: '2026-04-09' };
  unwrapResult(await saveWorker(farm, { ...sita, ...promotion }));
  await insertAttendance(farm, sita.id, { start: '2026-04-09', end: '2026-04-11' });
  const firstWeek = await insertPaidRun(farm, { start: '2026-04-06', end: '2026-04-12' });

  unwrapResult(await archiveMaster(farm, { table: 'people', id: gopal.id }));
  await insertSettlement(farm, { personId: gopal.id, date: '2026-04-13', amount: 1_200_00 });
  await insertSettlement(farm, { personId: gopal.id, kind: 'writeOff', date: '2026-04-13', amount: 800_00 });
  for (const { id } of [ramesh, sita])
    await insertAttendance(farm, id, { start: '2026-04-13', end: '2026-04-18' });
  const secondWeek = await insertPaidRun(farm, { start: '2026-04-13', end: '2026-04-19' });

  await insertAdvance(farm, { personId: sita.id, kind: 'overpayment', date: '2026-04-20', amount: 450_00 });
  for (const { id } of [ramesh, sita])
    await insertAttendance(farm, id, { start: '2026-04-20', end: '2026-04-25' });
  const thirdWeek = await insertPaidRun(farm, { start: '2026-04-20', end: '2026-04-26' });

  const line = thirdWeek.lines.find(({ personId }) => personId === ramesh.id);
  unwrapResult(await voidLabourTransaction(farm, line!.transactionId!));
  const payment = { payrollLineId: line!.id!, date: '2026-04-27', accountId: farm.getId('Bank') };
  unwrapResult(await payLineAgain(farm, payment));

  return { ramesh, sita, gopal, firstWeek, secondWeek, thirdWeek };
}

/** `createAprilFarm` with April's labour. Each week is the run's details at the time that it was paid. */
export async function createAprilFarmWithLabour() {
  const farm = await createAprilFarm();
  return { ...farm, ...(await recordAprilLabour(farm)) };
}
