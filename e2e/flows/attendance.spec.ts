import { expect } from '@playwright/test';

import { test } from '../support/app-fixture';

test('saves the attendance of the whole crew in three taps', async ({ app, page }) => {
  await app.open('/', { sample: 'farm' });
  let tapCount = 0;
  await page.exposeFunction('countTap', () => (tapCount += 1));
  await page.evaluate("document.addEventListener('pointerdown', () => countTap(), true)");

  await app.press('Labour', 'tab');
  await app.press('Mark all present');
  await app.press('Save day');

  await expect(app.getText('Attendance saved for 28 Apr')).toBeVisible();
  expect(tapCount).toBe(3);
  await app.open('/labour');
  await expect(app.getText('10 of 10 marked')).toBeVisible();
});
