/** Reads a URL parameter and keeps it for the browser tab, because navigation removes it from the URL. */
export function readUrlOption(name: string): string | null {
  const value = new URLSearchParams(location.search).get(name);
  if (value !== null) sessionStorage.setItem(name, value);
  return sessionStorage.getItem(name);
}
