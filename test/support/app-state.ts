import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import type { FakeClock } from './fake-clock';

const listeners = new Set<(status: AppStateStatus) => void>();

/** Makes the preset's `AppState` mock deliver the changes of `setAppState`. */
export function installAppStateFake() {
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((type, listener) => {
    if (type === 'change') listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
}

export async function setAppState(status: AppStateStatus) {
  AppState.currentState = status;
  await act(async () => [...listeners].forEach((listener) => listener(status)));
}

/** Sends the app to the background, advances `clock` by `minutes` and brings the app back. */
export async function backgroundApp(clock: FakeClock, minutes: number) {
  await setAppState('background');
  clock.advanceTime(minutes * 60_000);
  await setAppState('active');
}
