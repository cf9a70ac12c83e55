const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

export function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => ENTITIES[character] ?? character);
}

/** An element that holds `text`, escaped. */
export function renderText(tag: string, className: string, text: string): string {
  return renderElement(tag, className, [escapeHtml(text)]);
}

/** An element that holds `children`, which must be HTML. */
export function renderElement(tag: string, className: string, children: string[]): string {
  return `<${tag}${className && ` class="${className}"`}>${children.join('')}</${tag}>`;
}
