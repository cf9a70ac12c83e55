import { screen } from '@testing-library/react-native';

import { pressControl } from '@test/support/editor-steps';
import { pickDate } from '@test/support/fake-date-picker';
import { insertAttendance, insertWorker } from '@test/support/labour-factories';
import { insertFinalisedRun } from '@test/support/payroll-factories';
import { renderApp } from '@test/support/render-app';
import { createTestContext } from '@test/support/test-context';

test('check 8: the attendance of a date in a finalised payroll is read-only', async () => {
  const context = await createTestContext();
  const worker = await insertWorker(context, { name: 'Ramesh' });
  await insertAttendance(context, worker.id, '2026-04-22');
  await insertFinalisedRun(context, { start: '2026-04-20', end: '2026-04-26' });
  const { user } = await renderApp(context, { url: '/labour' });

  await pressControl(user, 'Today, 30 Apr');
  await pickDate('2026-04-22');

  expect(await screen.findByText(/the payroll for 20 – 26 April is finalised/)).toBeOnTheScreen();
  expect(screen.getAllByRole('radio', { disabled: true })).toHaveLength(4);
  await user.press(screen.getByRole('radio', { name: 'Ramesh: Absent' }));
  expect(screen.getByRole('radio', { name: 'Ramesh: Present' })).toBeChecked();
  expect(screen.queryByRole('button', { name: /Overtime|Mark all present|Save day/ })).toBeNull();
});
