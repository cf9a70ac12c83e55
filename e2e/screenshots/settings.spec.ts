import { test } from '../support/app-fixture';

test('settings', async ({ app }) => {
  const pressRow = (title: string) => app.press(new RegExp(`^${title}`));
  await app.open('/settings', { sample: 'stress' });
  await app.capture('settings');
  await app.getText(app.t('settings.privacy')).scrollIntoViewIfNeeded();
  await app.capture('settings-end');

  await pressRow(app.t('settings.lockTimeout.title'));
  await app.capture('settings-lock-timeout');
  await app.press(app.t('common.close'));

  await pressRow(app.t('common.organisation.currency'));
  await app.press(/^USD/, 'radio');
  await app.capture('settings-currency-confirmation');
  await app.answerConfirmation(false);

  await pressRow(app.t('settings.organisation.title'));
  await app.capture('settings-farm-details');
  await app.press(app.t('common.close'));

  await pressRow(app.t('settings.overtime.title'));
  await app.capture('settings-overtime');
  await app.fill(app.t('settings.overtime.multiplier'), '0.5');
  await app.press(app.t('common.save'));
  await app.capture('settings-overtime-error');
});
