import { getBackupStatus, setLastBackupTime } from '@/core/backup/backup-status';
import { getWeekday } from '@/core/common/calendar-date';
import { DEFAULT_CURRENCY } from '@/core/common/currency';
import { listDates } from '@/core/common/date-range';
import { parseDateCell } from '@/core/import/table/date-cell';
import { createTransaction } from '@/core/ledger/transaction-commands';
import { createFormatter } from '@/i18n/formatter';
import { insertCategory } from '@test/support/factories';
import { createMemoryStorage } from '@test/support/fake-lock-context';
import { createTestContext } from '@test/support/test-context';
import { APRIL_OFFSET_MINUTES_BY_TIME_ZONE, describeInTimeZones } from '@test/support/time-zones';

const formatter = createFormatter('en', DEFAULT_CURRENCY);

describeInTimeZones((timeZone) => {
  test('runs with the offset of the time zone', () => {
    expect(new Date('2026-04-01T12:00').getTimezoneOffset()).toBe(
      APRIL_OFFSET_MINUTES_BY_TIME_ZONE[timeZone],
    );
  });

  test.each([
    ['2026-03-31T23:59', false],
    ['2026-04-01T00:00', true],
  ])('at %s, an entry dated 2 April gives ok: %s', async (localTime, ok) => {
    const context = await createTestContext();
    const { id: categoryId } = await insertCategory(context);
    const input = {
      type: 'expense',
      date: '2026-04-02',
      amount: 1_00,
      accountId: context.cash.id,
      categoryId,
    };

    context.clock.setTime(localTime);

    expect(await createTransaction(context, input)).toMatchObject({ ok });
  });

  test('counts a backup from before midnight as one day old', async () => {
    const context = { ...(await createTestContext()), preferenceStorage: createMemoryStorage() };
    await setLastBackupTime(context, new Date('2026-04-30T23:59').toISOString());

    context.clock.setTime('2026-05-01T00:00');

    expect(await getBackupStatus(context)).toMatchObject({ ageDayCount: 1 });
  });

  test.each([
    ['2026-03-07', '2026-03-08', '2026-03-09'],
    ['2026-10-31', '2026-11-01', '2026-11-02'],
  ])('lists each date once across the daylight saving change after %s', (start, changeDate, end) => {
    expect(listDates({ start, end })).toEqual([start, changeDate, end]);
  });

  test('finds the weekday of a date', () => {
    expect(getWeekday('2026-04-01')).toBe(3);
  });

  test.each(['01/04/2026', '2026-04-01 00:00:00', '2026-04-01T00:00:00.000Z', '1 Apr 2026 23:59'])(
    'imports %s as its written date',
    (text) => {
      expect(parseDateCell(text, 'dayFirst')).toEqual({ ok: true, value: '2026-04-01' });
    },
  );

  test('formats a date as its own day', () => {
    expect(formatter.formatDayLabel('2026-04-01', '2026-04-30')).toBe('Wed, 1 Apr');
  });

  test('formats a timestamp in local time', () => {
    const timestamp = new Date('2026-04-01T00:05').toISOString();

    expect(formatter.formatTimestamp(timestamp)).toBe('1 Apr 2026, 12:05 AM');
  });
});
