import type { AppDriver } from './app-fixture';

/** Sets up Cash at 50,000 and Bank at 2,00,000 on 1 April 2026, in English. */
export async function completeFirstRun(app: AppDriver) {
  await app.press('Get started');
  await app.fill('Farm name', 'Green Valley Farm');
  await app.press('Continue');
  await app.press('Continue');
  for (const [suggestion, name, balance] of [
    ['Add Cash', 'Cash', '50000'],
    ['Add Bank account', 'Bank', '200000'],
  ]) {
    await app.press(suggestion);
    await app.fill('Name', name);
    await app.fill('Opening balance', balance);
    await app.press(/^Opening date:/);
    await app.pickDate('2026-04-01');
  }
  await app.press('Finish setup');
  await app.press('Not now');
}
