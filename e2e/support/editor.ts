import type { AppDriver } from './app-fixture';

/** Presses the keypad key of each character of `amount`. */
export async function typeAmount(app: AppDriver, amount: string) {
  for (const character of amount)
    await app.press(character === '.' ? app.t('common.decimalPoint') : character);
}
