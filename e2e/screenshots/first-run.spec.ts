import { test } from '../support/app-fixture';

test('first run', async ({ app }) => {
  const { t } = app;
  await app.open();
  await app.capture('first-run-welcome');

  await app.press(t('firstRun.welcome.start'));
  await app.press(t('common.continue'));
  await app.capture('first-run-farm-error');

  await app.fill(t('firstRun.farm.name'), 'Green Valley Farm');
  await app.press(new RegExp(t('common.organisation.currency')));
  await app.capture('first-run-currency');

  await app.press(/INR/, 'radio');
  await app.press(t('common.continue'));
  await app.capture('first-run-categories');

  await app.press(t('common.continue'));
  await app.press(t('firstRun.finish'));
  await app.capture('first-run-accounts-error');

  await app.press(t('firstRun.accounts.add', { name: t('firstRun.accounts.suggestions.cash.name') }));
  await app.fill(t('masters.fields.openingBalance'), '5000');
  await app.capture('first-run-accounts');
});
