const MILLISECONDS_PER_MINUTE = 60_000;

export interface LockState {
  isLocked: boolean;
  /** Epoch milliseconds at which the app left the foreground; `null` in the foreground. */
  backgroundedAt: number | null;
  /** Increases each time the timeout passes, also while locked. An unfinished unlock is then discarded. */
  timeoutCount: number;
}

/** `at` is the clock's time in epoch milliseconds. */
export type LockEvent =
  | { type: 'backgrounded'; at: number }
  | { type: 'foregrounded'; at: number; timeoutMinutes: number }
  | { type: 'authenticated'; at: number };

export function createLockState(isLocked: boolean): LockState {
  return { isLocked, backgroundedAt: null, timeoutCount: 0 };
}

export function reduceLockState(state: LockState, event: LockEvent): LockState {
  switch (event.type) {
    case 'backgrounded':
      return { ...state, backgroundedAt: state.backgroundedAt ?? event.at };
    case 'foregrounded': {
      if (state.backgroundedAt === null) return state;
      const elapsedMinutes = (event.at - state.backgroundedAt) / MILLISECONDS_PER_MINUTE;
      const hasClockMovedBack = elapsedMinutes < 0;
      if (hasClockMovedBack || elapsedMinutes >= event.timeoutMinutes) {
        return { isLocked: true, backgroundedAt: null, timeoutCount: state.timeoutCount + 1 };
      }
      return { ...state, backgroundedAt: null };
    }
    case 'authenticated':
      // The system prompt can resolve while the app is in the background; the timeout then starts here.
      return { ...state, isLocked: false, backgroundedAt: state.backgroundedAt === null ? null : event.at };
  }
}

/** Content is hidden in the background too, so that it is not drawn on return before the lock is decided. */
export function isContentHidden(state: LockState): boolean {
  return state.isLocked || state.backgroundedAt !== null;
}
