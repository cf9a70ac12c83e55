import { useEffect, useMemo, useRef, useState } from 'react';

import type { Services } from '@/services/services';

/**
 * Confirmation dialogs are drawn by the system, outside the app's views. While `isHidden`, an open one is
 * hidden, and the `confirm` of the returned services waits before it opens a new one.
 */
export function useConcealedDialogs(
  services: Services,
  isHidden: boolean,
): { guardedServices: Services; areDialogsHidden: boolean } {
  const [areDialogsHidden, setAreDialogsHidden] = useState(false);
  useEffect(() => {
    void services.screenProtection.setDialogsHidden(isHidden).finally(() => setAreDialogsHidden(isHidden));
  }, [services, isHidden]);

  const visibilityRef = useRef(Promise.resolve());
  useEffect(() => {
    if (!isHidden) return;
    let markVisible: () => void;
    visibilityRef.current = new Promise((resolve) => (markVisible = resolve));
    return () => markVisible();
  }, [isHidden]);

  const guardedServices = useMemo<Services>(
    () => ({
      ...services,
      confirm: (request) => visibilityRef.current.then(() => services.confirm(request)),
    }),
    [services],
  );
  return { guardedServices, areDialogsHidden };
}
