import { insertExpense } from '@test/support/factories';
import { createMemoryStorage } from '@test/support/fake-lock-context';
import { createTestContext } from '@test/support/test-context';

import { getBackupStatus, hasChangedSinceBackup, setLastBackupTime } from './backup-status';

const SEVEN_DAYS = 7 * 86_400_000;

async function createBackupContext() {
  return { ...(await createTestContext()), preferenceStorage: createMemoryStorage() };
}

test.each([
  [SEVEN_DAYS, false],
  [SEVEN_DAYS + 1, true],
])('%i ms after a backup, isOverdue is %s', async (milliseconds, isOverdue) => {
  const context = await createBackupContext();
  await setLastBackupTime(context, context.clock.now().toISOString());

  context.clock.advanceTime(milliseconds);

  expect(await getBackupStatus(context)).toMatchObject({ ageDayCount: 7, isOverdue });
});

test.each([
  [SEVEN_DAYS, false],
  [SEVEN_DAYS + 1, true],
])(
  '%i ms after first run, with a transaction and no backup, isOverdue is %s',
  async (milliseconds, isOverdue) => {
    const context = await createBackupContext();
    await insertExpense(context);

    context.clock.advanceTime(milliseconds);

    expect(await getBackupStatus(context)).toEqual({ lastBackupAt: null, ageDayCount: null, isOverdue });
  },
);

test('is not overdue with no entries and no backup', async () => {
  const context = await createBackupContext();

  context.clock.advanceTime(2 * SEVEN_DAYS);

  expect((await getBackupStatus(context)).isOverdue).toBe(false);
});

test('is overdue when the last backup is dated in the future', async () => {
  const context = await createBackupContext();

  await setLastBackupTime(context, '2030-01-01T00:00:00.000Z');

  expect((await getBackupStatus(context)).isOverdue).toBe(true);
});

test.each([
  [-1, true],
  [1, false],
])(
  'with a backup %i ms after a record was saved, hasChangedSinceBackup is %s',
  async (milliseconds, expected) => {
    const context = await createBackupContext();
    const { id } = await insertExpense(context);

    await setLastBackupTime(context, new Date(context.clock.now().getTime() + milliseconds).toISOString());

    expect(await hasChangedSinceBackup(context, id)).toBe(expected);
  },
);
