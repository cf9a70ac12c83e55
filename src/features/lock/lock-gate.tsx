import { type ReactNode, useEffect, useState } from 'react';

import { isContentHidden } from '@/core/lock/lock-state';
import { useOptionalOrganisation } from '@/features/settings/use-organisation';
import { ServicesContext, useServices } from '@/services/services-context';
import { Concealable } from '@/ui/concealable';
import { ContentHiddenContext } from '@/ui/content-hidden';

import { AuthenticationFlow } from './authentication-flow';
import { FirstRunPinFlow } from './first-run-pin-flow';
import { LockWindow } from './lock-window';
import { useConcealedDialogs } from './use-concealed-dialogs';
import { useLockState } from './use-lock-state';

/** `children` are not mounted before the first unlock. A later lock hides and covers them, keeping their state. */
export function LockGate({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const hasOrganisation = useOptionalOrganisation() !== null;
  const { state, unlock } = useLockState(hasOrganisation);
  const [phase, setPhase] = useState<'launch' | 'firstRun' | 'running'>(
    hasOrganisation ? 'launch' : 'firstRun',
  );
  const isCovered = state.isLocked || (phase === 'firstRun' && hasOrganisation);
  const isHidden = isCovered || isContentHidden(state);
  const { guardedServices, areDialogsHidden } = useConcealedDialogs(services, isHidden);

  useEffect(() => {
    services.screenProtection.hideFromAppSwitcher().catch(console.error);
  }, [services]);

  function handleAuthenticated(): void {
    unlock();
    if (hasOrganisation) setPhase('running');
  }

  const cover = state.isLocked ? (
    <AuthenticationFlow key={state.timeoutCount} onAuthenticated={handleAuthenticated} />
  ) : (
    <FirstRunPinFlow onDone={() => setPhase('running')} />
  );
  if (phase === 'launch') return cover;
  return (
    <>
      <ServicesContext value={guardedServices}>
        <ContentHiddenContext value={isHidden}>
          <Concealable>{children}</Concealable>
        </ContentHiddenContext>
      </ServicesContext>
      {/* On iOS the lock attaches to the key window, which is that of an open dialog until it is hidden. */}
      {isCovered && areDialogsHidden && <LockWindow>{cover}</LockWindow>}
    </>
  );
}
