import { type ReactNode, useEffect, useState } from 'react';

const DELAY_MILLISECONDS = 150;

/**
 * Delays a loading state that has no content below it. Most queries finish sooner, and it would be mounted, flash
 * and be removed while their result waits.
 */
export function Delayed({ children }: { children: ReactNode }): ReactNode {
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);
  useEffect(() => {
    const timeoutId = setTimeout(() => setHasDelayElapsed(true), DELAY_MILLISECONDS);
    return () => clearTimeout(timeoutId);
  }, []);
  return hasDelayElapsed && children;
}
