import { createLockState, isContentHidden, type LockEvent, reduceLockState } from './lock-state';

const MINUTE = 60_000;
const background = (at: number): LockEvent => ({ type: 'backgrounded', at });
const foreground = (at: number): LockEvent => ({ type: 'foregrounded', at, timeoutMinutes: 5 });
const authenticate = (at: number): LockEvent => ({ type: 'authenticated', at });

function applyEvents(isLocked: boolean, events: LockEvent[]) {
  return events.reduce(reduceLockState, createLockState(isLocked));
}

test('stays unlocked 1 ms before the timeout', () => {
  expect(applyEvents(false, [background(0), foreground(5 * MINUTE - 1)])).toEqual(createLockState(false));
});

test('locks exactly at the timeout', () => {
  expect(applyEvents(false, [background(0), foreground(5 * MINUTE)]).isLocked).toBe(true);
});

test('locks when the clock moved back', () => {
  expect(applyEvents(false, [background(MINUTE), foreground(MINUTE - 1)]).isLocked).toBe(true);
});

test('measures the timeout from the first of repeated background events', () => {
  const state = applyEvents(false, [background(0), background(4 * MINUTE), foreground(6 * MINUTE)]);

  expect(state.isLocked).toBe(true);
});

test('does not add up separate periods in the background', () => {
  const events = [background(0), foreground(4 * MINUTE), background(5 * MINUTE), foreground(9 * MINUTE)];

  expect(applyEvents(false, events).isLocked).toBe(false);
});

test('stays locked after a short period in the background', () => {
  expect(applyEvents(true, [background(0), foreground(1)])).toEqual(createLockState(true));
});

test('counts a timeout that passes while locked', () => {
  expect(applyEvents(true, [background(0), foreground(5 * MINUTE)]).timeoutCount).toBe(1);
});

test('stays unlocked when a slow system prompt resolves before the foreground event', () => {
  const state = applyEvents(true, [background(0), authenticate(6 * MINUTE), foreground(6 * MINUTE)]);

  expect(state.isLocked).toBe(false);
});

test('starts the timeout when authentication succeeds in the background', () => {
  const state = applyEvents(true, [background(0), authenticate(1), foreground(6 * MINUTE)]);

  expect(state.isLocked).toBe(true);
});

test('hides the content in the background while still unlocked', () => {
  expect(isContentHidden(applyEvents(false, [background(0)]))).toBe(true);
});

test('shows the content after authentication', () => {
  expect(isContentHidden(applyEvents(true, [authenticate(0)]))).toBe(false);
});
