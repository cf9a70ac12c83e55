import type { AppDriver } from './app-fixture';

/** Drags the first row named `name` far enough to complete its swipe, and leaves the pointer down. */
export async function dragRowLeft({ page }: AppDriver, name: RegExp) {
  const row = page.getByRole('button', { name }).first();
  await row.hover({ position: { x: 300, y: 20 } });
  const { y } = await row.boundingBox();
  await page.mouse.down();
  await page.mouse.move(100, y + 20, { steps: 12 });
}
