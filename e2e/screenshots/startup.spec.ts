import { test } from '../support/app-fixture';

test('database that cannot be opened', async ({ app, context }) => {
  // In a browser, the first tab holds an exclusive lock on the database file.
  const otherTab = await context.newPage();
  await otherTab.goto('/');
  await otherTab.getByRole('button').first().waitFor();

  await app.open('/');
  await app.getText(app.t('shell.cannotOpen.title')).waitFor();
  await app.capture('startup-cannot-open');
});

test('render error', async ({ app }) => {
  // History throws while it renders, because `filter` is not JSON.
  await app.open('/transactions?filter=invalid', { sample: 'farm' });
  await app.getText(app.t('shell.unexpected.title')).waitFor();
  await app.capture('startup-unexpected-error');
});
