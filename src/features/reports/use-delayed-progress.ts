import { useRef, useState } from 'react';

import type { ProgressListener } from '@/core/common/progress';
import { useServices } from '@/services/services-context';

const SHOW_DELAY_MILLISECONDS = 250;
/** A task that is on course to finish sooner than this would only flash its progress. */
const MIN_DURATION_MILLISECONDS = 500;
const UPDATE_INTERVAL_MILLISECONDS = 100;

type DelayedProgress = {
  /** From 0 to 1 while the latest task has proved slow, and otherwise null. */
  fraction: number | null;
  runWithProgress: <Value>(task: (onProgress: ProgressListener) => Promise<Value>) => Promise<Value>;
};

export function useDelayedProgress(): DelayedProgress {
  const { clock } = useServices();
  const [fraction, setFraction] = useState<number | null>(null);
  const latestTaskRef = useRef<unknown>(null);

  async function runWithProgress<Value>(
    task: (onProgress: ProgressListener) => Promise<Value>,
  ): Promise<Value> {
    latestTaskRef.current = task;
    function updateFraction(nextFraction: number | null): void {
      if (latestTaskRef.current === task) setFraction(nextFraction);
    }
    updateFraction(null);
    const startTime = clock.now().getTime();
    let nextUpdateMilliseconds = SHOW_DELAY_MILLISECONDS;
    try {
      return await task(({ completedCount, totalCount }) => {
        const elapsedMilliseconds = clock.now().getTime() - startTime;
        const completedFraction = completedCount / totalCount;
        const isSlow = elapsedMilliseconds / completedFraction >= MIN_DURATION_MILLISECONDS;
        if (elapsedMilliseconds < nextUpdateMilliseconds || !isSlow || completedFraction === 1) return;
        nextUpdateMilliseconds = elapsedMilliseconds + UPDATE_INTERVAL_MILLISECONDS;
        updateFraction(completedFraction);
      });
    } finally {
      updateFraction(null);
    }
  }

  return { fraction, runWithProgress };
}
