import { expect } from '@playwright/test';

import { test } from '../support/app-fixture';
import { backgroundApp, createPin, enterDigits, PIN } from '../support/lock-steps';

test('keeps a half-typed form behind the lock, and asks for the PIN again after a reload', async ({
  app,
  page,
}) => {
  await app.open('/settings/organisation/edit', { sample: 'farm', authentication: 'not-enrolled' });
  await createPin(app);
  await app.fill('Address', 'Survey no. 4');

  await backgroundApp(app, 6);
  await expect(app.getText('Enter your PIN')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await enterDigits(app, PIN);
  await expect(page.getByRole('textbox', { name: 'Address' })).toHaveValue('Survey no. 4');

  await app.press('Save');
  await expect(app.getText('Saved')).toBeVisible();
  await page.evaluate(() => sessionStorage.removeItem('sample'));
  await app.open('/settings/organisation/edit');
  await enterDigits(app, PIN);
  await expect(page.getByRole('textbox', { name: 'Address' })).toHaveValue('Survey no. 4');
});
