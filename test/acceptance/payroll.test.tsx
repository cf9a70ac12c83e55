import { screen } from '@testing-library/react-native';

import { getSystemCategory } from '@/core/masters/system-categories';
import { pressControl } from '@test/support/editor-steps';
import { pickDate } from '@test/support/fake-date-picker';
import { insertAttendance, insertWorker } from '@test/support/labour-factories';
import { insertAdvance } from '@test/support/payroll-factories';
import { renderApp } from '@test/support/render-app';
import { createTestContext } from '@test/support/test-context';

test('check 7: pays a net of 3,580.00 from a gross of 4,580.00 as one Wages expense', async () => {
  const context = await createTestContext({ openingBalance: 10_000_00 });
  const { id: personId } = await insertWorker(context, {
    name: 'Ramesh',
    dailyWage: 400_00,
    overtimeRate: 60_00,
  });
  await insertAttendance(context, personId, { start: '2026-04-01', end: '2026-04-09' });
  await insertAttendance(context, personId, '2026-04-10', { overtimeMinutes: 180 });
  await insertAttendance(context, personId, { start: '2026-04-11', end: '2026-04-12' }, { status: 'half' });
  await insertAdvance(context, { personId, date: '2026-04-05', amount: 1_000_00 });
  const { user } = await renderApp(context, { url: '/labour?segment=payroll' });

  await pressControl(user, 'New payroll');
  await pressControl(user, /^Last day:/);
  await pickDate('2026-04-12');
  await pressControl(user, 'Work out pay');

  const line = await screen.findByRole('button', { name: /Ramesh/ });
  expect(line).toHaveTextContent(/11 days · 3 h overtime₹4,580 − ₹1,000 advance₹3,580\.00/);
  expect(screen.getByText('₹4,580.00')).toBeOnTheScreen();

  await pressControl(user, 'Finalise');
  await pressControl(user, 'Pay ₹3,580 from Cash');
  await screen.findByText('Money needed');
  await pressControl(user, 'Pay ₹3,580');

  expect(await screen.findByText('Paid on 30 Apr 2026')).toBeOnTheScreen();
  const wages = await getSystemCategory(context, 'wages');
  const payments = context.database.selectFrom('transactions').selectAll().where('categoryId', '=', wages.id);
  expect(await payments.execute()).toMatchObject([{ type: 'expense', amount: 3_580_00, personId }]);
});
