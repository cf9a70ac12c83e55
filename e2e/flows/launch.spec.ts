import { expect } from '@playwright/test';

import { test } from '../support/app-fixture';

test('keeps the sample farm after a reload', async ({ app, page }) => {
  await app.open('/', { sample: 'farm' });
  await page.evaluate(() => sessionStorage.removeItem('sample'));

  await app.open('/');

  await expect(app.getText('Green Valley Farm')).toBeVisible();
});
