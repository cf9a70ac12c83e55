import type { Page } from '@playwright/test';

declare global {
  /** The requests of expo-sqlite to its worker. Each SQL statement sends one of the type `run`. */
  var sqlMonitor: { requestCount: number; responseCount: number; statementCount: number };
}

export async function installSqlMonitor(page: Page) {
  await page.addInitScript(() => {
    const monitor = { requestCount: 0, responseCount: 0, statementCount: 0 };
    globalThis.sqlMonitor = monitor;
    globalThis.Worker = class extends Worker {
      constructor(...parameters: ConstructorParameters<typeof Worker>) {
        super(...parameters);
        this.addEventListener('message', ({ data }) => {
          if ('id' in data) monitor.responseCount += 1;
        });
      }

      postMessage(request: { type: string }) {
        // A message without an id has no response.
        if ('id' in request) monitor.requestCount += 1;
        if (request.type === 'run') monitor.statementCount += 1;
        super.postMessage(request);
      }
    };
  });
}

/** Resolves when no SQL statement, zero-delay timer or React render is pending. Requires `installSqlMonitor`. */
export async function waitForIdle(page: Page) {
  await page.evaluate(async () => {
    let responseCount;
    do {
      responseCount = sqlMonitor.responseCount;
      await new Promise((resolve) => requestAnimationFrame(resolve));
      await new Promise((resolve) => setTimeout(resolve));
      // React renders in tasks of normal priority, which all run first.
      await scheduler.postTask(() => {}, { priority: 'background' });
    } while (sqlMonitor.requestCount > responseCount);
  });
}
