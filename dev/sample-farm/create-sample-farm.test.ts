import { createEmptyContext } from '@test/support/test-context';

import { createSampleFarm } from './create-sample-farm';

test.each([
  ['2026-04-28', false],
  ['2026-04-28', true],
  ['2027-01-01', false],
  ['2028-02-29', false],
])('creates a ledger with duplicates and a void record on %s (isStress: %s)', async (today, isStress) => {
  const context = await createEmptyContext();
  context.clock.setTime(`${today}T10:00`);

  await createSampleFarm(context, { isStress });

  const transactions = await context.database.selectFrom('transactions').selectAll().execute();
  expect(transactions.length).toBeGreaterThan(150);
  expect(transactions.map(({ duplicateFlag }) => duplicateFlag)).toContain('suspected');
  expect(transactions.map(({ status }) => status)).toContain('void');
});
