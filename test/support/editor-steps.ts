import { screen, type UserEventInstance } from '@testing-library/react-native';

export async function pressControl(user: UserEventInstance, name: string | RegExp, role = 'button') {
  await user.press(await screen.findByRole(role, { name }));
}

/** Presses the keypad key of each digit of `digits`. */
export async function typeAmount(user: UserEventInstance, digits: string) {
  for (const digit of digits) await pressControl(user, digit);
}

/** Opens the picker field `label` and selects `name`. */
export async function pickMaster(user: UserEventInstance, label: string, name: string) {
  await pressControl(user, new RegExp(`^${label}:`));
  await pressControl(user, new RegExp(name), 'radio');
}
