import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { setPin } from '@/core/lock/set-pin';
import { resolveUnlockMethods } from '@/core/lock/unlock-methods';
import { verifySecret } from '@/core/lock/verify-secret';
import { backgroundApp } from '@test/support/app-state';
import { pressAndroidBack } from '@test/support/back-press';
import { createFakeServices } from '@test/support/fake-services';
import { choosePin, createServicesWithPin, enterDigits, PIN, pressButton } from '@test/support/lock-steps';
import { renderApp } from '@test/support/render-app';
import { createEmptyContext, createTestContext } from '@test/support/test-context';

import { useConcealedDialogs } from './use-concealed-dialogs';

const NEW_PIN = '705164';
const UNLOCKED_TEXT = 'Overtime rules';

async function launchWithPin(authenticationResult = 'not-enrolled') {
  const context = await createTestContext();
  const services = createFakeServices(context);
  services.authenticator.result = authenticationResult;
  const recoveryCode = await setPin(services, PIN);
  await renderApp(context, { services, url: '/settings' });
  return { services, recoveryCode };
}

describe('the PIN', () => {
  test('is required at launch on a phone with no lock', async () => {
    const context = await createTestContext();
    const services = createFakeServices(context);
    services.authenticator.result = 'not-enrolled';
    await renderApp(context, { services, url: '/settings' });
    await screen.findByText(/This phone has no screen lock/);

    await pressButton('Set a PIN');
    const recoveryCode = await choosePin(PIN);

    expect(await screen.findByText(UNLOCKED_TEXT)).toBeVisible();
    expect(await verifySecret(services, 'recoveryCode', recoveryCode)).toBe(true);
  });

  test('cannot be skipped at the end of first run on a phone with no lock', async () => {
    const context = await createEmptyContext();
    const services = createFakeServices(context);
    services.authenticator.result = 'not-enrolled';
    await renderApp(context, { services });
    await pressButton('Get started');
    await fireEvent.changeText(await screen.findByLabelText('Farm name'), 'Green Valley Farm');
    await pressButton('Continue');
    await screen.findByText('Choose categories');
    await pressButton('Continue');
    await pressButton('Add Cash');

    await pressButton('Finish setup');

    const startButton = await screen.findByRole('button', { name: 'Set a PIN' });
    expect(screen.getAllByRole('button')).toEqual([startButton]);
  });

  test('unlocks after a failed prompt', async () => {
    await launchWithPin('failure');

    await enterDigits(PIN);

    expect(await screen.findByText(UNLOCKED_TEXT)).toBeVisible();
  });

  test('shows the remaining attempts when it is wrong', async () => {
    await launchWithPin();

    await enterDigits('000000111111');

    expect(await screen.findByText('Wrong PIN. 3 tries left.')).toBeVisible();
  });

  test('announces a wrong entry to screen readers', async () => {
    await launchWithPin();

    await enterDigits('000000');

    await screen.findByText('Wrong PIN. 4 tries left.');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Wrong PIN. 4 tries left.');
  });

  test('is accepted again when the countdown ends', async () => {
    const { services } = await launchWithPin();
    await enterDigits('0'.repeat(30));
    await screen.findByText(/Try again in 60 seconds/);

    services.clock.advanceTime(60_000);
    await screen.findByRole('button', { name: '1', disabled: false });
    await enterDigits(PIN);

    expect(await screen.findByText(UNLOCKED_TEXT)).toBeVisible();
  });

  test('is reset with the recovery code', async () => {
    const { services, recoveryCode } = await launchWithPin();

    await pressButton('Forgot PIN?');
    await enterDigits(recoveryCode);
    await choosePin(NEW_PIN);

    expect(await screen.findByText(UNLOCKED_TEXT)).toBeVisible();
    expect(await verifySecret(services, 'pin', NEW_PIN)).toBe(true);
  });

  test('is asked again when the timeout passes during a reset', async () => {
    const { services, recoveryCode } = await launchWithPin();
    await pressButton('Forgot PIN?');
    await enterDigits(recoveryCode);
    await screen.findByText('Choose a 6-digit PIN');

    await backgroundApp(services.clock, 6);

    expect(await screen.findByText('Enter your PIN')).toBeVisible();
  });

  test('is changed in Settings only after the current one is entered', async () => {
    const { services } = await launchWithPin();
    await enterDigits(PIN);

    await pressButton(/App PIN/);
    await screen.findByText('Enter your PIN');
    await enterDigits(PIN);
    await choosePin(NEW_PIN);

    expect(await screen.findByText('PIN saved')).toBeVisible();
    expect(await verifySecret(services, 'pin', NEW_PIN)).toBe(true);
  });

  test('keeps its new recovery code on screen after Back', async () => {
    await launchWithPin('success');
    await pressButton(/App PIN/);
    await screen.findByText('Choose a 6-digit PIN');
    await enterDigits(NEW_PIN + NEW_PIN);
    await screen.findByLabelText(/^Recovery code:/);

    await pressAndroidBack();

    expect(screen.getByLabelText(/^Recovery code:/)).toBeVisible();
  });

  test('stays unchanged when the two new entries differ', async () => {
    const { services } = await launchWithPin('success');
    await pressButton(/App PIN/);
    await screen.findByText('Choose a 6-digit PIN');

    await enterDigits(`${NEW_PIN}000000`);

    expect(await screen.findByText(/did not match/)).toBeVisible();
    expect(await verifySecret(services, 'pin', PIN)).toBe(true);
  });

  test('is removed in Settings on a phone with its own lock', async () => {
    await launchWithPin('success');

    await pressButton(/Remove the PIN/);

    expect(await screen.findByText('Off. Tap to set one.')).toBeVisible();
  });

  test('of an earlier install is cleared before first run', async () => {
    const context = await createEmptyContext();
    const { services } = await createServicesWithPin(context);

    await renderApp(context, { services });

    await screen.findAllByRole('button');
    expect((await resolveUnlockMethods(services)).hasPin).toBe(false);
  });
});

test('stays locked, with a retry, when secure storage cannot be read', async () => {
  const context = await createTestContext();
  const services = createFakeServices(context);
  services.secureStorage.getItem = () => Promise.reject(new Error('keystore unavailable'));

  await renderApp(context, { services });

  expect(await screen.findByText(/Could not check the lock/)).toBeVisible();
  expect(screen.getAllByRole('button')).toEqual([screen.getByRole('button', { name: 'Try again' })]);
});

test('opens a confirmation that was requested while locked only after the unlock', async () => {
  const services = createFakeServices(await createTestContext());
  const { result, rerender } = await renderHook((isHidden) => useConcealedDialogs(services, isHidden), {
    initialProps: true,
  });

  await act(async () => void result.current.guardedServices.confirm({ title: 'Was it saved?' }));
  expect(services.confirm).not.toHaveBeenCalled();

  await rerender(false);
  expect(services.confirm).toHaveBeenCalledTimes(1);
});
