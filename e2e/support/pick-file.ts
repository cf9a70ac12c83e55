import type { AppDriver } from './app-fixture';

/** Presses `control` and answers the file picker with a file of `lines`. */
export async function pickFile(app: AppDriver, control: string | RegExp, name: string, lines: string[]) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.press(control);
  await (await fileChooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) });
}
