import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Alert, Platform } from 'react-native';

import { LocaleProvider } from '@/ui/locale';
import { ToastProvider } from '@/ui/toast';

import { showConfirmationAlert } from './confirm';
import { NativeDatePicker } from './date-picker';
import { deviceScreenProtection } from './screen-protection';

jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(async () => {}),
  preventScreenCaptureAsync: jest.fn(async () => {}),
}));
jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = require('react-native');
  return {
    __esModule: true,
    default: (props) => <View testID="calendar" {...props} />,
    DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(async () => true) },
  };
});

test.each([
  ['the confirm button', (buttons) => buttons.find(({ text }) => text === 'Void').onPress(), true],
  ['the cancel button', (buttons) => buttons.find(({ text }) => text === 'Keep').onPress(), false],
  ['a dismissal', (_buttons, options) => options.onDismiss(), false],
])('resolves a confirmation after %s', async (_name, answer, expected) => {
  jest
    .spyOn(Alert, 'alert')
    .mockImplementation((_title, _message, buttons, options) => answer(buttons, options));

  const isConfirmed = await showConfirmationAlert({
    title: 'Void?',
    confirmLabel: 'Void',
    cancelLabel: 'Keep',
  });

  expect(isConfirmed).toBe(expected);
});

test('returns the local date of the instant that the date picker reports', async () => {
  const onConfirm = jest.fn();
  await render(
    <LocaleProvider>
      <ToastProvider>
        <NativeDatePicker title="Date" value="2026-04-28" onConfirm={onConfirm} onCancel={jest.fn()} />
      </ToastProvider>
    </LocaleProvider>,
  );
  const earlyMorning = new Date(2026, 3, 1, 0, 30);

  if (Platform.OS === 'ios') {
    await fireEvent(screen.getByTestId('calendar'), 'valueChange', {}, earlyMorning);
    await fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  } else {
    jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0].onValueChange({}, earlyMorning);
  }

  expect(onConfirm.mock.calls).toEqual([['2026-04-01']]);
});

test('protects the app switcher again for a recreated root view', async () => {
  await deviceScreenProtection.hideFromAppSwitcher();
  await deviceScreenProtection.hideFromAppSwitcher();

  const protect = Platform.OS === 'ios' ? enableAppSwitcherProtectionAsync : preventScreenCaptureAsync;
  expect(jest.mocked(protect).mock.calls).toEqual(
    Platform.OS === 'ios' ? [[1], [1]] : [['activity-1'], ['activity-2']],
  );
});
