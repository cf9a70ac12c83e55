import { fireEvent, screen } from '@testing-library/react-native';

import { setPin } from '@/core/lock/set-pin';

import { createFakeServices } from './fake-services';
import type { TestContext } from './test-context';

export const PIN = '482913';

/** A phone with no lock of its own, on which `PIN` is set. */
export async function createServicesWithPin(context: TestContext) {
  const services = createFakeServices(context);
  services.authenticator.result = 'not-enrolled';
  const recoveryCode = await setPin(services, PIN);
  return { services, recoveryCode };
}

export async function enterDigits(digits: string) {
  for (const digit of digits) await fireEvent.press(await screen.findByLabelText(digit));
}

export async function pressButton(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

/** From the first PIN entry to the end of the set-up. Returns the recovery code that was shown. */
export async function choosePin(pin: string) {
  await screen.findByText('Choose a 6-digit PIN');
  await enterDigits(pin + pin);
  const label: string = (await screen.findByLabelText(/^Recovery code:/)).props['aria-label'];
  await pressButton('I have written it down');
  return label.replace(/\D/g, '');
}
