interface Progress {
  completedCount: number;
  totalCount: number;
}

export type ProgressListener = (progress: Progress) => void;

/** Ends the current JavaScript task, so that the screen can render and handle touches. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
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
