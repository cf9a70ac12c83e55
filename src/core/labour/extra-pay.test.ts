import { listAuditEntries } from '@/core/common/audit';
import { unwrapResult } from '@/core/common/result';
import { insertCostCentre, insertPerson, insertZone } from '@test/support/factories';
import { insertExtraPay, insertWorker } from '@test/support/labour-factories';
import { insertFinalisedRun } from '@test/support/payroll-factories';
import { createTestContext } from '@test/support/test-context';

import { restoreExtraPay, saveExtraPay, voidExtraPay } from './extra-pay';
import { listExtraPayViews, sumActiveExtraPay } from './extra-pay-views';

const week = { start: '2026-04-20', end: '2026-04-26' };
const piecework = { kind: 'piecework', quantityThousandths: 120_000, unit: 'kg', unitRate: 5_00 };

async function createWorker() {
  const context = await createTestContext();
  return { context, personId: (await insertWorker(context)).id };
}

test('pays 600 for 120 kg at 5', async () => {
  const { context, personId } = await createWorker();

  expect(await insertExtraPay(context, { personId, ...piecework })).toMatchObject({ amount: 600_00 });
});

test('drops the quantity when piece work becomes a bonus', async () => {
  const { context, personId } = await createWorker();
  const record = await insertExtraPay(context, { personId, ...piecework });

  const bonus = unwrapResult(await saveExtraPay(context, { ...record, kind: 'bonus' }));

  expect(bonus).toMatchObject({ id: record.id, quantityThousandths: null, unit: null, unitRate: null });
});

test('defaults to the zone of the worker and its current cost centre', async () => {
  const context = await createTestContext();
  const crop = await insertCostCentre(context);
  const zone = await insertZone(context, { currentCostCentreId: crop.id });
  const worker = await insertWorker(context, { zoneId: zone.id });

  const record = await insertExtraPay(context, { personId: worker.id });

  expect(record).toMatchObject({ zoneId: zone.id, costCentreId: crop.id });
});

test.each([
  [{ reason: ' ' }, 'required'],
  [{ amount: 0 }, 'amountNotPositive'],
  [{ date: '2026-05-02' }, 'dateInFuture'],
  [{ ...piecework, unitRate: null }, 'required'],
  [{ ...piecework, quantityThousandths: 1, unitRate: 1 }, 'amountNotPositive'],
  [{ ...piecework, unitRate: 1e12 }, 'amountTooLarge'],
])('rejects %j with %s', async (changes, code) => {
  const { context, personId } = await createWorker();
  const input = { personId, date: week.start, kind: 'bonus', amount: 100_00, reason: 'Diwali', ...changes };

  expect(await saveExtraPay(context, input)).toMatchObject({ errors: [{ code }] });
});

test('rejects a person who is not a worker', async () => {
  const context = await createTestContext();
  const supplier = await insertPerson(context);

  await expect(insertExtraPay(context, { personId: supplier.id })).rejects.toThrow('notWorker');
});

test('leaves a void record out of the total', async () => {
  const { context, personId } = await createWorker();
  await insertExtraPay(context, { personId, date: week.start, amount: 200_00 });
  const record = await insertExtraPay(context, { personId, date: week.end });

  await voidExtraPay(context, record.id);

  expect(sumActiveExtraPay(await listExtraPayViews(context, { range: week }))).toBe(200_00);
});

test('audits voiding and restoring', async () => {
  const { context, personId } = await createWorker();
  const { id } = await insertExtraPay(context, { personId });

  await voidExtraPay(context, id);
  await restoreExtraPay(context, id);

  expect((await listAuditEntries(context, id)).map(({ action }) => action)).toEqual([
    'restore',
    'void',
    'create',
  ]);
});

test.each([
  ['adding to', ({ context, inside }) => saveExtraPay(context, { ...inside, id: undefined })],
  ['moving out of', ({ context, inside }) => saveExtraPay(context, { ...inside, date: '2026-04-27' })],
  ['moving into', ({ context, outside }) => saveExtraPay(context, { ...outside, date: week.end })],
  ['voiding in', ({ context, inside }) => voidExtraPay(context, inside.id)],
  ['restoring in', ({ context, voided }) => restoreExtraPay(context, voided.id)],
])('rejects %s a finalised period', async (_name, runCommand) => {
  const { context, personId } = await createWorker();
  const inside = await insertExtraPay(context, { personId, date: week.start });
  const outside = await insertExtraPay(context, { personId, date: '2026-04-27' });
  const voided = await insertExtraPay(context, { personId, date: week.start });
  unwrapResult(await voidExtraPay(context, voided.id));
  await insertFinalisedRun(context, week);

  const result = await runCommand({ context, inside, outside, voided });

  expect(result).toMatchObject({ errors: [{ code: 'dateFinalised' }] });
});
