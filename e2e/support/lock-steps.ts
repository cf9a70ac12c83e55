import type { AppDriver } from './app-fixture';

export const PIN = '482913';

export async function enterDigits(app: AppDriver, digits: string) {
  for (const digit of digits) await app.press(digit);
}

/** From the explanation of the PIN to the unlocked app. */
export async function createPin(app: AppDriver) {
  await app.press(app.t('lock.setup.start'));
  await enterDigits(app, PIN + PIN);
  await app.press(app.t('lock.setup.recoveryDone'));
}

/** react-native-web derives `AppState` from the visibility of the page. */
export async function backgroundApp({ page }: AppDriver, minutes: number) {
  const setVisibility = (visibilityState: DocumentVisibilityState) =>
    page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { configurable: true, value });
      document.dispatchEvent(new Event('visibilitychange'));
    }, visibilityState);

  await setVisibility('hidden');
  await page.clock.setSystemTime((await page.evaluate(() => Date.now())) + minutes * 60_000);
  await setVisibility('visible');
}
