import { expect } from '@playwright/test';

import { test } from '../support/app-fixture';

test('goes from attendance to a paid run', async ({ app }) => {
  // On a Sunday, this week's draft can be finalised.
  await app.open('/labour', { sample: 'farm', startTime: '2026-04-26T17:00' });
  await app.press('Mark all present');
  await app.press('Save day');
  await expect(app.getText('Attendance saved for 26 Apr')).toBeVisible();

  await app.press('Payroll', 'tab');
  await app.press(/^20 – 26 April/);
  await app.press(/Kavita Salve.*Set wage/);
  await app.fill(app.t('wages.dailyWage'), '350');
  await app.press('Save');
  await expect(app.getControl(/Kavita Salve/)).toContainText('1 day₹350.00');

  await app.press('Finalise');
  await app.answerConfirmation(true);
  await app.press(/^Pay .* from Cash$/);
  await expect(app.getText('Money needed')).toBeVisible();
  await app.press(/^Pay ₹[\d,.]+$/);
  await expect(app.getText('Paid on 26 Apr 2026')).toBeVisible();

  await app.press(/Kavita Salve/);
  await app.press(/See payment/);
  await expect(app.getText('Payroll for 20 – 26 April')).toBeVisible();
  await expect(app.getText(/₹350\.00/)).toBeVisible();
});
