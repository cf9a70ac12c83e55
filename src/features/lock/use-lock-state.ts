import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useReducer } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

import { createLockState, type LockState, reduceLockState } from '@/core/lock/lock-state';
import { getLockTimeout, LOCK_TIMEOUT_OPTIONS, type LockTimeoutMinutes } from '@/core/lock/lock-timeout';
import { useServices } from '@/services/services-context';

/** The shortest timeout applies until the stored one is read, and if it cannot be read. */
export function useLockTimeout(): LockTimeoutMinutes {
  const services = useServices();
  const { data } = useQuery({ queryKey: ['lock', 'timeout'], queryFn: () => getLockTimeout(services) });
  return data ?? LOCK_TIMEOUT_OPTIONS[0];
}

/** Feeds changes of `AppState` to the lock's state machine. Before first run there is nothing to lock. */
export function useLockState(hasOrganisation: boolean): { state: LockState; unlock: () => void } {
  const { clock } = useServices();
  const timeoutMinutes = useLockTimeout();
  const [state, dispatch] = useReducer(reduceLockState, hasOrganisation, createLockState);

  // iOS reports `inactive` during its own prompts and gestures, while the app is still on screen.
  const handleAppStateChange = useEffectEvent((status: AppStateStatus) => {
    const at = clock.now().getTime();
    if (status === 'background') dispatch({ type: 'backgrounded', at });
    if (status === 'active') {
      dispatch({ type: 'foregrounded', at, timeoutMinutes: hasOrganisation ? timeoutMinutes : Infinity });
    }
  });
  useEffect(() => {
    const subscription = AppState.addEventListener('change', handleAppStateChange);
    return () => subscription.remove();
  }, []);

  return { state, unlock: () => dispatch({ type: 'authenticated', at: clock.now().getTime() }) };
}
