import { useState } from 'react';

import type { ProgressListener } from '@/core/common/progress';

type ProgressState = {
  /** From 0 to 1 in steps of 0.01, so that frequent reports cause at most 100 renders. */
  fraction: number;
  onProgress: ProgressListener;
  resetProgress: () => void;
};

export function useProgress(): ProgressState {
  const [fraction, setFraction] = useState(0);
  return {
    fraction,
    onProgress: ({ completedCount, totalCount }) =>
      setFraction(Math.floor((100 * completedCount) / Math.max(totalCount, 1)) / 100),
    resetProgress: () => setFraction(0),
  };
}
