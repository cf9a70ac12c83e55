import type { AppDriver } from './app-fixture';

/** From the welcome screen to the Dashboard of a farm that has one empty cash account. */
export async function createEmptyFarm(app: AppDriver) {
  const { t } = app;
  await app.press(t('firstRun.welcome.start'));
  await app.fill(t('firstRun.farm.name'), 'Green Valley Farm');
  await app.press(t('common.continue'));
  await app.press(t('common.continue'));
  await app.press(t('firstRun.accounts.add', { name: t('firstRun.accounts.suggestions.cash.name') }));
  await app.press(t('firstRun.finish'));
  await app.press(t('common.notNow'));
}
