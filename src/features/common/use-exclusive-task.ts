import { useRef } from 'react';

/**
 * Wraps `task` so that a call made while it runs is ignored and resolves to undefined.
 * A pending state cannot do this: it changes only with the next render, which a second tap can precede.
 */
export function useExclusiveTask<Args extends unknown[], Value>(
  task: (...args: Args) => Promise<Value>,
): (...args: Args) => Promise<Value | undefined> {
  const isRunningRef = useRef(false);
  return async (...args) => {
    if (isRunningRef.current) return undefined;
    isRunningRef.current = true;
    try {
      return await task(...args);
    } finally {
      isRunningRef.current = false;
    }
  };
}
