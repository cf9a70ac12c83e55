import { backgroundApp, setAppState } from '@test/support/app-state';
import { pressControl, typeAmount } from '@test/support/editor-steps';
import { insertCategory } from '@test/support/factories';
import { createFakeServices } from '@test/support/fake-services';
import { createServicesWithPin, enterDigits, PIN, pressButton } from '@test/support/lock-steps';
import { takeNetworkCalls } from '@test/support/network-guard';
import { navigateTo, renderApp } from '@test/support/render-app';
import { createTestContext } from '@test/support/test-context';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { Linking as AndroidLinking, Platform } from 'react-native';

const FARM_NAME = 'Green Valley Farm';
const LOCKED_TITLE = 'Your books are locked';
const LOCK_SCREEN_TEXTS = [
  LOCKED_TITLE,
  'Unlock with this phone’s fingerprint, face or screen lock.',
  'Unlock',
];

/** Unlocks at launch; each later prompt is cancelled until `unlockApp`. */
async function launchUnlocked(url?: string) {
  const context = await createTestContext();
  const { services } = await renderApp(context, { url });
  await screen.findAllByRole('heading');
  services.authenticator.result = 'failure';
  return services;
}

async function unlockApp(services) {
  services.authenticator.result = 'success';
  await pressButton('Unlock');
}

function setLaunchUrl(url: string) {
  if (Platform.OS === 'ios') jest.mocked(Linking.getLinkingURL).mockReturnValueOnce(url);
  else jest.mocked(AndroidLinking.getInitialURL).mockResolvedValueOnce(url);
}

/** Queries skip what is hidden from the accessibility tree. */
function listExposedTexts() {
  return screen.queryAllByText(/./).map(({ props }) => props.children);
}

async function expectOnlyLockScreen() {
  await screen.findByText(LOCKED_TITLE);
  expect(listExposedTexts()).toEqual(LOCK_SCREEN_TEXTS);
  expect(screen.queryAllByDisplayValue(/./)).toEqual([]);
}

/** A native modal has its own view hierarchy, so it must hide its content without relying on its ancestors. */
function isHiddenWithin(element, containerType: string) {
  for (let node = element; node.type !== containerType; node = node.parent) {
    if (node.props['aria-hidden'] && node.props.style?.opacity === 0) return true;
  }
  return false;
}

describe('check 11: lock on return', () => {
  test('hides the data after 6 minutes in the background until authentication succeeds', async () => {
    const services = await launchUnlocked();
    await screen.findByText(FARM_NAME);

    await backgroundApp(services.clock, 6);

    await expectOnlyLockScreen();
    await unlockApp(services);
    expect(await screen.findByText(FARM_NAME)).toBeVisible();
  });
});

describe('check 12: no network needed', () => {
  afterEach(() => onlineManager.setOnline(true));

  // Every other screen test runs under the same network guard.
  test('records an expense and shows it in History and a report while offline', async () => {
    onlineManager.setOnline(false);
    const context = await createTestContext({ openingBalance: 5_000_00 });
    await insertCategory(context, { name: 'Fuel' });
    const { user } = await renderApp(context);

    await pressControl(user, 'Add');
    await typeAmount(user, '1200');
    await pressControl(user, 'Fuel', 'radio');
    await pressControl(user, 'Save expense');
    await pressControl(user, 'History', 'tab');
    await screen.findByRole('button', { name: /^Fuel.*₹1,200.00/ });
    await pressControl(user, 'Reports', 'tab');
    await pressControl(user, /^Income and expense/);

    expect(await screen.findByRole('button', { name: /^Fuel ?₹1,200.00/ })).toBeVisible();
    expect(takeNetworkCalls()).toEqual([]);
  });
});

