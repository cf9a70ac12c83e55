/** Zero-width characters, which Hindi keyboards and copied text insert without changing the word. */
const ZERO_WIDTH_PATTERN = /[\u200B-\u200D\uFEFF]/g;

/** The form in which names are compared and searched. SQLite on a phone folds only ASCII. */
export function createNameKey(text: string): string {
  return text.normalize('NFKC').replace(ZERO_WIDTH_PATTERN, '').replace(/\s+/g, ' ').trim().toLowerCase();
}
