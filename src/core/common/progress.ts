interface Progress {
  completedCount: number;
  totalCount: number;
}

export type ProgressListener = (progress: Progress) => void;

/** Returns the listener of a stage that spans `startPercent` to `endPercent` of the progress of `onProgress`. */
export function scaleProgress(
  startPercent: number,
  endPercent: number,
  onProgress?: ProgressListener,
): ProgressListener {
  return ({ completedCount, totalCount }) =>
    onProgress?.({
      completedCount: startPercent + ((endPercent - startPercent) * completedCount) / totalCount,
      totalCount: 100,
    });
}

/** A timer takes a millisecond or more to fire, so yielding more often than this slows long work down. */
const YIELD_INTERVAL_MS = 40;

let lastYieldTimeMs = -Infinity;

/**
 * Ends the current JavaScript task, so that the screen can render and handle touches. It returns at once if it
 * has done so within `YIELD_INTERVAL_MS`.
 */
export async function yieldToEventLoop(): Promise<void> {
  if (performance.now() - lastYieldTimeMs < YIELD_INTERVAL_MS) return;
  await new Promise((resolve) => setTimeout(resolve, 0));
  lastYieldTimeMs = performance.now();
}

/** Calls `processChunk` on consecutive slices of `items`, with a progress report and a yield between them. */
export async function processInChunks<Item>(
  items: readonly Item[],
  chunkSize: number,
  processChunk: (chunk: Item[]) => void | Promise<void>,
  onProgress?: ProgressListener,
): Promise<void> {
  for (let start = 0; start < items.length; start += chunkSize) {
    if (start > 0) await yieldToEventLoop();
    await processChunk(items.slice(start, start + chunkSize));
    onProgress?.({ completedCount: Math.min(start + chunkSize, items.length), totalCount: items.length });
  }
}