describe('while locked', () => {
  test('mounts no screen after a cancelled prompt at launch, and offers no PIN', async () => {
    const context = await createTestContext();
    const services = createFakeServices(context);
    services.authenticator.result = 'failure';

    await renderApp(context, { services });

    await expectOnlyLockScreen();
    expect(screen.queryByText(FARM_NAME, { includeHiddenElements: true })).toBeNull();
  });

  test('shows nothing for a deep link at launch, and opens the Dashboard on unlock', async () => {
    setLaunchUrl('farmfinance://settings');
    const context = await createTestContext();
    const services = createFakeServices(context);
    services.authenticator.result = 'failure';
    await renderApp(context, { services });
    await expectOnlyLockScreen();

    await unlockApp(services);

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  });

  test('ignores a deep link to the running app', async () => {
    const services = await launchUnlocked();
    await backgroundApp(services.clock, 6);
    const [, handleUrl] = jest.mocked(Linking.addEventListener).mock.lastCall;

    await act(async () => handleUrl({ url: 'farmfinance://settings' }));

    await expectOnlyLockScreen();
    await unlockApp(services);
    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  });

  test('hides a screen that opens behind the lock', async () => {
    const services = await launchUnlocked('/manage');
    await backgroundApp(services.clock, 6);

    await navigateTo('/settings');

    await screen.findByText('Overtime rules', { includeHiddenElements: true });
    await expectOnlyLockScreen();
  });

  test('stays locked after Back', async () => {
    const services = await launchUnlocked('/settings');
    await backgroundApp(services.clock, 6);
    await screen.findByText(LOCKED_TITLE);

    // Android sends Back to the topmost modal; iOS has only the screens' own Back buttons and gestures.
    const backButton = screen.getByLabelText('Back', { includeHiddenElements: true });
    const topModal = screen.container.queryAll(({ type }) => type === 'Modal').at(-1);
    await (Platform.OS === 'android' ? fireEvent(topModal, 'requestClose') : fireEvent.press(backButton));

    await expectOnlyLockScreen();
    await unlockApp(services);
    expect(await screen.findByText('Overtime rules')).toBeVisible();
  });

  test('hides a modal editor and keeps its half-typed text', async () => {
    const services = await launchUnlocked('/settings/organisation/edit');
    const addressField = await screen.findByLabelText('Address');
    await fireEvent.changeText(addressField, 'Survey no. 4');

    await backgroundApp(services.clock, 6);

    await expectOnlyLockScreen();
    expect(isHiddenWithin(addressField, 'RNSScreenStack')).toBe(true);
    await unlockApp(services);
    expect(await screen.findByDisplayValue('Survey no. 4')).toBeVisible();
  });

  test('hides an open sheet and keeps its search text', async () => {
    const services = await launchUnlocked('/settings');
    await pressButton(/Default account/);
    const searchField = await screen.findByRole('searchbox');
    await fireEvent.changeText(searchField, 'Cas');

    await backgroundApp(services.clock, 6);

    await expectOnlyLockScreen();
    expect(isHiddenWithin(searchField, 'Modal')).toBe(true);
    await unlockApp(services);
    expect(await screen.findByDisplayValue('Cas')).toBeVisible();
  });

  test('hides system dialogs until the unlock', async () => {
    const services = await launchUnlocked('/settings');

    await backgroundApp(services.clock, 6);

    expect(services.screenProtection.setDialogsHidden).toHaveBeenLastCalledWith(true);
    await unlockApp(services);
    expect(services.screenProtection.setDialogsHidden).toHaveBeenLastCalledWith(false);
  });

  test('keeps the 60-second wait over a restart', async () => {
    const context = await createTestContext();
    const { services } = await createServicesWithPin(context);
    await renderApp(context, { services });
    await enterDigits('0'.repeat(5 * PIN.length));
    await screen.findByText(/Try again in 60 seconds/);
    await screen.unmount();
    context.clock.advanceTime(20_000);

    await renderApp(context, { services });

    await screen.findByText(/Try again in 40 seconds/);
    await enterDigits(PIN);
    expect(screen.queryByText(FARM_NAME, { includeHiddenElements: true })).toBeNull();
  });
});

describe('on return to the app', () => {
  test('locks when the clock was set back', async () => {
    const services = await launchUnlocked('/settings');

    await backgroundApp(services.clock, -1);

    await expectOnlyLockScreen();
  });

  test('neither locks nor prompts after 4 minutes in a system screen', async () => {
    const services = await launchUnlocked('/settings');

    await backgroundApp(services.clock, 4);

    expect(await screen.findByText('Overtime rules')).toBeVisible();
    expect(services.authenticator.authenticate).toHaveBeenCalledTimes(1);
  });

  test('does not prompt again when the prompt itself changed the app state', async () => {
    const services = await launchUnlocked('/settings');
    await backgroundApp(services.clock, 6);
    await expectOnlyLockScreen();
    services.authenticator.authenticate.mockClear();

    await setAppState('inactive');
    await backgroundApp(services.clock, 1);

    expect(services.authenticator.authenticate).not.toHaveBeenCalled();
  });
});

test('shows nothing to the app switcher', async () => {
  const services = await launchUnlocked('/settings');

  await setAppState('background');

  expect(services.screenProtection.hideFromAppSwitcher).toHaveBeenCalled();
  expect(listExposedTexts()).toEqual([]);
});
